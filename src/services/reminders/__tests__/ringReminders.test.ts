import {
  createDischargeLog,
  startWithPermission,
  startWithRing,
} from '../../../../test/support/reminders';
import { batteryLogValue } from '../../../data/collections/ring';
import { updateReminderSettings } from '../reminderSettings';

async function storeDischarge(app, percent) {
  const log = createDischargeLog({ endTs: app.clock.getNow(), percent, hourCount: 30 });
  app.simulator.ring.setBattery({ percent, drainPercentPerHour: 1 });
  await app.store.getValue(batteryLogValue).write(log);
  await app.flushTasks();
}

async function startAfterSevenHourNight() {
  const app = await startWithPermission({ now: '2027-01-08T07:30:00+01:00' });
  app.simulator.wearer.setSleep({
    start: Date.parse('2027-01-07T23:30:00+01:00'),
    stages: [['light', 420]],
  });
  await app.pairRing();
  return app;
}

describe('the morning brief', () => {
  it('has the numbers of a synced night', async () => {
    const app = await startAfterSevenHourNight();

    expect(app.listPending('morningBrief')[0]).toMatchObject({
      fireAt: Date.parse('2027-01-08T08:00:00+01:00'),
      title: 'Your morning brief',
      body: expect.stringMatching(/^Sleep score \d+ · 7h asleep\. /),
    });
  });

  it('uses the generic body on the next day', async () => {
    const app = await startAfterSevenHourNight();

    expect(app.listPending('morningBrief')[1].body).toBe('Open Dawnring to see how you slept.');
  });

  it('is not repeated when its time moves later after the delivery', async () => {
    const app = await startAfterSevenHourNight();
    await app.advanceTo('2027-01-08T08:01:00+01:00');

    await updateReminderSettings(app.store, { briefTime: '08:15' });
    await app.advanceTo('2027-01-08T08:20:00+01:00');

    expect(app.listDeliveries('morningBrief')).toHaveLength(1);
  });
});

it('plans neither a brief nor a sync reminder without storage consent', async () => {
  const app = await startWithRing({ storeHealthData: false });

  expect(app.push.getState().pending).toEqual([]);
});

it('cancels the ring reminders when the ring is unpaired', async () => {
  const app = await startWithRing();

  await app.clock.runUntilSettled(app.ring.unpair());

  expect(app.push.getState().pending).toEqual([]);
});

it('reminds once when the ring has not synced for 48 hours', async () => {
  const app = await startWithRing();
  await app.endProcess();
  app.simulator.radio.setInRange(false);

  await app.advanceTo('2027-01-10T09:40:00+01:00');
  await app.launchApp();

  expect(app.listDeliveries('sync')).toMatchObject([
    { fireAt: Date.parse('2027-01-10T09:30:00+01:00') },
  ]);
  expect(app.listPending('sync')).toEqual([]);
});

it('postpones the sync reminder at each sync', async () => {
  const app = await startWithRing();

  await app.advanceTo('2027-01-08T09:42:00+01:00');
  await app.clock.runUntilSettled(app.ring.sync());

  expect(app.listPending('sync')).toMatchObject([
    { fireAt: Date.parse('2027-01-10T09:42:00+01:00') },
  ]);
});

describe('the battery reminder', () => {
  it('is delivered once per charge, across syncs and a restart', async () => {
    const app = await startWithRing();
    await storeDischarge(app, 30);

    const restarted = await app.restartApp();
    await restarted.advanceTo('2027-01-08T11:30:00+01:00');

    expect(app.listDeliveries('battery')).toMatchObject([
      { body: 'Its battery is expected to run out on Saturday.' },
    ]);
  });

  it('is cancelled when the ring charges', async () => {
    const app = await startWithRing();
    await storeDischarge(app, 40);
    expect(app.listPending('battery')).toHaveLength(1);

    app.simulator.ring.setBattery({ isCharging: true });
    await app.advanceTo('2027-01-08T09:36:00+01:00');

    expect(app.listPending('battery')).toEqual([]);
  });
});
