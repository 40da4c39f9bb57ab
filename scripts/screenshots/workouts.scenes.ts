import { test, type Page } from '@playwright/test';

import { MS_PER_MINUTE } from '../../src/domain/time/units';
import { pairRing, signInNewUser, signInWearer } from './accounts';
import { openApp, openTab, pressButton } from './appDriver';
import { captureScreen } from './captureScreen';
import { US_DEVICE_LOCALE } from './deviceLocales';
import { advanceWorkout, startWorkout } from './workoutDriver';

/** Moves two fingers together over the map's centre. Playwright's own touchscreen has one finger. */
async function pinchMap(page: Page): Promise<void> {
  const box = await page.getByRole('img', { name: /^Map of your route/ }).boundingBox();
  if (!box) throw new Error('the map has no bounding box');
  const devTools = await page.context().newCDPSession(page);
  for (const [index, radiusPx] of [90, 80, 70, 60, 50, 40, 30, 20, 10].entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-radiusPx, radiusPx].map((offsetPx, id) => ({
        id,
        x: box.x + box.width / 2 + offsetPx,
        y: box.y + box.height / 2,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('activity, history and saved workouts', async ({ page }) => {
  await openApp(page);
  await signInWearer(page, { dayCount: 10 });
  await openTab(page, 'Activity');
  await page.getByText('Steps by hour').waitFor();
  await captureScreen(page, 'activity');
  await page.getByText('30 days').click();
  await captureScreen(page, 'activity-30-days');

  for (const typeName of ['Run', 'Strength', 'Cycle']) {
    await page
      .getByRole('button', { name: new RegExp(`^${typeName} \\d`) })
      .first()
      .click();
    await page.getByText('Heart rate zones').waitFor();
    await page.waitForLoadState('networkidle');
    await captureScreen(page, `workout-summary-${typeName.toLowerCase()}`);
    if (typeName !== 'Cycle') await pressButton(page, 'Back');
  }
  await pressButton(page, 'Zoom in');
  await page.getByRole('img', { name: /^Map of your route/ }).hover();
  await page.mouse.down();
  await page.mouse.move(80, 380, { steps: 8 });
  await page.mouse.up();
  await captureScreen(page, 'workout-map-panned');
  await pressButton(page, 'Show the whole route');
  await pinchMap(page);
  await captureScreen(page, 'workout-map-pinched');
  await page.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 2, delay: 50 });
  await captureScreen(page, 'workout-map-wide');
  await pressButton(page, 'Delete workout');
  await captureScreen(page, 'workout-delete');
});

test('a live run, its interruptions and its end', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page);
  await pairRing(page);
  await openTab(page, 'Activity');
  await pressButton(page, 'Start workout');
  await captureScreen(page, 'workout-picker');
  await pressButton(page, /^Run, Route/);
  await page.getByRole('button', { name: 'Pause' }).waitFor();
  await advanceWorkout(page, 1440);
  await captureScreen(page, 'workout-live');

  await pressButton(page, 'Back');
  await captureScreen(page, 'activity-during-workout');
  await page.evaluate(() => dawnring.navigation.navigate('Language'));
  await captureScreen(page, 'workout-bar');
  await pressButton(page, 'Run, In progress');

  await page.evaluate(() => dawnring.controls.simulator.radio.setInRange(false));
  await pressButton(page, 'Pause');
  await captureScreen(page, 'workout-paused-disconnected');
  await pressButton(page, 'Stop');
  await captureScreen(page, 'workout-stop');
  await pressButton(page, 'Discard workout');
  await captureScreen(page, 'workout-discard');

  await page.reload();
  await page.getByText('Your workout was interrupted').waitFor();
  await captureScreen(page, 'workout-interrupted');
});

test('workouts without storage: inland, without location, and indoors', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page, { storeHealthData: false, aiInsights: false });
  await pairRing(page);
  await openTab(page, 'Activity');
  await page.getByText('Start your first workout').waitFor();
  await captureScreen(page, 'activity-storage-off');

  const scenes = [
    { name: 'inland', typeName: 'Run', access: 'precise', durationSec: 800 },
    { name: 'no-location', typeName: 'Walk', access: 'approximate', durationSec: 240 },
    { name: 'indoor', typeName: 'Strength', access: 'denied', durationSec: 240 },
  ] as const;
  for (const { name, typeName, access, durationSec } of scenes) {
    await page.evaluate((settings) => dawnring.controls.location.settings.setState(settings), {
      access,
      routeName: 'inland' as const,
    });
    await startWorkout(page, typeName);
    await advanceWorkout(page, durationSec);
    await captureScreen(page, `workout-live-${name}`);
    await pressButton(page, 'Stop');
    await pressButton(page, 'Save workout');
    await page.getByRole('button', { name: 'Delete workout' }).waitFor();
    if (name === 'no-location') await captureScreen(page, 'workout-summary-no-location');
    await pressButton(page, 'Back');
  }
});

test('a run that loses GPS, in miles', async ({ page }) => {
  await openApp(page, undefined, { deviceLocale: US_DEVICE_LOCALE });
  await signInNewUser(page);
  await pairRing(page);
  await startWorkout(page, 'Run');
  await advanceWorkout(page, 800);
  await page.evaluate(() => dawnring.controls.location.settings.setState({ routeName: null }));
  await advanceWorkout(page, 200);
  await captureScreen(page, 'workout-live-gps-lost');
  await pressButton(page, 'Stop');
  await pressButton(page, 'Save workout');
  await page.getByText('without GPS').waitFor();
  await captureScreen(page, 'workout-summary-gps-lost');
});

test('no steps, no readings and no workout', async ({ page }) => {
  await openApp(page, Date.parse('2027-01-08T23:50:00+01:00'));
  await signInNewUser(page);
  await pairRing(page);
  await page.evaluate(async (durationMs) => {
    const { clock, location, simulator } = dawnring.controls;
    simulator.radio.setInRange(false);
    location.settings.setState({ routeName: null });
    await clock.advance(durationMs);
  }, 15 * MS_PER_MINUTE);
  await openTab(page, 'Activity');
  await page.getByText('No steps synced yet today').waitFor();
  await captureScreen(page, 'activity-no-steps');

  await startWorkout(page, 'Cycle');
  await advanceWorkout(page, 40);
  await captureScreen(page, 'workout-live-searching');
  await pressButton(page, 'Stop');
  await pressButton(page, 'Save workout');
  await page.getByText('No route or distance').waitFor();
  await captureScreen(page, 'workout-summary-no-readings');
  await pressButton(page, 'Back');

  await page.evaluate(() =>
    dawnring.navigation.navigate('WorkoutSummary', { workoutId: '2027-01-01_0' }),
  );
  await captureScreen(page, 'workout-summary-missing');
  await page.evaluate(() => dawnring.navigation.navigate('LiveWorkout'));
  await captureScreen(page, 'workout-ended');
});
