/** @file Exports the enabled types after each ring sync, each edit and each return to the foreground. */

import { createStore } from 'zustand/vanilla';

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { lastExportTimeValue } from '../../data/collections/healthStore';
import { workoutCollection } from '../../data/collections/workouts';
import { EXPORT_TYPES, type ExportType } from '../../domain/healthStore/dataTypes';
import { MS_PER_MINUTE } from '../../domain/time/units';
import { isHealthStoreError } from '../../platform/HealthStore';
import type { ObservableState } from '../../types/observableState';
import type { Unsubscribe } from '../../types/subscription';
import { createCoalescingTask } from '../../utils/coalescingTask';
import type { HealthStoreService } from '../healthStore/healthStoreService';
import {
  isTypeActive,
  listActiveTypes,
  SYNC_CONFIGURATION_SOURCES,
} from '../healthStore/syncConfiguration';
import { isDue } from '../ring/ringMaintenance';
import type { RingService } from '../ring/RingService';
import { SLEEP_SOURCES } from '../sleep/sleepReader';
import type { Lifecycle, UserContext } from '../UserContext';
import { EXPORT_SOURCES } from './exportSources';
import { exportType } from './exportType';

type HealthExportState = { status: 'idle' | 'running' | 'failed' };

export type HealthExportService = Required<Lifecycle> & {
  state: ObservableState<HealthExportState>;
  /** Resolves after an export that started after this call. It never rejects. */
  exportNow: () => Promise<void>;
};

type Dependencies = {
  ring: Pick<RingService, 'onSyncCompleted'>;
  healthStore: Pick<HealthStoreService, 'refresh'>;
};

type ExportOutcome = 'completed' | 'cancelled' | 'failed';

/** Samples are absent: they change many times during a sync, whose completion starts the export. */
const TRIGGER_SOURCES = [...SLEEP_SOURCES, dailySummaryCollection, workoutCollection];

/** Only a full run finds an hour or a sleep that has closed without a change to the store. */
const FULL_RUN_INTERVAL_MS = 30 * MS_PER_MINUTE;

class ExportCancelledError extends Error {
  readonly name = 'ExportCancelledError';
}

export function createHealthExportService(
  { platform, store }: Pick<UserContext, 'platform' | 'store'>,
  { ring, healthStore }: Dependencies,
): HealthExportService {
  const state = createStore<HealthExportState>(() => ({ status: 'idle' }));
  const changedKeysByType = new Map<ExportType, string[]>();
  const exportTask = createCoalescingTask(exportActiveTypes, logExportError);
  let subscriptions: Unsubscribe[] = [];
  let fullRunStartedAt: number | null = null;
  let isDisposed = false;

  function logExportError(error: unknown): void {
    platform.logError('export health records', error);
  }

  function addChangedKeys(type: ExportType, keys: string[]): void {
    changedKeysByType.set(type, [...new Set([...(changedKeysByType.get(type) ?? []), ...keys])]);
  }

  async function runExportJob(type: ExportType, isFullRun: boolean): Promise<ExportOutcome> {
    // The replica is replaced when consent is withdrawn or the health data is deleted.
    const replica = store.getReplica();
    const changedKeys = changedKeysByType.get(type) ?? [];
    changedKeysByType.delete(type);

    async function assertActive(): Promise<void> {
      const isActive = await isTypeActive(store, type);
      if (isActive && !isDisposed && replica && replica === store.getReplica()) return;
      throw new ExportCancelledError(`type=${type} is no longer exported`);
    }

    try {
      await assertActive();
      await exportType({ platform, store, type, changedKeys, isFullRun, assertActive });
      return 'completed';
    } catch (error) {
      addChangedKeys(type, changedKeys);
      fullRunStartedAt = null;
      if (error instanceof ExportCancelledError) return 'cancelled';
      logExportError(error);
      if (isHealthStoreError(error, 'permission') || isHealthStoreError(error, 'unavailable')) {
        await healthStore.refresh();
      }
      return (await isTypeActive(store, type)) ? 'failed' : 'cancelled';
    }
  }

  async function exportActiveTypes(): Promise<void> {
    const now = platform.clock.getNow();
    const isFullRun = isDue(fullRunStartedAt, FULL_RUN_INTERVAL_MS, now);
    if (isFullRun) fullRunStartedAt = now;
    const outcomes = new Set<ExportOutcome>();
    try {
      for (const type of store.getReplica() ? await listActiveTypes(store, EXPORT_TYPES) : []) {
        state.setState({ status: 'running' });
        outcomes.add(await runExportJob(type, isFullRun));
      }
      if (outcomes.has('completed') && !outcomes.has('failed')) {
        await store.getValue(lastExportTimeValue).write(platform.clock.getNow());
      }
    } finally {
      state.setState({ status: outcomes.has('failed') ? 'failed' : 'idle' });
    }
  }

  function runFullExport(): Promise<void> {
    fullRunStartedAt = null;
    return exportTask.run();
  }

  function handleStoreChange(name: string | null, shardKey?: string): void {
    const isChanged = (source: { name: string }): boolean => source.name === name;
    for (const type of EXPORT_TYPES) {
      if (shardKey && EXPORT_SOURCES[type].collections.some(isChanged))
        addChangedKeys(type, [shardKey]);
    }
    if (name === null || SYNC_CONFIGURATION_SOURCES.some(isChanged)) void runFullExport();
    else if (TRIGGER_SOURCES.some(isChanged)) void exportTask.run();
  }

  return {
    state,
    exportNow: runFullExport,

    start() {
      subscriptions = [
        store.onChange(handleStoreChange),
        ring.onSyncCompleted(() => void exportTask.run()),
        platform.appState.subscribe(({ isForeground }) => {
          if (isForeground) void runFullExport();
        }),
      ];
      void exportTask.run();
      return Promise.resolve();
    },

    dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return exportTask.dispose();
    },
  };
}
