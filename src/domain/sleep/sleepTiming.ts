/** @file The wall-clock times of a sleep, and arithmetic on times of day that wraps at midnight. */

import { least, sum } from 'd3-array';
import { median } from 'simple-statistics';

import { getMinuteOfDayAtOffset, getUtcOffsetMin } from '../time/timeZone';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '../time/units';
import type { SleepRecord } from './sleepSession';
import { getSleepStatistics } from './sleepStatistics';

const DAYTIME_START_MINUTE = 6 * MINUTES_PER_HOUR;
const DAYTIME_END_MINUTE = 18 * MINUTES_PER_HOUR;

/**
 * A sleep stores only the offset at its end. If `timeZone` agrees with it, the zone supplies the
 * offset at `ts`, which differs on the night of a daylight saving change.
 */
export function getSleepOffsetMin(sleep: SleepRecord, ts: number, timeZone: string): number {
  const isSameZone = getUtcOffsetMin(sleep.end, timeZone) === sleep.utcOffsetMin;
  return isSameZone ? getUtcOffsetMin(ts, timeZone) : sleep.utcOffsetMin;
}

export function getSleepMinuteOfDay(sleep: SleepRecord, ts: number, timeZone: string): number {
  return getMinuteOfDayAtOffset(ts, getSleepOffsetMin(sleep, ts, timeZone));
}

export function getSleepOnset({ start, stages }: SleepRecord): number {
  const { latencyMin } = getSleepStatistics(stages);
  return stages[0] && latencyMin !== null ? stages[0].start + latencyMin * MS_PER_MINUTE : start;
}

export function isDaytimeSleep({ start, utcOffsetMin }: SleepRecord): boolean {
  const startMinute = getMinuteOfDayAtOffset(start, utcOffsetMin);
  return startMinute >= DAYTIME_START_MINUTE && startMinute < DAYTIME_END_MINUTE;
}

export function wrapMinuteOfDay(minutes: number): number {
  return ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** From -720 to 719; negative when `minuteOfDay` is earlier than `referenceMinuteOfDay`. */
export function getClockDifferenceMin(minuteOfDay: number, referenceMinuteOfDay: number): number {
  const halfDayMin = MINUTES_PER_DAY / 2;
  return wrapMinuteOfDay(minuteOfDay - referenceMinuteOfDay + halfDayMin) - halfDayMin;
}

/** The circular median. `minutesOfDay` must not be empty. */
export function getMedianMinuteOfDay(minutesOfDay: readonly number[]): number {
  const listDifferences = (reference: number): number[] =>
    minutesOfDay.map((minuteOfDay) => getClockDifferenceMin(minuteOfDay, reference));
  const medoid = least(minutesOfDay, (candidate) => sum(listDifferences(candidate), Math.abs)) ?? 0;
  return wrapMinuteOfDay(Math.round(medoid + median(listDifferences(medoid))));
}
