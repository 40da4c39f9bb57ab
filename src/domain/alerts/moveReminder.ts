/** @file Decides whether a reminder to move is due. */

import { median, pairs } from 'd3-array';

import { parseClockTime } from '../reminders/clockTime';
import type { ReminderSettings } from '../reminders/reminderSettings';
import type { Sample } from '../samples/sample';
import { addDays, getWeekday } from '../time/localDate';
import { getLocalDate, getMinuteOfDay, type TimeRange } from '../time/timeZone';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';

/** A wearer with fewer steps than this in the inactivity interval is inactive. */
export const INACTIVE_STEP_LIMIT = 250;
/** The ring logs a heart rate every five minutes while it is worn; two readings may fail. */
const MAX_WORN_READING_INTERVAL_MS = 15 * MS_PER_MINUTE;
/** A wearer with fewer steps in this duration has not left the bed, at any heart rate. */
export const BED_REST_LIMIT = { stepCount: 50, durationMs: 4 * MS_PER_HOUR };
/** Applies without a stored sleep. */
const DEFAULT_SLEEPING_BPM = 60;
const SLEEPING_HR_MARGIN_BPM = 5;
/** The median of these last readings shows a nap from its second reading on. */
const CURRENT_READING_COUNT = 3;

type WorkHours = Pick<ReminderSettings, 'workStart' | 'workEnd' | 'workDays'>;

/** A shift that crosses midnight belongs to the day on which it starts. */
export function isWithinWorkHours(hours: WorkHours, ts: number, timeZone: string): boolean {
  const startMinute = parseClockTime(hours.workStart);
  const endMinute = parseClockTime(hours.workEnd);
  const minuteOfDay = getMinuteOfDay(ts, timeZone);
  const isAfterStart = minuteOfDay >= startMinute;
  const isBeforeEnd = minuteOfDay < endMinute;
  const isInShift =
    startMinute < endMinute ? isAfterStart && isBeforeEnd : isAfterStart || isBeforeEnd;
  const shiftDate = addDays(getLocalDate(ts, timeZone), isAfterStart ? 0 : -1);
  return isInShift && hours.workDays.includes(getWeekday(shiftDate));
}

/** `heartRates` are the readings within `range`, in time order. */
export function isWornThroughout(range: TimeRange, heartRates: readonly Sample[]): boolean {
  return pairs([range.start, ...heartRates.map(({ ts }) => ts), range.end]).every(
    ([earlier, later]) => later - earlier <= MAX_WORN_READING_INTERVAL_MS,
  );
}

/**
 * The ring reports a sleep only afterwards, so a current heart rate at the level of `recentSleeps`
 * also counts as sleep.
 */
export function isProbablyAsleep(
  range: TimeRange,
  heartRates: readonly Sample[],
  recentSleeps: readonly (TimeRange & { avgHr: number | null })[],
): boolean {
  if (recentSleeps.some(({ start, end }) => start < range.end && end > range.start)) return true;
  const sleepingBpm = median(recentSleeps, ({ avgHr }) => avgHr) ?? DEFAULT_SLEEPING_BPM;
  const currentBpm = median(heartRates.slice(-CURRENT_READING_COUNT), ({ value }) => value);
  return currentBpm !== undefined && currentBpm <= sleepingBpm + SLEEPING_HR_MARGIN_BPM;
}
