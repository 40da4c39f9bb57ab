/** @file Switches on the periodic measurements, which are all off on a new ring. */

import type { RingCapabilities } from '../domain/ring/ring';
import { listSupportedLogTypes } from '../domain/ring/ringLog';
import {
  createSettingEnableRequest,
  createSettingReadRequest,
  HEART_RATE_INTERVAL_MIN,
  type PeriodicMeasurement,
} from './protocol/settings';
import type { RingClient } from './RingClient';
import { isRingError } from './RingError';

const MAX_WRITE_COUNT = 3;

async function readIsEnabled(
  client: RingClient,
  measurement: PeriodicMeasurement,
): Promise<boolean> {
  const { isEnabled, intervalMin } = await client.send(createSettingReadRequest(measurement));
  return isEnabled && (intervalMin === null || intervalMin === HEART_RATE_INTERVAL_MIN);
}

/** The firmware can acknowledge a write without applying it, so each write is read back. */
async function enableMeasurement(
  client: RingClient,
  measurement: PeriodicMeasurement,
): Promise<boolean> {
  let isEnabled = await readIsEnabled(client, measurement);
  for (let writeCount = 0; !isEnabled && writeCount < MAX_WRITE_COUNT; writeCount += 1) {
    await client.send(createSettingEnableRequest(measurement));
    isEnabled = await readIsEnabled(client, measurement);
  }
  return isEnabled;
}

/** Returns the measurements that are not confirmed to be on. It rejects only on a disconnect. */
export async function enableMeasurements(
  client: RingClient,
  capabilities: RingCapabilities,
): Promise<PeriodicMeasurement[]> {
  const measurements = listSupportedLogTypes(capabilities).filter(
    (logType) => logType !== 'sleep' && logType !== 'steps',
  );
  const failedMeasurements: PeriodicMeasurement[] = [];
  for (const measurement of measurements) {
    const isEnabled = await enableMeasurement(client, measurement).catch((error) => {
      if (isRingError(error, 'disconnected')) throw error;
      return false;
    });
    if (!isEnabled) failedMeasurements.push(measurement);
  }
  return failedMeasurements;
}
