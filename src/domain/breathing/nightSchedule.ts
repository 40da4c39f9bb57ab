/** @file The periods in which the pulse is recorded: the usual sleep hours, or from a chosen bedtime. */

import type { SleepRecord } from '../sleep/sleepSession';
import { getMedianMinuteOfDay, getSleepMinuteOfDay } from '../sleep/sleepTiming';
import { addDays } from '../time/localDate';
import { containsInstant } from '../time/ranges';
import { getInstant, getLocalDate, type TimeRange } from '../time/timeZone';
import { MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_HOUR } from '../time/units';
import type { NightRecording } from './nightRecording';

const DEFAULT_MINUTES_OF_DAY = { start: 23 * MINUTES_PER_HOUR, end: 7 * MINUTES_PER_HOUR };
const SLEEP_TIME_MARGIN_MS = MS_PER_HOUR;

/** Whether `now` is near the time of day of any of `recentSleeps`. Without one, every time is plausible. */
export function isPlausibleSleepTime(recentSleeps: readonly TimeRange[], now: number): boolean {
  if (recentSleeps.length === 0) return true;
  return recentSleeps.some(({ start, end }) => {
    const windowStart = start - SLEEP_TIME_MARGIN_MS;
    const windowEnd = end + SLEEP_TIME_MARGIN_MS;
    return (now - windowStart) % MS_PER_DAY < windowEnd - windowStart;
  });
}

/** The current or next period between the median bedtime and wake time of `mainSleeps`. */
export function getUsualSleepRange(
  mainSleeps: readonly SleepRecord[],
  now: number,
  timeZone: string,
): TimeRange {
  const getUsualMinute = (bound: keyof TimeRange): number =>
    mainSleeps.length === 0
      ? DEFAULT_MINUTES_OF_DAY[bound]
      : getMedianMinuteOfDay(
          mainSleeps.map((sleep) => getSleepMinuteOfDay(sleep, sleep[bound], timeZone)),
        );
  const bedMinute = getUsualMinute('start');
  const wakeMinute = getUsualMinute('end');
  const today = getLocalDate(now, timeZone);
  const wakeDate = getInstant(today, wakeMinute, timeZone) > now ? today : addDays(today, 1);
  const bedDate = bedMinute < wakeMinute ? wakeDate : addDays(wakeDate, -1);
  return {
    start: getInstant(bedDate, bedMinute, timeZone),
    end: getInstant(wakeDate, wakeMinute, timeZone),
  };
}

export function findOpenNight(
  nights: readonly NightRecording[],
  now: number,
): NightRecording | null {
  return nights.findLast((night) => containsInstant(night, now)) ?? null;
}

export function wasStoppedDuring(nights: readonly NightRecording[], range: TimeRange): boolean {
  return nights.some(({ stoppedAt }) => stoppedAt !== null && stoppedAt >= range.start);
}

/** Adds a night for `range`, or moves the end of the night that has the same wake date. */
export function openNight(
  nights: readonly NightRecording[],
  range: TimeRange,
  timeZone: string,
): NightRecording[] {
  const date = getLocalDate(range.end, timeZone);
  if (nights.every((night) => night.date !== date)) {
    const night = { ...range, date, stoppedAt: null, hasReachedBatteryLimit: false, segments: [] };
    return [...nights, night];
  }
  return nights.map((night) =>
    night.date === date
      ? { ...night, start: Math.min(night.start, range.start), end: range.end, stoppedAt: null }
      : night,
  );
}

export function stopOpenNights(nights: readonly NightRecording[], now: number): NightRecording[] {
  return nights.map((night) => (night.end > now ? { ...night, end: now, stoppedAt: now } : night));
}
