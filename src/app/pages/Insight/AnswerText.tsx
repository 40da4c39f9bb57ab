/** @file Renders an answer's Markdown as paragraphs, lists and emphasis only. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { fontFaces } from '../../../config/fonts';
import { colors, typography } from '../../../config/tokens';
import { restrictLineBreaks } from '../../../services/language/lineBreaks';
import { Text } from '../../components/Text';

// The `zero` preset enables no syntax. An image or link could send health data to its URL.
const PARSER = MarkdownIt('zero').enable(['emphasis', 'list', 'newline', 'escape']);

const LINE_HEIGHT = 24;

/** The library's own text elements have no limit on the font scale. */
const RULES: RenderRules = {
  textgroup: ({ key }, children) => (
    <Text key={key} lineHeight={LINE_HEIGHT}>
      {children}
    </Text>
  ),
  strong: ({ key }, children) => (
    <Text key={key} lineHeight={LINE_HEIGHT} fontWeight="700">
      {children}
    </Text>
  ),
  text: ({ content }) => restrictLineBreaks(content),
};

type Props = { markdown: string };

export function AnswerText({ markdown }: Props): ReactElement {
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={styles}>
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
    lineHeight: LINE_HEIGHT,
  },
  paragraph: { flexDirection: 'column', flexWrap: 'nowrap', marginTop: 0, marginBottom: 0 },
  bullet_list: { gap: 6 },
  bullet_list_icon: { marginLeft: 2, color: colors.accent },
});
