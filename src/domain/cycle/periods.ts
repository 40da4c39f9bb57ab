/** @file Groups logged days into periods. */

import { pairs } from 'd3-array';

import { countDaysBetween, type DateRange } from '../time/localDate';
import type { CycleEntry } from './cycleEntry';

/** Bleeding continues across this many days without a logged flow. */
const MAX_UNLOGGED_DAYS = 2;
/** Bleeding that resumes within this many days of a period's start belongs to that period. */
const PERIOD_WINDOW_DAYS = 8;
/** Bleeding that starts sooner than this after a period's start does not start a cycle. */
export const MIN_CYCLE_DAYS = 15;

function listBleedingRanges(entries: readonly CycleEntry[]): DateRange[] {
  const dates = entries.filter(({ flow }) => flow !== 'none').map(({ id }) => id);
  const ranges: DateRange[] = [];
  for (const date of dates.sort()) {
    const range = ranges.at(-1);
    if (range && countDaysBetween(range.to, date) <= MAX_UNLOGGED_DAYS + 1) range.to = date;
    else ranges.push({ from: date, to: date });
  }
  return ranges;
}

/** Oldest first. */
export function listPeriods(entries: readonly CycleEntry[]): DateRange[] {
  const periods: DateRange[] = [];
  for (const range of listBleedingRanges(entries)) {
    const period = periods.at(-1);
    if (!period || countDaysBetween(period.from, range.from) >= MIN_CYCLE_DAYS) periods.push(range);
    else if (countDaysBetween(period.from, range.from) < PERIOD_WINDOW_DAYS) period.to = range.to;
  }
  return periods;
}

/** The days from each period's start to the next start. */
export function listCycleLengths(periods: readonly DateRange[]): number[] {
  return pairs(periods, (period, nextPeriod) => countDaysBetween(period.from, nextPeriod.from));
}
