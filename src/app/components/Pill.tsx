/** @file A compact rounded label or action, for headers and multiple choice. */

import type { ReactElement } from 'react';
import { XStack } from '@tamagui/stacks';

import { colors, MAX_COMPACT_FONT_SCALE, radii } from '../../config/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  iconColor?: string;
  /** When defined, the pill is a checkbox. */
  isSelected?: boolean;
  /** Fits a long label beside a screen's title. */
  isSmall?: boolean;
  onPress?: () => void;
};

export function Pill({
  label,
  accessibilityLabel = label,
  icon,
  iconColor,
  isSelected,
  isSmall,
  onPress,
}: Props): ReactElement {
  const content = (
    <XStack
      alignItems="center"
      flexShrink={1}
      gap={6}
      minHeight={36}
      paddingHorizontal={isSmall ? 10 : 13}
      paddingVertical={4}
      borderRadius={radii.card}
      borderWidth={1}
      borderColor={isSelected ? colors.accent : colors.border}
      backgroundColor={isSelected ? colors.accent : colors.inset}
    >
      {icon && <Icon name={icon} color={isSelected ? colors.textOnLight : iconColor} size={16} />}
      <Text
        variant={isSmall ? 'caption' : 'label'}
        fontWeight="600"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        color={isSelected ? colors.textOnLight : colors.text}
        flexShrink={1}
      >
        {label}
      </Text>
    </XStack>
  );
  if (!onPress) return content;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={{ flexShrink: 1 }}
    >
      {content}
    </Touchable>
  );
}
