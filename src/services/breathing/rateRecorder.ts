/** @file Makes the hourly recording from which the breathing rate is estimated. */

import { canRecordOnBattery } from '../../domain/breathing/batteryBudget';
import { isPlausibleSleepTime } from '../../domain/breathing/nightSchedule';
import { estimateBreathingRate } from '../../domain/breathing/signal/breathingRate';
import {
  buildPulseWave,
  REQUEST_DURATION_SEC,
  type ReceivedFrame,
} from '../../domain/breathing/signal/pulseWave';
import { findCleanBeats } from '../../domain/breathing/signal/signalQuality';
import { MS_PER_HOUR } from '../../domain/time/units';
import { isDue } from '../ring/ringMaintenance';
import type { BreathingContext } from './BreathingContext';
import { readIsRateEnabled, readRateRecordings, readRecentMainSleeps } from './breathingReader';
import { appendRateRecording } from './checkpointWriter';
import { requestPulseFrames } from './pulseRequest';

/** About 20 s. A recording without a clean pulse by then stops, which saves battery. */
const QUALITY_CHECK_FRAME_COUNT = 500;

function failsQualityCheck(frames: readonly ReceivedFrame[]): boolean {
  if (frames.length !== QUALITY_CHECK_FRAME_COUNT) return false;
  const wave = buildPulseWave(frames);
  return wave !== null && findCleanBeats(wave).length === 0;
}

export async function isRateRecordingDue({
  ring,
  store,
  platform: { clock },
}: BreathingContext): Promise<boolean> {
  const { battery } = ring.state.getState();
  if (!battery || !canRecordOnBattery(battery) || !(await readIsRateEnabled(store))) return false;
  const lastRecording = (await readRateRecordings(store)).at(-1);
  if (!isDue(lastRecording?.start ?? null, MS_PER_HOUR, clock.getNow())) return false;
  // A rate outside a sleep is discarded, so recording daytime rest would only drain the battery.
  return isPlausibleSleepTime(await readRecentMainSleeps(store, clock), clock.getNow());
}

export async function recordBreathingRate(
  context: BreathingContext,
  signal: AbortSignal,
): Promise<void> {
  const { clock } = context.platform;
  const start = clock.getNow();
  const frames = await requestPulseFrames(context, {
    durationSec: REQUEST_DURATION_SEC,
    signal,
    shouldStop: failsQualityCheck,
  });
  const wave = buildPulseWave(frames);
  const breathsPerMin = wave && estimateBreathingRate(findCleanBeats(wave));
  await appendRateRecording(context.store, { start, end: clock.getNow() }, breathsPerMin);
}
