/** @file The measured width of a view. */

import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export function useLayoutWidth(
  initialWidth = 0,
): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(initialWidth);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view on a hidden screen reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return [width, handleLayout];
}
