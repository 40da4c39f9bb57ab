/** @file The Inter font files, by the family name under which each weight is registered. */

import InterBold from '@tamagui/font-inter/otf/Inter-Bold.otf';
import InterExtraBold from '@tamagui/font-inter/otf/Inter-ExtraBold.otf';
import Inter from '@tamagui/font-inter/otf/Inter-Regular.otf';
import InterSemiBold from '@tamagui/font-inter/otf/Inter-SemiBold.otf';

export const fontAssets = { Inter, InterSemiBold, InterBold, InterExtraBold };

export const fontFaces = {
  400: { normal: 'Inter' },
  600: { normal: 'InterSemiBold' },
  700: { normal: 'InterBold' },
  800: { normal: 'InterExtraBold' },
} as const;
