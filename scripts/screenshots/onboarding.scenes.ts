import { randomUUID } from 'node:crypto';
import { test } from '@playwright/test';

import { openApp, pressButton } from './appDriver';
import { captureScreen } from './captureScreen';

test('sign-in, password reset, sign-up and consent', async ({ page }) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const emailField = page.getByRole('textbox', { name: 'Email' });
  const passwordField = page.getByRole('textbox', { name: 'Password' });

  await openApp(page);
  await emailField.waitFor();
  await captureScreen(page, 'welcome');

  await emailField.fill(email);
  await passwordField.fill('incorrect');
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'welcome-error');

  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'password-reset');
  await pressButton(page, 'Send reset link');
  await page.getByText('Check your inbox').waitFor();
  await captureScreen(page, 'password-reset-sent');
  await pressButton(page, 'Back to sign in');

  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-invalid');
  await emailField.fill(email);
  await passwordField.fill(randomUUID());
  await pressButton(page, 'Create account');

  await page.getByRole('switch', { name: 'Store health data' }).waitFor();
  await captureScreen(page, 'consent');

  await page.getByRole('switch', { name: 'Store health data' }).click();
  await page.evaluate(() => dawnring.controls.setOnline(false));
  await pressButton(page, 'Continue');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'consent-offline');
});
