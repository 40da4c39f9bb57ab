import { test, type Page } from '@playwright/test';

import type { FakeHealthStoreState } from '../../test/fakes/fakeHealthStore';
import { pairRing, signInNewUser } from './accounts';
import { openApp } from './appDriver';
import { captureScreen } from './captureScreen';

function toggleSwitch(page: Page, name: string): Promise<void> {
  return page.getByRole('switch', { name, exact: true }).click();
}

function openSettings(page: Page): Promise<void> {
  return page.evaluate(() => dawnring.navigation.navigate('HealthStoreSync'));
}

function changeHealthStore(page: Page, changes: Partial<FakeHealthStoreState>): Promise<void> {
  return page.evaluate((state) => {
    dawnring.controls.setForeground(false);
    Object.assign(dawnring.controls.healthStore.state, state);
    dawnring.controls.setForeground(true);
  }, changes);
}

test.beforeEach(({ page }) => openApp(page));

test('health store without consent', async ({ page }) => {
  await signInNewUser(page, { storeHealthData: false, aiInsights: false });
  await openSettings(page);
  await captureScreen(page, 'health-store-without-storage');
});

test('health store', async ({ page }) => {
  await signInNewUser(page);
  await pairRing(page);
  await openSettings(page);
  await captureScreen(page, 'health-store-off');

  const weight = [{ ts: Date.parse('2027-01-03T08:00:00Z'), value: 63.4 }];
  await changeHealthStore(page, { bodyMeasurements: { height: [], weight } });
  for (const name of ['Weight', 'Height', 'Sleep', 'Heart rate', 'Steps'])
    await toggleSwitch(page, name);
  await captureScreen(page, 'health-store');

  await changeHealthStore(page, {
    grantsRequests: false,
    isBusy: true,
    grantedTypes: ['steps', 'hr', 'spo2', 'height', 'weight'],
  });
  for (const name of ['Blood oxygen', 'Distance']) await toggleSwitch(page, name);
  await captureScreen(page, 'health-store-problems');
  await changeHealthStore(page, { availability: 'updateRequired' });
  await captureScreen(page, 'health-store-update-required');
  await changeHealthStore(page, { availability: 'unavailable' });
  await captureScreen(page, 'health-store-unavailable');
});
