/** @file Reads the breathing studies, settings and checkpoints from the local store. */

import { breathingStudyCollection } from '../../data/collections/breathingStudies';
import {
  breathingSettingsValue,
  nightRecordingsValue,
  rateRecordingsValue,
  streamProbeValue,
} from '../../data/collections/breathingValues';
import type { LocalStore } from '../../data/store/localStore';
import type { BreathingStudy } from '../../domain/breathing/breathingStudy';
import type { NightRecording, RateRecording } from '../../domain/breathing/nightRecording';
import { getUsualSleepRange } from '../../domain/breathing/nightSchedule';
import { getStreamSupport, type StreamSupport } from '../../domain/breathing/streamSupport';
import type { PairedRing } from '../../domain/ring/ring';
import { listMainSleeps, type Sleep } from '../../domain/sleep/resolveSleeps';
import { getTrailingRange } from '../../domain/time/localDate';
import { type TimeRange } from '../../domain/time/timeZone';
import type { Clock } from '../../platform/Clock';
import { getToday } from '../../utils/today';
import { readSleeps } from '../sleep/sleepReader';

const USUAL_SLEEP_DAY_COUNT = 7;

/** Newest first. */
export function listStudies(store: LocalStore, limit: number): Promise<BreathingStudy[]> {
  return store.getRepository(breathingStudyCollection).list({ order: 'descending', limit });
}

/** Only the newest study can be active. */
export async function readActiveStudy(store: LocalStore): Promise<BreathingStudy | null> {
  const [study] = await listStudies(store, 1);
  return study?.state === 'active' ? study : null;
}

export async function readIsRateEnabled(store: LocalStore): Promise<boolean> {
  return (await store.getValue(breathingSettingsValue).read())?.isRateEnabled ?? true;
}

export async function readStreamSupport(
  store: LocalStore,
  ring: PairedRing | null,
): Promise<StreamSupport> {
  return getStreamSupport(ring, await store.getValue(streamProbeValue).read());
}

export async function readNightRecordings(store: LocalStore): Promise<NightRecording[]> {
  return (await store.getValue(nightRecordingsValue).read()) ?? [];
}

export async function readRateRecordings(store: LocalStore): Promise<RateRecording[]> {
  return (await store.getValue(rateRecordingsValue).read()) ?? [];
}

export async function readRecentMainSleeps(store: LocalStore, clock: Clock): Promise<Sleep[]> {
  const today = getToday(clock);
  return listMainSleeps(await readSleeps(store, getTrailingRange(today, USUAL_SLEEP_DAY_COUNT)));
}

export async function readUsualSleepRange(store: LocalStore, clock: Clock): Promise<TimeRange> {
  const sleeps = await readRecentMainSleeps(store, clock);
  return getUsualSleepRange(sleeps, clock.getNow(), clock.getTimeZone());
}
