/** @file The state of the spot check screen: it measures, reports the outcome and saves the result. */

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { spotCheckCollection } from '../../data/collections/spotChecks';
import {
  createSpotCheck,
  type SpotCheck,
  type SpotCheckType,
} from '../../domain/spotCheck/spotCheck';
import { getUtcOffsetMin } from '../../domain/time/timeZone';
import { isRingError } from '../../ring/RingError';
import type { ObservableState } from '../../types/observableState';
import type { RingService } from '../ring/RingService';
import type { UserContext } from '../UserContext';
import { runMeasurement, type Measurement } from './measurement';

type FailureReason = 'poorContact' | 'noReading' | 'disconnected' | 'sensorBusy' | 'interrupted';

export type SpotCheckState =
  | { status: 'idle' }
  | { status: 'connecting' }
  /** `liveValue` is null while the sensor warms up. */
  | { status: 'measuring'; startedAt: number; liveValue: number | null }
  | { status: 'complete'; result: SpotCheck; isSaved: boolean }
  | { status: 'failed'; reason: FailureReason };

export type SpotCheckSession = {
  state: ObservableState<SpotCheckState>;
  /** Replaces a running measurement. It reports a failure through `state` and never rejects. */
  measure: (type: SpotCheckType) => Promise<void>;
  /** Stops the sensor, discards its readings and returns to `idle`. */
  cancel: () => void;
  retrySave: () => Promise<void>;
};

export function createSpotCheckSession(
  { platform, store, samples }: Pick<UserContext, 'platform' | 'store' | 'samples'>,
  ring: Pick<RingService, 'state' | 'client' | 'sync'>,
): SpotCheckSession {
  const state = createStore<SpotCheckState>(() => ({ status: 'idle' }));
  const setState = (nextState: SpotCheckState): void => state.setState(nextState, true);
  // A new measurement waits until the previous one has stopped and released the sensor.
  const sensorMutex = new Mutex();
  let abortController = new AbortController();

  function reportFailure(reason: FailureReason): void {
    setState({ status: 'failed', reason });
    platform.playHaptic('error');
  }

  async function saveResult(result: SpotCheck): Promise<boolean> {
    const { type, ts, value } = result;
    try {
      await samples.put([{ type, source: 'spot', ts, value }]);
      await store.getRepository(spotCheckCollection).put([result]);
      return true;
    } catch (error) {
      platform.logError('save spot check', error);
      return false;
    }
  }

  async function reportMeasurement(
    type: SpotCheckType,
    { endReason, readings }: Measurement,
    signal: AbortSignal,
  ): Promise<void> {
    if (endReason === 'poorContact' || endReason === 'disconnected')
      return reportFailure(endReason);
    if (endReason === 'sensorError' || readings.length === 0)
      return reportFailure(endReason === 'backgrounded' ? 'interrupted' : 'noReading');

    const ts = platform.clock.getNow();
    const utcOffsetMin = getUtcOffsetMin(ts, platform.clock.getTimeZone());
    const result = createSpotCheck(type, readings, { ts, utcOffsetMin });
    const isSaved = await saveResult(result);
    if (signal.aborted) return;
    setState({ status: 'complete', result, isSaved });
    platform.playHaptic('success');
  }

  function reportStartError(error: unknown): void {
    if (isRingError(error, 'sensor-busy')) return reportFailure('sensorBusy');
    if (isRingError(error, 'disconnected')) return reportFailure('disconnected');
    platform.logError('start spot check', error);
    reportFailure('noReading');
  }

  async function runSpotCheck(type: SpotCheckType, signal: AbortSignal): Promise<void> {
    // A sync connects at once, without waiting for the reconnect backoff.
    if (ring.state.getState().connection !== 'connected') await ring.sync();
    if (signal.aborted) return;
    try {
      const measurement = await runMeasurement({
        platform,
        client: ring.client,
        type,
        signal,
        onProgress: (startedAt, readings) =>
          setState({ status: 'measuring', startedAt, liveValue: readings.at(-1) ?? null }),
      });
      if (!signal.aborted) await reportMeasurement(type, measurement, signal);
    } catch (error) {
      if (!signal.aborted) reportStartError(error);
    }
  }

  return {
    state,

    measure(type) {
      abortController.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      setState({ status: 'connecting' });
      return sensorMutex.runExclusive(() => runSpotCheck(type, signal));
    },

    cancel() {
      abortController.abort();
      setState({ status: 'idle' });
    },

    async retrySave() {
      const completeState = state.getState();
      if (completeState.status !== 'complete') return;
      const isSaved = await saveResult(completeState.result);
      if (state.getState() === completeState) setState({ ...completeState, isSaved });
    },
  };
}
