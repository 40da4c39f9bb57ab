import { screen, waitFor } from '@testing-library/react-native';

import { MS_PER_HOUR } from '../../src/domain/time/units';
import { pressControl, renderApp } from '../support/renderApp';
import { pairRing } from '../support/ring';

/** Wears the ring from 64% on Thursday at 09:30 to 40% on Friday at 09:30. */
async function wearRingForOneDay(app) {
  const { controls, userServices } = app;
  controls.simulator.ring.setBattery({
    percent: 64,
    drainPercentPerHour: 1,
    streamingDrainPercentPerHour: 0,
  });
  await pairRing(app, { shouldImport: false });
  for (let syncCount = 0; syncCount < 2; syncCount += 1) {
    await controls.clock.advance(12 * MS_PER_HOUR);
    await userServices.ring.sync();
  }
}

function renderAfterOneDay() {
  return renderApp({ now: '2027-01-07T09:30:00+01:00', prepare: wearRingForOneDay });
}

it('forecasts about 40 hours at 40% and 1% an hour', async () => {
  await renderAfterOneDay();

  await pressControl(/^40% · about 40 hours left/);

  expect(await screen.findByText('About 40 hours')).toBeOnTheScreen();
});

it('schedules the reminder for 09:00 on the day before the battery is empty', async () => {
  const { controls } = await renderAfterOneDay();

  await pressControl('Turn on');

  await waitFor(() =>
    expect(controls.push.getState().pending).toContainEqual(
      expect.objectContaining({
        title: 'Charge your ring today',
        body: 'Its battery is expected to run out on Sunday.',
        fireAt: Date.parse('2027-01-09T09:00:00+01:00'),
      }),
    ),
  );
});

it('shows no forecast before a day of wear', async () => {
  await renderApp({ prepare: (app) => pairRing(app, { shouldImport: false }) });

  expect(await screen.findByText(/Forecast after a day of wear/)).toBeOnTheScreen();
});
