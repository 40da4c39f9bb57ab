/** @file The position of today in the cycle that the last logged period started. */

import { countDaysBetween, type DateRange, type LocalDate } from '../time/localDate';
import { getLengthLimitDays, predictNextPeriod, type Prediction } from './prediction';

/**
 * `due` lasts from the predicted date to the end of its range, and `late` follows it. `outdated`
 * means that a period was probably not logged, so the cycle day and the prediction do not apply.
 */
type CycleStatus = 'period' | 'upcoming' | 'due' | 'late' | 'outdated';

export type CurrentCycle = {
  status: CycleStatus;
  startDate: LocalDate;
  /** 1 on `startDate`. */
  cycleDay: number;
  prediction: Prediction;
  /** Negative after the predicted date. */
  daysUntilPeriod: number;
};

/** `periods` must be oldest first and start no later than `today`. Returns null if it is empty. */
export function getCurrentCycle(
  periods: readonly DateRange[],
  today: LocalDate,
): CurrentCycle | null {
  const period = periods.at(-1);
  const prediction = predictNextPeriod(periods);
  if (!period || !prediction) return null;
  const elapsedDays = countDaysBetween(period.from, today);

  const getStatus = (): CycleStatus => {
    if (today <= period.to) return 'period';
    if (today < prediction.date) return 'upcoming';
    if (today <= prediction.range.to) return 'due';
    return elapsedDays < getLengthLimitDays(periods) ? 'late' : 'outdated';
  };

  return {
    status: getStatus(),
    startDate: period.from,
    cycleDay: elapsedDays + 1,
    prediction,
    daysUntilPeriod: countDaysBetween(today, prediction.date),
  };
}
