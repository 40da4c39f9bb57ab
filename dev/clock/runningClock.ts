/** @file A clock that follows real time and can also jump forward. */

import type { ControllableClock } from './virtualClock';

type Timer = { dueTs: number; callback: () => void; timeoutId?: ReturnType<typeof setTimeout> };

/** After a jump, overdue timers run late and once, as they do when a suspended app resumes. */
export function createRunningClock(startTs: number, initialTimeZone: string): ControllableClock {
  const timers = new Set<Timer>();
  let offsetMs = startTs - Date.now();
  let timeZone = initialTimeZone;

  const getNow = (): number => Date.now() + offsetMs;

  function scheduleTimer(timer: Timer): void {
    clearTimeout(timer.timeoutId);
    timer.timeoutId = setTimeout(
      () => {
        timers.delete(timer);
        timer.callback();
      },
      Math.max(0, timer.dueTs - getNow()),
    );
  }

  return {
    getNow,
    getTimeZone: () => timeZone,

    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },

    setTimer(callback, delayMs) {
      const timer: Timer = { dueTs: getNow() + delayMs, callback };
      timers.add(timer);
      scheduleTimer(timer);
      return () => {
        timers.delete(timer);
        clearTimeout(timer.timeoutId);
      };
    },

    scheduleIdleTask: (callback) => void setTimeout(callback, 0),

    async advance(durationMs) {
      offsetMs += durationMs;
      [...timers].sort((a, b) => a.dueTs - b.dueTs).forEach(scheduleTimer);
      await new Promise((resolve) => setTimeout(resolve, 0));
    },
  };
}
