/** @file The hours in which a reminder without a user-chosen time may fire. */

import { addDays } from '../time/localDate';
import { getInstant, getLocalDate, getMinuteOfDay } from '../time/timeZone';
import { MINUTES_PER_HOUR } from '../time/units';

const WAKING_START_MINUTE = 8 * MINUTES_PER_HOUR;
const WAKING_END_MINUTE = 22 * MINUTES_PER_HOUR;

/** The first start of the waking hours after `ts`. */
export function getNextMorning(ts: number, timeZone: string): number {
  const dayOffset = getMinuteOfDay(ts, timeZone) < WAKING_START_MINUTE ? 0 : 1;
  return getInstant(addDays(getLocalDate(ts, timeZone), dayOffset), WAKING_START_MINUTE, timeZone);
}

/** Returns `ts` itself if it is within the waking hours. */
export function deferToWakingHours(ts: number, timeZone: string): number {
  const minuteOfDay = getMinuteOfDay(ts, timeZone);
  const isWakingHour = minuteOfDay >= WAKING_START_MINUTE && minuteOfDay < WAKING_END_MINUTE;
  return isWakingHour ? ts : getNextMorning(ts, timeZone);
}
