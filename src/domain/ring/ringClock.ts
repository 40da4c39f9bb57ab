/** @file Converts the ring's wall clock, which has no time zone, to UTC instants. */

import { z } from 'zod';

import { getDateAtOffset, getUtcMidnight, type LocalDate } from '../time/localDate';
import type { TimeRange } from '../time/timeZone';
import { MS_PER_MINUTE } from '../time/units';

/** From `start` until the next period, the ring's clock ran at `utcOffsetMin`. */
export const clockPeriodSchema = z.object({
  start: z.number(),
  utcOffsetMin: z.int(),
  /** The phone's zone when it set the clock; null if another pairing set it. */
  timeZone: z.string().nullable(),
  /** False if the ring did not answer the set-time request, so that its offset is unknown. */
  isConfirmed: z.boolean(),
});

export type ClockPeriod = z.infer<typeof clockPeriodSchema>;

export type ClockPeriodRange = ClockPeriod & TimeRange;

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
export function listPeriodRanges(periods: ClockPeriods, now: number): ClockPeriodRange[] {
  return periods.map((period, index) => ({
    ...period,
    start: index === periods.length - 1 ? -Infinity : period.start,
    end: Math.min(periods[index - 1]?.start ?? Infinity, now + 1),
  }));
}

/** The instant at which `date` began on the ring's current clock. */
export function getRingMidnight(periods: ClockPeriods, date: LocalDate): number {
  return convertWallTs(getUtcMidnight(date), periods[0]);
}

/** The periods of a clock that was wrong until `start`, so that no earlier record is imported. */
export function restartClockPeriods(period: ClockPeriod, start: number): ClockPeriods {
  return [
    { ...period, start },
    { ...period, start, isConfirmed: false },
  ];
}
