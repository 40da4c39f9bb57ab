/** @file Records a study's night in segments. Only one request's samples are in memory at a time. */

import {
  canRecordOnBattery,
  getNextSegmentStart,
  isFullSegment,
} from '../../domain/breathing/batteryBudget';
import { SEGMENT_DURATION_MS, type NightRecording } from '../../domain/breathing/nightRecording';
import { findOpenNight, openNight, wasStoppedDuring } from '../../domain/breathing/nightSchedule';
import { estimateBreathingRate } from '../../domain/breathing/signal/breathingRate';
import { analyzeSegment } from '../../domain/breathing/signal/cyclicVariation';
import { listPulseRates, type PulseRateReading } from '../../domain/breathing/signal/pulseRate';
import { buildPulseWave, REQUEST_DURATION_SEC } from '../../domain/breathing/signal/pulseWave';
import { findCleanBeats } from '../../domain/breathing/signal/signalQuality';
import { MS_PER_SECOND } from '../../domain/time/units';
import { createBatteryRequest, type BatteryLevel } from '../../ring/protocol/battery';
import { isInterruption } from '../../ring/RingError';
import type { BreathingContext } from './BreathingContext';
import {
  readActiveStudy,
  readIsRateEnabled,
  readNightRecordings,
  readUsualSleepRange,
} from './breathingReader';
import { appendRateRecording, updateNight, updateNights } from './checkpointWriter';
import { requestPulseFrames } from './pulseRequest';

const REQUESTS_PER_SEGMENT = SEGMENT_DURATION_MS / (REQUEST_DURATION_SEC * MS_PER_SECOND);

type SegmentMeasurements = {
  pulseRates: PulseRateReading[];
  batteryUsedPct: number;
  breathsPerMin: number | null;
};

type NightRecorder = {
  /**
   * Records and stores the next segment of `night` if it is due. Resolves to the instant at which
   * to call again, or to null if the next ring notification is early enough.
   */
  continueNight: (night: NightRecording, signal: AbortSignal) => Promise<number | null>;
};

/** The night that an active study may record now. It opens by itself during the usual sleep hours. */
export async function resolveOpenNight({
  store,
  platform: { clock },
}: BreathingContext): Promise<NightRecording | null> {
  if (!(await readActiveStudy(store))) return null;
  const now = clock.getNow();
  const nights = await readNightRecordings(store);
  const night = findOpenNight(nights, now);
  if (night) return night;

  const usualRange = await readUsualSleepRange(store, clock);
  if (now < usualRange.start || wasStoppedDuring(nights, usualRange)) return null;
  const range = { start: now, end: usualRange.end };
  await updateNights(store, (stored) => openNight(stored, range, clock.getTimeZone()));
  return findOpenNight(await readNightRecordings(store), now);
}

/** Null when the ring does not answer. */
function readBattery({ ring, platform }: BreathingContext): Promise<BatteryLevel | null> {
  return ring.client.send(createBatteryRequest()).catch((error) => {
    if (!isInterruption(error)) platform.logError('read ring battery', error);
    return null;
  });
}

/** Ends early on an abort, a silent stream or the battery limit, and keeps what it has recorded. */
async function recordSegment(
  context: BreathingContext,
  initialBatteryPct: number,
  signal: AbortSignal,
): Promise<SegmentMeasurements> {
  const pulseRates: PulseRateReading[] = [];
  let breathsPerMin: number | null = null;
  let batteryUsedPct = 0;

  for (let requestIndex = 0; requestIndex < REQUESTS_PER_SEGMENT; requestIndex++) {
    const frames = await requestPulseFrames(context, { durationSec: REQUEST_DURATION_SEC, signal });
    const wave = buildPulseWave(frames);
    if (!wave) break;
    const beats = findCleanBeats(wave);
    pulseRates.push(...listPulseRates(wave.start, beats));
    breathsPerMin ??= estimateBreathingRate(beats);

    const battery = signal.aborted ? null : await readBattery(context);
    if (battery) batteryUsedPct = initialBatteryPct - battery.percent;
    if (!battery || !canRecordOnBattery(battery)) break;
  }
  return { pulseRates, batteryUsedPct, breathsPerMin };
}

export function createNightRecorder(context: BreathingContext): NightRecorder {
  const { store, platform } = context;
  let previousPulseRates: PulseRateReading[] = [];

  return {
    async continueNight(night, signal) {
      const battery = await readBattery(context);
      if (!battery || battery.isCharging) return null;
      if (!canRecordOnBattery(battery)) {
        await updateNight(store, night.date, () => ({ hasReachedBatteryLimit: true }));
        return null;
      }
      const start = platform.clock.getNow();
      const dueAt = getNextSegmentStart(night, battery.percent, start);
      if (dueAt > start) return dueAt;

      const measurements = await recordSegment(context, battery.percent, signal);
      const { pulseRates, batteryUsedPct, breathsPerMin } = measurements;
      const analysis = analyzeSegment(pulseRates, previousPulseRates);
      const segment = { start, end: platform.clock.getNow(), batteryUsedPct, ...analysis };
      previousPulseRates = pulseRates;
      await updateNight(store, night.date, ({ segments }) => ({
        segments: [...segments, segment],
      }));
      if (await readIsRateEnabled(store)) await appendRateRecording(store, segment, breathsPerMin);
      return isFullSegment(segment) ? segment.end : null;
    },
  };
}
