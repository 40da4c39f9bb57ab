/** @file The only source of time, time zone and timers. */

import type { Unsubscribe } from '../types/subscription';

export type Clock = {
  /** UTC epoch milliseconds. */
  getNow: () => number;
  /** An IANA name. It changes during travel, so read it at each use. */
  getTimeZone: () => string;
  setTimer: (callback: () => void, delayMs: number) => Unsubscribe;
  /** Runs `callback` after the pending tasks. On a phone, a 0 ms timer waits for the next frame. */
  scheduleIdleTask: (callback: () => void) => void;
};
