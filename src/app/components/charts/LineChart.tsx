/** @file A line chart with axes, a scrubber and real gaps. */

import type { ReactElement } from 'react';
import { least } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { colors } from '../../../config/tokens';
import { useFormatter } from '../../hooks/useFormatter';
import { ChartFrame } from './ChartFrame';
import {
  getBoundingTicks,
  getValueDomain,
  type AxisTick,
  type ChartGap,
  type ChartPoint,
  type ValueLimits,
} from './chartGeometry';
import { GridLines } from './GridLines';
import { LineSeries, type SeriesProps } from './LineSeries';
import type { ChartSelection } from './Scrubber';

const VERTICAL_PADDING = 8;
const EMPTY_PLOT_HEIGHT = 64;
/** A sparse series marks its points, because the curve between them was not measured. */
const MAX_MARKED_POINT_COUNT = 12;
/** Within this fraction of the width, a point is selected in preference to the gap beside it. */
const POINT_SNAP_FRACTION = 0.015;

export type LineChartProps = SeriesProps &
  ValueLimits & {
    /** What a screen reader says in place of the chart. */
    summary: string;
    xRange: { start: number; end: number };
    xTicks: readonly AxisTick[];
    /** Shaded, and named by the scrubber. */
    gaps?: readonly ChartGap[];
    /** Defaults to the number without a unit. */
    formatAxisValue?: (value: number) => string;
    formatPoint: (point: ChartPoint) => string;
    emptyMessage?: string;
    height?: number;
  };

export function LineChart({
  summary,
  xRange,
  xTicks,
  minYSpan,
  maxY,
  gaps = [],
  formatAxisValue,
  formatPoint,
  emptyMessage,
  height: seriesHeight = 116,
  ...series
}: LineChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { points, band, color } = series;
  const height = points.length === 0 ? EMPTY_PLOT_HEIGHT : seriesHeight;
  const getFraction = scaleLinear([xRange.start, xRange.end], [0, 1]);
  const [low, middle, high] = getBoundingTicks(getValueDomain(points, { minYSpan, maxY }, band));
  const scaleY = scaleLinear([low, high], [height - VERTICAL_PADDING, VERTICAL_PADDING]);
  const tickValues = points.length > 0 ? [low, middle, high] : [];
  const fractionDigits = tickValues.every(Number.isInteger) ? 0 : 1;
  const yTicks = tickValues.map((value) => ({
    y: scaleY(value),
    label: formatAxisValue?.(value) ?? formatNumber(value, fractionDigits),
  }));

  function findSelection(fraction: number): ChartSelection | null {
    const point = least(points, ({ x }) => Math.abs(getFraction(x) - fraction));
    if (!point) return null;
    const touchX = getFraction.invert(fraction);
    const gap = gaps.find(({ start, end }) => start <= touchX && touchX <= end);
    if (gap && Math.abs(getFraction(point.x) - fraction) > POINT_SNAP_FRACTION)
      return { fraction, label: gap.label };
    return {
      fraction: getFraction(point.x),
      label: formatPoint(point),
      marker: { y: scaleY(point.y), color },
    };
  }

  return (
    <ChartFrame
      summary={summary}
      height={height}
      xTicks={xTicks}
      yTicks={yTicks}
      emptyMessage={points.length === 0 ? (emptyMessage ?? t('common.noReadings')) : null}
      findSelection={findSelection}
    >
      {(width) => (
        <>
          <GridLines ticks={yTicks} width={width} />
          {gaps.map(({ start, end }) => (
            <Rect
              key={start}
              x={getFraction(start) * width}
              width={(getFraction(end) - getFraction(start)) * width}
              height={height}
              rx={4}
              fill={colors.cardBottom}
            />
          ))}
          {points.length > 0 && (
            <LineSeries
              {...series}
              hasPointMarkers={points.length <= MAX_MARKED_POINT_COUNT}
              width={width}
              height={height}
              scaleX={(x) => getFraction(x) * width}
              scaleY={scaleY}
            />
          )}
        </>
      )}
    </ChartFrame>
  );
}
