/** @file The headings inside a screen. */

import type { ReactElement } from 'react';
import { YStack } from '@tamagui/stacks';

import { colors, MAX_HEADING_FONT_SCALE } from '../../config/tokens';
import { Text } from './Text';

type Props = { title: string; message?: string };

/** The centred sentence under a dial or the brand mark. */
export function Headline({ title, message }: Props): ReactElement {
  return (
    <YStack gap={6} paddingHorizontal={8} paddingBottom={8}>
      <Text
        role="heading"
        variant="section"
        fontSize={22}
        lineHeight={28}
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        textAlign="center"
      >
        {title}
      </Text>
      {message ? (
        <Text color={colors.textSecondary} textAlign="center">
          {message}
        </Text>
      ) : null}
    </YStack>
  );
}

export function SectionTitle({ title }: Pick<Props, 'title'>): ReactElement {
  return (
    <Text role="heading" variant="section" marginTop={12}>
      {title}
    </Text>
  );
}
