/** @file Loads what the Activity tab shows besides today's totals. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { createWorkoutRepository } from '../../data/repositories/workoutRepository';
import { getHourlySteps, type DayTotals } from '../../domain/activity/activityTotals';
import type { DateRange } from '../../domain/time/localDate';
import type { TimeRange } from '../../domain/time/timeZone';
import type { Workout } from '../../domain/workout/workout';
import type { UserContext } from '../UserContext';

export const WORKOUT_PAGE_SIZE = 20;

export async function loadHourlySteps(
  { samples }: Pick<UserContext, 'samples'>,
  day: TimeRange,
): Promise<(number | null)[]> {
  return getHourlySteps((await samples.list(['steps'], day, 'ring')).steps, day);
}

export function loadDayTotals(
  { store }: Pick<UserContext, 'store'>,
  range: DateRange,
): Promise<DayTotals[]> {
  return store.getRepository(dailySummaryCollection).list(range);
}

export function loadRecentWorkouts(
  { store, platform }: Pick<UserContext, 'store' | 'platform'>,
  limit: number,
): Promise<Workout[]> {
  return createWorkoutRepository(store, platform.clock).listRecent(limit);
}
