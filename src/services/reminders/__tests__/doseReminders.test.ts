import { IRON, startReminders, startWithPermission } from '../../../../test/support/reminders';
import { loadTodayDoses } from '../../medications/medicationReader';

async function startWithIron() {
  const app = await startWithPermission();
  const medicationId = await app.medications.add(IRON);
  await app.flushTasks();
  const doseId = `2027-01-08T10:00_${medicationId}`;
  return { ...app, medicationId, doseId, notificationId: `dose/${doseId}` };
}

async function startWithDueDose() {
  const app = await startWithIron();
  await app.advanceTo('2027-01-08T10:02:00+01:00');
  return app;
}

async function readStatus({ store, clock }) {
  return (await loadTodayDoses(store, clock))[0].status;
}

async function returnToForeground(app) {
  app.setForeground(false);
  app.setForeground(true);
  await app.flushTasks();
}

describe('permission', () => {
  it('is not requested at launch', async () => {
    const app = await startReminders();

    expect(app.push.getState().permissionRequestCount).toBe(0);
  });

  it('schedules nothing on a phone that allows notifications until the wearer opts in', async () => {
    const app = await startReminders();
    app.push.getState().permission = 'granted';

    await app.medications.add(IRON);
    await app.flushTasks();

    expect(app.push.getState().pending).toEqual([]);
  });

  it('schedules after it was granted in the system settings', async () => {
    const app = await startReminders();
    app.push.getState().permission = 'denied';
    await app.medications.add(IRON);
    await app.reminders.requestPermission();

    app.push.getState().permission = 'granted';
    await returnToForeground(app);

    expect(app.listPending('dose')).toHaveLength(21);
  });
});

describe('triggers', () => {
  it('names the medication in the body only', async () => {
    const app = await startWithIron();

    expect(app.listPending('dose')[0]).toMatchObject({
      title: 'Time for your medication',
      body: 'Iron · 25 mg · due at 10:00',
      fireAt: Date.parse('2027-01-08T10:00:00+01:00'),
      hasDoseActions: true,
    });
  });

  it('keeps translation syntax in a name as text', async () => {
    const app = await startWithPermission();

    await app.medications.add({ ...IRON, name: '$t(common.save) {{time}}' });
    await app.flushTasks();

    expect(app.listPending('dose')[0].body).toBe('$t(common.save) {{time}} · 25 mg · due at 10:00');
  });

  it('works without storage consent across a restart', async () => {
    const app = await startWithPermission({ storeHealthData: false });
    await app.medications.add(IRON);

    const restarted = await app.restartApp();

    expect(restarted.listPending('dose')).toHaveLength(21);
  });

  it('follows a change of language', async () => {
    const app = await startWithIron();

    await app.language.setLocale('zh');
    await app.flushTasks();

    expect(app.listPending('dose')[0].title).toBe('该服药了');
  });

  it('follows a change of time zone when the app leaves the foreground', async () => {
    const app = await startWithIron();

    app.clock.setTimeZone('Europe/London');
    app.setForeground(false);
    await app.flushTasks();

    expect(app.listPending('dose')[0].fireAt).toBe(Date.parse('2027-01-08T10:00:00Z'));
  });

  it('replaces the request to open the app with the dose that it stood for', async () => {
    const app = await startWithIron();
    await app.endProcess();
    await app.advanceTo('2027-01-29T10:05:00+01:00');
    expect(app.listDeliveries('openApp')).toHaveLength(1);

    await app.launchApp();

    expect(app.push.getState().displayed).toMatchObject([
      { id: `dose/2027-01-29T10:00_${app.medicationId}` },
    ]);
  });

  it('cancels them when the medication is paused', async () => {
    const app = await startWithIron();

    await app.medications.edit(app.medicationId, { active: false });
    await app.flushTasks();

    expect(app.push.getState().pending).toEqual([]);
  });

  it('does not remind of a dose that was taken early', async () => {
    const app = await startWithIron();

    await app.medications.markDose(app.doseId, 'taken');
    await app.flushTasks();
    await app.advanceTo('2027-01-08T11:00:00+01:00');

    expect(app.listDeliveries('dose')).toEqual([]);
  });

  it('recreates triggers that the system lost', async () => {
    const app = await startWithIron();
    app.push.getState().pending = [];

    const restarted = await app.restartApp();

    expect(restarted.listPending('dose')).toHaveLength(21);
  });

  it('recreates listed triggers at launch', async () => {
    const app = await startWithIron();
    const schedule = jest.spyOn(app.push, 'schedule');

    await app.restartApp();

    expect(schedule).toHaveBeenCalledTimes(22);
  });

  it('makes no scheduling call when the plan is unchanged', async () => {
    const app = await startWithIron();
    const schedule = jest.spyOn(app.push, 'schedule');

    await app.reminders.replan();

    expect(schedule).not.toHaveBeenCalled();
  });

  it('delivers once a dose whose trigger is overdue and still listed', async () => {
    const app = await startWithIron();
    const { pending } = app.push.getState();
    pending[0] = { ...pending[0], fireAt: Date.parse('2027-01-08T10:50:00+01:00') };
    await app.advanceTo('2027-01-08T10:20:00+01:00');

    await returnToForeground(app);
    await app.advanceTo('2027-01-08T12:00:00+01:00');

    expect(app.listDeliveries('dose')).toMatchObject([
      { fireAt: Date.parse('2027-01-08T10:20:00+01:00') },
    ]);
  });

  it('retries a trigger that the system refused', async () => {
    const app = await startWithPermission();
    jest.spyOn(app.push, 'schedule').mockRejectedValueOnce(new Error('refused'));
    await app.medications.add(IRON);
    await app.flushTasks();

    await app.reminders.replan();

    expect(app.listPending('dose')).toHaveLength(21);
  });

  it('removes everything at shutdown', async () => {
    const app = await startWithDueDose();

    await app.reminders.shutDown();

    expect(app.push.getState()).toMatchObject({ pending: [], displayed: [] });
  });
});

