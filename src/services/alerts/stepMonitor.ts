/** @file Tracks the ring's running step total, to detect whether the wearer has moved recently. */

import {
  appendStepTotal,
  countStepsSince,
  estimateStepsSince,
  type StepTotal,
} from '../../domain/alerts/stepLog';
import type { Clock } from '../../platform/Clock';
import type { Unsubscribe } from '../../types/subscription';
import { getToday } from '../../utils/today';
import type { RingService } from '../ring/RingService';

export type StepMonitor = {
  subscribe: () => Unsubscribe[];
  /** Reads a first total if the ring has sent none, as on a day without steps. */
  ensureBaseline: () => Promise<void>;
  /** False if the count is unknown. A true result is confirmed by a new total from the ring. */
  hasFewerStepsSince: (stepLimit: number, start: number) => Promise<boolean>;
  estimateStepsSince: (start: number) => number;
};

export function createStepMonitor(ring: RingService, clock: Clock): StepMonitor {
  let log: StepTotal[] = [];

  /** The ring resets its total at midnight, so steps taken while disconnected before it are unknown. */
  function discardEarlierDates(): void {
    const today = getToday(clock);
    log = log.filter(({ date }) => date === today);
  }

  return {
    subscribe: () => [
      ring.client.onConnect(discardEarlierDates),
      ring.liveTotals.subscribe(({ totals }) => {
        log = totals ? appendStepTotal(log, totals) : [];
      }),
    ],

    estimateStepsSince: (start) => estimateStepsSince(log, start),

    async ensureBaseline() {
      if (log.length === 0) await ring.refreshTotals();
    },

    async hasFewerStepsSince(stepLimit, start) {
      const isBelowLimit = (): boolean => (countStepsSince(log, start) ?? Infinity) < stepLimit;
      if (!isBelowLimit()) return false;
      await ring.refreshTotals();
      return isBelowLimit();
    },
  };
}
