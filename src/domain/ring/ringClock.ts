/** @file Converts the ring's wall clock, which has no time zone, to UTC instants. */

import { z } from 'zod';

import { getDateAtOffset, type LocalDate } from '../time/localDate';
import type { TimeRange } from '../time/timeZone';
import { MS_PER_MINUTE } from '../time/units';

/** From `start` until the next period, the ring's clock ran at `utcOffsetMin`. */
export const clockPeriodSchema = z.object({
  start: z.number(),
  utcOffsetMin: z.int(),
  timeZone: z.string(),
  /** False if the ring did not answer the set-time request, so that its offset is unknown. */
  isConfirmed: z.boolean(),
});

export type ClockPeriod = z.infer<typeof clockPeriodSchema>;

/** Newest first. The oldest period also covers all earlier time. */
export type ClockPeriods = [ClockPeriod, ...ClockPeriod[]];

/** A wall clock reading as epoch milliseconds, as if it were UTC. */
export type WallTs = number;

export function getRingDate(periods: ClockPeriods, now: number): LocalDate {
  return getDateAtOffset(now, periods[0].utcOffsetMin);
}

export function convertWallTs(wallTs: WallTs, { utcOffsetMin }: ClockPeriod): number {
  return wallTs - utcOffsetMin * MS_PER_MINUTE;
}

/** Gives each period its bounds. The newest one includes `now`. */
export function listPeriodRanges(periods: ClockPeriods, now: number): (ClockPeriod & TimeRange)[] {
  return periods.map((period, index) => ({
    ...period,
    start: index === periods.length - 1 ? -Infinity : period.start,
    end: periods[index - 1]?.start ?? now + 1,
  }));
}

/**
 * The instant at which the ring began to record a slot. Null for a slot in the future, and for one
 * that the clock passed twice, because its value could belong to either pass.
 */
export function resolveSlotStart(
  slot: { wallTs: WallTs; slotMinutes: number },
  periodRanges: readonly (ClockPeriod & TimeRange)[],
): number | null {
  const [period, ...otherPeriods] = periodRanges.filter((candidate) => {
    const start = convertWallTs(slot.wallTs, candidate);
    return start < candidate.end && start + slot.slotMinutes * MS_PER_MINUTE > candidate.start;
  });
  if (!period?.isConfirmed || otherPeriods.length > 0) return null;
  return Math.max(convertWallTs(slot.wallTs, period), period.start);
}