describe('a displayed dose', () => {
  it.each([
    ['taken', 'taken'],
    ['skip', 'skipped'],
  ])('is marked by the %s action', async (action, expectedStatus) => {
    const app = await startWithDueDose();

    await app.reminders.handleMessage({
      notificationId: app.notificationId,
      action,
      opensApp: false,
    });

    expect(await readStatus(app)).toBe(expectedStatus);
  });

  it('repeats ten minutes after Snooze, also across a restart', async () => {
    const app = await startWithDueDose();

    await app.reminders.handleMessage({
      notificationId: app.notificationId,
      action: 'snooze',
      opensApp: false,
    });
    await app.restartApp();
    await app.advanceTo('2027-01-08T11:00:00+01:00');

    expect(app.listDeliveries('dose').map(({ fireAt }) => fireAt)).toEqual([
      Date.parse('2027-01-08T10:00:00+01:00'),
      Date.parse('2027-01-08T10:12:00+01:00'),
    ]);
  });

  it('requests no screen after an action in the background', async () => {
    const app = await startWithDueDose();

    await app.reminders.handleMessage({
      notificationId: app.notificationId,
      action: 'taken',
      opensApp: false,
    });

    expect(app.reminders.state.getState().target).toBeNull();
  });

  it('is dismissed when it is marked in the app', async () => {
    const app = await startWithDueDose();

    await app.medications.markDose(app.doseId, 'taken');
    await app.flushTasks();

    expect(app.push.getState().displayed).toEqual([]);
  });

  it('is not delivered again after an undo', async () => {
    const app = await startWithDueDose();
    await app.medications.markDose(app.doseId, 'taken');
    await app.flushTasks();

    await app.medications.markDose(app.doseId, 'pending');
    await app.flushTasks();

    expect(app.listDeliveries('dose')).toHaveLength(1);
  });
});

it.each([
  ['dose/2027-01-08T10:00_a', 'Medications'],
  ['openApp/1', 'Medications'],
  ['heartRate', 'Heart'],
  ['move', 'Activity'],
  ['battery/1', 'Ring'],
  ['batteryNight/2027-01-08', 'Ring'],
  ['morningBrief/2027-01-08', 'Today'],
  ['sync/1', 'Ring'],
  ['connection', null],
])('maps a press on %s to the target %s', async (notificationId, expectedTarget) => {
  const { reminders } = await startReminders();

  await reminders.handleMessage({ notificationId, action: null, opensApp: true });

  expect(reminders.state.getState().target).toBe(expectedTarget);
});
