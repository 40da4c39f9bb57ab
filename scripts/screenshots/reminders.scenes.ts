import { test, type Page } from '@playwright/test';

import type { FakePushState } from '../../dev/FakePushService';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/time/units';
import { pairRing, signInNewUser, signInWearer } from './accounts';
import { openApp, openTab, pressButton } from './appDriver';
import { captureScreen } from './captureScreen';
import { US_DEVICE_LOCALE } from './deviceLocales';

function changeSystemSettings(page: Page, changes: Partial<FakePushState>): Promise<void> {
  return page.evaluate((state) => {
    Object.assign(dawnring.controls.push.getState(), state);
    dawnring.controls.setForeground(true);
  }, changes);
}

function advanceAndSync(page: Page, durationMs: number): Promise<void> {
  return page.evaluate(async (ms) => {
    await dawnring.controls.clock.advance(ms);
    await (await dawnring.services.resolveSession())?.ring.sync();
  }, durationMs);
}

test('first medication, with a 12-hour clock', async ({ page }) => {
  await openApp(page, undefined, { deviceLocale: US_DEVICE_LOCALE });
  await signInNewUser(page, { storeHealthData: false, aiInsights: false });
  await page.evaluate(() => dawnring.navigation.navigate('Medications'));
  await page.getByText('Keep track of every dose').waitFor();
  await captureScreen(page, 'medications-empty');

  await pressButton(page, /^Add medication$/);
  await pressButton(page, /^Add a time$/);
  await pressButton(page, /^Save$/);
  await captureScreen(page, 'medication-add');

  await changeSystemSettings(page, { permission: 'denied' });
  await page.getByLabel('Name').fill('Amoxicillin and clavulanate potassium');
  await page.getByLabel('Dose (optional)').fill('875 mg / 125 mg, with food');
  await pressButton(page, /^Save$/);
  await page.getByText('Notifications are blocked').waitFor();
  await captureScreen(page, 'medications-denied');

  await pressButton(page, /^Dose history/);
  await captureScreen(page, 'dose-history-empty');
  await pressButton(page, /^Back$/);
  await pressButton(page, /8:00\sAM, 8:00\sPM/);
  await page.getByRole('switch', { name: 'Pause' }).click();
  await pressButton(page, /^Delete medication$/);
  await captureScreen(page, 'medication-delete');
  await pressButton(page, /^Cancel$/);
  await pressButton(page, /^Back$/);
  await page.getByText('Nothing due today').waitFor();
  await captureScreen(page, 'medications-paused');

  await page.evaluate(() => dawnring.navigation.navigate('EditMedication', { id: 'deleted' }));
  await captureScreen(page, 'medication-missing');
});

test('medications and their history', async ({ page }) => {
  await openApp(page, Date.parse('2027-01-08T07:20:00+01:00'));
  await signInWearer(page, { dayCount: 14 });
  await advanceAndSync(page, 21 * MS_PER_MINUTE);
  await page.getByText('due at 07:30').waitFor();
  await captureScreen(page, 'today-due-dose');

  await page.evaluate(() => dawnring.navigation.navigate('Medications'));
  await pressButton(page, /^Turn on notifications$/);
  await captureScreen(page, 'medications');

  await pressButton(page, /25 mg · 07:00/);
  await captureScreen(page, 'medication-edit');
  await pressButton(page, /^Back$/);

  await pressButton(page, /^Dose history/);
  await captureScreen(page, 'dose-history');
  await pressButton(page, /skipped automatically/);
  await captureScreen(page, 'dose-correction');
});

test('doses after eastward travel', async ({ page }) => {
  await openApp(page, Date.parse('2027-01-08T07:00:00+01:00'));
  await signInNewUser(page, { storeHealthData: false, aiInsights: false });
  await page.evaluate(async (durationMs) => {
    const services = await dawnring.services.resolveSession();
    const times = ['08:00', '14:00', '20:00'];
    await services?.medications.add({ name: 'Amoxicillin', dose: '500 mg', times, days: [5] });
    await dawnring.controls.clock.advance(durationMs);
    dawnring.controls.clock.setTimeZone('Asia/Tokyo');
    await services?.reminders.requestPermission();
    dawnring.navigation.navigate('Medications');
  }, 6 * MS_PER_HOUR);
  await page.getByText('left out').waitFor();
  await captureScreen(page, 'medications-travel');

  await pressButton(page, /left out/);
  await captureScreen(page, 'dose-superseded');
});

test('reminder settings, with a 12-hour clock', async ({ page }) => {
  await openApp(page, undefined, { deviceLocale: US_DEVICE_LOCALE });
  await signInNewUser(page);
  await pairRing(page);
  await page.evaluate(() => dawnring.navigation.navigate('Ring'));
  await captureScreen(page, 'battery-learning');
  await page.evaluate(() => dawnring.controls.simulator.ring.setBattery({ isCharging: true }));
  await advanceAndSync(page, 20 * MS_PER_MINUTE);
  await captureScreen(page, 'battery-charging');
  await page.evaluate(() => dawnring.navigation.navigate('AlertHistory'));
  await captureScreen(page, 'alert-history-empty');

  await page.evaluate(() => dawnring.navigation.navigate('Reminders'));
  await captureScreen(page, 'reminders');

  await changeSystemSettings(page, { allowsExactAlarms: false });
  await page.getByRole('switch', { name: 'Move reminders' }).click();
  await page.getByRole('switch', { name: 'Keep ring connected' }).click();
  await page.getByLabel('Alert above').fill('300');
  await page.getByLabel('Alert above').blur();
  await captureScreen(page, 'reminders-invalid');
});

test('battery forecast and heart rate alert', async ({ page }) => {
  await openApp(page);
  await signInWearer(page, { dayCount: 7 });
  await page.evaluate((durationMs) => {
    const { clock, simulator } = dawnring.controls;
    const start = clock.getNow();
    simulator.wearer.override({
      start,
      end: start + durationMs,
      heartRate: 130,
      stepsPerMinute: 0,
    });
  }, MS_PER_HOUR);
  await advanceAndSync(page, 15 * MS_PER_MINUTE);
  await page.getByText('High heart rate at rest').waitFor();
  await captureScreen(page, 'today-alert');

  await openTab(page, 'Heart');
  await page.getByText('Alert limits').waitFor();
  await captureScreen(page, 'heart-alerts');

  await page.evaluate(() => dawnring.navigation.navigate('AlertHistory'));
  await captureScreen(page, 'alert-history');

  await page.evaluate(() => dawnring.navigation.navigate('Ring'));
  await captureScreen(page, 'battery-forecast');
});

test('battery forecast on More and Sleep', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => dawnring.controls.simulator.wearer.removeSleep('2027-01-08'));
  await signInWearer(page, { dayCount: 2 });
  await openTab(page, 'Sleep');
  await page.getByText('Enough charge for tonight').waitFor();
  await captureScreen(page, 'battery-sleep');

  await openTab(page, 'More');
  await page.getByText('Connected · about').waitFor();
  await captureScreen(page, 'battery-more');
});
