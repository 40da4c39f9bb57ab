/** @file A periodic task that the system runs when it chooses, possibly without any screen. */

import type { Unsubscribe } from '../types/subscription';

export type BackgroundTask = {
  /** Supports one listener. The run lasts until its promise settles. */
  onRun: (listener: () => Promise<void>) => Unsubscribe;
  /** The registration outlasts the process. Both functions are idempotent. */
  register: () => Promise<void>;
  unregister: () => Promise<void>;
};
