/** @file The schemas of a saved workout. Its series are a separate record, so that lists never read them. */

import { z } from 'zod';

import { localDateSchema } from '../time/localDate';
import { getLocalDate, getUtcOffsetMin } from '../time/timeZone';
import { MS_PER_SECOND } from '../time/units';

export const WORKOUT_TYPES = ['run', 'walk', 'cycle', 'strength', 'other'] as const;

export type WorkoutType = (typeof WORKOUT_TYPES)[number];

/** A value that was not measured is null. */
export const workoutSchema = z.object({
  /** `<date>_<start>`, so that id order is start order. */
  id: z.string(),
  type: z.enum(WORKOUT_TYPES),
  /** The local date at `start`. */
  date: localDateSchema,
  utcOffsetMin: z.int(),
  start: z.int(),
  end: z.int(),
  pausedSec: z.int(),
  steps: z.int().nullable(),
  distanceM: z.number().nullable(),
  /** The workout has a route exactly when this is `gps`. */
  distanceSource: z.enum(['gps', 'steps']).nullable(),
  /** Estimated kcal, including resting energy. */
  calories: z.number().nullable(),
  avgHr: z.number().nullable(),
  maxHr: z.number().nullable(),
  /** The active seconds that have a heart rate. */
  heartRateSec: z.int(),
  /** The age-predicted maximum from which `zoneSec` was calculated. */
  zoneMaxHr: z.int(),
  zoneSec: z.array(z.int()).length(5),
});

export type Workout = z.infer<typeof workoutSchema>;

/** What is known when a workout starts. */
export const workoutHeaderSchema = workoutSchema.pick({
  id: true,
  type: true,
  date: true,
  utcOffsetMin: true,
  start: true,
});

export type WorkoutHeader = z.infer<typeof workoutHeaderSchema>;

/** `id` equals the workout's id. `trackCodec.ts` defines the format of the other fields. */
export const encodedTrackSchema = z.object({
  id: z.string(),
  route: z.string(),
  heartRates: z.string(),
  pauses: z.string(),
});

export type EncodedTrack = z.infer<typeof encodedTrackSchema>;

export function createWorkoutHeader(
  type: WorkoutType,
  start: number,
  timeZone: string,
): WorkoutHeader {
  const date = getLocalDate(start, timeZone);
  return {
    id: `${date}_${start}`,
    type,
    date,
    utcOffsetMin: getUtcOffsetMin(start, timeZone),
    start,
  };
}

export function isOutdoorType(type: WorkoutType): boolean {
  return type === 'run' || type === 'walk' || type === 'cycle';
}

export function getActiveSec({ start, end, pausedSec }: Workout): number {
  return Math.max(0, Math.floor((end - start) / MS_PER_SECOND) - pausedSec);
}
