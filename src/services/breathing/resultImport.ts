/** @file Turns checkpoints into `resp` samples and study nights once the ring has reported the sleep. */

import { breathingStudyCollection } from '../../data/collections/breathingStudies';
import type { RateRecording } from '../../domain/breathing/nightRecording';
import { listNightResults } from '../../domain/breathing/nightResult';
import { applyNightResults } from '../../domain/breathing/studyProgress';
import { roundToDecimals } from '../../domain/math/arithmetic';
import { RING_RETENTION_DAYS } from '../../domain/ring/ring';
import type { Sample } from '../../domain/samples/sample';
import type { Sleep } from '../../domain/sleep/resolveSleeps';
import { getTrailingRange } from '../../domain/time/localDate';
import { getLocalDate } from '../../domain/time/timeZone';
import { MS_PER_DAY } from '../../domain/time/units';
import { readSleeps } from '../sleep/sleepReader';
import type { BreathingContext } from './BreathingContext';
import { readActiveStudy, readNightRecordings, readRateRecordings } from './breathingReader';
import { updateNights, updateRateRecordings } from './checkpointWriter';

/** For this long after a night, a revised or corrected sleep still changes its result. */
const NIGHT_RETENTION_MS = MS_PER_DAY;

function listRateSamples({ start, breathsPerMin }: RateRecording): Sample[] {
  if (breathsPerMin === null) return [];
  return [{ type: 'resp', source: 'ring', ts: start, value: roundToDecimals(breathsPerMin, 1) }];
}

async function importRates({ store, history }: BreathingContext, sleeps: Sleep[]): Promise<void> {
  const samples = (await readRateRecordings(store))
    .filter(({ isImported }) => !isImported)
    .filter(({ start, end }) => sleeps.some((sleep) => sleep.start <= start && end <= sleep.end))
    .flatMap(listRateSamples);
  if (samples.length === 0) return;

  await history.importRingHistory({ samples, sleepRecords: [] });
  const importedStarts = new Set(samples.map(({ ts }) => ts));
  await updateRateRecordings(store, (recordings) =>
    recordings.map((recording) =>
      importedStarts.has(recording.start) ? { ...recording, isImported: true } : recording,
    ),
  );
}

async function importNights(
  { store, platform }: BreathingContext,
  sleeps: Sleep[],
  syncedAt: number,
): Promise<void> {
  const recordings = await readNightRecordings(store);
  const study = await readActiveStudy(store);
  if (study) {
    const results = listNightResults({
      sleeps: sleeps.filter(({ end }) => end > study.startedAt),
      recordings,
      syncedAt,
      isAppInUse: platform.appState.getState().isForeground,
    });
    await store.getRepository(breathingStudyCollection).put([applyNightResults(study, results)]);
  }

  const isExpired = ({ end }: { end: number }): boolean => syncedAt - end > NIGHT_RETENTION_MS;
  if (recordings.some(isExpired))
    await updateNights(store, (nights) => nights.filter((night) => !isExpired(night)));
}

/** Idempotent. `syncedAt` is the instant of the last successful read of the ring's sleep log. */
export async function importResults(context: BreathingContext, syncedAt: number): Promise<void> {
  if (!context.hasStorageConsent()) return;
  const lastDate = getLocalDate(syncedAt, context.platform.clock.getTimeZone());
  const sleeps = await readSleeps(context.store, getTrailingRange(lastDate, RING_RETENTION_DAYS));
  await importRates(context, sleeps);
  await importNights(context, sleeps, syncedAt);
}
