/** @file The ring API for features. Subscriptions and leases persist across reconnects. */

import type { Unsubscribe } from '../types/subscription';
import type { RingNotification } from './protocol/notification';
import type { RingRequest } from './protocol/request';

export type SensorClaim =
  | { priority: 'user' }
  /** `onPreempt` must stop the measurement. The next lease is granted when it settles. */
  | { priority: 'background'; onPreempt: () => Promise<void> };

/** `release` is idempotent, and has no effect after a preemption. */
export type SensorLease = { release: () => void };

export type RingClient = {
  /** Requests run one at a time, in call order. A failure is a `RingError`. */
  send: <Reply>(request: RingRequest<Reply>) => Promise<Reply>;
  /** Calls `listener` for each valid command frame that `decodeFrame` does not map to null. */
  onFrame: <Value>(
    decodeFrame: (frame: Uint8Array) => Value | null,
    listener: (value: Value) => void,
  ) => Unsubscribe;
  onNotification: (listener: (notification: RingNotification) => void) => Unsubscribe;
  onConnect: (listener: () => void) => Unsubscribe;
  onDisconnect: (listener: () => void) => Unsubscribe;
  /**
   * The ring runs one optical measurement at a time. A user claim preempts a background lease;
   * any other conflict rejects with `sensor-busy`.
   */
  acquireSensor: (claim: SensorClaim) => Promise<SensorLease>;
};
