/** @file Calendar arithmetic on dates without a time zone. */

import { z } from 'zod';

import { MS_PER_DAY, MS_PER_MINUTE } from './units';

export const localDateSchema = z.string().regex(/^\d{4}-\d{2}-\d{2}$/);

/** A calendar date as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = z.infer<typeof localDateSchema>;

/** Both bounds are inclusive. */
export type DateRange = { from: LocalDate; to: LocalDate };

export function getUtcDate(ts: number): LocalDate {
  return new Date(ts).toISOString().slice(0, 10);
}

export function getDateAtOffset(ts: number, utcOffsetMin: number): LocalDate {
  return getUtcDate(ts + utcOffsetMin * MS_PER_MINUTE);
}

export function getUtcMidnight(date: LocalDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(getUtcMidnight(date) + dayCount * MS_PER_DAY);
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (getUtcMidnight(to) - getUtcMidnight(from)) / MS_PER_DAY;
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** The `dayCount` dates that end on `lastDate`. */
export function getTrailingRange(lastDate: LocalDate, dayCount: number): DateRange {
  return { from: addDays(lastDate, 1 - dayCount), to: lastDate };
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(getUtcMidnight(date)).getUTCDay();
}
