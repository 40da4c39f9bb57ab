/** @file A single choice among a few short options. */

import type { ReactElement } from 'react';
import { XStack, YStack } from '@tamagui/stacks';

import { colors, MAX_COMPACT_FONT_SCALE, radii } from '../../config/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <XStack
      role="radiogroup"
      aria-label={label}
      borderRadius={radii.field + 2}
      backgroundColor={colors.inset}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={{ flexGrow: 1, flexShrink: 1, padding: 3 }}
          >
            <YStack
              flexGrow={1}
              justifyContent="center"
              paddingHorizontal={8}
              borderRadius={radii.field - 1}
              backgroundColor={isSelected ? colors.accent : 'transparent'}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                textAlign="center"
                color={isSelected ? colors.textOnLight : colors.text}
              >
                {option.label}
              </Text>
            </YStack>
          </Touchable>
        );
      })}
    </XStack>
  );
}
