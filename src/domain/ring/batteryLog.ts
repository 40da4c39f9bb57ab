/** @file The bounded log of battery readings. The ring itself keeps no battery history. */

import { z } from 'zod';

import { MS_PER_DAY, MS_PER_MINUTE } from '../time/units';

const RETENTION_MS = 30 * MS_PER_DAY;
const MAX_READING_COUNT = 2000;
const UNCHANGED_READING_INTERVAL_MS = 30 * MS_PER_MINUTE;

export const batteryReadingSchema = z.object({
  ts: z.number(),
  percent: z.int().min(0).max(100),
  isCharging: z.boolean(),
});

export type BatteryReading = z.infer<typeof batteryReadingSchema>;

/** Returns the log in time order, without expired readings and those later than `reading`. */
export function appendBatteryReading(
  log: readonly BatteryReading[],
  reading: BatteryReading,
): BatteryReading[] {
  const retained = log.filter(({ ts }) => ts < reading.ts && ts >= reading.ts - RETENTION_MS);
  const previous = retained.at(-1);
  const isRedundant =
    previous?.percent === reading.percent &&
    previous.isCharging === reading.isCharging &&
    reading.ts - previous.ts < UNCHANGED_READING_INTERVAL_MS;
  return isRedundant ? retained : [...retained, reading].slice(-MAX_READING_COUNT);
}
