/** @file The production services on stand-ins and the Firebase emulators, without screens. */

import { randomUUID } from 'node:crypto';

import { createRunningClock } from '../../dev/clock/runningClock';
import { createDevPlatform } from '../../dev/createDevPlatform';
import { createServices } from '../../src/services/createServices';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from './time';

const runningServices = new Set();

export async function stopPhone({ services }) {
  if (runningServices.delete(services)) await services.dispose();
}

afterEach(async () => {
  for (const services of runningServices) await stopPhone({ services });
});

export function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

export async function startPhone({
  now = DEFAULT_NOW,
  timeZone = DEFAULT_TIME_ZONE,
  clock = createRunningClock(Date.parse(now), timeZone),
  platformOverrides = {},
  ...platformOptions
} = {}) {
  const { platform, controls } = createDevPlatform({ clock, ...platformOptions });
  const services = createServices({ ...platform, ...platformOverrides });
  runningServices.add(services);
  return { services, controls, userServices: await services.resolveSession() };
}

/** Creates an account, answers the consent screen and skips the pairing offer. */
export async function onboardUser(
  services,
  consent = { storeHealthData: true, aiInsights: false },
) {
  const credentials = createCredentials();
  await services.auth.signUp(credentials);
  const userServices = await services.resolveSession();
  await userServices.consent.save(consent);
  await userServices.onboarding.complete();
  return { credentials, userServices };
}
