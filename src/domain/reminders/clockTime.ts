/** @file Times of day in their stored `HH:mm` form, and sets of weekdays. */

import { z } from 'zod';

import { MINUTES_PER_HOUR } from '../time/units';

/** 0 is Sunday. */
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const weekdaysSchema = z.array(z.int().min(0).max(6)).min(1).max(ALL_WEEKDAYS.length);

export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** String order equals time order. */
export type ClockTime = z.infer<typeof clockTimeSchema>;

/** Returns the minute of the day. */
export function parseClockTime(time: ClockTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

export function formatClockTime(minuteOfDay: number): ClockTime {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  return [hour, minuteOfDay % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
