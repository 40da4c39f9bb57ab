import { test, type Page } from '@playwright/test';

import { signInWearer } from './accounts';
import { openApp, openTab } from './appDriver';
import { advanceWorkout, startWorkout } from './workoutDriver';

const PAINT_DELAY_MS = 1000;

test.use({ deviceScaleFactor: 2 });

async function captureImageTag(page: Page): Promise<string> {
  await page.waitForTimeout(PAINT_DELAY_MS);
  const image = await page.screenshot();
  return `<img width="390" style="border-radius: 40px" src="data:image/png;base64,${image.toString('base64')}">`;
}

test('four screens side by side for the README', async ({ page, context }) => {
  const imageTags: string[] = [];
  await openApp(page);
  await signInWearer(page, { dayCount: 45 });
  await page.getByText('Morning brief', { exact: true }).waitFor();
  imageTags.push(await captureImageTag(page));

  await openTab(page, 'Sleep');
  await page.getByText('Stages', { exact: true }).waitFor();
  imageTags.push(await captureImageTag(page));

  await openTab(page, 'Heart');
  await page.getByRole('img', { name: /^Heart rate chart/ }).waitFor();
  imageTags.push(await captureImageTag(page));

  await startWorkout(page, 'Run');
  await advanceWorkout(page, 1440);
  imageTags.push(await captureImageTag(page));

  const montage = await context.newPage();
  await montage.setContent(
    `<main style="display: flex; gap: 20px; width: max-content">${imageTags.join('')}</main>`,
  );
  await montage
    .getByRole('main')
    .screenshot({ path: 'build/screenshots/readme.png', omitBackground: true });
});
