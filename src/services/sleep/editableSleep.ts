/** @file Loads a sleep for correction. */

import { sleepSessionCollection } from '../../data/collections/sleepSessions';
import type { LocalStore } from '../../data/store/localStore';
import type { Sleep } from '../../domain/sleep/resolveSleeps';
import type { SleepSession } from '../../domain/sleep/sleepSession';
import { addDays } from '../../domain/time/localDate';
import { readSleeps } from './sleepReader';

export type EditableSleep = { sleep: Sleep; recorded: SleepSession; otherSleeps: Sleep[] };

/** Returns null when `id` is unknown or the wearer deleted that sleep. */
export async function loadEditableSleep(
  store: LocalStore,
  id: string,
): Promise<EditableSleep | null> {
  const recorded = await store.getRepository(sleepSessionCollection).get(id);
  if (!recorded) return null;
  const { date } = recorded;
  const sleeps = await readSleeps(store, { from: addDays(date, -1), to: addDays(date, 1) });
  const sleep = sleeps.find((candidate) => candidate.id === id);
  return sleep ? { sleep, recorded, otherSleeps: sleeps.filter((other) => other !== sleep) } : null;
}
