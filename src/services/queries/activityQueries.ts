/** @file The queries of the Activity tab and a workout's summary. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { sampleCollection } from '../../data/collections/samples';
import { workoutCollection, workoutTrackCollection } from '../../data/collections/workouts';
import { createWorkoutRepository } from '../../data/repositories/workoutRepository';
import type { DateRange } from '../../domain/time/localDate';
import { loadDayTotals, loadHourlySteps, loadRecentWorkouts } from '../activity/activityReadings';
import { defineQuery } from './storeQuery';

export const getRecentWorkoutsQuery = defineQuery(
  'recentWorkouts',
  [workoutCollection],
  loadRecentWorkouts,
);

export const getHourlyStepsQuery = defineQuery('hourlySteps', [sampleCollection], loadHourlySteps);

export const getDayTotalsQuery = defineQuery(
  'dayTotals',
  [dailySummaryCollection],
  async (services, range: DateRange) => ({ range, days: await loadDayTotals(services, range) }),
);

export const getWorkoutDetailQuery = defineQuery(
  'workoutDetail',
  [workoutCollection, workoutTrackCollection],
  ({ store, platform }, workoutId: string) =>
    createWorkoutRepository(store, platform.clock).getDetail(workoutId),
);
