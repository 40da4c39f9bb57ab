import { screen } from '@testing-library/react-native';

import { openTab, renderApp } from '../support/renderApp';

it('shows "Pair your ring" on Today, with no data and no errors', async () => {
  const { controls } = await renderApp();

  expect(await screen.findByRole('heading', { name: 'Pair your ring' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.queryAllByText(/\b\d|—/)).toEqual([]);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(controls.calls.loggedErrors).toEqual([]);
});

it.each(['Sleep', 'Heart', 'Activity', 'More'])('shows "Pair your ring" on %s', async (tabName) => {
  await renderApp();

  await openTab(tabName);
  await screen.findByRole('heading', { name: tabName });

  expect(await screen.findByText('Pair your ring')).toBeOnTheScreen();
});
