/** @file A clock that advances only on explicit calls, for tests and benchmarks. */

import { createClock } from '@sinonjs/fake-timers';

import type { Clock } from '../../src/platform/Clock';

export type ControllableClock = Clock & {
  /** Moves the time forward and runs the timers that become due. */
  advance: (durationMs: number) => Promise<void>;
  setTimeZone: (timeZone: string) => void;
};

export type VirtualClock = ControllableClock & {
  /** Runs timers in order until `operation` settles. `operation` must not wait for real I/O. */
  runUntilSettled: <Result>(operation: Promise<Result>) => Promise<Result>;
};

export function createVirtualClock(startTs: number, initialTimeZone = 'UTC'): VirtualClock {
  const timers = createClock(startTs);
  let timeZone = initialTimeZone;

  return {
    getNow: () => timers.now,
    getTimeZone: () => timeZone,

    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },

    setTimer(callback, delayMs) {
      const timerId = timers.setTimeout(callback, delayMs);
      return () => timers.clearTimeout(timerId);
    },

    scheduleIdleTask: (callback) => void timers.setTimeout(callback, 0),

    async advance(durationMs) {
      await timers.tickAsync(durationMs);
    },

    async runUntilSettled(operation) {
      let isSettled = false;
      void Promise.allSettled([operation]).then(() => (isSettled = true));
      await timers.tickAsync(0);
      while (!isSettled) await timers.nextAsync();
      return operation;
    },
  };
}
