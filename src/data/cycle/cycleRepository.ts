/** @file Stores cycle entries on this phone. The import rules keep every outgoing path away from it. */

import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { cycleEntrySchema, type CycleEntry } from '../../domain/cycle/cycleEntry';
import { localDateSchema, type LocalDate } from '../../domain/time/localDate';
import type { Collection, ValueDefinition } from '../store/collection';
import type { LocalStore } from '../store/localStore';

export const cycleEntryCollection: Collection<CycleEntry> = {
  name: 'cycleEntries',
  schema: cycleEntrySchema,
  requiresConsent: false,
  getShardKey: (date) => date.slice(0, 'YYYY'.length),
};

/** The dates whose imported entry the wearer removed, which the next import must not restore. */
export const removedImportsValue: ValueDefinition<LocalDate[]> = {
  name: 'cycleRemovedImports',
  schema: z.array(localDateSchema),
  requiresConsent: false,
};

export type CycleRepository = {
  saveEntry: (entry: Omit<CycleEntry, 'importedFrom'>) => Promise<void>;
  removeEntry: (date: LocalDate) => Promise<void>;
  /** Stores the entries whose date is empty. Resolves to their count. */
  fillEmptyDates: (entries: readonly CycleEntry[]) => Promise<number>;
  deleteAllData: () => Promise<void>;
};

export function createCycleRepository(store: LocalStore): CycleRepository {
  const repository = store.getRepository(cycleEntryCollection);
  const removedImports = store.getValue(removedImportsValue);
  const mutex = new Mutex();

  return {
    saveEntry: (entry) =>
      mutex.runExclusive(() =>
        repository.update(entry.id, (stored) => ({
          ...entry,
          importedFrom: stored?.importedFrom ?? null,
        })),
      ),

    removeEntry: (date) =>
      mutex.runExclusive(async () => {
        if ((await repository.get(date))?.importedFrom) {
          await removedImports.update((dates) => [...(dates ?? []), date]);
        }
        await repository.remove(date);
      }),

    fillEmptyDates: (entries) =>
      mutex.runExclusive(async () => {
        const [firstDate] = entries.map(({ id }) => id).sort();
        if (firstDate === undefined) return 0;
        const storedDates = (await repository.list({ from: firstDate })).map(({ id }) => id);
        const excludedDates = new Set([...storedDates, ...((await removedImports.read()) ?? [])]);
        const newEntries = entries.filter(({ id }) => !excludedDates.has(id));
        await repository.put(newEntries);
        return newEntries.length;
      }),

    deleteAllData: () =>
      mutex.runExclusive(async () => {
        await store.erase(cycleEntryCollection);
        await store.erase(removedImportsValue);
      }),
  };
}
