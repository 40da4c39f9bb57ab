import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp, restartApp } from '../support/renderApp';
import { pairRing } from '../support/ring';
import { completeSpotCheck } from '../support/spotCheck';

async function runSpotCheckWithoutStorage() {
  const app = await renderApp({
    consent: { storeHealthData: false, aiInsights: false },
    prepare: pairRing,
  });
  await completeSpotCheck(app, 67);
  return app;
}

it('shows the value of a spot check', async () => {
  await runSpotCheckWithoutStorage();

  expect(
    await screen.findByRole('heading', { name: 'Your heart rate is 67 bpm' }),
  ).toBeOnTheScreen();
});

it('has an empty Heart history after a restart', async () => {
  const app = await runSpotCheckWithoutStorage();
  await pressControl('Done');
  await screen.findByText(/^Today · \d\d:\d\d$/);

  await restartApp(app);
  await openTab('Heart');

  expect(await screen.findByText('No spot checks yet')).toBeOnTheScreen();
  expect(
    await screen.findByRole('img', { name: 'Heart rate chart. No readings.' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Turn on storage to keep history')).toBeOnTheScreen();
});
