/** @file Spot checks (`69`, `6a`): warm-up, values, and the poor contact error. */

import { createCommandPacket } from '../packets';
import { encodeMeasurement } from './measurementLogs';
import { getSensedState, type OpticalSensor } from './opticalSensor';
import type { RequestHandler, RingContext } from './RingContext';
import type { Metric } from './ringState';

const SPOT_CHECKS: Record<number, { metric: Metric; warmUpMs: number; durationMs: number }> = {
  0x01: { metric: 'heartRate', warmUpMs: 20_000, durationMs: 30_000 },
  0x03: { metric: 'spo2', warmUpMs: 25_000, durationMs: 30_000 },
  0x08: { metric: 'stress', warmUpMs: 25_000, durationMs: 30_000 },
  0x0a: { metric: 'hrv', warmUpMs: 55_000, durationMs: 55_000 },
  0x0b: { metric: 'temperature', warmUpMs: 25_000, durationMs: 30_000 },
};

const FRAME_INTERVAL_MS = 500;
const CONTACT_CHECK_DELAY_MS = 3500;
const NO_ERROR = 0;
const POOR_CONTACT_ERROR = 1;

export function createSpotCheckHandlers(
  context: RingContext,
  sensor: OpticalSensor,
): { handleStart: RequestHandler; handleStop: RequestHandler } {
  let lastValue = 0;

  return {
    handleStart(payload) {
      const type = payload.getUint8(0);
      const spotCheck = SPOT_CHECKS[type];
      if (!spotCheck) return [];
      const { metric, warmUpMs, durationMs } = spotCheck;
      let hasFailed = false;
      lastValue = 0;
      sensor.start({
        kind: 'spot-check',
        intervalMs: FRAME_INTERVAL_MS,
        createFrames(ts, elapsedMs) {
          if (hasFailed || elapsedMs > durationMs) return null;
          const state = getSensedState(context, ts);
          hasFailed = !state.isWorn && elapsedMs >= CONTACT_CHECK_DELAY_MS;
          if (hasFailed) return [createCommandPacket(0x69, type, POOR_CONTACT_ERROR)];
          if (elapsedMs < warmUpMs) return [createCommandPacket(0x69, type, NO_ERROR)];
          lastValue = encodeMeasurement(state, metric);
          return [createCommandPacket(0x69, type, NO_ERROR, lastValue, Number(metric === 'spo2'))];
        },
      });
      return [];
    },

    handleStop(payload) {
      sensor.stop('spot-check');
      return [createCommandPacket(0x6a, payload.getUint8(0), lastValue)];
    },
  };
}
