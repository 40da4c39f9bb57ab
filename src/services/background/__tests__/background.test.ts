import { IRON, startReminders, startWithRing } from '../../../../test/support/reminders';
import { loadTodayDoses } from '../../medications/medicationReader';
import { registerBackgroundHandlers, stopBackgroundActivity } from '../backgroundHandlers';

async function startKeptConnected() {
  const app = await startWithRing({ storeHealthData: false });
  await app.background.setKeepsRingConnected(true);
  return app;
}

function registerHandlers(app) {
  const accountSync = { syncDueChanges: jest.fn() };
  const healthExport = { exportNow: jest.fn() };
  registerBackgroundHandlers(app.platform, async () => ({ ...app, accountSync, healthExport }));
  return { accountSync, healthExport };
}

describe('the foreground service', () => {
  it('is stopped by default', async () => {
    const app = await startWithRing({ storeHealthData: false });

    expect(app.foregroundService.getNotification()).toBeNull();
  });

  it('starts at each launch while keepsRingConnected is on', async () => {
    const app = await (await startKeptConnected()).restartApp();

    expect(app.foregroundService.getNotification().title).toBe('Keeping your ring connected');
  });

  it('stops when keepsRingConnected is turned off', async () => {
    const app = await startKeptConnected();

    await app.background.setKeepsRingConnected(false);

    expect(app.foregroundService.getNotification()).toBeNull();
  });

  it.each([
    ['recording', 'Workout in progress'],
    ['paused', 'Workout in progress'],
    ['idle', undefined],
  ])('follows a workout whose status becomes %s', async (status, expectedTitle) => {
    const app = await startWithRing({ storeHealthData: false });
    app.workout.state.setState({ status: 'recording' });
    await app.flushTasks();

    app.workout.state.setState({ status });
    await app.flushTasks();

    expect(app.foregroundService.getNotification()?.title).toBe(expectedTitle);
  });

  it('does not start without a paired ring', async () => {
    const app = await startReminders();

    await app.background.setKeepsRingConnected(true);

    expect(app.foregroundService.getNotification()).toBeNull();
  });

  it('does not start without the Bluetooth permission', async () => {
    const app = await startWithRing({ storeHealthData: false });
    app.simulator.radio.setAvailability('permission-denied');

    await app.background.setKeepsRingConnected(true);

    expect(app.foregroundService.getNotification()).toBeNull();
  });

  it('starts without the permission that only a scan needs', async () => {
    const app = await startWithRing({ storeHealthData: false });
    jest
      .spyOn(app.platform.bleTransport, 'getAvailability')
      .mockImplementation(async (activity) =>
        activity === 'connect' ? 'ready' : 'permission-denied',
      );

    await app.background.setKeepsRingConnected(true);

    expect(app.foregroundService.getNotification()?.title).toBe('Keeping your ring connected');
  });

  it('defers its start until the app is in the foreground', async () => {
    const app = await startWithRing({ storeHealthData: false });
    const start = jest.spyOn(app.foregroundService, 'start');
    app.setForeground(false);
    await app.background.setKeepsRingConnected(true);
    expect(start).not.toHaveBeenCalled();

    app.setForeground(true);
    await app.flushTasks();

    expect(start).toHaveBeenCalledTimes(1);
  });
});

describe('the background task', () => {
  it('syncs the ring, the account and the health store', async () => {
    const app = await startWithRing();
    const { accountSync, healthExport } = registerHandlers(app);
    await app.advanceTo('2027-01-08T09:33:00+01:00');

    await app.clock.runUntilSettled(app.backgroundTask.run());

    expect(app.ring.state.getState().lastSyncAt).toBe(Date.parse('2027-01-08T09:33:00+01:00'));
    expect(accountSync.syncDueChanges).toHaveBeenCalledTimes(1);
    expect(healthExport.exportNow).toHaveBeenCalledTimes(1);
  });

  it('shares one run with a simultaneous foreground sync', async () => {
    const app = await startWithRing();
    registerHandlers(app);
    const onSyncCompleted = jest.fn();
    app.ring.onSyncCompleted(onSyncCompleted);

    await app.clock.runUntilSettled(Promise.all([app.backgroundTask.run(), app.ring.sync()]));

    expect(onSyncCompleted).toHaveBeenCalledTimes(1);
  });

  it('replenishes the triggers', async () => {
    const app = await startReminders();
    registerHandlers(app);
    await app.medications.add(IRON);
    await app.reminders.requestPermission();
    await app.advanceTo('2027-01-20T09:30:00+01:00');

    await app.clock.runUntilSettled(app.backgroundTask.run());

    expect(app.listPending('dose')).toHaveLength(21);
  });
});

it('applies a notification action that launched the process', async () => {
  const app = await startReminders();
  await app.medications.add(IRON);
  await app.reminders.requestPermission();
  await app.endProcess();
  await app.advanceTo('2027-01-08T10:05:00+01:00');
  await app.push.press(app.listDeliveries('dose')[0].id, 'taken');

  const launched = await app.launchApp();
  registerHandlers(launched);
  await launched.flushTasks();

  expect(await loadTodayDoses(launched.store, app.clock)).toMatchObject([{ status: 'taken' }]);
});

it.each([
  ['stopBackgroundActivity', (app) => stopBackgroundActivity(app.platform)],
  ['shutDown', (app) => app.background.shutDown()],
])('%s ends the foreground service and the background task', async (_name, stopActivity) => {
  const app = await startKeptConnected();

  await stopActivity(app);

  expect(app.foregroundService.getNotification()).toBeNull();
  expect(app.backgroundTask.isRegistered()).toBe(false);
});
