/** @file The timed 25 Hz pulse stream (`69 0d`), with its settling period, frame loss and battery cost. */

import { MS_PER_SECOND } from '../../../src/domain/time/units';
import { createCommandPacket, encodeLittleEndian, type Packet } from '../packets';
import { createPulseGenerator, PULSE_SAMPLE_RATE_HZ } from '../wearer/pulseWave';
import { applyStreamingDrain } from './battery';
import { getSensedState, type OpticalSensor } from './opticalSensor';
import type { RequestHandler, RingContext } from './RingContext';

export const PULSE_STREAM_START = 0x0d;
export const PULSE_STREAM_STOP = 0x06;

const MIN_DURATION_MS = 10_000;
const SETTLING_MS = 3000;
const SETTLED_STATUS = 0x61;
const FRAME_LOSS_PROBABILITY = 0.045;

function countSamples(durationMs: number): number {
  return Math.floor((durationMs / MS_PER_SECOND) * PULSE_SAMPLE_RATE_HZ);
}

export function createPulseStreamHandlers(
  context: RingContext,
  sensor: OpticalSensor,
): { handleStart: RequestHandler; handleStop: RequestHandler } {
  const generateSample = createPulseGenerator(context.random);

  /** The frames of the second that ends at `ts`. */
  function createFrames(ts: number, elapsedMs: number): Packet[] {
    const state = getSensedState(context, ts - MS_PER_SECOND);
    const status = elapsedMs <= SETTLING_MS ? 0 : SETTLED_STATUS;
    const firstSequence = countSamples(elapsedMs - MS_PER_SECOND);
    const sampleCount = countSamples(elapsedMs) - firstSequence;
    const frames = [];
    for (let index = 0; index < sampleCount; index += 1) {
      const { opticalA, opticalB, acceleration } = generateSample(state);
      if (context.random.getUniform('frameLoss', ts + index) < FRAME_LOSS_PROBABILITY) continue;
      const payload = [PULSE_STREAM_START, 0, (firstSequence + index) % 256, status];
      for (const value of [opticalA, opticalB, ...acceleration])
        payload.push(...encodeLittleEndian(value, 2));
      frames.push(createCommandPacket(0x69, ...payload));
    }
    applyStreamingDrain(context, MS_PER_SECOND);
    return frames;
  }

  return {
    handleStart(payload) {
      const durationMs = payload.getUint16(1, true) * MS_PER_SECOND;
      if (context.model.hasPulseStream && durationMs >= MIN_DURATION_MS) {
        sensor.start({
          kind: 'pulse-stream',
          intervalMs: MS_PER_SECOND,
          createFrames: (ts, elapsedMs) =>
            elapsedMs > durationMs ? null : createFrames(ts, elapsedMs),
        });
      }
      return [createCommandPacket(0x69, PULSE_STREAM_START)];
    },

    handleStop() {
      sensor.stop('pulse-stream');
      return [createCommandPacket(0x69, PULSE_STREAM_STOP)];
    },
  };
}
