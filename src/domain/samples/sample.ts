/** @file A single reading, and the per-day record in which readings are stored. */

import { z } from 'zod';

import { localDateSchema } from '../time/localDate';

/**
 * Units: `hr` bpm, `hrv` ms, `spo2` percent, `resp` breaths/min, `temp` °C, `stress` 0-100.
 * `steps`, `distance` (m) and `calories` (kcal) are totals of the hour that starts at `ts`.
 */
export const SAMPLE_TYPES = [
  'hr',
  'hrv',
  'spo2',
  'resp',
  'temp',
  'steps',
  'distance',
  'calories',
  'stress',
] as const;
export const SAMPLE_SOURCES = ['ring', 'spot'] as const;

export type SampleType = (typeof SAMPLE_TYPES)[number];
export type SampleSource = (typeof SAMPLE_SOURCES)[number];

/** `type`, `source` and `ts` identify a sample. `ts` is stored with a precision of one second. */
export type Sample = { type: SampleType; source: SampleSource; ts: number; value: number };

/** Values by second of the UTC day. */
type Series = Record<string, number>;

// A day holds about 550 values, so one predicate replaces a schema call per value.
const seriesSchema = z.custom<Series>(
  (series) =>
    typeof series === 'object' && series !== null && Object.values(series).every(Number.isFinite),
);

export const sampleDaySchema = z.object({
  /** The UTC date. */
  id: localDateSchema,
  /** Keyed by `<type>_<source>`. */
  series: z.record(z.string(), seriesSchema),
});

export type SampleDay = z.infer<typeof sampleDaySchema>;
