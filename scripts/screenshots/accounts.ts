/** @file Prepares an account in an open app without going through its screens. Each call creates a new one. */

import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import type { SeedOptions } from '../../dev/seed/seedWearer';
import type { ConsentChoice } from '../../src/domain/account/consent';
import type { Credentials } from '../../src/domain/account/credentials';

function createCredentials(): Credentials {
  return { email: `wearer-${randomUUID().slice(0, 6)}@example.com`, password: randomUUID() };
}

function waitForTabs(page: Page): Promise<void> {
  return page.getByRole('tab').first().waitFor();
}

export async function signUp(page: Page): Promise<void> {
  await page.evaluate(async (credentials) => {
    await dawnring.services.auth.signUp(credentials);
  }, createCredentials());
}

/** Ends on Today, without a ring. */
export async function signInNewUser(
  page: Page,
  consent: ConsentChoice = { storeHealthData: true, aiInsights: false },
): Promise<void> {
  await page.evaluate(
    async ({ credentials, choice }) => {
      await dawnring.services.auth.signUp(credentials);
      const services = await dawnring.services.resolveSession();
      if (!services) throw new Error(`session did not start for email=${credentials.email}`);
      await services.onboarding.complete();
      await services.consent.save(choice);
    },
    { credentials: createCredentials(), choice: consent },
  );
  await waitForTabs(page);
}

/** Pairs the simulated ring and, with storage consent, imports its seven days. */
export function pairRing(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const services = await dawnring.services.resolveSession();
    if (!services) throw new Error('pairRing requires a signed-in user');
    const { ring } = services;
    const { bleId, name } = dawnring.controls.simulator;
    await ring.pair({ bleId, name });
    if (ring.state.getState().isImportChoicePending) await ring.answerImportChoice(true);
    await ring.sync();
  });
}

/** Ends on Today, with a connected ring and the seeded history uploaded. */
export async function signInWearer(page: Page, options: SeedOptions = {}): Promise<void> {
  await page.evaluate(
    async ({ credentials, seedOptions }) => {
      await dawnring.services.auth.signUp(credentials);
      await dawnring.seeder.seedSignedInUser(seedOptions);
      await (await dawnring.services.resolveSession())?.accountSync.syncNow();
    },
    { credentials: createCredentials(), seedOptions: options },
  );
  await waitForTabs(page);
}
