import { test, type Page } from '@playwright/test';

import type { FakeHealthStoreState } from '../../test/fakes/fakeHealthStore';
import { pairRing, signInNewUser, signInWearer } from './accounts';
import { openApp } from './appDriver';
import { captureScreen } from './captureScreen';

function pressControl(
  page: Page,
  name: string,
  role: 'button' | 'switch' = 'button',
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).last().click();
}

function openScreen(page: Page, routeName: 'Cycle' | 'HealthStoreSync'): Promise<void> {
  return page.evaluate((name) => dawnring.navigation.navigate(name), routeName);
}

function changeHealthStore(page: Page, changes: Partial<FakeHealthStoreState>): Promise<void> {
  return page.evaluate((state) => {
    dawnring.controls.setForeground(false);
    Object.assign(dawnring.controls.healthStore.state, state);
    dawnring.controls.setForeground(true);
  }, changes);
}

function replacePeriodDays(page: Page, dates: string[]): Promise<void> {
  return page.evaluate(async (ids) => {
    const services = await dawnring.services.resolveSession();
    await services?.cycle.deleteAllData();
    for (const id of ids) await services?.cycle.saveEntry({ id, flow: 'medium', symptoms: [] });
  }, dates);
}

test.beforeEach(({ page }) => openApp(page));

test('cycle with history', async ({ page }) => {
  await signInWearer(page, { dayCount: 7 });
  await openScreen(page, 'Cycle');
  await captureScreen(page, 'cycle');

  await pressControl(page, 'Jan 1, 2027, Period');
  await captureScreen(page, 'cycle-entry');
  await pressControl(page, 'Close');
  await pressControl(page, 'Delete cycle data');
  await captureScreen(page, 'cycle-deletion');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Show all cycles');
  await captureScreen(page, 'cycle-history');
});

test('cycle and health store without consent', async ({ page }) => {
  await signInNewUser(page, { storeHealthData: false, aiInsights: false });
  await openScreen(page, 'Cycle');
  await captureScreen(page, 'cycle-empty');
  await replacePeriodDays(page, ['2027-01-07', '2027-01-08']);
  await captureScreen(page, 'cycle-first-period');
  await replacePeriodDays(page, ['2026-08-13', '2026-09-10', '2026-11-05', '2026-12-03']);
  await captureScreen(page, 'cycle-late');
  await replacePeriodDays(page, ['2026-09-10']);
  await captureScreen(page, 'cycle-outdated');
  await pressControl(page, 'Import from health store');
  await captureScreen(page, 'cycle-import-no-records');

  await openScreen(page, 'HealthStoreSync');
  await captureScreen(page, 'health-store-without-storage');
});

test('health store', async ({ page }) => {
  await signInNewUser(page);
  await pairRing(page);
  await openScreen(page, 'HealthStoreSync');
  await captureScreen(page, 'health-store-off');

  const weight = [{ ts: Date.parse('2027-01-03T08:00:00Z'), value: 63.4 }];
  await changeHealthStore(page, { bodyMeasurements: { height: [], weight } });
  for (const name of ['Weight', 'Height', 'Sleep', 'Heart rate', 'Steps'])
    await pressControl(page, name, 'switch');
  await captureScreen(page, 'health-store');

  await changeHealthStore(page, {
    grantsRequests: false,
    isBusy: true,
    grantedTypes: ['steps', 'hr', 'spo2', 'height', 'weight'],
  });
  for (const name of ['Blood oxygen', 'Distance']) await pressControl(page, name, 'switch');
  await captureScreen(page, 'health-store-problems');
  await changeHealthStore(page, { availability: 'updateRequired' });
  await captureScreen(page, 'health-store-update-required');
  await changeHealthStore(page, { availability: 'unavailable' });
  await captureScreen(page, 'health-store-unavailable');
});
