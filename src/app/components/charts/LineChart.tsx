/** @file A line chart with axes, a scrubber and real gaps. */

import type { ReactElement } from 'react';
import { least } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { Line } from 'react-native-svg';

import { colors } from '../../../config/tokens';
import { useFormatter } from '../../hooks/useFormatter';
import { ChartFrame } from './ChartFrame';
import { getValueDomain, type AxisTick, type ChartPoint } from './chartGeometry';
import { LineSeries, type SeriesProps } from './LineSeries';
import type { ChartSelection } from './Scrubber';

const VERTICAL_PADDING = 8;
const Y_TICK_COUNT = 3;

export type LineChartProps = SeriesProps & {
  /** What a screen reader says in place of the chart. */
  summary: string;
  xRange: { start: number; end: number };
  xTicks: readonly AxisTick[];
  /** The smallest span of the y axis. */
  minYSpan: number;
  formatPoint: (point: ChartPoint) => string;
  emptyMessage?: string;
  height?: number;
};

export function LineChart({
  summary,
  xRange,
  xTicks,
  minYSpan,
  formatPoint,
  emptyMessage,
  height = 116,
  ...series
}: LineChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { points, band, color } = series;
  const getFraction = scaleLinear([xRange.start, xRange.end], [0, 1]);
  const scaleY = scaleLinear(getValueDomain(points, minYSpan, band), [
    height - VERTICAL_PADDING,
    VERTICAL_PADDING,
  ]).nice(Y_TICK_COUNT);
  const tickValues = points.length > 0 ? scaleY.ticks(Y_TICK_COUNT) : [];
  const fractionDigits = tickValues.every(Number.isInteger) ? 0 : 1;
  const yTicks = tickValues.map((value) => ({
    y: scaleY(value),
    label: formatNumber(value, fractionDigits),
  }));

  function findSelection(fraction: number): ChartSelection | null {
    const point = least(points, ({ x }) => Math.abs(getFraction(x) - fraction));
    if (!point) return null;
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
          {yTicks.map(({ y }) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />
          ))}
          {points.length > 0 && (
            <LineSeries
              {...series}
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
