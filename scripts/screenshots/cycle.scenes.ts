import { test, type Page } from '@playwright/test';

import { signInNewUser, signInWearer } from './accounts';
import { openApp, pressButton } from './appDriver';
import { captureScreen } from './captureScreen';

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
  await page.evaluate(() => dawnring.navigation.navigate('Cycle'));
  await captureScreen(page, 'cycle');

  await pressButton(page, 'Jan 1, 2027, Period');
  await captureScreen(page, 'cycle-entry');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete cycle data');
  await captureScreen(page, 'cycle-deletion');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Show all cycles');
  await captureScreen(page, 'cycle-history');
});

test('cycle without consent', async ({ page }) => {
  await signInNewUser(page, { storeHealthData: false, aiInsights: false });
  await page.evaluate(() => dawnring.navigation.navigate('Cycle'));
  await captureScreen(page, 'cycle-empty');
  await pressButton(page, 'Log today');
  await captureScreen(page, 'cycle-entry-new');
  await pressButton(page, 'Close');
  await replacePeriodDays(page, ['2027-01-07', '2027-01-08']);
  await captureScreen(page, 'cycle-first-period');
  await replacePeriodDays(page, ['2026-11-13', '2026-12-11']);
  await captureScreen(page, 'cycle-due');
  await replacePeriodDays(page, ['2026-08-13', '2026-09-10', '2026-11-05', '2026-12-03']);
  await captureScreen(page, 'cycle-late');
  await replacePeriodDays(page, ['2026-09-10']);
  await captureScreen(page, 'cycle-outdated');
  await pressButton(page, 'Import from health store');
  await captureScreen(page, 'cycle-import-no-records');
  await page.evaluate(() =>
    Object.assign(dawnring.controls.healthStore.state, { grantsRequests: false, grantedTypes: [] }),
  );
  await pressButton(page, 'Import from health store');
  await page.getByText('Access wasn’t allowed').waitFor();
  await captureScreen(page, 'cycle-import-denied');
});
