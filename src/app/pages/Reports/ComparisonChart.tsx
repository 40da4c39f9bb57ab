/** @file Charts two consecutive periods on one axis, each with a line at its average. */

import { Fragment, type ReactElement } from 'react';
import { least } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { Line, Rect } from 'react-native-svg';

import { colors } from '../../../config/tokens';
import type { Period, PeriodComparison } from '../../../domain/reports/period';
import { countDaysBetween, type LocalDate } from '../../../domain/time/localDate';
import { ChartFrame } from '../../components/charts/ChartFrame';
import {
  getBoundingTicks,
  getValueDomain,
  type ChartPoint,
} from '../../components/charts/chartGeometry';
import { GridLines } from '../../components/charts/GridLines';
import { LineSeries } from '../../components/charts/LineSeries';
import type { ChartSelection } from '../../components/charts/Scrubber';
import { createReportFormat, formatWithUnit } from './reportFormat';
import { useFormatContext } from './useFormatContext';

const HEIGHT = 116;
const VERTICAL_PADDING = 8;

type Props = { comparison: PeriodComparison; summary: string };

export function ComparisonChart({ comparison, summary }: Props): ReactElement {
  const { metric, before, after } = comparison;
  const context = useFormatContext();
  const format = createReportFormat(metric, context);
  const formatDate = (date: LocalDate): string => context.formatter.formatDate(date, 'monthDay');

  const firstDate = before.values[0]?.date ?? after.range.from;
  const getDayIndex = (date: LocalDate): number => countDaysBetween(firstDate, date);
  const listPoints = (values: Period['values']): ChartPoint[] =>
    values.map(({ date, value }) => ({ x: getDayIndex(date), y: format.convertValue(value) }));
  const allValues = [...before.values, ...after.values];
  const [low, middle, high] = getBoundingTicks(
    getValueDomain(listPoints(allValues), format.limits),
  );
  const scaleY = scaleLinear([low, high], [HEIGHT - VERTICAL_PADDING, VERTICAL_PADDING]);
  const getFraction = scaleLinear([-0.5, getDayIndex(after.range.to) + 0.5], [0, 1]);
  const yTicks = [low, middle, high].map((value) => ({
    y: scaleY(value),
    label: format.formatTick(value),
  }));
  const xTicks = [firstDate, after.range.from, after.range.to].map((date) => ({
    fraction: getFraction(getDayIndex(date)),
    label: formatDate(date),
  }));

  function findSelection(fraction: number): ChartSelection | null {
    const dayIndex = getFraction.invert(fraction);
    const nearest = least(allValues, ({ date }) => Math.abs(getDayIndex(date) - dayIndex));
    if (!nearest) return null;
    return {
      fraction: getFraction(getDayIndex(nearest.date)),
      label: `${formatDate(nearest.date)} · ${formatWithUnit(nearest.value, format)}`,
      marker: { y: scaleY(format.convertValue(nearest.value)), color: format.color },
    };
  }

  function renderPeriod(period: Period, width: number): ReactElement {
    const color = period === after ? format.color : colors.muted;
    const scaleX = (dayIndex: number): number => getFraction(dayIndex) * width;
    const left = Math.max(0, scaleX(getDayIndex(period.range.from) - 0.5));
    const right = scaleX(getDayIndex(period.range.to) + 0.5);
    const y = period.average === null ? null : scaleY(format.convertValue(period.average));
    return (
      <Fragment key={period.range.from}>
        {period === after && (
          <Rect x={left} width={right - left} height={HEIGHT} rx={8} fill={colors.cardBottom} />
        )}
        <LineSeries
          points={listPoints(period.values)}
          maxGap={1}
          color={color}
          width={width}
          height={HEIGHT}
          scaleX={scaleX}
          scaleY={scaleY}
        />
        {y !== null && (
          <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.text} strokeDasharray={[3, 4]} />
        )}
      </Fragment>
    );
  }

  return (
    <ChartFrame
      summary={summary}
      height={HEIGHT}
      xTicks={xTicks}
      yTicks={yTicks}
      findSelection={findSelection}
    >
      {(width) => (
        <>
          <GridLines ticks={yTicks} width={width} />
          {[before, after].map((period) => renderPeriod(period, width))}
        </>
      )}
    </ChartFrame>
  );
}
