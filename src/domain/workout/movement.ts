/** @file A workout's distance: from GPS, and from steps where GPS is missing. */

import type { Body } from './body';
import type { Workout, WorkoutType } from './workout';

const STEP_LENGTH_PER_HEIGHT: Partial<Record<WorkoutType, number>> = { walk: 0.415, run: 0.65 };

/** 0 for a type that steps do not measure. */
export function getStepLengthM(type: WorkoutType, { heightCm }: Body): number {
  return ((STEP_LENGTH_PER_HEIGHT[type] ?? 0) * heightCm) / 100;
}

/** Without a route, `gpsDistanceM` is null and the distance is estimated from the steps. */
export function getMovementTotals(
  type: WorkoutType,
  measured: { steps: number | null; gpsDistanceM: number | null },
  body: Body,
): Pick<Workout, 'steps' | 'distanceM' | 'distanceSource'> {
  const stepLengthM = getStepLengthM(type, body);
  const steps = measured.steps === null || stepLengthM === 0 ? null : Math.round(measured.steps);
  if (measured.gpsDistanceM !== null)
    return { steps, distanceM: measured.gpsDistanceM, distanceSource: 'gps' };
  if (steps === null) return { steps, distanceM: null, distanceSource: null };
  return { steps, distanceM: Math.round(steps * stepLengthM), distanceSource: 'steps' };
}
