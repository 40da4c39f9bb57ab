/** @file A number with its unit, alone or in a labelled row. */

import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { XStack } from '@tamagui/stacks';

import { getMaxFontScale, typography } from '../../config/tokens';
import { Text, type TextVariant } from './Text';

/** The width that the labels of a `StatRow` share on the smallest phone. */
const TOTAL_LABEL_WIDTH = 264;

type Props = { value: string; unit?: string; variant?: TextVariant; isLive?: boolean };

export function Quantity({ value, unit, variant = 'section', isLive }: Props): ReactElement {
  return (
    <Text variant={variant} hasTabularDigits={isLive}>
      {value}
      {unit ? (
        // Android applies the line height of nested text to the whole line.
        <Text
          variant="secondary"
          letterSpacing={0}
          lineHeight={typography[variant].lineHeight}
          maxFontSizeMultiplier={getMaxFontScale(variant)}
        >
          {`\u00a0${unit}`}
        </Text>
      ) : null}
    </Text>
  );
}

export type Stat = { label: string; value: string; unit?: string };

export function StatRow({
  stats,
  isLive,
}: {
  stats: readonly Stat[];
  isLive?: boolean;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const maxLabelWidth = (TOTAL_LABEL_WIDTH * fontScale) / stats.length;
  return (
    <XStack
      flexWrap="wrap"
      justifyContent="space-around"
      columnGap={8 * fontScale}
      rowGap={8}
      paddingBottom={4}
    >
      {stats.map(({ label, value, unit }) => (
        <View key={label} accessible style={{ alignItems: 'center' }}>
          <Quantity value={value} unit={unit} isLive={isLive} />
          <Text variant="caption" textAlign="center" maxWidth={maxLabelWidth}>
            {label}
          </Text>
        </View>
      ))}
    </XStack>
  );
}
