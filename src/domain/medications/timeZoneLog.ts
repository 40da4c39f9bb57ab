/** @file The time zones that this phone has observed, which fix the instants of past doses. */

import { z } from 'zod';

import type { LocalDate } from '../time/localDate';
import { getInstant } from '../time/timeZone';

const MAX_CHANGE_COUNT = 100;

export const timeZoneLogSchema = z.object({
  timeZone: z.string(),
  /** The earlier zones, oldest first. */
  previousZones: z.array(z.object({ timeZone: z.string(), until: z.number() })),
});

export type TimeZoneLog = z.infer<typeof timeZoneLogSchema>;

export function appendTimeZone(
  log: TimeZoneLog | null,
  timeZone: string,
  now: number,
): TimeZoneLog {
  if (!log) return { timeZone, previousZones: [] };
  if (log.timeZone === timeZone) return log;
  const previousZones = [
    ...log.previousZones.filter(({ until }) => until < now),
    { timeZone: log.timeZone, until: now },
  ];
  return { timeZone, previousZones: previousZones.slice(-MAX_CHANGE_COUNT) };
}

/** Drops the zones that the phone had left by `ts`. */
export function trimTimeZoneLog(log: TimeZoneLog, ts: number): TimeZoneLog {
  return { ...log, previousZones: log.previousZones.filter(({ until }) => until > ts) };
}

/**
 * The first instant at which the phone's clock read `minuteOfDay` on `date`, or later. A time that
 * travel repeats yields its first occurrence, and one that travel skips yields the zone change.
 */
export function getFirstOccurrence(date: LocalDate, minuteOfDay: number, log: TimeZoneLog): number {
  let zoneStart = -Infinity;
  for (const { timeZone, until } of log.previousZones) {
    const ts = getInstant(date, minuteOfDay, timeZone);
    if (ts <= until) return Math.max(ts, zoneStart);
    zoneStart = until;
  }
  return Math.max(getInstant(date, minuteOfDay, log.timeZone), zoneStart);
}
