import { test } from '@playwright/test';

import { signUp } from './accounts';
import { openApp } from './appDriver';
import { captureScreen } from './captureScreen';

test('the launch screen during a slow start', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await page.route(/:8080\//, () => undefined);
  await signUp(page);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'launch');
});

test('the recovery screen after a failed start', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    dawnring.services.platform.keyValueStore.getItem = (key) =>
      Promise.reject(new Error(`simulated read failure for key=${key}`));
  });
  await signUp(page);
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'startup-error');
});

test('an unreachable account on a phone without a stored consent', async ({ page }) => {
  await openApp(page);
  await page.route(/:8080\//, (route) => route.abort());
  await signUp(page);
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  // Offline, a retry fails at once instead of showing the launch screen.
  await page.evaluate(() => dawnring.controls.setOnline(false));
  await captureScreen(page, 'account-unreachable');
});
