/** @file An SVG canvas that extends past the plot, so that a marker on its edge is not clipped. */

import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';

const OVERFLOW = 6;

type Props = { width: number; height: number; children: ReactNode };

export function PlotSvg({ width, height, children }: Props): ReactElement {
  const canvasWidth = width + 2 * OVERFLOW;
  return (
    <Svg
      width={canvasWidth}
      height={height}
      viewBox={`${-OVERFLOW} 0 ${canvasWidth} ${height}`}
      style={{ position: 'absolute', left: -OVERFLOW }}
    >
      {children}
    </Svg>
  );
}
