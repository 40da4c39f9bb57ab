/** @file The rules for a corrected start and end of a sleep. */

import { z } from 'zod';

import type { TimeRange } from '../time/timeZone';
import { MS_PER_MINUTE } from '../time/units';
import { clipStages } from './sleepRecord';
import type { SleepRecord } from './sleepSession';
import { isAsleep } from './sleepStatistics';
import { getClockDifferenceMin, getSleepMinuteOfDay, getSleepOffsetMin } from './sleepTiming';

export const sleepRangeErrorSchema = z.enum(['endBeforeStart', 'inFuture', 'overlap', 'noSleep']);

type Limits = { recorded: SleepRecord; otherSleeps: readonly TimeRange[]; now: number };

/** The instant within 12 hours of `referenceTs` at which the wall clock reads `minuteOfDay`. */
export function findNearestInstant(
  sleep: SleepRecord,
  referenceTs: number,
  minuteOfDay: number,
  timeZone: string,
): number {
  const referenceMinute = getSleepMinuteOfDay(sleep, referenceTs, timeZone);
  const ts = referenceTs + getClockDifferenceMin(minuteOfDay, referenceMinute) * MS_PER_MINUTE;
  const offsetChangeMin =
    getSleepOffsetMin(sleep, ts, timeZone) - getSleepOffsetMin(sleep, referenceTs, timeZone);
  return ts - offsetChangeMin * MS_PER_MINUTE;
}

function findError(
  range: TimeRange,
  { recorded, otherSleeps, now }: Limits,
): { field: keyof TimeRange; code: z.infer<typeof sleepRangeErrorSchema> } | null {
  if (range.end <= range.start) return { field: 'end', code: 'endBeforeStart' };
  if (range.end > Math.max(now, recorded.end)) return { field: 'end', code: 'inFuture' };
  if (otherSleeps.some(({ start, end }) => start < recorded.start && end > range.start))
    return { field: 'start', code: 'overlap' };
  if (otherSleeps.some(({ start }) => start > recorded.start && start < range.end))
    return { field: 'end', code: 'overlap' };
  if (!clipStages(recorded.stages, range).some(isAsleep)) return { field: 'end', code: 'noSleep' };
  return null;
}

export function createSleepRangeSchema(limits: Limits): z.ZodType<TimeRange, TimeRange> {
  return z.object({ start: z.number(), end: z.number() }).superRefine((range, context) => {
    const error = findError(range, limits);
    if (error) context.addIssue({ code: 'custom', path: [error.field], message: error.code });
  });
}
