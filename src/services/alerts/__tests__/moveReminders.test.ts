import { startWithRing } from '../../../../test/support/reminders';
import { updateReminderSettings } from '../../reminders/reminderSettings';

const parseTime = (time) => Date.parse(`2027-01-08T${time}:00+01:00`);

/** The wearer sits from 09:30 on, on a Friday. */
async function startSitting({ wearer = {}, settings = {}, ...options } = {}) {
  const app = await startWithRing(options);
  await updateReminderSettings(app.store, { moveReminder: true, ...settings });
  app.simulator.wearer.override({
    start: parseTime('09:30'),
    end: parseTime('13:00'),
    stepsPerMinute: 0,
    heartRate: 75,
    isWorn: true,
    ...wearer,
  });
  return app;
}

async function listReminderTimes(app) {
  await app.advanceTo('2027-01-08T11:15:00+01:00');
  await app.clock.runUntilSettled(app.ring.sync());
  return app.listDeliveries('move').map(({ fireAt }) => fireAt);
}

it('reminds after each 50 minutes of inactivity', async () => {
  const app = await startSitting();

  expect(await listReminderTimes(app)).toEqual([parseTime('10:20'), parseTime('11:10')]);
});

it('reminds without storage consent', async () => {
  const app = await startSitting({ storeHealthData: false });

  expect(await listReminderTimes(app)).toEqual([parseTime('10:20'), parseTime('11:10')]);
});

it('uses the configured inactivity interval', async () => {
  const app = await startSitting({ settings: { inactivityMin: 90 } });

  expect(await listReminderTimes(app)).toEqual([parseTime('11:00')]);
});

it.each([
  ['at 250 steps in 50 minutes', { wearer: { stepsPerMinute: 5 } }],
  ['while the ring is not worn', { wearer: { isWorn: false } }],
  ['at a sleeping heart rate', { wearer: { heartRate: 52 } }],
  [
    'at a sleeping heart rate without a stored sleep',
    { wearer: { heartRate: 52 }, storeHealthData: false },
  ],
  ['on a day off', { settings: { workDays: [1, 2, 3, 4] } }],
  ['after work', { settings: { workEnd: '10:00' } }],
  ['while the reminder is off', { settings: { moveReminder: false } }],
])('does not remind %s', async (_condition, options) => {
  const app = await startSitting(options);

  expect(await listReminderTimes(app)).toEqual([]);
});

it('does not remind while the ring is out of range', async () => {
  const app = await startSitting();

  app.simulator.radio.setInRange(false);

  expect(await listReminderTimes(app)).toEqual([]);
});

it('does not remind during a nap that starts late in the inactivity interval', async () => {
  const app = await startSitting();

  app.simulator.wearer.override({
    start: parseTime('10:05'),
    end: parseTime('12:00'),
    heartRate: 52,
  });

  expect(await listReminderTimes(app)).toEqual([]);
});

it.each([true, false])(
  'does not remind during a sleep at 75 bpm that extends into work hours with storeHealthData=%s',
  async (storeHealthData) => {
    const app = await startSitting({
      now: '2027-01-08T05:00:00+01:00',
      wearer: { start: parseTime('00:00') },
      storeHealthData,
    });

    expect(await listReminderTimes(app)).toEqual([]);
  },
);

it.each([true, false])(
  'reminds only while awake in a shift that spans the night with storeHealthData=%s',
  async (storeHealthData) => {
    const app = await startWithRing({ storeHealthData, now: '2027-01-08T20:00:00+01:00' });
    await updateReminderSettings(app.store, {
      moveReminder: true,
      workStart: '20:00',
      workEnd: '10:00',
    });

    await app.advanceTo('2027-01-09T10:00:00+01:00');

    const sleepStages = app
      .listDeliveries('move')
      .map(({ fireAt }) => app.simulator.wearer.getState(fireAt).sleepStage);
    expect(new Set(sleepStages)).toEqual(new Set([null]));
  },
);
