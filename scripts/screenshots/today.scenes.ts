import { test } from '@playwright/test';

import { MS_PER_DAY } from '../../src/domain/time/units';
import { pairRing, signInNewUser, signInWearer } from './accounts';
import { openApp, openTab, pressButton } from './appDriver';
import { captureScreen } from './captureScreen';
import { startStalledSync } from './stalledSync';

test('today, recovery and metric details', async ({ page }) => {
  await openApp(page);
  await signInWearer(page, { dayCount: 45 });
  await page.getByText('Morning brief', { exact: true }).waitFor();
  await captureScreen(page, 'today');

  await pressButton(page, /^\d+ Recovery$/);
  await page.getByText('What made your score').waitFor();
  await captureScreen(page, 'recovery');
  await pressButton(page, /^Back$/);

  await pressButton(page, /^Steps,/);
  await captureScreen(page, 'metric-steps');
  await pressButton(page, /^Back$/);

  await pressButton(page, /^HRV/);
  await captureScreen(page, 'metric-hrv');
  await pressButton(page, /^How this is measured/);
  await captureScreen(page, 'metric-info');
  await pressButton(page, /^Close$/);
  await pressButton(page, /^Back$/);

  await page.evaluate((durationMs) => {
    dawnring.controls.simulator.radio.setInRange(false);
    return dawnring.controls.clock.advance(durationMs);
  }, 5 * MS_PER_DAY);
  await page.getByText('Sync soon to keep your data').waitFor();
  await captureScreen(page, 'today-buffer-expiry');
});

test('today while learning and offline', async ({ page }) => {
  await openApp(page);
  await signInWearer(page, { dayCount: 2 });
  await page.evaluate(() => dawnring.controls.setOnline(false));
  await page.getByText('Getting to know you').waitFor();
  await captureScreen(page, 'today-learning-offline');

  await pressButton(page, '2/4 Nights');
  await captureScreen(page, 'recovery-learning');
});

test('the first day without data', async ({ page }) => {
  await openApp(page, Date.parse('2027-01-08T16:42:00+01:00'));
  await signInNewUser(page);
  await page.evaluate(async () => {
    const services = await dawnring.services.resolveSession();
    await services?.ring.pair(dawnring.controls.simulator);
    await services?.ring.answerImportChoice(false);
  });
  await page.getByText('Waiting for a night’s sleep').waitFor();
  await captureScreen(page, 'today-first-day');

  await pressButton(page, /^Resting HR/);
  await captureScreen(page, 'metric-empty');
  await pressButton(page, /^Back$/);

  await openTab(page, 'Heart');
  await captureScreen(page, 'heart-first-day');
});

test('today after a poor night, then without a ring', async ({ page }) => {
  await openApp(page, Date.parse('2027-01-05T09:00:00+01:00'));
  await signInWearer(page, { dayCount: 16 });
  await page.getByText('Go easy today').waitFor();
  await captureScreen(page, 'today-low-recovery');

  await page.evaluate(async (durationMs) => {
    await (await dawnring.services.resolveSession())?.ring.unpair();
    await dawnring.controls.clock.advance(durationMs);
  }, MS_PER_DAY);
  await page.getByText('Pair your ring').waitFor();
  await captureScreen(page, 'today-unpaired');
});

test('today during the first sync', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page);
  await captureScreen(page, 'today-no-ring');

  await startStalledSync(page);
  await page.getByText('Reading your ring').waitFor();
  await captureScreen(page, 'today-syncing');
});

test('today without storage consent', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page, { storeHealthData: false, aiInsights: false });
  await pairRing(page);
  await page.evaluate(async () => {
    await dawnring.controls.clock.advance(12 * 60_000);
    await (await dawnring.services.resolveSession())?.ring.sync();
  });
  await captureScreen(page, 'today-storage-off');

  await openTab(page, 'Heart');
  await captureScreen(page, 'heart-storage-off');
});
