import { test, type Page } from '@playwright/test';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/time/units';
import { signInNewUser, signInWearer } from './accounts';
import { openApp, openTab, pressButton } from './appDriver';
import { captureScreen } from './captureScreen';

/** The first day of a week, so that the weekly report is new. */
const SUNDAY_EVENING_TS = Date.parse('2027-01-10T20:30:00+01:00');
const SUNDAY_AFTERNOON_TS = Date.parse('2027-01-10T16:40:00+01:00');
const ROUTE_NAMES = [
  'WeeklyReport',
  'Patterns',
  'MedicationChanges',
  'ProfessionalReport',
] as const;

async function openRoute(page: Page, routeName: (typeof ROUTE_NAMES)[number]): Promise<void> {
  await page.evaluate((name) => dawnring.navigation.navigate(name), routeName);
}

async function captureRoutes(page: Page, prefix: string): Promise<void> {
  for (const routeName of ROUTE_NAMES) {
    await openRoute(page, routeName);
    await captureScreen(page, `${prefix}-${routeName}`);
    await pressButton(page, /^Back$/);
  }
}

async function signInWithBodySignals(page: Page): Promise<void> {
  await page.evaluate(
    (night) =>
      dawnring.controls.simulator.wearer.override({ ...night, heartRate: 68, temperatureC: 37.3 }),
    { start: SUNDAY_EVENING_TS - MS_PER_DAY, end: SUNDAY_EVENING_TS - 9 * MS_PER_HOUR },
  );
  await signInWearer(page, { dayCount: 9 });
  await page.getByText('Body signals').waitFor();
}

test('reports with 90 days of history', async ({ page }) => {
  await openApp(page);
  await signInWearer(page);
  await captureRoutes(page, 'reports');

  await openRoute(page, 'MedicationChanges');
  await pressButton(page, /14 mg → 25 mg/);
  await captureScreen(page, 'reports-MedicationComparison');

  await openRoute(page, 'WeeklyReport');
  await pressButton(page, /^Next week$/);
  await captureScreen(page, 'reports-week-in-progress');
});

test('cards on Today and the tag sheet', async ({ page }) => {
  await openApp(page, SUNDAY_EVENING_TS);
  await signInWithBodySignals(page);
  await captureScreen(page, 'reports-card-signals');
  await pressButton(page, /^Dismiss$/);
  await page.getByText('Your weekly report is ready').waitFor();
  await captureScreen(page, 'reports-card-week');
  await pressButton(page, /^Dismiss$/);
  await pressButton(page, /^Not now$/);

  await pressButton(page, /^Tag this evening/);
  await page.getByRole('checkbox', { name: 'Late meal' }).click();
  await captureScreen(page, 'reports-tag-sheet');
  await pressButton(page, /^New tag$/);
  await pressButton(page, /^Add tag$/);
  await captureScreen(page, 'reports-tag-new');
  await pressButton(page, /^Cancel$/);
  await pressButton(page, /^Edit tags$/);
  await captureScreen(page, 'reports-tag-edit');
  await pressButton(page, /^Remove Reading$/);
  await captureScreen(page, 'reports-tag-remove');
  await pressButton(page, /^Close$/);
  await captureScreen(page, 'reports-card-tags');

  await captureRoutes(page, 'reports-partial');
  await openTab(page, 'Sleep');
  await captureScreen(page, 'reports-sleep-tags');

  await openRoute(page, 'MedicationChanges');
  await pressButton(page, /^Magnesium/);
  await captureScreen(page, 'reports-partial-MedicationComparison');
});

test('Today with every card due', async ({ page }) => {
  await openApp(page, SUNDAY_AFTERNOON_TS);
  await signInWithBodySignals(page);
  await page.evaluate(async (durationMs) => {
    const { clock, simulator, setOnline } = dawnring.controls;
    const services = await dawnring.services.resolveSession();
    for (const name of ['Magnesium', 'Vitamin B12'])
      await services?.medications.add({ name, dose: '1 tablet', times: ['16:45'], days: [0] });
    const start = clock.getNow();
    const end = start + durationMs;
    simulator.wearer.override({ start, end, heartRate: 130, stepsPerMinute: 0 });
    await clock.advance(durationMs);
    await services?.ring.sync();
    simulator.radio.setInRange(false);
    setOnline(false);
  }, 15 * MS_PER_MINUTE);
  await page.getByText('High heart rate at rest').waitFor();
  await captureScreen(page, 'today-all-cards');
});

test('reports without history', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page);
  await captureRoutes(page, 'reports-empty');

  await page.evaluate(() =>
    dawnring.navigation.navigate('MedicationComparison', {
      medicationId: 'deleted',
      date: '2027-01-01',
    }),
  );
  await captureScreen(page, 'reports-empty-MedicationComparison');
  await openRoute(page, 'Patterns');
  await pressButton(page, /^How patterns are found$/);
  await captureScreen(page, 'reports-patterns-method');
});

test('reports without storage consent', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page, { storeHealthData: false, aiInsights: false });
  await captureRoutes(page, 'reports-storage-off');
});
