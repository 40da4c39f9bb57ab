/** @file A periodic task that the system runs when it chooses, possibly without any screen. */

import type { Unsubscribe } from '../types/subscription';

export type BackgroundTask = {
  /** Supports one listener. The run lasts until its promise settles. */
  onRun: (listener: () => Promise<void>) => Unsubscribe;
  /** The registration persists across process restarts. Both functions are idempotent. */
  register: () => Promise<void>;
  unregister: () => Promise<void>;
};
