import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from '../support/renderApp';

async function openHealthStoreSettings() {
  const { controls } = await renderApp();
  await openTab('More');
  await pressControl('Health store sync');
  await screen.findByRole('switch', { name: 'Steps' });
  return controls.healthStore.state;
}

it('opens with every toggle off and no permission requested', async () => {
  const storeState = await openHealthStoreSettings();

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(12);
  expect(storeState.requestedTypes).toEqual([]);
});

it('requests only the steps permission when steps is turned on', async () => {
  const storeState = await openHealthStoreSettings();

  await pressControl('Steps', 'switch');

  await screen.findByRole('switch', { name: 'Steps', checked: true });
  expect(storeState.requestedTypes).toEqual(['steps']);
});
