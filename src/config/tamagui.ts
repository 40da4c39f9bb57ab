/** @file Registers the design tokens and Inter with Tamagui. */

import { createTamagui } from '@tamagui/core';
import { createInterFont } from '@tamagui/font-inter';

import { fontFaces } from './fonts';
import { colors, radii, sizes } from './tokens';

const interFont = createInterFont({ face: fontFaces });
const sizeTokens = { ...sizes, true: sizes.cardPadding };

export const designSystem = createTamagui({
  fonts: { body: interFont, heading: interFont },
  tokens: {
    color: colors,
    size: sizeTokens,
    space: sizeTokens,
    radius: { ...radii, true: radii.card },
    zIndex: { true: 0 },
  },
  themes: { dark: { background: colors.background, color: colors.text } },
  settings: { defaultFont: 'body', defaultPosition: 'relative', styleCompat: 'react-native' },
});

type DesignSystem = typeof designSystem;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui is typed by interface merging.
  interface TamaguiCustomConfig extends DesignSystem {}
}
