/** @file Works around firmware that reports a measurement as on but logs nothing. */

import { MS_PER_DAY } from '../../domain/time/units';
import {
  createHeartRateDisableRequest,
  createLongTemperatureEnableRequest,
} from '../../ring/protocol/settings';
import type { RingContext } from './RingContext';

/** Six hours of stress readings show that the ring was worn. */
const WORN_MIN_STRESS_SAMPLE_COUNT = 12;

/** The settings must be verified afterwards, which switches the heart rate back on. */
export async function resetStalledLogs({
  platform,
  samples,
  client,
  pairingStore,
}: RingContext): Promise<void> {
  const now = platform.clock.getNow();
  const { hr, temp, stress } = await samples.list(
    ['hr', 'temp', 'stress'],
    { start: now - MS_PER_DAY, end: now },
    'ring',
  );
  if (stress.length < WORN_MIN_STRESS_SAMPLE_COUNT) return;

  if (hr.length === 0) await client.send(createHeartRateDisableRequest());
  if (temp.length === 0 && pairingStore.get().capabilities.temperature) {
    await client.send(createLongTemperatureEnableRequest());
  }
}
