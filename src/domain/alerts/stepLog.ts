/** @file Counts recent steps from the ring's running totals. Its own steps log is only hourly. */

import { pairs, sum } from 'd3-array';

import type { LocalDate } from '../time/localDate';
import { MS_PER_HOUR, MS_PER_SECOND } from '../time/units';

/** Covers the longest inactivity setting and `BED_REST_LIMIT`. */
const RETENTION_MS = 4 * MS_PER_HOUR;
/** A total arrives slightly after the instant that it describes. */
const ARRIVAL_TOLERANCE_MS = 15 * MS_PER_SECOND;

/** `steps` is the total of `date`, received at `ts`. */
export type StepTotal = { date: LocalDate; ts: number; steps: number };

export function appendStepTotal(log: readonly StepTotal[], total: StepTotal): StepTotal[] {
  const previous = log.at(-1);
  if (!previous) return [total];
  const isReset =
    total.ts < previous.ts || (total.date === previous.date && total.steps < previous.steps);
  if (isReset) return [total];
  // The last expired total stays as the baseline of the oldest interval.
  const baselineIndex = log.findLastIndex(({ ts }) => ts <= total.ts - RETENTION_MS);
  return [...log.slice(Math.max(0, baselineIndex)), total];
}

function sumIncrements(log: readonly StepTotal[]): number {
  return sum(pairs(log), ([first, second]) =>
    first.date === second.date ? second.steps - first.steps : second.steps,
  );
}

/** Counts from the last total before `start`, so it never undercounts. Null without such a total. */
export function countStepsSince(log: readonly StepTotal[], start: number): number | null {
  const baselineIndex = log.findLastIndex(({ ts }) => ts <= start + ARRIVAL_TOLERANCE_MS);
  return baselineIndex === -1 ? null : sumIncrements(log.slice(baselineIndex));
}

/** For a log that begins after `start`, it counts from the midnight before the first total. */
export function estimateStepsSince(log: readonly StepTotal[], start: number): number {
  const [first] = log;
  if (!first) return 0;
  return countStepsSince(log, start) ?? first.steps + sumIncrements(log);
}
