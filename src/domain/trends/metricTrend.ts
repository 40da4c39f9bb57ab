/** @file A metric's daily values over a date range, with its usual range. */

import { mean } from 'd3-array';

import {
  calculateBaseline,
  getBaseline,
  getBaselineRange,
  type Baseline,
} from '../baseline/baseline';
import { roundToDecimals } from '../math/arithmetic';
import { calculateRecovery } from '../recovery/recoveryScore';
import type { DailySummary } from '../summary/dailySummary';
import type { DateRange, LocalDate } from '../time/localDate';
import { containsDate } from '../time/ranges';

export const TOTAL_FIELDS = {
  steps: 'steps',
  distance: 'distanceM',
  calories: 'activeKcal',
} as const;

const SUMMARY_FIELDS = {
  sleepScore: 'sleepScore',
  restingHr: 'restingHr',
  hrv: 'hrvAvg',
  breathingRate: 'respAvg',
  temperatureDeviation: 'tempDevC',
  stress: 'stress',
  ...TOTAL_FIELDS,
} as const;

/** For the metrics that `getBaseline` does not cover. */
const MIN_SPREADS = { recovery: 4, distance: 750, calories: 40 };
const MAX_SCORE = 100;

export type TrendMetric = keyof typeof SUMMARY_FIELDS | 'recovery';
export type DailyTotalMetric = keyof typeof TOTAL_FIELDS;

/** A total that was not measured is null. */
export type DailyTotals = Pick<DailySummary, 'steps' | 'distanceM' | 'activeKcal'> & {
  date: LocalDate;
};

export type DailyValue = { date: LocalDate; value: number };

export type MetricTrend = {
  metric: TrendMetric;
  range: DateRange;
  /** The measured dates of `range`, in order. */
  values: DailyValue[];
  /** The baseline of the latest value's date. */
  baseline: Baseline | null;
};

/** The dates whose summaries a trend needs: its baseline, and the baselines of those recoveries. */
export function getTrendSourceRange({ from, to }: DateRange): DateRange {
  return { from: getBaselineRange(getBaselineRange(from).from).from, to };
}

/** A total grows until midnight, so today's cannot be compared with those of whole days. */
export function isDailyTotal(metric: TrendMetric): metric is DailyTotalMetric {
  return metric in TOTAL_FIELDS;
}

/** Values and bounds have the displayed precision, so that a comparison agrees with the screen. */
function roundValue(metric: TrendMetric, value: number): number {
  const hasDecimal = metric === 'breathingRate' || metric === 'temperatureDeviation';
  return roundToDecimals(value, hasDecimal ? 1 : 0);
}

function getDailyValue(
  metric: TrendMetric,
  summary: DailySummary,
  summaries: readonly DailySummary[],
): number | null {
  if (metric !== 'recovery') return summary[SUMMARY_FIELDS[metric]];
  const state = calculateRecovery(summaries, summary.id);
  return state.status === 'ready' ? state.recovery.score : null;
}

export function listDailyValues(
  summaries: readonly DailySummary[],
  metric: TrendMetric,
  range: DateRange,
): DailyValue[] {
  return summaries
    .filter(({ id }) => containsDate(range, id))
    .flatMap((summary) => {
      const value = getDailyValue(metric, summary, summaries);
      return value === null ? [] : { date: summary.id, value: roundValue(metric, value) };
    });
}

function getMetricBaseline(
  summaries: readonly DailySummary[],
  metric: TrendMetric,
  date: LocalDate,
): Baseline | null {
  switch (metric) {
    case 'recovery':
    case 'distance':
    case 'calories': {
      const values = listDailyValues(summaries, metric, getBaselineRange(date));
      return calculateBaseline(
        values.map(({ value }) => value),
        MIN_SPREADS[metric],
      );
    }
    case 'temperatureDeviation': {
      const baseline = getBaseline(summaries, 'tempC', date);
      if (!baseline) return null;
      const { median, spread, low, high } = baseline;
      return { median: 0, spread, low: low - median, high: high - median };
    }
    default:
      return getBaseline(summaries, SUMMARY_FIELDS[metric], date);
  }
}

/** Rounds `baseline` and limits its usual range to the values that `metric` can have. */
function fitBaseline(metric: TrendMetric, { median, spread, low, high }: Baseline): Baseline {
  const minValue = metric === 'temperatureDeviation' ? -Infinity : 0;
  const maxValue = ['recovery', 'sleepScore', 'stress'].includes(metric) ? MAX_SCORE : Infinity;
  return {
    median: roundValue(metric, median),
    spread,
    low: roundValue(metric, Math.max(low, minValue)),
    high: roundValue(metric, Math.min(high, maxValue)),
  };
}

/** `summaries` must be in date order and cover `getTrendSourceRange(range)`. */
export function buildMetricTrend(
  summaries: readonly DailySummary[],
  metric: TrendMetric,
  range: DateRange,
): MetricTrend {
  const values = listDailyValues(summaries, metric, range);
  const baseline = getMetricBaseline(summaries, metric, values.at(-1)?.date ?? range.to);
  return { metric, range, values, baseline: baseline && fitBaseline(metric, baseline) };
}

/** Returns `trend` unchanged unless it is a daily total that ends on the date of `totals`. */
export function includeLiveTotal(trend: MetricTrend, totals: DailyTotals | undefined): MetricTrend {
  if (totals?.date !== trend.range.to || !isDailyTotal(trend.metric)) return trend;
  const value = totals[TOTAL_FIELDS[trend.metric]];
  if (value === null) return trend;
  const earlierValues = trend.values.filter(({ date }) => date < totals.date);
  return { ...trend, values: [...earlierValues, { date: totals.date, value }] };
}

/** Leaves out the unfinished total of `today`. Null if no value remains. */
export function summarizeTrend(
  { metric, values }: MetricTrend,
  today: LocalDate,
): { average: number; lowest: number; highest: number } | null {
  const finalValues = values
    .filter(({ date }) => !isDailyTotal(metric) || date !== today)
    .map(({ value }) => value);
  const average = mean(finalValues);
  if (average === undefined) return null;
  return { average, lowest: Math.min(...finalValues), highest: Math.max(...finalValues) };
}
