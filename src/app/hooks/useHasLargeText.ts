/** @file Whether the system text size is too large for side-by-side layouts. */

import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
