/** @file A metric over one period, and the change of its average between two periods. */

import { mean } from 'd3-array';

import { roundToDecimals } from '../math/arithmetic';
import type { DailySummary } from '../summary/dailySummary';
import type { DateRange } from '../time/localDate';
import { listDailyValues, type DailyValue, type TrendMetric } from '../trends/metricTrend';

/** Each period needs this many values for a change to be reported. */
export const MIN_COMPARED_VALUE_COUNT = 4;

export type SummaryMetric = TrendMetric | 'timeAsleep';
export type ReportMetric = SummaryMetric | 'spo2';

/** `average` has the displayed precision, so that two averages reproduce their change. */
export type Period = { range: DateRange; values: DailyValue[]; average: number | null };

export type PeriodComparison = {
  metric: SummaryMetric;
  before: Period;
  after: Period;
  change: number | null;
};

export function createPeriod(metric: ReportMetric, range: DateRange, values: DailyValue[]): Period {
  const average = mean(values, ({ value }) => value);
  const decimalCount = metric === 'breathingRate' || metric === 'temperatureDeviation' ? 1 : 0;
  return {
    range,
    values,
    average: average === undefined ? null : roundToDecimals(average, decimalCount),
  };
}

function listTimesAsleep(
  summaries: readonly DailySummary[],
  { from, to }: DateRange,
): DailyValue[] {
  return summaries.flatMap(({ id: date, asleepMin }) =>
    asleepMin === null || date < from || date > to ? [] : { date, value: asleepMin },
  );
}

export function summarizePeriod(
  summaries: readonly DailySummary[],
  metric: SummaryMetric,
  range: DateRange,
): Period {
  const values =
    metric === 'timeAsleep'
      ? listTimesAsleep(summaries, range)
      : listDailyValues(summaries, metric, range);
  return createPeriod(metric, range, values);
}

export function comparePeriods(
  summaries: readonly DailySummary[],
  metric: SummaryMetric,
  ranges: { before: DateRange; after: DateRange },
): PeriodComparison {
  const before = summarizePeriod(summaries, metric, ranges.before);
  const after = summarizePeriod(summaries, metric, ranges.after);
  // The average of a few days would be read as that of the whole earlier period.
  if (before.values.length < MIN_COMPARED_VALUE_COUNT)
    return { metric, before: { ...before, average: null }, after, change: null };
  if (
    before.average === null ||
    after.average === null ||
    after.values.length < MIN_COMPARED_VALUE_COUNT
  )
    return { metric, before, after, change: null };
  return { metric, before, after, change: after.average - before.average };
}
