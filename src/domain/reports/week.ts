/** @file Calendar weeks. */

import { addDays, getWeekday, type DateRange, type LocalDate } from '../time/localDate';

export const DAYS_PER_WEEK = 7;

/** The week that contains `date`. A `firstWeekday` of 0 is Sunday. */
export function getWeek(date: LocalDate, firstWeekday: number): DateRange {
  const from = addDays(date, -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
  return { from, to: addDays(from, DAYS_PER_WEEK - 1) };
}

export function getLastFullWeek(today: LocalDate, firstWeekday: number): DateRange {
  return getWeek(addDays(today, -DAYS_PER_WEEK), firstWeekday);
}
