/** @file Counts a workout's steps from differences of the ring's daily total, and their distance. */

import type { TimeRange } from '../time/timeZone';
import type { Body } from './body';
import { getActiveMs, isPausedAt } from './pauses';
import type { StepTotalEvent } from './recordingEvent';
import type { Workout, WorkoutType } from './workout';

/** Steps measure no other type. */
const STEP_LENGTH_PER_HEIGHT: Partial<Record<WorkoutType, number>> = { walk: 0.415, run: 0.65 };

/** Steps in an interval that overlaps a pause are prorated by its active time. */
export function countActiveSteps(
  previous: StepTotalEvent,
  current: StepTotalEvent,
  pauses: readonly TimeRange[],
): number {
  // The total restarts at midnight and after a ring reset.
  const steps = current.steps < previous.steps ? current.steps : current.steps - previous.steps;
  const intervalMs = current.ts - previous.ts;
  if (intervalMs <= 0) return isPausedAt(current.ts, pauses) ? 0 : steps;
  return (steps * getActiveMs({ start: previous.ts, end: current.ts }, pauses)) / intervalMs;
}

/** Without a route, the distance is estimated from the steps. */
export function getMovementTotals(
  type: WorkoutType,
  measured: { steps: number | null; routeDistanceM: number | null },
  { heightCm }: Body,
): Pick<Workout, 'steps' | 'distanceM' | 'distanceSource'> {
  const stepLengthM = ((STEP_LENGTH_PER_HEIGHT[type] ?? 0) * heightCm) / 100;
  const steps = measured.steps === null || stepLengthM === 0 ? null : Math.round(measured.steps);
  if (measured.routeDistanceM !== null)
    return { steps, distanceM: measured.routeDistanceM, distanceSource: 'gps' };
  if (steps === null) return { steps, distanceM: null, distanceSource: null };
  return { steps, distanceM: Math.round(steps * stepLengthM), distanceSource: 'steps' };
}
