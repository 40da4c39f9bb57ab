/** @file Renders an answer's Markdown as paragraphs, lists and emphasis only. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import { fontFaces } from '../../../config/fonts';
import { colors, typography } from '../../../config/tokens';

// The `zero` preset enables no syntax. An image or link could send health data to its URL.
const PARSER = MarkdownIt('zero').enable(['emphasis', 'list', 'newline', 'escape']);

type Props = { markdown: string };

export function AnswerText({ markdown }: Props): ReactElement {
  return (
    <Markdown markdownit={PARSER} style={styles}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: 10,
    color: colors.text,
    fontFamily: fontFaces[400].normal,
    fontSize: typography.body.fontSize,
    lineHeight: 24,
  },
  paragraph: { marginTop: 0, marginBottom: 0 },
  // Each weight is its own family, and Android replaces a custom family that is also marked bold.
  strong: { fontFamily: fontFaces[700].normal, fontWeight: undefined },
  bullet_list: { gap: 6 },
  bullet_list_icon: { marginLeft: 2, color: colors.accent },
});
