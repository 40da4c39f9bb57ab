/** @file Decides whether a date without a sleep may only be waiting for a sync. */

import type { TimeRange } from '../time/timeZone';
import { MS_PER_HOUR } from '../time/units';

/** A connected ring is synced hourly, so an older sync means that it was out of reach. */
const MAX_SYNC_AGE_MS = 2 * MS_PER_HOUR;

export function canHaveUnsyncedSleep(
  day: TimeRange,
  lastSyncAt: number | null,
  now: number,
): boolean {
  return lastSyncAt === null || Math.min(day.end, now) - lastSyncAt > MAX_SYNC_AGE_MS;
}
