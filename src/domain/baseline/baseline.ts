/** @file The wearer's 14-day baseline and usual range of a metric. */

import { median, medianAbsoluteDeviation } from 'simple-statistics';

import type { DailySummary } from '../summary/dailySummary';
import { addDays, getTrailingRange, type DateRange, type LocalDate } from '../time/localDate';
import { containsDate } from '../time/ranges';

export const BASELINE_DAY_COUNT = 14;
export const MIN_BASELINE_DAY_COUNT = 3;

/** Scales a median absolute deviation to the standard deviation of a normal distribution. */
const MAD_SCALE = 1.4826;
const USUAL_RANGE_SPREAD_COUNT = 1.5;

/** Lower bounds of `spread`, so that a few similar days do not make a small change unusual. */
const MIN_SPREADS = {
  restingHr: 2,
  hrvAvg: 4,
  respAvg: 0.7,
  tempC: 0.2,
  stress: 4,
  sleepScore: 4,
  asleepMin: 20,
  steps: 1000,
} satisfies Partial<Record<keyof DailySummary, number>>;

export type BaselineMetric = keyof typeof MIN_SPREADS;
export type RangePosition = 'below' | 'usual' | 'above';

export type Baseline = {
  median: number;
  /** A robust standard deviation; always positive. */
  spread: number;
  /** `low` and `high` are the inclusive bounds of the usual range. */
  low: number;
  high: number;
};

/** The dates that make up the baseline of `date`, which is itself excluded. */
export function getBaselineRange(date: LocalDate): DateRange {
  return getTrailingRange(addDays(date, -1), BASELINE_DAY_COUNT);
}

/** `values` holds one value per measured date of the baseline range. */
export function calculateBaseline(values: number[], minSpread: number): Baseline | null {
  if (values.length < MIN_BASELINE_DAY_COUNT) return null;
  const center = median(values);
  const spread = Math.max(MAD_SCALE * medianAbsoluteDeviation(values), minSpread);
  const radius = USUAL_RANGE_SPREAD_COUNT * spread;
  return { median: center, spread, low: center - radius, high: center + radius };
}

/** `summaries` may cover any dates; those outside the baseline range of `date` are ignored. */
export function listBaselineValues(
  summaries: readonly DailySummary[],
  metric: BaselineMetric,
  date: LocalDate,
): number[] {
  const baselineRange = getBaselineRange(date);
  return summaries
    .filter(({ id }) => containsDate(baselineRange, id))
    .map((summary) => summary[metric])
    .filter((value) => value !== null);
}

export function getBaseline(
  summaries: readonly DailySummary[],
  metric: BaselineMetric,
  date: LocalDate,
): Baseline | null {
  return calculateBaseline(listBaselineValues(summaries, metric, date), MIN_SPREADS[metric]);
}

export function getRangePosition(value: number, { low, high }: Baseline): RangePosition {
  if (value < low) return 'below';
  return value > high ? 'above' : 'usual';
}
