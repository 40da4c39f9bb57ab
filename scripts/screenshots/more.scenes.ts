import { test } from '@playwright/test';

import { signInNewUser, signInWearer } from './accounts';
import { openApp, openTab, pressButton } from './appDriver';
import { captureScreen } from './captureScreen';

test('more and language', async ({ page }) => {
  await openApp(page);
  await signInWearer(page, { dayCount: 3 });
  await openTab(page, 'More');
  await captureScreen(page, 'more');

  await pressButton(page, 'Language');
  await captureScreen(page, 'language');
});

test('more without a ring', async ({ page }) => {
  await openApp(page);
  await signInNewUser(page);
  await openTab(page, 'More');
  await captureScreen(page, 'more-no-ring');
});
