/** @file Completes a saved workout with what the ring recorded while it was disconnected. */

import type { Body } from './body';
import {
  backfillHeartRates,
  createHeartRateAccumulator,
  type HeartRateReading,
} from './heartRates';
import { getMovementTotals } from './movement';
import type { WorkoutDetail } from './trackCodec';
import { getActiveSec, type Workout } from './workout';

export type RingWorkoutHistory = {
  readings: HeartRateReading[];
  /** The mean over the ring's stored workouts, which can run on after the phone's has ended. */
  stepsPerSec: number | null;
};

/** The sensor's warm-up leaves a gap that no back-fill can close. */
const MAX_WARM_UP_SEC = 30;

export function hasHeartRateGap(workout: Workout): boolean {
  return getActiveSec(workout) - workout.heartRateSec > MAX_WARM_UP_SEC;
}

export function backfillWorkout(
  { workout, track }: WorkoutDetail,
  { readings, stepsPerSec }: RingWorkoutHistory,
  body: Body,
): WorkoutDetail {
  const { start, end, type } = workout;
  const heartRates = backfillHeartRates(track.heartRates, readings, {
    start,
    end,
    pauses: track.pauses,
  });
  const accumulator = createHeartRateAccumulator(body, () => track.pauses);
  heartRates.forEach(accumulator.addReading);
  const movement = {
    steps:
      stepsPerSec === null
        ? workout.steps
        : Math.max(workout.steps ?? 0, stepsPerSec * getActiveSec(workout)),
    gpsDistanceM: workout.distanceSource === 'gps' ? workout.distanceM : null,
  };
  return {
    workout: {
      ...workout,
      ...accumulator.getTotals(end),
      ...getMovementTotals(type, movement, body),
    },
    track: { ...track, heartRates },
  };
}
