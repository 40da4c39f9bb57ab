import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';

import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { pairRing, signInNewUser, signInWearer } from '../../scripts/screenshots/accounts';
import { openApp } from '../../scripts/screenshots/appDriver';
import { startStalledSync } from '../../scripts/screenshots/stalledSync';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function fillCredentials(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
}

async function createAccount(page, email) {
  await pressButton(page, 'Create an account');
  await page.getByRole('button', { name: 'Create account' }).waitFor();
  await fillCredentials(page, { email, password: randomUUID() });
  await pressButton(page, 'Create account');
}

test('a test login signs in after dev:logins', async ({ page }) => {
  execFileSync('npm', ['run', '-s', 'dev:logins']);
  await openApp(page);

  await fillCredentials(page, TEST_LOGINS.newUser);
  await pressButton(page, 'Sign in');

  await expect
    .poll(() => page.evaluate(() => dawnring.services.session.getState().userServices?.user.email))
    .toBe('new-user@example.com');
});

test('a new user signs up, consents, pairs a ring and sees last night', async ({ page }) => {
  await openApp(page);

  await createAccount(page, `${randomUUID()}@example.com`);
  await page.getByRole('switch', { name: 'Store health data' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, /^R09_4F2A/);
  await pressButton(page, 'Import my days');
  await page.getByRole('tab', { name: 'Sleep' }).click();

  await expect(page.getByRole('heading', { name: 'Stages' })).toBeVisible();
  await expect(page.getByLabel('Sleep stages from 23:06 to 07:09').last()).toBeVisible();
});

test("the wearer login shows a night older than the ring's log, also after a reload", async ({
  page,
}) => {
  async function expectHistoryAndConnectedRing() {
    await page.getByRole('tab', { name: 'Sleep' }).click();
    for (let dayCount = 0; dayCount < 8; dayCount += 1) await pressButton(page, 'Previous day');
    await expect(page.getByLabel('Sleep stages from 22:38 to 07:12').last()).toBeVisible();
    await page.getByRole('tab', { name: 'Today' }).click();
    await expect(page.getByRole('button', { name: 'Ring: 70% battery' })).toBeVisible();
  }

  // The shared wearer account can hold records that are newer than this test's clock.
  const email = TEST_LOGINS.wearer.email.replace('@', `+${randomUUID()}@`);
  await openApp(page);

  await createAccount(page, email);
  await expectHistoryAndConnectedRing();

  await page.reload();
  await expectHistoryAndConnectedRing();
});

test('a factory-new ring pairs without history', async ({ page }) => {
  await page.setViewportSize({ width: 1000, height: 880 });
  await openApp(page, undefined, { hidesPanel: false });
  await signInNewUser(page);

  await pressButton(page, 'Make factory-new');
  await pairRing(page);
  await page.getByRole('tab', { name: 'Sleep' }).click();

  await expect(page.getByText('Wear your ring tonight')).toBeVisible();
});

test('pressing the selected tab scrolls to its top', async ({ page }) => {
  await openApp(page);
  await signInWearer(page, { dayCount: 2 });
  const title = page.getByRole('heading', { name: 'Today' });
  await page.getByText(/^Connected\s·/).scrollIntoViewIfNeeded();
  await expect(title).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Today' }).click();

  await expect(title).toBeInViewport();
});

test('the Spanish sync progress fits on one line at 320 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page);
  await page.getByText('Español').click();
  await signInNewUser(page);
  await startStalledSync(page);

  await page.getByRole('tab', { name: 'Actividad' }).click();

  const pill = page.getByRole('button', { name: /^Anillo: Sincronizando día/ });
  expect((await pill.getByText('Día').boundingBox()).height).toBeLessThan(25);
});

test('the sign-up link is in view without scrolling at 320 × 640 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });

  await openApp(page);

  const signUpLink = page.getByRole('button', { name: 'Create an account' });
  await expect(signUpLink).toBeInViewport({ ratio: 1 });
});
