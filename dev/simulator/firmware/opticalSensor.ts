/** @file The optical sensor, which runs one timed measurement at a time. */

import type { Unsubscribe } from '../../../src/types/subscription';
import type { Link } from '../link';
import type { Packet } from '../packets';
import type { WearerState } from '../wearer/wearer';
import type { RingContext } from './RingContext';

export type Measurement = {
  kind: 'spot-check' | 'pulse-stream' | 'workout';
  intervalMs: number;
  /** Returns the frames of the interval that ends at `ts`, or null when the measurement is over. */
  createFrames: (ts: number, elapsedMs: number) => Packet[] | null;
};

export type OpticalSensor = {
  /** Replaces the running measurement. */
  start: (measurement: Measurement) => void;
  /** Has no effect on a measurement of another kind. */
  stop: (kind: Measurement['kind']) => void;
};

/** With poor contact, the sensor cannot detect whether the ring is worn. */
export function getSensedState({ wearer, state }: RingContext, ts: number): WearerState {
  const wearerState = wearer.getState(ts);
  return state.hasPoorContact ? { ...wearerState, isWorn: false } : wearerState;
}

export function createOpticalSensor({ clock }: RingContext, link: Link): OpticalSensor {
  let running: { kind: Measurement['kind']; cancelTimer: Unsubscribe } | undefined;

  return {
    start({ kind, intervalMs, createFrames }) {
      const startTs = clock.getNow();
      let nextTs = startTs + intervalMs;

      // Several intervals are due at once after the clock has jumped.
      function sendDueFrames(): void {
        for (; nextTs <= clock.getNow(); nextTs += intervalMs) {
          const frames = createFrames(nextTs, nextTs - startTs);
          if (!frames) return;
          frames.forEach(link.sendPacket);
        }
        running = { kind, cancelTimer: link.setTimer(sendDueFrames, nextTs - clock.getNow()) };
      }

      running?.cancelTimer();
      sendDueFrames();
    },

    stop(kind) {
      if (running?.kind === kind) running.cancelTimer();
    },
  };
}
