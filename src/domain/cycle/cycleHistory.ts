/** @file Completed cycles, their usual lengths, and the errors of their predictions. */

import { pairs } from 'd3-array';
import { mean, median } from 'simple-statistics';

import { countDaysBetween, type DateRange, type LocalDate } from '../time/localDate';
import { containsDate } from '../time/ranges';
import { getLengthLimitDays, predictNextPeriod, RECENT_CYCLE_COUNT } from './prediction';

export type CompletedCycle = {
  startDate: LocalDate;
  lengthDays: number;
  periodDays: number;
  /**
   * How the prediction from the earlier cycles compares with the next period. `errorDays` is
   * positive if that period was later. Null if the cycle probably contains an unlogged period.
   */
  outcome: { errorDays: number; isInRange: boolean } | null;
};

export type CycleStatistics = {
  cycleCount: number;
  medianLengthDays: number;
  meanErrorDays: number;
  inRangeCount: number;
};

/** `periods` must be oldest first. The result is newest first. */
export function listCompletedCycles(periods: readonly DateRange[]): CompletedCycle[] {
  const limitDays = getLengthLimitDays(periods);
  const cycles = pairs(periods).map(([period, { from: nextStart }], index): CompletedCycle => {
    const cycle = {
      startDate: period.from,
      lengthDays: countDaysBetween(period.from, nextStart),
      periodDays: countDaysBetween(period.from, period.to) + 1,
    };
    const knownPeriods = periods.slice(Math.max(0, index - RECENT_CYCLE_COUNT), index + 1);
    const prediction = predictNextPeriod(knownPeriods);
    if (!prediction || cycle.lengthDays >= limitDays) return { ...cycle, outcome: null };
    const errorDays = countDaysBetween(prediction.date, nextStart);
    const isInRange = containsDate(prediction.range, nextStart);
    return { ...cycle, outcome: { errorDays, isInRange } };
  });
  return cycles.reverse();
}

/** `cycles` must be newest first. Returns null if none of the recent ones has an outcome. */
export function getCycleStatistics(cycles: readonly CompletedCycle[]): CycleStatistics | null {
  const recentCycles = cycles
    .slice(0, RECENT_CYCLE_COUNT)
    .flatMap(({ outcome, ...cycle }) => (outcome ? { ...cycle, ...outcome } : []));
  if (recentCycles.length === 0) return null;
  return {
    cycleCount: recentCycles.length,
    medianLengthDays: Math.round(median(recentCycles.map(({ lengthDays }) => lengthDays))),
    meanErrorDays: mean(recentCycles.map(({ errorDays }) => Math.abs(errorDays))),
    inRangeCount: recentCycles.filter(({ isInRange }) => isInRange).length,
  };
}
