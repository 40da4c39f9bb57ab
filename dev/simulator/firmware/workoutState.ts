/** @file The state transitions of a workout on the ring, which continues without a connection. */

import { MS_PER_SECOND } from '../../../src/domain/time/units';
import { INTENSITIES, type Activity, type Intensity } from '../wearer/dayPlan';
import { getWallTs } from './ringClock';
import type { RingContext } from './RingContext';
import type { RingState, RingWorkout } from './ringState';

export const WORKOUT_WARM_UP_SEC = 10;

const MIN_STORED_DURATION_SEC = 60;
const MAX_DURATION_SEC = 19_800;
const MAX_STORED_WORKOUT_COUNT = 10;

const INTENSITIES_BY_SPORT_TYPE: Record<number, Intensity> = {
  0x04: INTENSITIES.walk,
  0x07: INTENSITIES.run,
  0x08: INTENSITIES.walk,
  0x09: INTENSITIES.cycle,
};

/** The wearer exercises while the ring records a workout. */
export function listWorkoutActivities({ workouts }: RingState): Activity[] {
  return workouts.flatMap(({ sportType, segments }) => {
    const intensity = INTENSITIES_BY_SPORT_TYPE[sportType] ?? INTENSITIES.other;
    return segments.map((segment) => ({ ...segment, ...intensity }));
  });
}

/** The duration up to `ts`, without pauses. */
export function getElapsedSec({ segments }: RingWorkout, ts: number): number {
  const elapsedMs = segments.reduce((sum, { start, end }) => sum + Math.min(end, ts) - start, 0);
  return Math.floor(elapsedMs / MS_PER_SECOND);
}

export function hasWorkoutEnded(workout: RingWorkout, ts: number): boolean {
  return workout.status === 'ended' || getElapsedSec(workout, ts) >= MAX_DURATION_SEC;
}

export function findActiveWorkout({ state, clock }: RingContext): RingWorkout | undefined {
  return state.workouts.find((workout) => !hasWorkoutEnded(workout, clock.getNow()));
}

export function pauseWorkout(context: RingContext): void {
  const workout = findActiveWorkout(context);
  const segment = workout?.segments.at(-1);
  if (workout?.status !== 'running' || !segment) return;
  segment.end = context.clock.getNow();
  workout.status = 'paused';
}

export function resumeWorkout(context: RingContext): void {
  const workout = findActiveWorkout(context);
  if (workout?.status !== 'paused') return;
  const start = context.clock.getNow();
  const remainingSec = MAX_DURATION_SEC - getElapsedSec(workout, start);
  workout.segments.push({ start, end: start + remainingSec * MS_PER_SECOND });
  workout.status = 'running';
}

/** Discards an active workout. */
export function startWorkout(context: RingContext, sportType: number): RingWorkout {
  const { state } = context;
  const discarded = findActiveWorkout(context);
  const ringTimestamp = Math.floor(getWallTs(context) / MS_PER_SECOND);
  const workout: RingWorkout = { sportType, ringTimestamp, segments: [], status: 'paused' };
  state.workouts = [workout, ...state.workouts.filter((stored) => stored !== discarded)];
  resumeWorkout(context);
  return workout;
}

export function endWorkout(context: RingContext): void {
  const workout = findActiveWorkout(context);
  if (!workout) return;
  pauseWorkout(context);
  workout.status = 'ended';
}

/** Newest first. */
export function listStoredWorkouts({ state, clock }: RingContext): RingWorkout[] {
  const now = clock.getNow();
  return state.workouts
    .filter(
      (workout) =>
        hasWorkoutEnded(workout, now) && getElapsedSec(workout, now) >= MIN_STORED_DURATION_SEC,
    )
    .slice(0, MAX_STORED_WORKOUT_COUNT);
}
