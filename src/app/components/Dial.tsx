/** @file The ring that holds a screen's main number. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sum } from 'd3-array';

import { colors, typography } from '../../config/tokens';
import { Icon, type IconName } from './Icon';
import { ProgressRing } from './ProgressRing';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_SIZE = 172;
/** At `DEFAULT_SIZE`, a value fits while its font size times its width in digits is at most this. */
const VALUE_FIT_LIMIT = 185;
/** Widths relative to a digit. */
const CHARACTER_WIDTHS: Record<string, number> = {
  '%': 1.6,
  ',': 0.4,
  '.': 0.4,
  ':': 0.4,
  '\u00a0': 0.4,
};

type Props = {
  value: string;
  label: string;
  /** From 0 to 1. Without it, the dial has a thin closed outline. */
  progress?: number;
  color?: string;
  icon?: IconName;
  iconColor?: string;
  size?: number;
  isLive?: boolean;
  onPress?: () => void;
};

export function Dial({
  value,
  label,
  progress,
  color,
  icon,
  iconColor = color,
  size = DEFAULT_SIZE,
  isLive,
  onPress,
}: Props): ReactElement {
  const scale = size / DEFAULT_SIZE;
  const valueWidth = sum(value, (character) => CHARACTER_WIDTHS[character] ?? 1);
  const fontSize = Math.round(
    Math.min(typography.dial.fontSize, VALUE_FIT_LIMIT / valueWidth) * scale,
  );
  const accessibilityLabel = `${value} ${label}`;
  const ring = (
    <ProgressRing
      progress={progress ?? 1}
      size={size}
      strokeWidth={progress === undefined ? 4 : 12}
      color={color}
      fill={colors.dial}
    >
      {icon && <Icon name={icon} color={iconColor} size={20 * scale} />}
      <Text
        variant="dial"
        fontSize={fontSize}
        lineHeight={Math.round(fontSize * 1.1)}
        letterSpacing={-fontSize / 30}
        hasTabularDigits={isLive}
      >
        {value}
      </Text>
      <Text
        variant="label"
        lineHeight={17}
        textAlign="center"
        maxWidth={size * 0.7}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </ProgressRing>
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()}>
      {ring}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel}>
      {ring}
    </View>
  );
}
