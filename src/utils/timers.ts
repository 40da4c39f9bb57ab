/** @file Promise helpers on the injected clock. */

import type { Clock } from '../platform/Clock';

export class TimeoutError extends Error {
  readonly name = 'TimeoutError';
}

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.setTimer(resolve, delayMs));
}

/** Rejects with `TimeoutError` after `timeoutMs`. The operation itself is not cancelled. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  clock: Clock,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(
      () => reject(new TimeoutError(`operation exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    operation.finally(cancelTimer).then(resolve, reject);
  });
}
