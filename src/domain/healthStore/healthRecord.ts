/** @file The records that the app writes to a health store and reads from it. */

import type { StageSegment } from '../sleep/sleepSession';
import type { DateRange } from '../time/localDate';
import type { TimeRange } from '../time/timeZone';
import type { WorkoutType } from '../workout/workout';

/** `clientId` depends only on the source data, so every export of a record has the same one. */
export type RecordReference = TimeRange & { clientId: string };

export type Measurement = { ts: number; value: number };

/**
 * `steps`, `distance` (m) and `calories` (kcal) are the totals of an hour. `spo2` (percent) and
 * `restingHr` (bpm) are instants, so `end` equals `start`.
 */
export type QuantityRecord = RecordReference & {
  type: 'steps' | 'distance' | 'calories' | 'spo2' | 'restingHr';
  value: number;
};

export type ExportRecord =
  | QuantityRecord
  | (RecordReference & { type: 'hr'; readings: Measurement[] })
  | (RecordReference & { type: 'sleep'; stages: StageSegment[] })
  | (RecordReference & { type: 'workouts'; workoutType: WorkoutType; distanceM: number | null });

/** `unspecified` is bleeding of an unknown amount. */
export type PeriodRecord = DateRange & {
  flow: 'none' | 'light' | 'medium' | 'heavy' | 'unspecified';
};
