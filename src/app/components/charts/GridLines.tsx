/** @file Horizontal lines across a plot. A dashed line marks a goal or a usual value. */

import type { ReactElement } from 'react';
import { Line } from 'react-native-svg';

import { colors } from '../../../config/tokens';

const SOLID_STROKE = { stroke: colors.divider };
const DASHED_STROKE = { stroke: colors.textSecondary, strokeDasharray: [3, 4] };

type Props = { ticks: readonly { y: number }[]; width: number; isDashed?: boolean };

export function GridLines({ ticks, width, isDashed }: Props): ReactElement[] {
  const strokeProps = isDashed ? DASHED_STROKE : SOLID_STROKE;
  return ticks.map(({ y }) => <Line key={y} x1={0} x2={width} y1={y} y2={y} {...strokeProps} />);
}
