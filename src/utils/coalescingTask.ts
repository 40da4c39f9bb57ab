/** @file Runs a reconciliation one at a time, and merges the requests that wait for the same run. */

import { Mutex } from 'async-mutex';

export type CoalescingTask = {
  /** Resolves after a run that started after this call. It never rejects. */
  run: () => Promise<void>;
  /** Waits for the current run and prevents later ones. */
  dispose: () => Promise<void>;
};

export function createCoalescingTask(
  execute: () => Promise<void>,
  onError: (error: unknown) => void,
): CoalescingTask {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let isDisposed = false;

  return {
    run() {
      queuedRun ??= mutex.runExclusive(async () => {
        queuedRun = null;
        if (!isDisposed) await execute().catch(onError);
      });
      return queuedRun;
    },

    dispose() {
      isDisposed = true;
      return mutex.waitForUnlock();
    },
  };
}
