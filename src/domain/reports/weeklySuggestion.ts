/** @file Selects the one suggestion of a weekly report. */

import { getRegularityBand } from '../sleep/sleepHabits';
import { MIN_COMPARED_VALUE_COUNT, type PeriodComparison } from './period';

const MIN_RESTING_HR_RISE_BPM = 3;
const MIN_SLEEP_DEFICIT_MIN = 30;
const MIN_STEP_DEFICIT = 1000;

export type WeeklySuggestion =
  | { kind: 'wearRing' | 'keepRoutine' }
  | { kind: 'rest'; riseBpm: number }
  | { kind: 'sleepLonger'; deficitMin: number }
  | { kind: 'sleepRegularly'; variationMin: number }
  | { kind: 'walkMore'; stepDeficit: number };

/** Returns the first matching suggestion. `variationMin` is that of the week's sleep and wake times. */
export function selectSuggestion(
  { timeAsleep, restingHr, steps }: Record<'timeAsleep' | 'restingHr' | 'steps', PeriodComparison>,
  goals: { sleepMin: number; steps: number },
  variationMin: number | null,
): WeeklySuggestion {
  const { values: nights, average: asleepMin } = timeAsleep.after;
  if (asleepMin === null || nights.length < MIN_COMPARED_VALUE_COUNT) return { kind: 'wearRing' };

  if (restingHr.change !== null && restingHr.change >= MIN_RESTING_HR_RISE_BPM)
    return { kind: 'rest', riseBpm: restingHr.change };

  const deficitMin = goals.sleepMin - asleepMin;
  if (deficitMin >= MIN_SLEEP_DEFICIT_MIN) return { kind: 'sleepLonger', deficitMin };

  if (variationMin !== null && getRegularityBand(variationMin) === 'irregular')
    return { kind: 'sleepRegularly', variationMin };

  const stepDeficit = goals.steps - (steps.after.average ?? goals.steps);
  if (stepDeficit >= MIN_STEP_DEFICIT) return { kind: 'walkMore', stepDeficit };

  return { kind: 'keepRoutine' };
}
