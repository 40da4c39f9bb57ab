/** @file Evaluates heart rate alerts and move reminders after each sync. It uses no timer. */

import { Mutex } from 'async-mutex';

import { alertScanCursorValue, dismissedAlertIdValue } from '../../data/collections/alerts';
import type { RingLogType } from '../../domain/ring/ringLog';
import { isInterruption } from '../../ring/RingError';
import type { Unsubscribe } from '../../types/subscription';
import { loadReminderSettings } from '../reminders/reminderSettings';
import type { SyncResult } from '../ring/RingService';
import type { Lifecycle } from '../UserContext';
import type { AlertDependencies, AlertUserContext } from './AlertContext';
import { checkCurrentHeartRate, scanSyncedHeartRates } from './heartRateCheck';
import { checkInactivity } from './inactivityCheck';
import { createStepMonitor } from './stepMonitor';

export type AlertService = Required<Lifecycle> & {
  /** Hides the alert's card. The list on Heart keeps it. */
  dismissAlert: (id: string) => Promise<void>;
  /** Resolves when every completed sync has been evaluated. */
  waitUntilIdle: () => Promise<void>;
};

export function createAlertService(
  userContext: AlertUserContext,
  dependencies: AlertDependencies,
): AlertService {
  const { platform, store, samples } = userContext;
  const { ring, workout } = dependencies;
  const steps = createStepMonitor(ring, platform.clock);
  const context = { platform, store, samples, steps, ...dependencies };
  const mutex = new Mutex();
  let subscriptions: Unsubscribe[] = [];

  async function evaluateSync({ logTypes, failedLogTypes }: SyncResult): Promise<void> {
    const isSynced = (logType: RingLogType): boolean =>
      logTypes.includes(logType) && !failedLogTypes.includes(logType);
    // The scan cursor stays during a workout, so the time before it is scanned afterwards.
    if (!isSynced('hr') || workout.state.getState().status !== 'idle') return;

    const settings = await loadReminderSettings(store);
    if (settings.hrAlerts) await checkCurrentHeartRate(context, settings);
    if (isSynced('steps')) {
      if (settings.hrAlerts) await scanSyncedHeartRates(context, settings);
      // The ring's earlier days can still be imported while the choice is pending.
      if (!ring.state.getState().isImportChoicePending)
        await store.getValue(alertScanCursorValue).write(platform.clock.getNow());
    }
    if (settings.moveReminder) await checkInactivity(context, settings);
    if (settings.hrAlerts || settings.moveReminder) await steps.ensureBaseline();
  }

  function handleSyncCompleted(result: SyncResult): void {
    mutex
      .runExclusive(() => evaluateSync(result))
      .catch((error) => {
        if (!isInterruption(error)) platform.logError('evaluate alerts', error);
      });
  }

  return {
    dismissAlert: (id) => store.getValue(dismissedAlertIdValue).write(id),
    waitUntilIdle: () => mutex.waitForUnlock(),

    start() {
      subscriptions = [...steps.subscribe(), ring.onSyncCompleted(handleSyncCompleted)];
      return Promise.resolve();
    },

    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return mutex.waitForUnlock();
    },
  };
}
