/** @file The result of a spot check. */

import { median } from 'simple-statistics';
import { z } from 'zod';

import { clampNumber } from '../math/arithmetic';
import { MS_PER_SECOND } from '../time/units';

export const SPOT_CHECK_TYPES = ['hr', 'spo2'] as const;
export const SPOT_CHECK_DURATION_MS = 30_000;

export const spotCheckSchema = z.object({
  /** `ts` in ISO 8601 form, so that id order is time order. */
  id: z.string(),
  type: z.enum(SPOT_CHECK_TYPES),
  /** The end of the measurement. */
  ts: z.number(),
  utcOffsetMin: z.int(),
  /** In bpm or percent. */
  value: z.int(),
});

export type SpotCheck = z.infer<typeof spotCheckSchema>;
export type SpotCheckType = SpotCheck['type'];

const VALID_RANGES: Record<SpotCheckType, { min: number; max: number }> = {
  hr: { min: 25, max: 240 },
  spo2: { min: 50, max: 100 },
};

export function isValidReading(type: SpotCheckType, value: number | null): value is number {
  return value !== null && value >= VALID_RANGES[type].min && value <= VALID_RANGES[type].max;
}

/** From 30 down to 0. */
export function getRemainingSeconds(startedAt: number, now: number): number {
  const elapsedMs = clampNumber(now - startedAt, 0, SPOT_CHECK_DURATION_MS);
  return Math.ceil((SPOT_CHECK_DURATION_MS - elapsedMs) / MS_PER_SECOND);
}

/** The result is the median of `readings`, which must not be empty. */
export function createSpotCheck(
  type: SpotCheckType,
  readings: number[],
  { ts, utcOffsetMin }: Pick<SpotCheck, 'ts' | 'utcOffsetMin'>,
): SpotCheck {
  const value = Math.round(median(readings));
  return { id: new Date(ts).toISOString(), type, ts, utcOffsetMin, value };
}
