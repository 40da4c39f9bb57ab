import { test, type Page } from '@playwright/test';

import { pairRing, signInNewUser, signInWearer } from './accounts';
import { openApp, openTab, pressButton } from './appDriver';
import { captureScreen } from './captureScreen';

function advanceClock(page: Page, durationMs: number): Promise<void> {
  return page.evaluate((duration) => dawnring.controls.clock.advance(duration), durationMs);
}

async function startMeasurement(page: Page, buttonName: string): Promise<void> {
  await pressButton(page, buttonName);
  await page.getByText('Warming up').waitFor();
}

/** Leaves the pointer down at `fraction` of the heart rate chart's width. */
async function dragScrubber(page: Page, fraction: number): Promise<void> {
  const chart = page.getByRole('img', { name: /^Heart rate chart/ });
  await chart.hover();
  const box = await chart.boundingBox();
  if (!box) throw new Error('the heart rate chart has no bounding box');
  await page.mouse.down();
  await page.mouse.move(box.x + fraction * box.width, box.y + box.height / 2, { steps: 8 });
}

test('heart with the scrubber and a charging gap', async ({ page }) => {
  await openApp(page);
  await signInWearer(page);
  await openTab(page, 'Heart');
  await page
    .getByText(/^Usual range/)
    .first()
    .waitFor();
  await captureScreen(page, 'heart');

  await page.evaluate(async () => {
    const { clock, simulator } = dawnring.controls;
    const services = await dawnring.services.resolveSession();
    const durationMs = 90 * 60_000;
    const start = clock.getNow();
    simulator.wearer.override({ start, end: start + durationMs, isWorn: false });
    for (const isCharging of [true, false]) {
      simulator.ring.setBattery({ percent: isCharging ? 20 : 100, isCharging });
      await clock.advance(durationMs);
      await services?.ring.sync();
    }
  });
  await page
    .getByText(/^Charging\s·/)
    .first()
    .waitFor();
  await page.getByRole('radio', { name: '90 days' }).click();
  await dragScrubber(page, 0.15);
  await page.getByText(/^\d\d:\d\d\s· \d+\sbpm$/).waitFor();
  await captureScreen(page, 'heart-scrubber');
});

test('heart on a 25 hour day, with a constant series and one-point trends', async ({ page }) => {
  await openApp(page, Date.parse('2026-10-25T23:50:00+01:00'));
  await page.evaluate(() => {
    const { clock, simulator } = dawnring.controls;
    simulator.wearer.override({ start: 0, end: clock.getNow(), stress: 30 });
  });
  await signInWearer(page, { dayCount: 1.5 });
  await openTab(page, 'Heart');
  await page.getByRole('radio', { name: '7 days' }).click();
  await captureScreen(page, 'heart-25-hour-day');
});

test('spot check', async ({ page }) => {
  // Reduced motion hides the halo of the warm-up state.
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(page);
  await signInNewUser(page);
  await pairRing(page);
  await openTab(page, 'Heart');
  await pressButton(page, 'Spot check');
  await captureScreen(page, 'spot-check-idle');

  await startMeasurement(page, 'Start');
  await advanceClock(page, 5000);
  await captureScreen(page, 'spot-check-warm-up');
  await advanceClock(page, 25_000);
  await page.getByText('Saved to your spot checks.').waitFor();

  await startMeasurement(page, 'Measure again');
  await advanceClock(page, 20_000);
  await captureScreen(page, 'spot-check-measuring');
  await advanceClock(page, 10_000);
  await page.getByText('Saved to your spot checks.').waitFor();
  await captureScreen(page, 'spot-check-result');

  await page.getByRole('radio', { name: 'Blood oxygen' }).click();
  for (const buttonName of ['Start', 'Measure again']) {
    await startMeasurement(page, buttonName);
    await advanceClock(page, 30_000);
    await page.getByText('Saved to your spot checks.').waitFor();
  }

  await page.evaluate(() => dawnring.controls.simulator.ring.setPoorContact(true));
  await pressButton(page, 'Measure again');
  await page.getByText('Keep still and wear the ring snugly').waitFor();
  await captureScreen(page, 'spot-check-poor-contact');

  await page.evaluate(async () => {
    dawnring.controls.simulator.ring.setPoorContact(false);
    const services = await dawnring.services.resolveSession();
    if (services) services.samples.put = () => Promise.reject(new Error('simulated write error'));
  });
  await startMeasurement(page, 'Try again');
  await advanceClock(page, 30_000);
  await page.getByText('Save again').waitFor();
  await captureScreen(page, 'spot-check-save-failed');

  await pressButton(page, 'Back');
  await pressButton(page, 'See all spot checks');
  await captureScreen(page, 'spot-check-history');
});

test('spot check failures', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page);
  await pairRing(page);
  await openTab(page, 'Heart');
  await pressButton(page, 'Spot check');

  await startMeasurement(page, 'Start');
  await page.evaluate(() => dawnring.controls.setForeground(false));
  await page.getByText('The spot check was interrupted').waitFor();
  await page.evaluate(() => dawnring.controls.setForeground(true));
  await captureScreen(page, 'spot-check-interrupted');

  await startMeasurement(page, 'Try again');
  await page.evaluate(() => {
    const { clock, simulator } = dawnring.controls;
    const start = clock.getNow();
    simulator.wearer.override({ start, end: start + 60_000, heartRate: 0 });
  });
  await advanceClock(page, 40_000);
  await page.getByText('The ring couldn’t get a reading').waitFor();
  await captureScreen(page, 'spot-check-no-reading');

  await startMeasurement(page, 'Try again');
  await page.evaluate(() => dawnring.controls.simulator.radio.setInRange(false));
  await page.getByText('Your ring isn’t connected').waitFor();
  await captureScreen(page, 'spot-check-disconnected');

  await page.evaluate(async () => {
    dawnring.controls.simulator.radio.setInRange(true);
    const services = await dawnring.services.resolveSession();
    await services?.ring.sync();
    await services?.ring.client.acquireSensor({ priority: 'user' });
  });
  await pressButton(page, 'Try again');
  await page.getByText('Your ring is already measuring').waitFor();
  await captureScreen(page, 'spot-check-sensor-busy');
});
