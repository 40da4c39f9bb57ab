/** @file Operations on time ranges, whose end is exclusive, and on date ranges, whose end is inclusive. */

import { addDays, type DateRange, type LocalDate } from './localDate';
import type { TimeRange } from './timeZone';
import { MS_PER_MINUTE } from './units';

export function getDurationMin({ start, end }: TimeRange): number {
  return (end - start) / MS_PER_MINUTE;
}

export function containsInstant({ start, end }: TimeRange, ts: number): boolean {
  return start <= ts && ts < end;
}

export function hasOverlap(a: TimeRange, b: TimeRange): boolean {
  return a.start < b.end && b.start < a.end;
}

export function getOverlapMs(a: TimeRange, b: TimeRange): number {
  return Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));
}

export function containsDate({ from, to }: DateRange, date: LocalDate): boolean {
  return from <= date && date <= to;
}

/** Adds `dayCount` dates at each end. */
export function widenDateRange({ from, to }: DateRange, dayCount: number): DateRange {
  return { from: addDays(from, -dayCount), to: addDays(to, dayCount) };
}

/** Consecutive ranges of `dayCount` dates. The last one can be shorter. */
export function splitDateRange({ from, to }: DateRange, dayCount: number): DateRange[] {
  const ranges: DateRange[] = [];
  for (let firstDate = from; firstDate <= to; firstDate = addDays(firstDate, dayCount)) {
    const lastDate = addDays(firstDate, dayCount - 1);
    ranges.push({ from: firstDate, to: lastDate < to ? lastDate : to });
  }
  return ranges;
}
