import { act, screen } from '@testing-library/react-native';

import { interceptRequests } from '../support/accountPhones';
import { pressControl } from '../support/renderApp';
import { renderSleepTab } from '../support/renderSleepTab';

async function renderOfflineSleepTab() {
  const app = await renderSleepTab({ consent: { storeHealthData: true, aiInsights: true } });
  await act(() => app.userServices.accountSync.syncDueChanges());
  await act(() => app.controls.setOnline(false));
  return app;
}

it('shows "Needs a connection" and sends nothing when the device is offline', async () => {
  await renderOfflineSleepTab();
  const requests = interceptRequests();

  await pressControl('Explain my night');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ask about this night')).toBeDisabled();
  expect(requests).toEqual([]);
});

it('explains the night when the connection returns', async () => {
  const { controls } = await renderOfflineSleepTab();
  await pressControl('Explain my night');
  await screen.findByText('Needs a connection');

  await act(() => controls.setOnline(true));

  expect(await screen.findByText('Built-in explainer')).toBeOnTheScreen();
});
