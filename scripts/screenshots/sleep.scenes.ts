import { test, type Page } from '@playwright/test';

import { MS_PER_DAY } from '../../src/domain/time/units';
import { pairRing, signInNewUser, signInWearer } from './accounts';
import { openApp, openTab, pressButton } from './appDriver';
import { captureScreen } from './captureScreen';
import { US_DEVICE_LOCALE } from './deviceLocales';
import { startStalledSync } from './stalledSync';

async function openSleepTab(page: Page, expectedText: string): Promise<void> {
  await openTab(page, 'Sleep');
  await waitForText(page, expectedText);
}

function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

test('a night, the calendar, editing and deletion', async ({ page }) => {
  await openApp(page);
  await signInWearer(page);
  await openSleepTab(page, 'Sleep debt');
  await page.getByRole('img', { name: /^Sleep stages/ }).click();
  await captureScreen(page, 'sleep');

  await pressButton(page, /^Pick a night/);
  await captureScreen(page, 'sleep-calendar');
  await pressButton(page, /^Jan 5, 2027/);
  await page.getByRole('radio', { name: '90 days' }).click();
  await captureScreen(page, 'sleep-earlier-night');

  await pressButton(page, /^\d+ Sleep score$/);
  await captureScreen(page, 'metric-earlier-sleep-score');
  await pressButton(page, 'Back');

  await pressButton(page, /^Edit sleep/);
  await pressButton(page, /^Fell asleep/);
  await pressButton(page, '−1h');
  await pressButton(page, /^Fell asleep/);
  await captureScreen(page, 'sleep-edit');

  await pressButton(page, 'I wasn’t asleep');
  await captureScreen(page, 'sleep-delete');
  await pressButton(page, 'Delete sleep');
  await waitForText(page, 'Undo');
  await captureScreen(page, 'sleep-deleted');
});

test('a 12-hour clock and imperial units', async ({ page }) => {
  await openApp(page, undefined, { deviceLocale: US_DEVICE_LOCALE });
  await signInWearer(page, { dayCount: 16 });
  await openSleepTab(page, 'Sleep debt');
  await captureScreen(page, 'sleep-12-hour');

  await openTab(page, 'Heart');
  await captureScreen(page, 'heart-12-hour');
});

test('no ring, no night and a first nap', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page);
  await openSleepTab(page, 'Pair your ring');
  await captureScreen(page, 'sleep-no-ring');

  await page.evaluate(async () => {
    const services = await dawnring.services.resolveSession();
    await services?.ring.pair(dawnring.controls.simulator);
    await services?.ring.answerImportChoice(false);
    await services?.ring.sync();
  });
  await waitForText(page, 'Wear your ring tonight');
  await captureScreen(page, 'sleep-empty');

  await page.evaluate(async () => {
    const { clock, simulator } = dawnring.controls;
    simulator.wearer.setSleep({
      start: Date.parse('2027-01-08T17:10+01:00'),
      stages: [
        ['light', 25],
        ['deep', 20],
        ['light', 22],
        ['rem', 8],
      ],
    });
    await clock.advance(Date.parse('2027-01-08T19:00+01:00') - clock.getNow());
    await (await dawnring.services.resolveSession())?.ring.sync();
  });
  await waitForText(page, 'A short rest');
  await captureScreen(page, 'sleep-nap');
});

test('storage off', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page, { storeHealthData: false, aiInsights: false });
  await pairRing(page);
  await openSleepTab(page, 'Your nights, stage by stage');
  await captureScreen(page, 'sleep-storage-off');
});

test('a night that is not synced, then synced without a breathing rate', async ({ page }) => {
  await openApp(page);
  await signInWearer(page, { dayCount: 2 });
  await page.evaluate(async (durationMs) => {
    dawnring.controls.simulator.radio.setInRange(false);
    await dawnring.controls.clock.advance(durationMs);
  }, MS_PER_DAY);
  await openSleepTab(page, 'Your sleep hasn’t synced yet');
  await captureScreen(page, 'sleep-not-synced');

  await page.evaluate(async () => {
    const { radio } = dawnring.controls.simulator;
    radio.setInRange(true);
    await (await dawnring.services.resolveSession())?.ring.sync();
  });
  await waitForText(page, 'While you slept');
  await captureScreen(page, 'sleep-no-breathing-rate');
});

test('the first sync', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page);
  await startStalledSync(page);
  await openSleepTab(page, 'Reading your ring…');
  await captureScreen(page, 'sleep-syncing');
});

test('loading from a slow disk', async ({ page }) => {
  await openApp(page);
  await signInWearer(page, { dayCount: 2 });
  await page.evaluate(async () => {
    const services = await dawnring.services.resolveSession();
    if (services) services.samples.list = () => new Promise(() => undefined);
  });
  await openSleepTab(page, '—');
  await captureScreen(page, 'sleep-loading');
});

test('a failed read', async ({ page }) => {
  await openApp(page);
  await signInWearer(page, { dayCount: 2 });
  await page.evaluate(async () => {
    const services = await dawnring.services.resolveSession();
    if (services) services.samples.list = () => Promise.reject(new Error('simulated read error'));
  });
  await openSleepTab(page, 'This couldn’t be loaded');
  await captureScreen(page, 'sleep-load-error');
});

test('a night whose samples are pruned, offline and online', async ({ page }) => {
  await openApp(page);
  await signInWearer(page, { dayCount: 3 });
  await page.evaluate(async (durationMs) => {
    const { controls, navigation } = dawnring;
    const services = await dawnring.services.resolveSession();
    await services?.ring.unpair();
    await controls.clock.advance(durationMs);
    await services?.accountSync.syncDueChanges();
    controls.setOnline(false);
    navigation.navigate('Tabs', { screen: 'Sleep', params: { date: '2027-01-07' } });
  }, 95 * MS_PER_DAY);
  await waitForText(page, 'Go online to download these readings');
  await captureScreen(page, 'sleep-pruned-offline');

  await page.evaluate(() => dawnring.controls.setOnline(true));
  await page.getByRole('img', { name: /^Blood oxygen chart. Lowest/ }).waitFor();
  await captureScreen(page, 'sleep-pruned-downloaded');
});
