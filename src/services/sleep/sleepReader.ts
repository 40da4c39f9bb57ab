/** @file Reads sleeps from the local store with the wearer's corrections applied. */

import { sleepCorrectionCollection } from '../../data/collections/sleepCorrections';
import { sleepSessionCollection } from '../../data/collections/sleepSessions';
import type { LocalStore } from '../../data/store/localStore';
import {
  listMainSleeps,
  resolveSleeps,
  type ScoredSleep,
  type Sleep,
} from '../../domain/sleep/resolveSleeps';
import type { SleepCorrection } from '../../domain/sleep/sleepCorrection';
import type { SleepSession } from '../../domain/sleep/sleepSession';
import { getSleepIdRange } from '../../domain/sleep/sleepSessionId';
import { addDays, getUtcDate, type DateRange } from '../../domain/time/localDate';
import { containsDate } from '../../domain/time/ranges';
import { MS_PER_DAY } from '../../domain/time/units';

/** The collections that the functions of this module read. */
export const SLEEP_SOURCES = [sleepSessionCollection, sleepCorrectionCollection];

/** Returns a superset of the stored records of `wakeDates`. */
export async function readStoredSleeps(
  store: LocalStore,
  wakeDates: DateRange,
): Promise<{ sessions: SleepSession[]; corrections: SleepCorrection[] }> {
  const idRange = getSleepIdRange(wakeDates);
  const [sessions, corrections] = await Promise.all([
    store.getRepository(sleepSessionCollection).list(idRange),
    store.getRepository(sleepCorrectionCollection).list(idRange),
  ]);
  return { sessions, corrections };
}

/** Returns the sleeps and naps that ended on `wakeDates`, in time order. */
export async function readSleeps(store: LocalStore, wakeDates: DateRange): Promise<Sleep[]> {
  const { sessions, corrections } = await readStoredSleeps(store, wakeDates);
  return resolveSleeps(sessions, corrections).filter(({ date }) => containsDate(wakeDates, date));
}

/** Returns null when `id` is unknown or the wearer deleted that sleep. */
export async function readSleep(store: LocalStore, id: string): Promise<Sleep | null> {
  const session = await store.getRepository(sleepSessionCollection).get(id);
  if (!session) return null;
  const { corrections } = await readStoredSleeps(store, { from: session.date, to: session.date });
  return resolveSleeps([session], corrections)[0] ?? null;
}

/** The latest main sleep that ended within the 24 hours before `now`. */
export async function readLastNight(store: LocalStore, now: number): Promise<ScoredSleep | null> {
  const utcDate = getUtcDate(now);
  const sleeps = await readSleeps(store, { from: addDays(utcDate, -2), to: addDays(utcDate, 1) });
  return (
    listMainSleeps(sleeps).findLast(({ start, end }) => start < now && now - end <= MS_PER_DAY) ??
    null
  );
}
