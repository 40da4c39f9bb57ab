/** @file Guards against a double dose when a clock change or a late intake shortens an interval. */

import { parseClockTime } from '../reminders/clockTime';
import { getUtcMidnight, type DateRange } from '../time/localDate';
import { widenDateRange } from '../time/ranges';
import { MS_PER_MINUTE } from '../time/units';
import { getIntakeTime, isDoseOpen, type Dose } from './dose';
import type { TimeZoneLog } from './timeZoneLog';

/** Two doses are close if their interval is at most this fraction of the scheduled one. */
const CLOSE_INTERVAL_RATIO = 0.5;
/** A change of time zone moves a dose by at most 26 hours. */
const NEIGHBOR_DAY_COUNT = 2;

/** The dates whose doses and logs can affect the doses of `dateRange`. */
export function includeNeighborDates(range: DateRange): DateRange {
  return widenDateRange(range, NEIGHBOR_DAY_COUNT);
}

function getWallClockTs({ date, time }: Dose): number {
  return getUtcMidnight(date) + parseClockTime(time) * MS_PER_MINUTE;
}

function isCloseInterval(intervalMs: number, first: Dose, second: Dose): boolean {
  const scheduledIntervalMs = getWallClockTs(second) - getWallClockTs(first);
  return Math.abs(intervalMs) <= CLOSE_INTERVAL_RATIO * Math.abs(scheduledIntervalMs);
}

function isSuperseded(dose: Dose, next: Dose | undefined, { previousZones }: TimeZoneLog): boolean {
  if (!next || dose.loggedAt !== null) return false;
  const intervalMs = next.scheduledAt - dose.scheduledAt;
  const isMovedByTravel = previousZones.some(({ until }) => until === dose.scheduledAt);
  // Daylight saving moves every time of the skipped hour to the same instant.
  return intervalMs === 0 || (isMovedByTravel && isCloseInterval(intervalMs, dose, next));
}

function isCloseToNeighbor(dose: Dose, neighbor: Dose | undefined, now: number): boolean {
  if (!neighbor || neighbor.status === 'skipped') return false;
  if (dose.status === 'pending' && neighbor.status === 'pending') return true;
  const neighborTs = getIntakeTime(neighbor) ?? neighbor.scheduledAt;
  return isCloseInterval(Math.max(dose.scheduledAt, now) - neighborTs, dose, neighbor);
}

/** `doses` are those of one medication, in order. The result is unordered. */
export function applyDoseSpacing(
  doses: readonly Dose[],
  timeZoneLog: TimeZoneLog,
  now: number,
): Dose[] {
  const superseded = doses.filter((dose, index) =>
    isSuperseded(dose, doses[index + 1], timeZoneLog),
  );
  const remaining = doses.filter((dose) => !superseded.includes(dose));
  return [
    ...superseded.map((dose): Dose => ({ ...dose, status: 'superseded' })),
    ...remaining.map((dose, index) => {
      const neighbors = [remaining[index - 1], remaining[index + 1]];
      const hasDoubleDoseRisk =
        isDoseOpen(dose) && neighbors.some((neighbor) => isCloseToNeighbor(dose, neighbor, now));
      return { ...dose, hasDoubleDoseRisk };
    }),
  ];
}
