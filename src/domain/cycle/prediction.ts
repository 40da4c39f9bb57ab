/** @file Predicts the start of the next period. docs/cycle.md explains the calculation. */

import { sort } from 'd3-array';
import { max, median, min, sum } from 'simple-statistics';

import { clampNumber } from '../math/arithmetic';
import { addDays, type DateRange, type LocalDate } from '../time/localDate';
import { listCycleLengths, MIN_CYCLE_DAYS } from './periods';

export const RECENT_CYCLE_COUNT = 12;
/** The textbook cycle length. It has the weight of one logged cycle. */
export const PRIOR_LENGTH_DAYS = 28;
/** From this many cycles, the expected length is clamped to the shortest and longest of them. */
const MIN_CLAMP_CYCLE_COUNT = 3;
/** The assumed mean deviation from the expected length, and its weight in logged cycles. */
const PRIOR_DEVIATION_DAYS = 2.5;
const PRIOR_DEVIATION_WEIGHT = 3;
const RADIUS_PER_DEVIATION = 1.5;
const MIN_RADIUS_DAYS = 2;
/** From this multiple of the usual length, a cycle probably contains a period that was not logged. */
const UNLOGGED_PERIOD_RATIO = 1.75;
const MAX_CYCLE_DAYS = 90;

export type Prediction = {
  date: LocalDate;
  /** The dates on which the period is likely to start. */
  range: DateRange;
};

function listRecentLengths(periods: readonly DateRange[], limitDays: number): number[] {
  return listCycleLengths(periods)
    .slice(-RECENT_CYCLE_COUNT)
    .filter((length) => length < limitDays);
}

/** A cycle of at least this length is left out of predictions. */
export function getLengthLimitDays(periods: readonly DateRange[]): number {
  const lengths = sort([...listRecentLengths(periods, MAX_CYCLE_DAYS), PRIOR_LENGTH_DAYS]);
  // The lower median, because an unlogged period can only lengthen a cycle.
  const usualLength = lengths[Math.floor((lengths.length - 1) / 2)] ?? PRIOR_LENGTH_DAYS;
  return Math.min(MAX_CYCLE_DAYS, UNLOGGED_PERIOD_RATIO * usualLength);
}

function estimateLength(lengths: number[]): number {
  const cycleCount = lengths.length;
  if (cycleCount === 0) return PRIOR_LENGTH_DAYS;
  const estimate = (cycleCount * median(lengths) + PRIOR_LENGTH_DAYS) / (cycleCount + 1);
  if (cycleCount < MIN_CLAMP_CYCLE_COUNT) return estimate;
  return clampNumber(estimate, min(lengths), max(lengths));
}

/** `periods` must be oldest first. Returns null if it is empty. */
export function predictNextPeriod(periods: readonly DateRange[]): Prediction | null {
  const lastPeriod = periods.at(-1);
  if (!lastPeriod) return null;

  const lengths = listRecentLengths(periods, getLengthLimitDays(periods));
  const expectedLength = estimateLength(lengths);

  // One degree of freedom is subtracted, because `expectedLength` comes from the same cycles.
  const deviationSum = sum(lengths.map((length) => Math.abs(length - expectedLength)));
  const meanDeviation =
    (deviationSum + PRIOR_DEVIATION_WEIGHT * PRIOR_DEVIATION_DAYS) /
    (lengths.length + PRIOR_DEVIATION_WEIGHT - 1);
  const radiusDays = Math.max(MIN_RADIUS_DAYS, Math.round(RADIUS_PER_DEVIATION * meanDeviation));

  const lengthDays = Math.round(expectedLength);
  return {
    date: addDays(lastPeriod.from, lengthDays),
    range: {
      from: addDays(lastPeriod.from, Math.max(MIN_CYCLE_DAYS, lengthDays - radiusDays)),
      to: addDays(lastPeriod.from, lengthDays + radiusDays),
    },
  };
}
