/** @file The checkpoints of overnight recordings. They hold results only, never raw samples. */

import { sum } from 'd3-array';
import { z } from 'zod';

import { localDateSchema } from '../time/localDate';
import { getDurationMin } from '../time/ranges';
import { MS_PER_MINUTE } from '../time/units';

/** A study records, analyses and stores a night in segments of this length. */
export const SEGMENT_DURATION_MS = 10 * MS_PER_MINUTE;
/** The time between segment starts when the battery does not allow continuous recording. */
export const INTERMITTENT_PERIOD_MS = 30 * MS_PER_MINUTE;

const timeRangeSchema = z.object({ start: z.number(), end: z.number() });

const surgeTrainSchema = z.object({ surgeTimes: z.array(z.number()), similarity: z.number() });

const segmentSchema = timeRangeSchema.extend({
  batteryUsedPct: z.number(),
  usableRanges: z.array(timeRangeSchema),
  trains: z.array(surgeTrainSchema),
});

/** `start` and `end` bound the period in which the study may record. */
export const nightRecordingSchema = timeRangeSchema.extend({
  /** The expected wake date. */
  date: localDateSchema,
  /** When the wearer last stopped the recording. */
  stoppedAt: z.number().nullable(),
  hasReachedBatteryLimit: z.boolean(),
  segments: z.array(segmentSchema),
});

export const rateRecordingSchema = timeRangeSchema.extend({
  /** Null when the recording failed the motion or signal quality gates. */
  breathsPerMin: z.number().nullable(),
  isImported: z.boolean(),
});

export type SurgeTrain = z.infer<typeof surgeTrainSchema>;
export type Segment = z.infer<typeof segmentSchema>;
export type SegmentAnalysis = Pick<Segment, 'usableRanges' | 'trains'>;
export type NightRecording = z.infer<typeof nightRecordingSchema>;
export type RateRecording = z.infer<typeof rateRecordingSchema>;

export function getUsableMin(segments: readonly SegmentAnalysis[]): number {
  return sum(segments, ({ usableRanges }) => sum(usableRanges, getDurationMin));
}
