/** @file Loads the parts of the Sleep tab that span several nights. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { profileCollection } from '../../data/collections/profile';
import { listMainSleeps } from '../../domain/sleep/resolveSleeps';
import {
  calculateSleepHabits,
  HABIT_DAY_COUNT,
  type SleepHabits,
} from '../../domain/sleep/sleepHabits';
import {
  getTrailingRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '../../domain/time/localDate';
import type { UserContext } from '../UserContext';
import { readSleeps, SLEEP_SOURCES } from './sleepReader';

export const SLEEP_ROUTINE_SOURCES = [...SLEEP_SOURCES, profileCollection];
export const SLEEP_TREND_SOURCES = [dailySummaryCollection, profileCollection];

export type SleepRoutine = {
  range: DateRange;
  goalMin: number;
  nightCount: number;
  habits: SleepHabits | null;
};

export type SleepTrend = {
  range: DateRange;
  goalMin: number;
  /** One per date of `range`. */
  asleepMinutes: (number | null)[];
};

export async function loadSleepRoutine(
  { store, profile, platform }: Pick<UserContext, 'store' | 'profile' | 'platform'>,
  today: LocalDate,
): Promise<SleepRoutine> {
  const range = getTrailingRange(today, HABIT_DAY_COUNT);
  const [sleeps, { goals }] = await Promise.all([readSleeps(store, range), profile.read()]);
  return {
    range,
    goalMin: goals.sleepMin,
    nightCount: listMainSleeps(sleeps).length,
    habits: calculateSleepHabits(sleeps, goals.sleepMin, platform.clock.getTimeZone()),
  };
}

export async function loadSleepTrend(
  { store, profile }: Pick<UserContext, 'store' | 'profile'>,
  today: LocalDate,
  dayCount: number,
): Promise<SleepTrend> {
  const range = getTrailingRange(today, dayCount);
  const summaries = await store.getRepository(dailySummaryCollection).list(range);
  return {
    range,
    goalMin: (await profile.read()).goals.sleepMin,
    asleepMinutes: listDates(range).map(
      (date) => summaries.find(({ id }) => id === date)?.asleepMin ?? null,
    ),
  };
}
