/** @file Keeps long computations from blocking touches and rendering. */

import { runStepsAsync, type Steps } from '../domain/computation/computationSteps';
import type { Clock } from '../platform/Clock';

const TIME_SLICE_MS = 3;

/** The returned function yields to the event loop when its time slice has elapsed. */
export function createYieldPoint(clock: Clock): () => Promise<void> {
  let sliceStartTs = clock.getNow();
  return async () => {
    if (Math.abs(clock.getNow() - sliceStartTs) < TIME_SLICE_MS) return;
    await new Promise<void>((resolve) => clock.scheduleIdleTask(resolve));
    sliceStartTs = clock.getNow();
  };
}

export function runInTimeSlices<Result>(steps: Steps<Result>, clock: Clock): Promise<Result> {
  return runStepsAsync(steps, createYieldPoint(clock));
}
