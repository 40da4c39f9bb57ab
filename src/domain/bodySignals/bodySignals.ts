/** @file Finds the nights on which several vitals are far from the wearer's baseline. */

import { getBaseline, listBaselineValues } from '../baseline/baseline';
import type { DailySummary } from '../summary/dailySummary';
import type { LocalDate } from '../time/localDate';

const SIGNAL_FIELDS = [
  { metric: 'restingHr', field: 'restingHr' },
  { metric: 'temperatureDeviation', field: 'tempC' },
  { metric: 'hrv', field: 'hrvAvg' },
  { metric: 'breathingRate', field: 'respAvg' },
] as const;

/** The usual range ends at 1.5 spreads. */
const MIN_SPREAD_COUNT = 2.5;
const MIN_SIGNAL_COUNT = 2;
/** The spread of fewer nights is too uncertain to call a value unusual. */
export const MIN_SIGNAL_BASELINE_NIGHT_COUNT = 7;

export type BodySignal = {
  metric: (typeof SIGNAL_FIELDS)[number]['metric'];
  /** The night's value minus the baseline's median. */
  difference: number;
};

/** Empty unless at least two vitals deviate. `summaries` must cover `date` and its baseline range. */
export function findBodySignals(summaries: readonly DailySummary[], date: LocalDate): BodySignal[] {
  const summary = summaries.find(({ id }) => id === date);
  const signals = SIGNAL_FIELDS.flatMap(({ metric, field }) => {
    const value = summary?.[field] ?? null;
    const baseline = getBaseline(summaries, field, date);
    const nightCount = listBaselineValues(summaries, field, date).length;
    if (value === null || !baseline || nightCount < MIN_SIGNAL_BASELINE_NIGHT_COUNT) return [];
    const difference = value - baseline.median;
    return Math.abs(difference) > MIN_SPREAD_COUNT * baseline.spread ? { metric, difference } : [];
  });
  return signals.length >= MIN_SIGNAL_COUNT ? signals : [];
}

/** A low resting heart rate and a high HRV are no reason to rest. */
export function isFavorableSignal({ metric, difference }: BodySignal): boolean {
  return (metric === 'restingHr' && difference < 0) || (metric === 'hrv' && difference > 0);
}
