/**
 * @file Partitions time into the days of the summaries. A stored summary fixes the start of its day
 * and each day ends where the next starts, so days neither overlap nor leave a gap after travel.
 */

import { clampNumber } from '../math/arithmetic';
import { addDays, getUtcMidnight, type DateRange, type LocalDate } from '../time/localDate';
import { getInstant, type TimeRange } from '../time/timeZone';
import { MS_PER_MINUTE } from '../time/units';
import type { DailySummary } from './dailySummary';

export type SummaryCalendar = {
  storedByDate: ReadonlyMap<LocalDate, DailySummary>;
  /** Sets the start of the days that have no stored summary. */
  timeZone: string;
};

function getStoredStart({ storedByDate }: SummaryCalendar, date: LocalDate): number | null {
  const summary = storedByDate.get(date);
  return summary ? getUtcMidnight(date) - summary.utcOffsetMin * MS_PER_MINUTE : null;
}

function getDayStart(calendar: SummaryCalendar, date: LocalDate): number {
  const storedStart = getStoredStart(calendar, date);
  if (storedStart !== null) return storedStart;
  // Across the date line the offset can change by over 24 hours, which would reorder the starts.
  const earliestStart = getStoredStart(calendar, addDays(date, -1)) ?? -Infinity;
  const latestStart = getStoredStart(calendar, addDays(date, 1)) ?? Infinity;
  return clampNumber(getInstant(date, 0, calendar.timeZone), earliestStart, latestStart);
}

export function getSummaryDayRange(calendar: SummaryCalendar, date: LocalDate): TimeRange {
  return { start: getDayStart(calendar, date), end: getDayStart(calendar, addDays(date, 1)) };
}

/** The boundary between a stored day and an unstored next day moves with the time zone. */
function hasMovableEnd({ storedByDate }: SummaryCalendar, date: LocalDate): boolean {
  return storedByDate.has(date) && !storedByDate.has(addDays(date, 1));
}

export function hasMovableBoundary(calendar: SummaryCalendar, date: LocalDate): boolean {
  return hasMovableEnd(calendar, date) || hasMovableEnd(calendar, addDays(date, -1));
}

/** Both sides of a movable boundary must be recomputed together. */
export function widenToFixedBoundaries(
  calendar: SummaryCalendar,
  { from, to }: DateRange,
): DateRange {
  const previousDate = addDays(from, -1);
  return {
    from: hasMovableEnd(calendar, previousDate) ? previousDate : from,
    to: hasMovableEnd(calendar, to) ? addDays(to, 1) : to,
  };
}
