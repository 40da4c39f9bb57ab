/** @file Runs one sync at a time, and lets concurrent callers share a run. */

import { Mutex } from 'async-mutex';
import { EventEmitter } from 'eventemitter3';

import type { RingLogType } from '../../domain/ring/ringLog';
import type { LogError } from '../../platform/Platform';
import type { RingService, SyncResult } from './RingService';
import type { SyncRunner } from './syncRunner';

type ScheduledSync = {
  logTypes: readonly RingLogType[];
  controller: AbortController;
  result: Promise<SyncResult>;
};

export type SyncScheduler = {
  /** Joins a running or queued sync that covers `logTypes`; otherwise queues one. */
  request: (logTypes: readonly RingLogType[]) => Promise<SyncResult>;
  abortAll: () => void;
  /** Aborts every sync, and runs `operation` before the next one starts. */
  runExclusive: (operation: () => Promise<unknown>) => Promise<void>;
  onCompleted: RingService['onSyncCompleted'];
};

export function createSyncScheduler(runSync: SyncRunner, logError: LogError): SyncScheduler {
  const mutex = new Mutex();
  const events = new EventEmitter<{ completed: [SyncResult] }>();
  let scheduledSyncs: ScheduledSync[] = [];

  function abortAll(): void {
    scheduledSyncs.forEach(({ controller }) => controller.abort());
    scheduledSyncs = [];
  }

  async function runScheduledSync(
    logTypes: readonly RingLogType[],
    controller: AbortController,
  ): Promise<SyncResult> {
    const result = await mutex.runExclusive(() => runSync(logTypes, controller.signal));
    scheduledSyncs = scheduledSyncs.filter((scheduled) => scheduled.controller !== controller);
    if (result.status !== 'interrupted') events.emit('completed', result);
    return result;
  }

  return {
    abortAll,

    request(logTypes) {
      const coveringSync = scheduledSyncs.find((scheduled) =>
        logTypes.every((logType) => scheduled.logTypes.includes(logType)),
      );
      if (coveringSync) return coveringSync.result;
      const controller = new AbortController();
      const result = runScheduledSync(logTypes, controller);
      scheduledSyncs.push({ logTypes, controller, result });
      return result;
    },

    async runExclusive(operation) {
      abortAll();
      await mutex.runExclusive(operation);
    },

    onCompleted(listener) {
      function handleResult(result: SyncResult): void {
        try {
          listener(result);
        } catch (error) {
          logError('handle sync result', error);
        }
      }
      events.on('completed', handleResult);
      return () => events.off('completed', handleResult);
    },
  };
}
