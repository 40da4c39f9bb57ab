/** @file Counts a workout's steps from differences of the ring's daily total. */

import { bisector } from 'd3-array';

import type { TimeRange } from '../time/timeZone';
import { getActiveMs, isPausedAt } from './pauses';
import type { StepTotalEvent } from './recordingEvent';

export type StepCounter = {
  addTotal: (total: StepTotalEvent) => void;
  /** Null until two totals have been read. */
  getStepCount: () => number | null;
  /** Assumes a constant cadence between two totals. */
  countStepsIn: (range: TimeRange) => number;
};

type CumulativeCount = { ts: number; stepCount: number };

const timeBisector = bisector(({ ts }: CumulativeCount) => ts);

/** Steps in an interval that overlaps a pause are prorated by its active time. */
function countActiveSteps(
  previous: StepTotalEvent,
  current: StepTotalEvent,
  pauses: readonly TimeRange[],
): number {
  // The total restarts at midnight and after a ring reset.
  const steps = current.steps < previous.steps ? current.steps : current.steps - previous.steps;
  const intervalMs = current.ts - previous.ts;
  if (intervalMs <= 0) return isPausedAt(current.ts, pauses) ? 0 : steps;
  return (steps * getActiveMs({ start: previous.ts, end: current.ts }, pauses)) / intervalMs;
}

export function createStepCounter(getPauses: () => readonly TimeRange[]): StepCounter {
  const counts: CumulativeCount[] = [];
  let lastTotal: StepTotalEvent | null = null;
  let stepCount = 0;

  function countStepsUntil(end: number): number {
    const index = timeBisector.right(counts, end);
    const before = counts[index - 1];
    const after = counts[index];
    if (!before || !after) return before?.stepCount ?? 0;
    const elapsedMs = getActiveMs({ start: before.ts, end }, getPauses());
    if (elapsedMs === 0) return before.stepCount;
    const fraction = elapsedMs / getActiveMs({ start: before.ts, end: after.ts }, getPauses());
    return before.stepCount + fraction * (after.stepCount - before.stepCount);
  }

  return {
    addTotal(total) {
      if (lastTotal) stepCount += countActiveSteps(lastTotal, total, getPauses());
      counts.push({ ts: total.ts, stepCount });
      lastTotal = total;
    },

    getStepCount: () => (counts.length < 2 ? null : stepCount),
    countStepsIn: ({ start, end }) => countStepsUntil(end) - countStepsUntil(start),
  };
}
