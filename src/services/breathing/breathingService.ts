/** @file Overnight breathing rate and three-night studies, both estimated from the pulse stream. */

import { Mutex } from 'async-mutex';

import { breathingStudyCollection } from '../../data/collections/breathingStudies';
import { breathingSettingsValue } from '../../data/collections/breathingValues';
import { sleepCorrectionCollection } from '../../data/collections/sleepCorrections';
import type { Consent } from '../../domain/account/consent';
import { openNight, stopOpenNights } from '../../domain/breathing/nightSchedule';
import { isStreamMissing, type StreamSupport } from '../../domain/breathing/streamSupport';
import { createStudy } from '../../domain/breathing/studyProgress';
import { MS_PER_HOUR } from '../../domain/time/units';
import type { Unsubscribe } from '../../types/subscription';
import type { SyncResult } from '../ring/RingService';
import type { Lifecycle, UserContext } from '../UserContext';
import type { BreathingContext } from './BreathingContext';
import { listStudies, readActiveStudy, readStreamSupport } from './breathingReader';
import { updateNights } from './checkpointWriter';
import { createRecordingScheduler } from './recordingScheduler';
import { importResults } from './resultImport';

const MANUAL_NIGHT_DURATION_MS = 8 * MS_PER_HOUR;

export type BreathingService = Required<Lifecycle> & {
  /** Probes a connected ring, unless it is known to stream or is not an R09. */
  checkStreamSupport: () => Promise<StreamSupport>;
  /** Has no effect while a study is active, without storage consent, or if the ring cannot stream. */
  startStudy: () => Promise<void>;
  cancelStudy: () => Promise<void>;
  /** Starts the active study's recording now, without waiting for the usual bedtime. */
  startNight: () => Promise<void>;
  stopNight: () => Promise<void>;
  setRateEnabled: (isRateEnabled: boolean) => Promise<void>;
  /** Ends the running recording, and resolves when its results are written. */
  stopRecording: () => Promise<void>;
};

type Dependencies = Pick<BreathingContext, 'ring' | 'history'> & {
  consent: {
    state: {
      getState: () => { consent: Consent | null };
      subscribe: (listener: () => void) => Unsubscribe;
    };
  };
};

export function createBreathingService(
  { platform, store }: Pick<UserContext, 'platform' | 'store'>,
  { consent, ring, history }: Dependencies,
): BreathingService {
  const { clock } = platform;
  const hasStorageConsent = (): boolean =>
    consent.state.getState().consent?.storeHealthData ?? false;
  const context = { platform, store, ring, history, hasStorageConsent };
  const scheduler = createRecordingScheduler(context);
  const studies = store.getRepository(breathingStudyCollection);
  const studyMutex = new Mutex();
  let subscriptions: Unsubscribe[] = [];
  let sleepSyncedAt: number | null = null;

  function scheduleImport(): void {
    const syncedAt = sleepSyncedAt;
    if (syncedAt === null) return;
    studyMutex
      .runExclusive(() => importResults(context, syncedAt))
      .catch((error) => platform.logError('import breathing results', error));
  }

  function handleSync({ logTypes, failedLogTypes }: SyncResult): void {
    if (!logTypes.includes('sleep') || failedLogTypes.includes('sleep')) return;
    sleepSyncedAt = clock.getNow();
    scheduleImport();
  }

  async function checkStreamSupport(): Promise<StreamSupport> {
    const support = await readStreamSupport(store, ring.state.getState().ring);
    return support === 'supported' ? support : scheduler.probeStream();
  }

  async function stopRecording(): Promise<void> {
    await scheduler.interruptRecording();
    await studyMutex.waitForUnlock();
  }

  return {
    checkStreamSupport,
    stopRecording,

    async startStudy() {
      if (!hasStorageConsent() || isStreamMissing(await checkStreamSupport())) return;
      await studyMutex.runExclusive(async () => {
        const [latestStudy] = await listStudies(store, 1);
        if (latestStudy?.state === 'active') return;
        await updateNights(store, () => []);
        await studies.put([createStudy(clock.getNow(), clock.getTimeZone(), latestStudy?.id)]);
      });
    },

    cancelStudy: () =>
      scheduler.interruptRecording(() =>
        studyMutex.runExclusive(async () => {
          const study = await readActiveStudy(store);
          if (study) await studies.put([{ ...study, state: 'cancelled' }]);
        }),
      ),

    async startNight() {
      const start = clock.getNow();
      const range = { start, end: start + MANUAL_NIGHT_DURATION_MS };
      await scheduler.interruptRecording(() =>
        updateNights(store, (nights) => openNight(nights, range, clock.getTimeZone())),
      );
      scheduler.assumeRest();
      scheduler.startDueRecording();
    },

    stopNight: () =>
      scheduler.interruptRecording(() =>
        updateNights(store, (nights) => stopOpenNights(nights, clock.getNow())),
      ),

    async setRateEnabled(isRateEnabled) {
      await store.getValue(breathingSettingsValue).write({ isRateEnabled });
      if (!isRateEnabled && !(await readActiveStudy(store))) await scheduler.interruptRecording();
    },

    start() {
      subscriptions = [
        ring.client.onNotification(scheduler.startDueRecording),
        ring.onSyncCompleted(handleSync),
        store.onChange((name) => {
          if (name === sleepCorrectionCollection.name) scheduleImport();
        }),
        consent.state.subscribe(() => {
          if (!hasStorageConsent()) void scheduler.interruptRecording();
        }),
      ];
      return Promise.resolve();
    },

    async dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await stopRecording();
    },
  };
}
