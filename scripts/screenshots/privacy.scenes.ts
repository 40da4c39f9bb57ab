import { test, type Page } from '@playwright/test';
import type { StoreApi } from 'zustand/vanilla';

import type { AccountSyncState } from '../../src/services/accountSync/AccountSyncService';
import { signInNewUser, signInWearer } from './accounts';
import { openApp, openTab, pressButton } from './appDriver';
import { captureScreen } from './captureScreen';

function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate((value) => dawnring.controls.setOnline(value), isOnline);
}

async function openMoreRow(page: Page, name: string): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, name);
}

test.beforeEach(({ page }) => openApp(page));

test('privacy, export, withdrawal and deletion', async ({ page }) => {
  await signInWearer(page, { dayCount: 14 });
  await openMoreRow(page, 'Privacy & data');
  await captureScreen(page, 'privacy');

  await pressButton(page, 'What left this phone');
  await captureScreen(page, 'upload-log');
  await pressButton(page, 'Back');

  await pressButton(page, 'Export my data');
  await captureScreen(page, 'export');
  await pressButton(page, 'Create export');
  await page.getByText('Export created').waitFor();
  await captureScreen(page, 'export-done');
  await page.route(/:8080\//, () => undefined);
  await pressButton(page, 'Create export');
  await captureScreen(page, 'export-running');
  await page.unrouteAll();
  await pressButton(page, 'Back');

  await setOnline(page, false);
  await page.getByRole('switch', { name: 'Store health data' }).click();
  await captureScreen(page, 'withdrawal');
  await pressButton(page, 'Export my data first');
  await captureScreen(page, 'export-offline');
  await pressButton(page, 'Back');
  await page.getByRole('switch', { name: 'Store health data' }).click();
  await pressButton(page, 'Turn off and delete');
  await captureScreen(page, 'withdrawal-pending');

  await pressButton(page, 'Delete account and all data');
  await captureScreen(page, 'delete-account');
  await page.getByRole('textbox').fill('delete');
  await pressButton(page, 'Delete everything');
  await page.getByText('Deletion isn’t finished').waitFor();
  await captureScreen(page, 'delete-account-pending');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out-warning');
});

test('a failed export, sign-out and a running deletion', async ({ page }) => {
  await signInNewUser(page, { storeHealthData: false, aiInsights: false });
  await openMoreRow(page, 'Sign out');
  await captureScreen(page, 'sign-out');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Privacy & data');
  await page.evaluate(async () => {
    const services = await dawnring.services.resolveSession();
    if (services) services.dataExport.exportData = () => Promise.reject(new Error('ENOSPC'));
  });
  await pressButton(page, 'Export my data');
  await pressButton(page, 'Create export');
  await captureScreen(page, 'export-failed');
  await pressButton(page, 'Back');

  await page.route(/deleteAccount/, () => undefined);
  await pressButton(page, 'Delete account and all data');
  await pressButton(page, 'Delete everything');
  await captureScreen(page, 'delete-account-invalid');
  await page.getByRole('textbox').fill('delete');
  await pressButton(page, 'Delete everything');
  await page.getByText('Deleting your account').waitFor();
  await captureScreen(page, 'delete-account-running');
});

test('account notices on Today', async ({ page }) => {
  await signInWearer(page, { dayCount: 7 });
  await page.evaluate(async () => {
    const services = await dawnring.services.resolveSession();
    (services?.accountSync.state as StoreApi<AccountSyncState>).setState({
      isStorageFull: true,
      refusedWriteCount: 2,
      download: { downloadedCount: 480, totalCount: 1240 },
    });
  });
  await captureScreen(page, 'account-notices');
});

test('profile', async ({ page }) => {
  await signInNewUser(page);
  await openMoreRow(page, 'Profile and goals');
  await captureScreen(page, 'profile-empty');

  await page.getByRole('textbox', { name: 'Birth year' }).fill('1991');
  await page.getByRole('textbox', { name: 'Height' }).fill('171');
  await page.getByRole('textbox', { name: 'Weight' }).fill('64,5');
  await page.getByRole('checkbox', { name: 'Female' }).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await captureScreen(page, 'profile-imperial');

  await page.getByRole('textbox', { name: 'Birth year' }).fill('91');
  await page.getByRole('textbox', { name: 'Height (feet)' }).fill('50');
  await pressButton(page, 'Save');
  await captureScreen(page, 'profile-invalid');
  await pressButton(page, 'Back');
  await captureScreen(page, 'profile-discard');
});

test('about, licenses and privacy policy', async ({ page }) => {
  await signInNewUser(page);
  await openMoreRow(page, 'About');
  await captureScreen(page, 'about');

  await pressButton(page, 'Privacy policy');
  await captureScreen(page, 'privacy-policy');
  await pressButton(page, 'Back');

  await pressButton(page, /^Open-source licenses/);
  await captureScreen(page, 'licenses');
  await pressButton(page, /^@babel\/core/);
  await captureScreen(page, 'license-text');
});

test('an empty upload log', async ({ page }) => {
  await signInNewUser(page);
  // Sign-up logs the consent upload, so only a second phone starts with an empty log.
  await page.evaluate(async () => {
    const services = await dawnring.services.resolveSession();
    if (services) services.uploadLog.list = () => Promise.resolve([]);
  });
  await openMoreRow(page, 'Privacy & data');
  await pressButton(page, 'What left this phone');
  await page.getByText('No uploads yet').waitFor();
  await captureScreen(page, 'upload-log-empty');
});
