/** @file A line chart with one value per date. */

import type { ReactElement } from 'react';

import {
  addDays,
  countDaysBetween,
  type DateRange,
  type LocalDate,
} from '../../../domain/time/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { getDateTicks } from './axisTicks';
import type { ChartPoint } from './chartGeometry';
import { LineChart, type LineChartProps } from './LineChart';

export type DatedValue = { date: LocalDate; value: number | null };

type Props = Pick<
  LineChartProps,
  'summary' | 'color' | 'band' | 'minYSpan' | 'maxY' | 'emptyMessage' | 'height'
> & {
  range: DateRange;
  /** In date order. A null or absent value is a gap. */
  values: readonly DatedValue[];
  formatValue: (value: number) => string;
};

/** The x of each point is its date's index in `range`. */
export function getDatePoints(values: readonly DatedValue[], range: DateRange): ChartPoint[] {
  return values.flatMap(({ date, value }) =>
    value === null || date < range.from || date > range.to
      ? []
      : [{ x: countDaysBetween(range.from, date), y: value }],
  );
}

export function TrendChart({ range, values, formatValue, ...chartProps }: Props): ReactElement {
  const formatter = useFormatter();
  return (
    <LineChart
      {...chartProps}
      points={getDatePoints(values, range)}
      maxGap={1}
      hasEndMarker
      xRange={{ start: -0.5, end: countDaysBetween(range.from, range.to) + 0.5 }}
      xTicks={getDateTicks(range, formatter)}
      formatPoint={({ x, y }) =>
        `${formatter.formatDate(addDays(range.from, x), 'monthDay')} · ${formatValue(y)}`
      }
    />
  );
}
