/** @file Active time around pauses. Pauses are in time order; one that has not ended has `end: Infinity`. */

import { getOverlapMs } from '../time/ranges';
import type { TimeRange } from '../time/timeZone';

export function isPausedAt(ts: number, pauses: readonly TimeRange[]): boolean {
  const pause = pauses.findLast(({ start }) => start < ts);
  return pause !== undefined && ts < pause.end;
}

/** Visits only the pauses that end after `start`, so a recent range costs the same in any workout. */
export function getActiveMs({ start, end }: TimeRange, pauses: readonly TimeRange[]): number {
  const firstIndex = pauses.findLastIndex((pause) => pause.end <= start) + 1;
  let activeMs = end - start;
  for (const pause of pauses.slice(firstIndex)) {
    activeMs -= getOverlapMs({ start, end }, pause);
  }
  return Math.max(0, activeMs);
}
