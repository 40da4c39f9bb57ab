/** @file Converts an aborted signal to a `RingError` with the code `cancelled`. */

import type { Clock } from '../platform/Clock';
import { RingError } from './RingError';

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new RingError('cancelled', 'signal.aborted is true');
}

/** Rejects as soon as `signal` aborts, and leaves no timer behind. */
export async function waitUnlessAborted(
  clock: Clock,
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  assertNotAborted(signal);
  await new Promise<void>((resolve) => {
    const cancelTimer = clock.setTimer(finishWait, delayMs);
    signal.addEventListener('abort', finishWait);
    function finishWait(): void {
      cancelTimer();
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
  });
  assertNotAborted(signal);
}
