/** @file The recovery score and its contributions. docs/recovery.md lists the breakpoints. */

import { sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { getBaseline, listBaselineValues, MIN_BASELINE_DAY_COUNT } from '../baseline/baseline';
import { roundToDecimals } from '../math/arithmetic';
import type { DailySummary } from '../summary/dailySummary';
import type { LocalDate } from '../time/localDate';

export const MAX_RECOVERY_SCORE = 100;
export const RECOVERY_INPUTS = ['sleepScore', 'restingHr', 'hrv', 'temperatureDeviation'] as const;

export type RecoveryInput = (typeof RECOVERY_INPUTS)[number];

type RatedInput = {
  input: RecoveryInput;
  value: number;
  /** The median that `value` is compared with, or null if `value` is rated by itself. */
  baseline: number | null;
  /** From 0 to 100. */
  rating: number;
};

/** Over all contributions, `points` add up to the score and `maxPoints` add up to 100. */
export type Contribution = RatedInput & { points: number; maxPoints: number };

export type Recovery = { date: LocalDate; score: number; contributions: Contribution[] };

export type RecoveryState =
  | { status: 'noSleep' }
  | { status: 'learning'; remainingNightCount: number }
  | { status: 'ready'; recovery: Recovery };

const WEIGHTS: Record<RecoveryInput, number> = {
  sleepScore: 40,
  restingHr: 30,
  hrv: 15,
  temperatureDeviation: 15,
};

const rateHeartRateChangeBpm = scaleLinear([-3, 0, 10], [100, 80, 0]).clamp(true);
const rateHrvRatio = scaleLinear([0.6, 1, 1.15], [0, 80, 100]).clamp(true);
const rateTemperatureDistanceC = scaleLinear([0.2, 1], [100, 0]).clamp(true);

/** Rates the values at their displayed precision, so that the screen reproduces the rating. */
function rateInput(
  input: RecoveryInput,
  { id: date, sleepScore, restingHr, hrvAvg, tempDevC }: DailySummary,
  summaries: readonly DailySummary[],
): RatedInput | null {
  switch (input) {
    case 'sleepScore':
      if (sleepScore === null) return null;
      return { input, value: sleepScore, baseline: null, rating: sleepScore };
    case 'restingHr': {
      const median = getBaseline(summaries, 'restingHr', date)?.median;
      if (restingHr === null || median === undefined) return null;
      const [value, baseline] = [Math.round(restingHr), Math.round(median)];
      return { input, value, baseline, rating: rateHeartRateChangeBpm(value - baseline) };
    }
    case 'hrv': {
      const median = getBaseline(summaries, 'hrvAvg', date)?.median;
      if (hrvAvg === null || median === undefined) return null;
      const [value, baseline] = [Math.round(hrvAvg), Math.round(median)];
      return { input, value, baseline, rating: rateHrvRatio(value / baseline) };
    }
    case 'temperatureDeviation': {
      if (tempDevC === null) return null;
      const value = roundToDecimals(tempDevC, 1);
      return { input, value, baseline: null, rating: rateTemperatureDistanceC(Math.abs(value)) };
    }
  }
}

/** Rounds the running total of the weights, so that the integer shares add up to exactly 100. */
function allocatePoints(ratedInputs: readonly RatedInput[]): Contribution[] {
  const sumWeights = (count: number): number =>
    sum(ratedInputs.slice(0, count), ({ input }) => WEIGHTS[input]);
  const getRunningTotal = (count: number): number =>
    Math.round((MAX_RECOVERY_SCORE * sumWeights(count)) / sumWeights(ratedInputs.length));

  return ratedInputs.map((ratedInput, index) => {
    const maxPoints = getRunningTotal(index + 1) - getRunningTotal(index);
    return { ...ratedInput, maxPoints, points: Math.round((ratedInput.rating * maxPoints) / 100) };
  });
}

function countMissingBaselineNights(summaries: readonly DailySummary[], date: LocalDate): number {
  const nightCount = listBaselineValues(summaries, 'sleepScore', date).length;
  return Math.max(0, MIN_BASELINE_DAY_COUNT - nightCount);
}

/** `date` is the wake date of a main sleep, or null. `summaries` must cover its baseline range. */
export function calculateRecovery(
  summaries: readonly DailySummary[],
  date: LocalDate | null,
): RecoveryState {
  const summary = summaries.find(({ id }) => id === date);
  if (!summary || summary.sleepScore === null) return { status: 'noSleep' };

  const remainingNightCount = countMissingBaselineNights(summaries, summary.id);
  if (remainingNightCount > 0) return { status: 'learning', remainingNightCount };

  const contributions = allocatePoints(
    RECOVERY_INPUTS.flatMap((input) => rateInput(input, summary, summaries) ?? []),
  );
  const score = sum(contributions, ({ points }) => points);
  return { status: 'ready', recovery: { date: summary.id, score, contributions } };
}
