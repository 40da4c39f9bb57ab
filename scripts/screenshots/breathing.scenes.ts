import { test, type Page } from '@playwright/test';

import { INTERMITTENT_PERIOD_MS } from '../../src/domain/breathing/nightRecording';
import { MS_PER_DAY } from '../../src/domain/time/units';
import { pairRing, signInNewUser, signInWearer } from './accounts';
import { openApp, pressButton } from './appDriver';
import { captureScreen } from './captureScreen';

function openBreathing(page: Page): Promise<void> {
  return page.evaluate(() => dawnring.navigation.navigate('Breathing'));
}

function skipNight(
  page: Page,
  disturbancesPerHour: number,
  segmentPeriodMs?: number,
): Promise<void> {
  return page.evaluate((options) => dawnring.skipStudyNight(dawnring, ...options), [
    disturbancesPerHour,
    segmentPeriodMs,
  ] as const);
}

async function captureState(page: Page, name: string, expectedText: string): Promise<void> {
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await captureScreen(page, `breathing-${name}`);
}

test('without a ring or storage', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page, { storeHealthData: false, aiInsights: false });
  await openBreathing(page);
  await captureState(page, 'unavailable', 'needs storage');
});

test('a study from its introduction to its result', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page);
  await pairRing(page);
  await openBreathing(page);
  await captureState(page, 'introduction', 'Any three nights');

  await pressButton(page, 'Start 3-night session');
  await captureState(page, 'checklist', 'Night 1/3');

  await skipNight(page, 25);
  await page.evaluate(async (durationMs) => {
    await dawnring.controls.clock.advance(durationMs);
    await (await dawnring.services.resolveSession())?.ring.sync();
  }, 1.6 * MS_PER_DAY);
  await pressButton(page, 'I’m going to bed now');
  await captureState(page, 'monitoring', 'Stop for tonight');

  await page.evaluate(() => dawnring.controls.simulator.radio.setInRange(false));
  await captureState(page, 'paused', 'Paused until your ring reconnects');
  await page.evaluate(() => dawnring.controls.simulator.radio.setInRange(true));

  await pressButton(page, 'Stop for tonight');
  await skipNight(page, 20);
  await skipNight(page, 25);
  await captureState(page, 'result-elevated', 'frequent signs');

  await pressButton(page, 'Start a new session');
  await page.getByText('Night 1/3').waitFor();
  for (let night = 0; night < 3; night += 1) await skipNight(page, 2, INTERMITTENT_PERIOD_MS);
  await captureState(page, 'result-low-coverage', 'of your sleep was analyzed');
});

test('a normal result, cancellation and past studies', async ({ page }) => {
  await openApp(page);
  await signInWearer(page, { dayCount: 14 });
  await openBreathing(page);
  await captureState(page, 'result', 'few signs');

  await pressButton(page, 'Start a new session');
  await pressButton(page, 'End session early');
  await captureState(page, 'cancel', 'End this session?');

  await pressButton(page, 'End session');
  await page.getByText('Any three nights').waitFor();
  await pressButton(page, 'Past sessions');
  await captureState(page, 'history', 'Ended after');

  await pressButton(page, /Ended after/);
  await captureState(page, 'no-result', 'No result');
});

test('a ring that sends no pulse signal', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page);
  await pairRing(page);
  await page.evaluate(async () => {
    const services = await dawnring.services.resolveSession();
    if (services) services.ring.client.onFrame = () => () => undefined;
  });
  await openBreathing(page);
  await pressButton(page, 'Start 3-night session');
  await captureState(page, 'no-signal', 'Check again');
});
