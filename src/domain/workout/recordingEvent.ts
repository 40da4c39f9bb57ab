/** @file The inputs of a recording. Replaying them in order restores it after process termination. */

import { z } from 'zod';

import { HEART_RATE_SOURCES } from './heartRates';
import { locationFixSchema } from './route';

const ts = z.number();

export const recordingEventSchema = z.discriminatedUnion('kind', [
  locationFixSchema.extend({ kind: z.literal('fix') }),
  z.object({ kind: z.literal('heartRate'), ts, bpm: z.number() }),
  /** The ring's step count since midnight. */
  z.object({ kind: z.literal('stepTotal'), ts, steps: z.number() }),
  z.object({ kind: z.literal('pause'), ts }),
  z.object({ kind: z.literal('resume'), ts }),
  z.object({
    kind: z.literal('backfill'),
    ts,
    readings: z.array(z.object({ ts, bpm: z.number(), source: z.enum(HEART_RATE_SOURCES) })),
  }),
]);

export type RecordingEvent = z.infer<typeof recordingEventSchema>;

export type StepTotalEvent = Extract<RecordingEvent, { kind: 'stepTotal' }>;
