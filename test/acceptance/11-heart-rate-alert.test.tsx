import { act, screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../src/domain/time/units';
import { openTab, renderApp } from '../support/renderApp';
import { pairRing } from '../support/ring';

const parseTime = (time) => Date.parse(`2027-01-08T${time}:00+01:00`);

/** The wearer sits from 09:30 on, with 130 bpm from 09:37 to `episodeEnd`. */
async function prepareRestingWearer(app, episodeEnd) {
  const { wearer } = app.controls.simulator;
  wearer.override({
    start: parseTime('09:30'),
    end: parseTime('12:00'),
    stepsPerMinute: 0,
    isWorn: true,
  });
  wearer.override({ start: parseTime('09:37'), end: parseTime(episodeEnd), heartRate: 130 });
  await pairRing(app, { shouldImport: false });
  await app.userServices.reminders.requestPermission();
}

/** Each step ends when the ring's own notification has caused a sync. */
async function advanceMeasurements({ controls, userServices }, time) {
  while (controls.clock.getNow() < parseTime(time)) {
    const { promise, resolve } = Promise.withResolvers();
    const unsubscribe = userServices.ring.onSyncCompleted(resolve);
    await act(async () => {
      await controls.clock.advance(5 * MS_PER_MINUTE - (controls.clock.getNow() % MS_PER_MINUTE));
      await promise;
      await userServices.alerts.waitUntilIdle();
    });
    unsubscribe();
  }
}

function listAlertNotifications({ controls }) {
  return controls.push.getState().deliveries.filter(({ channel }) => channel === 'heartRate');
}

it('shows one alert for exactly ten minutes at 130 bpm at rest', async () => {
  const app = await renderApp({ prepare: (phone) => prepareRestingWearer(phone, '09:47') });

  await advanceMeasurements(app, '09:45');

  expect(await screen.findByText('High heart rate at rest')).toBeOnTheScreen();
  expect(listAlertNotifications(app)).toHaveLength(1);
});

it('raises no second alert within 60 minutes', async () => {
  const app = await renderApp({ prepare: (phone) => prepareRestingWearer(phone, '12:00') });

  await advanceMeasurements(app, '10:40');
  await openTab('Heart');

  expect(await screen.findByText('130 bpm · Today · 09:45')).toBeOnTheScreen();
  expect(screen.getAllByText('High heart rate at rest')).toHaveLength(1);
  expect(listAlertNotifications(app)).toHaveLength(1);
});
