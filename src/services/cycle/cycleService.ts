/** @file Edits cycle entries and imports period records. It needs no ring, consent or connection. */

import { Mutex } from 'async-mutex';

import { createCycleRepository, type CycleRepository } from '../../data/cycle/cycleRepository';
import { createImportedEntries } from '../../domain/cycle/importedEntries';
import { getDayRange, getLocalDate } from '../../domain/time/timeZone';
import { MS_PER_DAY } from '../../domain/time/units';
import type { Unsubscribe } from '../../types/subscription';
import { createCoalescingTask } from '../../utils/coalescingTask';
import type { HealthStoreService } from '../healthStore/healthStoreService';
import { isTypeActive, SYNC_CONFIGURATION_SOURCES } from '../healthStore/syncConfiguration';
import type { Lifecycle, UserContext } from '../UserContext';

const IMPORT_RANGE_MS = 2 * 365 * MS_PER_DAY;

export type PeriodImportResult =
  | { status: 'imported'; dayCount: number }
  | { status: 'upToDate' | 'noRecords' | 'denied' | 'updateRequired' | 'unavailable' };

export type CycleService = Required<Lifecycle> &
  Pick<CycleRepository, 'saveEntry' | 'removeEntry'> & {
    /** Requests the period permission and imports once. It changes no toggle. */
    importPeriods: () => Promise<PeriodImportResult>;
    /** Also turns the automatic import off, which would otherwise restore the entries. */
    deleteAllData: () => Promise<void>;
  };

export function createCycleService(
  { platform, store }: Pick<UserContext, 'platform' | 'store'>,
  { healthStore }: { healthStore: Pick<HealthStoreService, 'disableType'> },
): CycleService {
  const { clock, appState } = platform;
  const repository = createCycleRepository(store);
  const importMutex = new Mutex();
  // The logged operation is generic, so that the log does not reveal cycle tracking.
  const automaticImport = createCoalescingTask(
    () => importMutex.runExclusive(importIfEnabled),
    (error) => platform.logError('read health store', error),
  );
  let subscriptions: Unsubscribe[] = [];

  async function importRecords(): Promise<PeriodImportResult> {
    const timeZone = clock.getTimeZone();
    const today = getLocalDate(clock.getNow(), timeZone);
    // A record of today can have a later time than now, such as noon.
    const { end } = getDayRange(today, timeZone);
    const range = { start: end - IMPORT_RANGE_MS, end };
    const records = await platform.healthStore.readPeriodRecords(range, timeZone);
    const entries = createImportedEntries(records, platform.healthStore.kind, today);
    if (entries.length === 0) return { status: 'noRecords' };
    const dayCount = await repository.fillEmptyDates(entries);
    return dayCount > 0 ? { status: 'imported', dayCount } : { status: 'upToDate' };
  }

  async function importIfEnabled(): Promise<void> {
    if (!appState.getState().isForeground) return;
    if (await isTypeActive(store, 'period')) await importRecords();
  }

  return {
    saveEntry: repository.saveEntry,
    removeEntry: repository.removeEntry,

    async importPeriods() {
      const availability = await platform.healthStore.getAvailability();
      if (availability !== 'available') return { status: availability };
      if (!(await platform.healthStore.requestPermission('period'))) return { status: 'denied' };
      return importMutex.runExclusive(importRecords);
    },

    async deleteAllData() {
      await healthStore.disableType('period');
      await importMutex.runExclusive(repository.deleteAllData);
    },

    start() {
      subscriptions = [
        appState.subscribe(() => void automaticImport.run()),
        store.onChange((changedName) => {
          if (SYNC_CONFIGURATION_SOURCES.some(({ name }) => name === changedName))
            void automaticImport.run();
        }),
      ];
      void automaticImport.run();
      return Promise.resolve();
    },

    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return automaticImport.dispose();
    },
  };
}
