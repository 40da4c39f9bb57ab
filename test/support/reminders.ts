/** @file The reminder, alert and background services on a virtual clock, with or without a ring. */

import { createStore } from 'zustand/vanilla';

import { ALL_WEEKDAYS } from '../../src/domain/reminders/clockTime';
import { createAlertService } from '../../src/services/alerts/alertService';
import { createBackgroundService } from '../../src/services/background/backgroundService';
import { createMedicationService } from '../../src/services/medications/medicationService';
import { createReminderService } from '../../src/services/reminders/createReminderService';
import { createConsentState, pairRing, startRingService } from './ring';
import { createTestContext } from './userContext';

export const IRON = { name: 'Iron', dose: '25 mg', times: ['10:00'], days: ALL_WEEKDAYS };

export async function startReminders({ storeHealthData = true, ...options } = {}) {
  const { context, controls, clock } = await createTestContext({ storeHealthData, ...options });
  const { push, simulator } = controls;
  const consent = { state: createConsentState(storeHealthData) };
  const workout = { state: createStore(() => ({ status: 'idle' })) };
  const ring = await startRingService({ context }, { consentState: consent.state });
  const medications = createMedicationService(context);
  const reminders = createReminderService(context, { consent, medications, ring });
  const alerts = createAlertService(context, { ring, workout, reminders });
  const background = createBackgroundService(context, { ring, workout });
  for (const service of [medications, reminders, alerts, background]) await service.start();
  await clock.advance(0);

  const selectKind = (notifications, kind) =>
    notifications.filter(({ id }) => id.split('/')[0] === kind);

  async function endProcess() {
    for (const service of [background, alerts, reminders, medications, ring])
      await service.dispose();
    await context.store.close();
  }

  const { keyValueStore } = context.platform;
  const launchApp = () =>
    startReminders({ storeHealthData, clock, push, simulator, keyValueStore });

  return {
    ...context,
    ...controls,
    ring,
    workout,
    medications,
    reminders,
    alerts,
    background,
    endProcess,
    launchApp,
    restartApp: () => endProcess().then(launchApp),
    pairRing: () => clock.runUntilSettled(pairRing({ userServices: { ring } })),
    advanceTo: (time) => clock.advance(Date.parse(time) - clock.getNow()),
    flushTasks: () => clock.advance(0),
    listPending: (kind) => selectKind(push.getState().pending, kind),
    listDeliveries: (kind) => selectKind(push.getState().deliveries, kind),
  };
}

/** Notifications are on. */
export async function startWithPermission(options = {}) {
  const app = await startReminders(options);
  await app.reminders.requestPermission();
  return app;
}

/** Notifications are on, and the ring is paired and synced. */
export async function startWithRing(options = {}) {
  const app = await startWithPermission(options);
  await app.pairRing();
  return app;
}

/** One reading per hour, of which the last is `percent` at `endTs`. */
export function createDischargeLog({ endTs, percent, hourCount, percentPerHour = 1 }) {
  return Array.from({ length: hourCount + 1 }, (_, index) => ({
    ts: endTs - (hourCount - index) * 3_600_000,
    percent: Math.round(percent + (hourCount - index) * percentPerHour),
    isCharging: false,
  }));
}
