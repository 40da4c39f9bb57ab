/** @file Loads what the breathing screens show. */

import { breathingStudyCollection } from '../../data/collections/breathingStudies';
import {
  breathingSettingsValue,
  nightRecordingsValue,
  rateRecordingsValue,
  streamProbeValue,
} from '../../data/collections/breathingValues';
import type { LocalStore } from '../../data/store/localStore';
import type { BreathingStudy } from '../../domain/breathing/breathingStudy';
import type { NightRecording } from '../../domain/breathing/nightRecording';
import { findOpenNight } from '../../domain/breathing/nightSchedule';
import { isStreamMissing, type StreamSupport } from '../../domain/breathing/streamSupport';
import type { PairedRing } from '../../domain/ring/ring';
import { hasOverlap } from '../../domain/time/ranges';
import type { TimeRange } from '../../domain/time/timeZone';
import type { Clock } from '../../platform/Clock';
import { SLEEP_SOURCES } from '../sleep/sleepReader';
import {
  listStudies,
  readIsRateEnabled,
  readNightRecordings,
  readRateRecordings,
  readStreamSupport,
  readUsualSleepRange,
} from './breathingReader';

/** The collections and values that the functions of this module read. */
export const BREATHING_SOURCES = [
  breathingStudyCollection,
  breathingSettingsValue,
  streamProbeValue,
  nightRecordingsValue,
  rateRecordingsValue,
  ...SLEEP_SOURCES,
];

export type BreathingOverview = {
  /** The newest study, unless it was cancelled. */
  study: BreathingStudy | null;
  hasPastStudies: boolean;
  support: StreamSupport;
  /** A ring is paired and is not known to lack the pulse stream. */
  hasCapableRing: boolean;
  isRateEnabled: boolean;
  nightRecordings: NightRecording[];
  openNight: NightRecording | null;
  usualSleepRange: TimeRange;
};

type MissingRateCause =
  'unsupportedModel' | 'probeFailed' | 'turnedOff' | 'poorSignal' | 'notRecorded';

export async function loadBreathingOverview(
  store: LocalStore,
  clock: Clock,
  ring: PairedRing | null,
): Promise<BreathingOverview> {
  const studies = await listStudies(store, 2);
  const study = studies[0]?.state === 'cancelled' ? null : (studies[0] ?? null);
  const support = await readStreamSupport(store, ring);
  const nightRecordings = await readNightRecordings(store);
  return {
    study,
    hasPastStudies: studies.some((candidate) => candidate !== study),
    support,
    hasCapableRing: ring !== null && !isStreamMissing(support),
    isRateEnabled: await readIsRateEnabled(store),
    nightRecordings,
    openNight: findOpenNight(nightRecordings, clock.getNow()),
    usualSleepRange: await readUsualSleepRange(store, clock),
  };
}

/** Why `sleep` has no `resp` samples. */
export async function loadMissingRateCause(
  store: LocalStore,
  ring: PairedRing | null,
  sleep: TimeRange,
): Promise<MissingRateCause> {
  const recordings = (await readRateRecordings(store)).filter((recording) =>
    hasOverlap(recording, sleep),
  );
  if (recordings.some(({ breathsPerMin }) => breathsPerMin === null)) return 'poorSignal';
  const support = await readStreamSupport(store, ring);
  if (isStreamMissing(support)) return support;
  return (await readIsRateEnabled(store)) ? 'notRecorded' : 'turnedOff';
}
