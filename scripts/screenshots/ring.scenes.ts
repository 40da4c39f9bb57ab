import { test, type Page } from '@playwright/test';

import type { BleAvailability } from '../../src/platform/BleTransport';
import { pairRing, signInNewUser, signUp } from './accounts';
import { openApp, openTab, pressButton } from './appDriver';
import { captureScreen } from './captureScreen';

async function captureAfterText(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}

function setAvailability(page: Page, availability: BleAvailability): Promise<void> {
  return page.evaluate(
    (value) => dawnring.controls.simulator.radio.setAvailability(value),
    availability,
  );
}

function setInRange(page: Page, isInRange: boolean): Promise<void> {
  return page.evaluate((value) => dawnring.controls.simulator.radio.setInRange(value), isInRange);
}

test('pairing during onboarding', async ({ page }) => {
  await openApp(page);
  await setAvailability(page, 'permission-denied');
  await setInRange(page, false);
  await signUp(page);
  await page.evaluate(async () => {
    const services = await dawnring.services.resolveSession();
    await services?.consent.save({ storeHealthData: true, aiInsights: false });
  });
  await captureAfterText(page, 'Allow Bluetooth access', 'pair-denied');
  await setAvailability(page, 'powered-off');
  await pressButton(page, 'Can’t find your ring?');
  await captureAfterText(page, 'Wake it up', 'pair-help');
  await pressButton(page, 'Close');
  await captureAfterText(page, 'Turn on Bluetooth', 'pair-bluetooth-off');
  await setAvailability(page, 'unsupported');
  await captureAfterText(page, 'Bluetooth isn’t available', 'pair-bluetooth-unsupported');

  await setAvailability(page, 'ready');
  await captureAfterText(page, 'Looking for rings…', 'pair-scanning-empty');
  await page.evaluate(() => dawnring.controls.clock.advance(20_000));
  await captureAfterText(page, 'No ring found', 'pair-not-found');

  await setInRange(page, true);
  await page.evaluate(() =>
    dawnring.controls.simulator.radio.addAdvertisement({
      bleId: 'other',
      name: 'R02_A7F0',
      rssi: -88,
    }),
  );
  await pressButton(page, 'Search again');
  await captureAfterText(page, 'Weak signal', 'pair-scanning');

  await page.evaluate(() => dawnring.controls.simulator.radio.failNextConnections(3));
  await pressButton(page, /^R09_/);
  await captureAfterText(page, 'Couldn’t connect', 'pair-failed');
  await pressButton(page, /^R09_/);
  await captureAfterText(page, 'Import my days', 'pair-success');
});

test('pairing without storage consent', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page, { storeHealthData: false, aiInsights: false });
  await captureAfterText(page, 'Pair your ring', 'no-ring');
  await pressButton(page, 'Pair ring');
  await page.getByText('Strong signal').waitFor();
  await setInRange(page, false);
  await pressButton(page, /^R09_/);
  await captureAfterText(page, 'Pairing with', 'pair-connecting');
  await setInRange(page, true);
  await captureAfterText(page, 'Your ring is ready', 'pair-success-no-storage');
});

test('ring screen', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page);
  await pairRing(page);
  await openTab(page, 'More');
  await captureAfterText(page, 'R09_4F2A', 'ring-summary');
  await pressButton(page, /R09_4F2A/);
  await captureAfterText(page, 'Sync now', 'ring');

  await page.evaluate(() =>
    dawnring.controls.simulator.radio.setInterceptor(({ bytes }, replies) =>
      replies.filter((_, index) => bytes[0] !== 0x15 || index !== 1),
    ),
  );
  await pressButton(page, 'Sync now');
  await captureAfterText(page, 'Some data didn’t sync', 'ring-sync-failed');
  await page.evaluate(() => dawnring.controls.simulator.radio.setInterceptor(null));
  await pressButton(page, 'Try again');

  await setInRange(page, false);
  await captureAfterText(page, 'Can’t reach your ring', 'ring-disconnected');
  await pressButton(page, 'Unpair ring');
  await captureAfterText(page, 'Unpair this ring?', 'ring-unpair');
  await pressButton(page, 'Unpair');
  await captureAfterText(page, 'Pair your ring', 'ring-unpaired');
});

test('an unsupported ring, location off and a failed scan', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page);
  await page.evaluate(() => {
    const { transport } = dawnring.controls.simulator;
    const { connect } = transport;
    transport.connect = async (...args) => ({ ...(await connect(...args)), serviceUuids: [] });
  });
  await pressButton(page, 'Pair ring');
  await pressButton(page, /^R09_/);
  await captureAfterText(page, 'This ring is not supported', 'pair-unsupported-ring');

  await setAvailability(page, 'location-off');
  await pressButton(page, 'Search again');
  await captureAfterText(page, 'Turn on location', 'pair-location-off');

  await page.evaluate(() => {
    const { transport } = dawnring.controls.simulator;
    transport.startScan = () => Promise.reject(new Error('simulated scan failure'));
  });
  await setAvailability(page, 'ready');
  await captureAfterText(page, 'The search didn’t start', 'pair-scan-failed');
});

test('Bluetooth problems of a paired ring', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page);
  await pairRing(page);
  await setAvailability(page, 'powered-off');
  await captureAfterText(page, 'Turn on Bluetooth', 'today-bluetooth-off');

  await openTab(page, 'More');
  await pressButton(page, /R09_4F2A/);
  await page.evaluate(() => dawnring.controls.simulator.radio.failNextConnections(20, 'bond-lost'));
  await setAvailability(page, 'ready');
  await captureAfterText(page, 'Your ring needs a fresh start', 'ring-bond-lost');
});
