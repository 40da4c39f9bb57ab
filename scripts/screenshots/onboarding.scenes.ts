import { randomUUID } from 'node:crypto';
import { test } from '@playwright/test';

import { openApp } from './appDriver';
import { captureScreen } from './captureScreen';

test('sign-in, password reset, sign-up and consent', async ({ page }) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const emailField = page.getByRole('textbox', { name: 'Email' });
  const passwordField = page.getByRole('textbox', { name: 'Password' });
  const pressButton = (name: string): Promise<void> =>
    page.getByRole('button', { name, exact: true }).click();

  await openApp(page);
  await emailField.waitFor();
  await captureScreen(page, 'welcome');

  await emailField.fill(email);
  await passwordField.fill('incorrect');
  await pressButton('Sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'welcome-error');

  await pressButton('Forgot your password?');
  await captureScreen(page, 'password-reset');
  await emailField.fill(email);
  await pressButton('Send reset link');
  await page.getByText('Check your inbox').waitFor();
  await captureScreen(page, 'password-reset-sent');
  await pressButton('Back to sign in');

  await pressButton('Create an account');
  await pressButton('Create account');
  await captureScreen(page, 'sign-up-invalid');
  await emailField.fill(email);
  await passwordField.fill(randomUUID());
  await pressButton('Create account');

  await page.getByRole('switch', { name: 'Store health data' }).waitFor();
  await captureScreen(page, 'consent');
});
