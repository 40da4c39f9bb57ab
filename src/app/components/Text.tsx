/** @file Text in one of the design system's type styles. */

import type { ReactElement } from 'react';
import { Text as TamaguiText, type TextProps } from '@tamagui/core';

import { colors, getMaxFontScale, typography } from '../../config/tokens';
import { restrictLineBreaks } from '../../services/language/lineBreaks';

export type TextVariant = keyof typeof typography;

type Props = TextProps & { variant?: TextVariant; hasTabularDigits?: boolean };

export function Text({
  variant = 'body',
  hasTabularDigits = false,
  color,
  children,
  ...props
}: Props): ReactElement {
  const style = { color: colors.text, ...typography[variant] };
  return (
    <TamaguiText
      fontFamily="$body"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={hasTabularDigits ? { fontVariant: ['tabular-nums'] } : undefined}
      {...style}
      color={color ?? style.color}
      {...props}
    >
      {typeof children === 'string' ? restrictLineBreaks(children) : children}
    </TamaguiText>
  );
}
