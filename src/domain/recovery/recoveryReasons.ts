/** @file Classifies a recovery score and selects the contributions that explain it. */

import { sort } from 'd3-array';

import type { Contribution, RecoveryInput } from './recoveryScore';

const HIGH_MIN_SCORE = 80;
const MODERATE_MIN_SCORE = 60;
const POSITIVE_MIN_RATING = 88;
const NEUTRAL_MIN_RATING = 70;
const MAX_REASON_COUNT = 2;

export type RecoveryReason =
  | { effect: 'negative'; input: RecoveryInput }
  | { effect: 'positive'; input: Exclude<RecoveryInput, 'temperatureDeviation'> };

export function getRecoveryBand(score: number): 'low' | 'moderate' | 'high' {
  if (score >= HIGH_MIN_SCORE) return 'high';
  return score >= MODERATE_MIN_SCORE ? 'moderate' : 'low';
}

function isNegativeContribution({ rating }: Contribution): boolean {
  return rating < NEUTRAL_MIN_RATING;
}

/** The contributions that lost the most points come first, then the positive ones. */
export function listRecoveryReasons(contributions: readonly Contribution[]): RecoveryReason[] {
  const negativeReasons = sort(contributions, ({ points, maxPoints }) => points - maxPoints)
    .filter(isNegativeContribution)
    .map(({ input }): RecoveryReason => ({ effect: 'negative', input }));
  // A usual temperature has the full rating, so it is never a reason for a high score.
  const positiveReasons = contributions.flatMap(({ input, rating }): RecoveryReason[] =>
    input !== 'temperatureDeviation' && rating >= POSITIVE_MIN_RATING
      ? [{ effect: 'positive', input }]
      : [],
  );
  return [...negativeReasons, ...positiveReasons].slice(0, MAX_REASON_COUNT);
}
