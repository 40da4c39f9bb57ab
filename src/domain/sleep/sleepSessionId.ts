/** @file The ids of sleeps, which sort by start time. */

import { addDays, type DateRange } from '../time/localDate';

/** The UTC minute of `start`, such as `2027-01-07T22:15`. Unlike the wake date, it never changes. */
export function createSleepSessionId(start: number): string {
  return new Date(start).toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

/** The inclusive id prefixes that cover all sleeps and corrections of `wakeDates` in any time zone. */
export function getSleepIdRange(wakeDates: DateRange): DateRange {
  return { from: addDays(wakeDates.from, -2), to: addDays(wakeDates.to, 1) };
}
