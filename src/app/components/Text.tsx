/** @file Text in one of the design system's type styles. */

import type { ReactElement } from 'react';
import { Text as TamaguiText, type TextProps } from '@tamagui/core';

import { colors, typography } from '../../config/tokens';
import { restrictLineBreaks } from '../../services/language/lineBreaks';

export type TextVariant = keyof typeof typography;

type Props = TextProps & { variant?: TextVariant; hasTabularDigits?: boolean };

/** Body text follows the system setting up to 200%; text that is already large grows less. */
const MAX_SCALED_FONT_SIZE = 40;
const MAX_FONT_SCALE = 2;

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
      maxFontSizeMultiplier={Math.max(
        1,
        Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / style.fontSize),
      )}
      style={hasTabularDigits ? { fontVariant: ['tabular-nums'] } : undefined}
      {...style}
      color={color ?? style.color}
      {...props}
    >
      {typeof children === 'string' ? restrictLineBreaks(children) : children}
    </TamaguiText>
  );
}
