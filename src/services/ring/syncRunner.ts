/** @file The steps of one sync: battery, history, clock, settings. */

import { listSupportedLogTypes, RING_LOG_TYPES, type RingLogType } from '../../domain/ring/ringLog';
import { assertNotAborted } from '../../ring/cancellation';
import { createBatteryRequest } from '../../ring/protocol/battery';
import { isInterruption, isRingError } from '../../ring/RingError';
import type { BatteryMonitor } from './batteryMonitor';
import { loadCheckpoint } from './checkpoints';
import { discardUnsyncedHistory, syncHistory } from './historySync';
import type { RingContext } from './RingContext';
import type { RingMaintenance } from './ringMaintenance';
import { writeRingRecord } from './ringRecords';
import type { SyncProgress, SyncResult } from './RingService';
import type { TotalsMonitor } from './totalsMonitor';

export type RingModules = {
  battery: BatteryMonitor;
  totals: TotalsMonitor;
  maintenance: RingMaintenance;
};

/** It needs an open connection and never rejects. */
export type SyncRunner = (
  logTypes: readonly RingLogType[],
  signal: AbortSignal,
) => Promise<SyncResult>;

export function createSyncRunner(
  context: RingContext,
  { battery, totals, maintenance }: RingModules,
): SyncRunner {
  const { platform, state, client, pairingStore } = context;

  /** A failure of `step` is logged and does not stop the sync, unless it is an interruption. */
  async function runOptionalStep(operation: string, step: () => Promise<void>): Promise<void> {
    try {
      await step();
    } catch (error) {
      if (isInterruption(error)) throw error;
      platform.logError(operation, error);
    }
  }

  async function recoverFromClockReset(): Promise<void> {
    await discardUnsyncedHistory(context);
    // The reset may also have switched the measurements off.
    await pairingStore.update({ settingsVerifiedAt: null });
    maintenance.markClockDue();
    await maintenance.setClockIfDue([]);
  }

  async function syncLogs(
    requestedLogTypes: readonly RingLogType[],
    signal: AbortSignal,
    onProgress?: (progress: SyncProgress) => void,
  ): Promise<RingLogType[]> {
    const logTypes = listSupportedLogTypes(pairingStore.get().capabilities).filter((logType) =>
      requestedLogTypes.includes(logType),
    );
    await maintenance.resetFutureClockPeriods();
    try {
      return await syncHistory(context, {
        logTypes,
        signal,
        onProgress,
        onStepsRead: totals.recordStepsLog,
      });
    } catch (error) {
      if (!isRingError(error, 'clock-reset')) throw error;
      await recoverFromClockReset();
      return [];
    }
  }

  async function runFullSync(signal: AbortSignal): Promise<RingLogType[]> {
    const setProgress = (syncProgress: SyncProgress | null): void =>
      state.setState({ syncProgress });
    setProgress({ completedDayCount: 0, totalDayCount: 1 });
    try {
      await runOptionalStep('read ring battery', async () =>
        battery.recordLevel(await client.send(createBatteryRequest())),
      );
      const failedLogTypes = await syncLogs(RING_LOG_TYPES, signal, setProgress);
      assertNotAborted(signal);
      await runOptionalStep('set ring clock', () => maintenance.setClockIfDue(failedLogTypes));
      await runOptionalStep('verify ring settings', maintenance.verifySettingsIfDue);

      const checkpoint = await loadCheckpoint(context);
      const cursorTimes = Object.values(checkpoint.cursors).map(({ syncedUntil }) => syncedUntil);
      if (cursorTimes.length > 0)
        await pairingStore.update({ lastSyncAt: Math.max(...cursorTimes) });
      await writeRingRecord(context, checkpoint);
      return failedLogTypes;
    } finally {
      setProgress(null);
    }
  }

  return async (logTypes, signal) => {
    try {
      assertNotAborted(signal);
      const isFullSync = logTypes.length === RING_LOG_TYPES.length;
      const failedLogTypes = await (isFullSync ? runFullSync(signal) : syncLogs(logTypes, signal));
      const otherFailures = state
        .getState()
        .failedLogTypes.filter((logType) => !logTypes.includes(logType));
      state.setState({ failedLogTypes: [...otherFailures, ...failedLogTypes] });
      return {
        status: failedLogTypes.length > 0 ? 'partial' : 'completed',
        logTypes,
        failedLogTypes,
      };
    } catch (error) {
      if (!isInterruption(error)) platform.logError('sync ring', error);
      return { status: 'interrupted', logTypes, failedLogTypes: [] };
    }
  };
}
