/** @file Maps the wall clock to the night that an evening's tags belong to. */

import { addDays, type LocalDate } from '../time/localDate';
import { getLocalDate, getMinuteOfDay } from '../time/timeZone';
import { MINUTES_PER_HOUR } from '../time/units';

const EVENING_START_MINUTE = 19 * MINUTES_PER_HOUR;
const EVENING_END_MINUTE = 3 * MINUTES_PER_HOUR;

export function isEvening(now: number, timeZone: string): boolean {
  const minuteOfDay = getMinuteOfDay(now, timeZone);
  return minuteOfDay >= EVENING_START_MINUTE || minuteOfDay < EVENING_END_MINUTE;
}

/** Tomorrow, or today while the evening continues past midnight. */
export function getNextWakeDate(now: number, timeZone: string): LocalDate {
  const today = getLocalDate(now, timeZone);
  return getMinuteOfDay(now, timeZone) < EVENING_END_MINUTE ? today : addDays(today, 1);
}
