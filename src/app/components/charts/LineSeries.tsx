/** @file The SVG elements of one series: its usual-range band, its line with real gaps, and its last point. */

import { Fragment, useId, type ReactElement } from 'react';
import { area, curveMonotoneX, line } from 'd3-shape';
import { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors } from '../../../config/tokens';
import { splitAtGaps, type ChartPoint, type ValueBand } from './chartGeometry';

export type SeriesProps = {
  /** In x order. */
  points: readonly ChartPoint[];
  /** Points further apart than this, in x units, are not connected. */
  maxGap: number;
  color: string;
  band?: ValueBand | null;
  isFilled?: boolean;
  hasEndMarker?: boolean;
};

type Props = SeriesProps & {
  hasPointMarkers?: boolean;
  width: number;
  height: number;
  scaleX: (x: number) => number;
  scaleY: (y: number) => number;
};

export function LineSeries({
  points,
  maxGap,
  color,
  band,
  isFilled,
  hasEndMarker,
  hasPointMarkers,
  width,
  height,
  scaleX,
  scaleY,
}: Props): ReactElement {
  const gradientId = useId();
  const getX = ({ x }: ChartPoint): number => scaleX(x);
  const getY = ({ y }: ChartPoint): number => scaleY(y);
  const createLine = line(getX, getY).curve(curveMonotoneX).digits(1);
  const createArea = area(getX, height, getY).curve(curveMonotoneX).digits(1);
  const lastPoint = points.at(-1);

  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          x1={0}
          y1={0}
          x2={0}
          y2={height}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={color} stopOpacity={0.45} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {band && (
        <Rect
          y={scaleY(band.high)}
          width={width}
          height={scaleY(band.low) - scaleY(band.high)}
          rx={4}
          fill={color}
          opacity={0.15}
        />
      )}
      {splitAtGaps(points, maxGap).map((run, index) => (
        <Fragment key={index}>
          {isFilled && <Path d={createArea(run) ?? ''} fill={`url(#${gradientId})`} />}
          {run.length > 1 && (
            <Path
              d={createLine(run) ?? ''}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
          {(hasPointMarkers || run.length === 1) &&
            run.map((point) => (
              <Circle key={point.x} cx={getX(point)} cy={getY(point)} r={3} fill={color} />
            ))}
        </Fragment>
      ))}
      {hasEndMarker && lastPoint && (
        <Circle
          cx={getX(lastPoint)}
          cy={getY(lastPoint)}
          r={3.5}
          fill={colors.text}
          stroke={color}
          strokeWidth={2}
        />
      )}
    </>
  );
}
