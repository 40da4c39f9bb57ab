import { startReminders, startWithRing } from '../../../../test/support/reminders';
import { alertCooldownStartValue } from '../../../data/collections/alerts';
import { updateReminderSettings } from '../../reminders/reminderSettings';
import { loadAlerts } from '../alertReader';

const formatInstant = (time) => `2027-01-08T${time}:00+01:00`;
const parseTime = (time) => Date.parse(formatInstant(time));

/** The wearer sits from 09:30 to 13:00. */
function setHeartRate(
  { simulator: { wearer } },
  { heartRate = 130, from = '09:40', to = '12:00', stepsPerMinute = 0 } = {},
) {
  wearer.override({
    start: parseTime('09:30'),
    end: parseTime('13:00'),
    stepsPerMinute,
    heartRate: 70,
    isWorn: true,
  });
  wearer.override({ start: parseTime(from), end: parseTime(to), heartRate });
}

async function listAlerts({ store }) {
  return (await loadAlerts(store, 10)).alerts;
}

const listDeliveryTimes = (app) => app.listDeliveries('heartRate').map(({ fireAt }) => fireAt);

it('alerts after ten minutes and again only after the 60-minute cooldown', async () => {
  const app = await startWithRing();
  setHeartRate(app);

  await app.advanceTo(formatInstant('11:00'));

  expect(listDeliveryTimes(app)).toEqual([parseTime('09:45'), parseTime('10:45')]);
});

describe.each([
  ['09:41', '09:51'],
  ['09:42', '09:52'],
  ['09:43', '09:53'],
  ['09:44', '09:54'],
  ['09:45', '09:55'],
])('130 bpm at rest from %s to %s', (from, to) => {
  it.each([0, 80])('alerts once after %d steps per minute', async (stepsPerMinute) => {
    const app = await startWithRing();
    setHeartRate(app, { from, to });
    app.simulator.wearer.override({
      start: parseTime('09:30'),
      end: parseTime(from),
      stepsPerMinute,
    });

    await app.advanceTo(formatInstant('10:05'));

    expect(app.listDeliveries('heartRate')).toHaveLength(1);
  });
});

it('does not alert on a single reading', async () => {
  const app = await startWithRing();
  setHeartRate(app, { from: '09:41', to: '09:49' });

  await app.advanceTo(formatInstant('10:05'));

  expect(await listAlerts(app)).toEqual([]);
});

it('alerts only after ten minutes without steps', async () => {
  const app = await startWithRing();
  setHeartRate(app);
  app.simulator.wearer.override({
    start: parseTime('09:30'),
    end: parseTime('09:50'),
    stepsPerMinute: 80,
  });

  await app.advanceTo(formatInstant('10:05'));

  expect(listDeliveryTimes(app)).toEqual([parseTime('10:00')]);
});

it('puts the reading of a low heart rate in the body only', async () => {
  const app = await startWithRing();
  setHeartRate(app, { heartRate: 36 });

  await app.advanceTo(formatInstant('09:51'));

  expect(app.listDeliveries('heartRate')).toMatchObject([
    {
      title: 'Heart rate alert',
      body: 'Your heart rate was below 40 bpm for about 10 minutes at rest, averaging 36 bpm.',
    },
  ]);
});

it.each([true, false])(
  'keeps the cooldown across a restart with storeHealthData=%s',
  async (storeHealthData) => {
    const app = await startWithRing({ storeHealthData });
    setHeartRate(app);
    await app.advanceTo(formatInstant('09:56'));

    const restarted = await app.restartApp();
    await restarted.advanceTo(formatInstant('10:51'));

    expect(listDeliveryTimes(app)).toEqual([parseTime('09:45'), parseTime('10:45')]);
  },
);

it('ignores a cooldown that starts in the future', async () => {
  const app = await startWithRing();
  await app.store.getValue(alertCooldownStartValue).write(parseTime('10:20'));
  setHeartRate(app);

  await app.advanceTo(formatInstant('09:51'));

  expect(listDeliveryTimes(app)).toEqual([parseTime('09:45')]);
});

it('does not alert at ten steps in ten minutes', async () => {
  const app = await startWithRing();
  setHeartRate(app, { stepsPerMinute: 1 });

  await app.advanceTo(formatInstant('10:40'));

  expect(await listAlerts(app)).toEqual([]);
});

it('does not alert during a workout', async () => {
  const app = await startWithRing();
  app.workout.state.setState({ status: 'recording' });
  setHeartRate(app);

  await app.advanceTo(formatInstant('10:40'));

  expect(await listAlerts(app)).toEqual([]);
});

it.each([{ hrHigh: 130 }, { hrAlerts: false }])(
  'does not alert at 130 bpm with %j',
  async (settings) => {
    const app = await startWithRing();
    await updateReminderSettings(app.store, settings);
    setHeartRate(app);

    await app.advanceTo(formatInstant('10:40'));

    expect(await listAlerts(app)).toEqual([]);
  },
);

it('lists an alert without a notification while notifications are off', async () => {
  const app = await startReminders();
  await app.pairRing();
  setHeartRate(app);

  await app.advanceTo(formatInstant('09:51'));

  expect(await listAlerts(app)).toMatchObject([{ kind: 'high', meanBpm: 130 }]);
  expect(app.push.getState()).toMatchObject({ deliveries: [], permissionRequestCount: 0 });
});

describe('an episode while the process was not running', () => {
  async function launchAfterEpisode(stepsPerMinute) {
    const app = await startWithRing();
    setHeartRate(app, { from: '10:15', to: '10:45', stepsPerMinute });
    await app.endProcess();
    await app.advanceTo(formatInstant('12:30'));
    return app.launchApp();
  }

  it('is listed once with its time', async () => {
    const app = await (await launchAfterEpisode(0)).restartApp();

    expect(await listAlerts(app)).toMatchObject([
      { start: parseTime('10:15'), end: parseTime('10:20') },
    ]);
  });

  it('raises no notification', async () => {
    const app = await launchAfterEpisode(0);

    expect(app.listDeliveries('heartRate')).toEqual([]);
  });

  it('is not listed if its hour has ten steps or more', async () => {
    const app = await launchAfterEpisode(0.2);

    expect(await listAlerts(app)).toEqual([]);
  });
});
