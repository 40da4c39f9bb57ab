/** @file Runs one on-demand measurement on the ring and always stops the sensor afterwards. */

import {
  isValidReading,
  SPOT_CHECK_DURATION_MS,
  type SpotCheckType,
} from '../../domain/spotCheck/spotCheck';
import type { Platform } from '../../platform/Platform';
import {
  createSpotCheckStartRequest,
  createSpotCheckStopRequest,
  decodeSpotCheckFrame,
  type SpotCheckFrame,
} from '../../ring/protocol/spotCheck';
import type { RingClient } from '../../ring/RingClient';
import { isRingError } from '../../ring/RingError';

/** How long a measurement without any reading continues. */
const FIRST_READING_TIMEOUT_MS = 40_000;
const ERROR_CODES = { none: 0, poorContact: 1, temporary: 2 };

type EndReason =
  'elapsed' | 'backgrounded' | 'cancelled' | 'disconnected' | 'poorContact' | 'sensorError';

export type Measurement = { endReason: EndReason; readings: number[] };

type Options = {
  platform: Pick<Platform, 'clock' | 'appState' | 'logError'>;
  client: RingClient;
  type: SpotCheckType;
  signal: AbortSignal;
  /** Called without readings when the sensor starts, and again after each reading. */
  onProgress: (startedAt: number, readings: readonly number[]) => void;
};

function collectReadings(options: Options): Promise<Measurement> {
  const { platform, client, type, signal, onProgress } = options;
  const { clock, appState } = platform;
  const startedAt = clock.getNow();
  const readings: number[] = [];
  if (signal.aborted) return Promise.resolve({ endReason: 'cancelled', readings });
  onProgress(startedAt, readings);

  return new Promise((resolve) => {
    function endCollection(endReason: EndReason): void {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      resolve({ endReason, readings });
    }

    function handleFrame({ type: frameType, errorCode, value }: SpotCheckFrame): void {
      if (frameType !== type || errorCode === ERROR_CODES.temporary) return;
      if (errorCode !== ERROR_CODES.none) {
        endCollection(errorCode === ERROR_CODES.poorContact ? 'poorContact' : 'sensorError');
      } else if (isValidReading(type, value)) {
        readings.push(value);
        onProgress(startedAt, readings);
      }
    }

    const subscriptions = [
      client.onFrame(decodeSpotCheckFrame, handleFrame),
      client.onDisconnect(() => endCollection('disconnected')),
      // Timers do not run in the background, so the measurement cannot continue there.
      appState.subscribe(({ isForeground }) => {
        if (!isForeground) endCollection('backgrounded');
      }),
      clock.setTimer(() => {
        if (readings.length > 0) endCollection('elapsed');
      }, SPOT_CHECK_DURATION_MS),
      clock.setTimer(() => endCollection('elapsed'), FIRST_READING_TIMEOUT_MS),
    ];
    signal.addEventListener('abort', () => endCollection('cancelled'));
  });
}

/** The ring ends a measurement by itself, so a reconnect after the timeout needs no stop. */
function stopSensorOnReconnect({ platform: { clock, logError }, client, type }: Options): void {
  const deadline = clock.getNow() + FIRST_READING_TIMEOUT_MS;
  const unsubscribe = client.onConnect(() => {
    unsubscribe();
    if (clock.getNow() > deadline) return;
    client
      .send(createSpotCheckStopRequest(type))
      .catch((error: unknown) => logError('stop spot check', error));
  });
}

/** Resolves to the value in the ring's reply, if any. Never rejects. */
async function stopSensor(options: Options): Promise<number | null> {
  try {
    return await options.client.send(createSpotCheckStopRequest(options.type));
  } catch (error) {
    if (isRingError(error, 'disconnected')) stopSensorOnReconnect(options);
    else options.platform.logError('stop spot check', error);
    return null;
  }
}

/** Rejects with a `RingError` if the sensor cannot be started. */
export async function runMeasurement(options: Options): Promise<Measurement> {
  const { client, type } = options;
  const lease = await client.acquireSensor({ priority: 'user' });
  try {
    await client.send(createSpotCheckStartRequest(type));
    const { endReason, readings } = await collectReadings(options);
    const finalValue = await stopSensor(options);
    // The R08 reports its result only in the reply to the stop command.
    if (endReason === 'elapsed' && readings.length === 0 && isValidReading(type, finalValue))
      readings.push(finalValue);
    return { endReason, readings };
  } finally {
    lease.release();
  }
}
