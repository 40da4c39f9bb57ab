/** @file Runs a network task on request, and repeats it with exponential backoff until it succeeds. */

import { clampNumber } from '../domain/math/arithmetic';
import type { Platform } from '../platform/Platform';
import type { Unsubscribe } from '../types/subscription';

const INITIAL_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 15 * 60_000;

export class OfflineError extends Error {
  readonly name = 'OfflineError';
}

export function assertOnline({ connectivity }: Pick<Platform, 'connectivity'>): void {
  if (!connectivity.getState().isOnline) throw new OfflineError('connectivity.isOnline is false');
}

export type RetryingTask = {
  /** Never rejects. Calls during a run share one further run. */
  run: () => Promise<void>;
  /** Reads `getDelayMs` again. It does not shorten a backoff. */
  reschedule: () => void;
  dispose: () => void;
};

type Options = {
  /** Names the task in the error log. */
  operation: string;
  execute: () => Promise<void>;
  /** The time until the task has work again, or null if it has none. */
  getDelayMs?: () => number | null;
};

/** The task also runs when the phone gains a connection or the app enters the foreground. */
export function startRetryingTask(
  platform: Pick<Platform, 'clock' | 'connectivity' | 'appState' | 'logError'>,
  { operation, execute, getDelayMs = () => null }: Options,
): RetryingTask {
  const { clock, connectivity, appState } = platform;
  let currentRun: Promise<void> | null = null;
  let isRequested = false;
  let isDisposed = false;
  let backoffMs = 0;
  let cancelTimer: Unsubscribe | undefined;

  async function executeOnce(): Promise<void> {
    try {
      await execute();
      backoffMs = 0;
    } catch (error) {
      backoffMs = clampNumber(2 * backoffMs, INITIAL_BACKOFF_MS, MAX_BACKOFF_MS);
      if (!isDisposed && !(error instanceof OfflineError)) platform.logError(operation, error);
    }
  }

  async function executeRequests(): Promise<void> {
    do {
      isRequested = false;
      await executeOnce();
    } while (isRequested && !isDisposed);
    currentRun = null;
    scheduleRun(backoffMs > 0 ? backoffMs : getDelayMs());
  }

  function runTask(): Promise<void> {
    if (isDisposed) return Promise.resolve();
    cancelTimer?.();
    isRequested = true;
    currentRun ??= executeRequests();
    return currentRun;
  }

  function scheduleRun(delayMs: number | null): void {
    cancelTimer?.();
    if (delayMs === null || isDisposed || !connectivity.getState().isOnline) return;
    // Android suspends timers in the background, so due work does not wait for one.
    if (delayMs === 0) void runTask();
    else cancelTimer = clock.setTimer(() => void runTask(), delayMs);
  }

  const subscriptions = [
    connectivity.subscribe((state, previous) => {
      if (state.isOnline && !previous.isOnline) void runTask();
    }),
    appState.subscribe((state, previous) => {
      if (state.isForeground && !previous.isForeground) void runTask();
    }),
  ];

  return {
    run: runTask,

    reschedule() {
      if (!currentRun && backoffMs === 0) scheduleRun(getDelayMs());
    },

    dispose() {
      isDisposed = true;
      cancelTimer?.();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
