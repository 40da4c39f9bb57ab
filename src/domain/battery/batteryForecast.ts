/** @file Forecasts when the ring's battery is empty, from its recent discharge. */

import { pairs, sort, sum } from 'd3-array';

import type { BatteryReading } from '../ring/batteryLog';
import { MS_PER_HOUR } from '../time/units';

const WINDOW_MS = 72 * MS_PER_HOUR;
const MIN_DISCHARGE_HOURS = 24;
/** A charge takes under two hours, so an older charging reading does not predict the level. */
const CHARGING_READING_VALIDITY_MS = 2 * MS_PER_HOUR;
/** The firmware's level jumps by 10-15 points without charging. The bounds allow for rounding. */
const MIN_JUMP_POINTS = 8;
const MAX_JUMP_POINTS = 17;

export type DrainForecast = {
  status: 'draining';
  drainPercentPerHour: number;
  emptyAt: number;
  /** The latest reading that shows a charge, or the first reading. It identifies the charge cycle. */
  chargedAt: number;
};

/** `learning` has under a day of discharge data. `unknown` has no usable reading of the level. */
export type BatteryForecast = DrainForecast | { status: 'learning' | 'charging' | 'unknown' };

type Interval = { end: number; hours: number; dropPoints: number; hasCharge: boolean };

function listIntervals(readings: readonly BatteryReading[]): Interval[] {
  return pairs(readings, (first, second) => ({
    end: second.ts,
    hours: (second.ts - first.ts) / MS_PER_HOUR,
    dropPoints: first.percent - second.percent,
    hasCharge:
      first.isCharging || second.isCharging || second.percent - first.percent > MAX_JUMP_POINTS,
  }));
}

function sumHours(intervals: readonly Interval[]): number {
  return sum(intervals, ({ hours }) => hours);
}

/** The part of the interval's drop that a drain of `percentPerHour` does not explain. */
function getResidualPoints({ dropPoints, hours }: Interval, percentPerHour: number): number {
  return dropPoints - percentPerHour * hours;
}

/** The median of the intervals' rates, weighted by duration. */
function getMedianRate(intervals: readonly Interval[]): number {
  let remainingHours = sumHours(intervals) / 2;
  for (const { dropPoints, hours } of sort(intervals, (each) => each.dropPoints / each.hours)) {
    remainingHours -= hours;
    if (remainingHours <= 0) return dropPoints / hours;
  }
  return 0;
}

function getMeanRateWithoutJumps(intervals: readonly Interval[], referenceRate: number): number {
  const inliers = intervals.filter(
    (interval) => Math.abs(getResidualPoints(interval, referenceRate)) < MIN_JUMP_POINTS,
  );
  if (inliers.length === 0) return referenceRate;
  return sum(inliers, ({ dropPoints }) => dropPoints) / sumHours(inliers);
}

/** Frequent readings of an integer level have a median rate of 0, which the second pass corrects. */
function getDrainRate(intervals: readonly Interval[]): number {
  const firstPassRate = getMeanRateWithoutJumps(intervals, getMedianRate(intervals));
  return getMeanRateWithoutJumps(intervals, firstPassRate);
}

/** A jump in the latest reading counts only after the next reading has confirmed the level. */
function getFilteredPercent(
  latest: BatteryReading,
  discharge: readonly Interval[],
  rate: number,
): number {
  const lastInterval = discharge.at(-1);
  if (lastInterval?.end !== latest.ts) return latest.percent;
  const residualPoints = getResidualPoints(lastInterval, rate);
  const magnitude = Math.abs(residualPoints);
  const isJump = magnitude >= MIN_JUMP_POINTS && magnitude <= MAX_JUMP_POINTS;
  return isJump ? Math.max(0, latest.percent + residualPoints) : latest.percent;
}

/** `log` must be in time order, without two readings at the same instant. */
export function forecastBattery(log: readonly BatteryReading[], now: number): BatteryForecast {
  const readings = log.filter(({ ts }) => ts <= now);
  const [first] = readings;
  const latest = readings.at(-1);
  if (!first || !latest) return { status: 'unknown' };
  if (latest.isCharging)
    return { status: now - latest.ts <= CHARGING_READING_VALIDITY_MS ? 'charging' : 'unknown' };
  if (now - latest.ts > WINDOW_MS) return { status: 'unknown' };

  // The window ends at the latest reading, so that the forecast changes only with new data.
  const recentReadings = readings.filter(({ ts }) => ts >= latest.ts - WINDOW_MS);
  const discharge = listIntervals(recentReadings).filter(({ hasCharge }) => !hasCharge);
  const drainPercentPerHour = getDrainRate(discharge);
  if (sumHours(discharge) < MIN_DISCHARGE_HOURS || drainPercentPerHour <= 0)
    return { status: 'learning' };

  const hoursLeft =
    getFilteredPercent(latest, discharge, drainPercentPerHour) / drainPercentPerHour;
  return {
    status: 'draining',
    drainPercentPerHour,
    emptyAt: latest.ts + Math.round(hoursLeft * MS_PER_HOUR),
    chargedAt: listIntervals(readings).findLast(({ hasCharge }) => hasCharge)?.end ?? first.ts,
  };
}
