/** @file Baselines of the overnight averages that only sleeps store, not daily summaries. */

import { calculateBaseline, getBaselineRange, type Baseline } from '../baseline/baseline';
import type { LocalDate } from '../time/localDate';
import { containsDate } from '../time/ranges';
import { listMainSleeps, type Sleep } from './resolveSleeps';

const MIN_SPREADS = { avgHr: 2, avgSpo2: 1 };
const MAX_SPO2_PCT = 100;

export function listBaselineNights(sleeps: readonly Sleep[], wakeDate: LocalDate): Sleep[] {
  const baselineRange = getBaselineRange(wakeDate);
  return listMainSleeps(sleeps).filter(({ date }) => containsDate(baselineRange, date));
}

export function getNightBaseline(
  sleeps: readonly Sleep[],
  metric: keyof typeof MIN_SPREADS,
  wakeDate: LocalDate,
): Baseline | null {
  const values = listBaselineNights(sleeps, wakeDate).flatMap((night) => night[metric] ?? []);
  const baseline = calculateBaseline(values, MIN_SPREADS[metric]);
  if (!baseline || metric !== 'avgSpo2') return baseline;
  return { ...baseline, high: Math.min(baseline.high, MAX_SPO2_PCT) };
}
