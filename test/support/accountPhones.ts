/** @file Phones on one account, and control over their requests, for tests of account sync. */

import { setLogLevel } from 'firebase/app';

import { spotCheckCollection } from '../../src/data/collections/spotChecks';
import { createSpotCheck } from '../../src/domain/spotCheck/spotCheck';
import { listUserDocuments } from './firestore';
import { onboardUser, startPhone, stopPhone } from './phone';
import { DEFAULT_NOW } from './time';

export const NOW = Date.parse(DEFAULT_NOW);
export const STORAGE_CONSENT = { storeHealthData: true, aiInsights: false };

const originalFetch = globalThis.fetch;

// The SDK logs each failed request as a warning.
setLogLevel('silent');

afterEach(() => jest.restoreAllMocks());

async function waitForFirstSync({ services, controls }, credentials) {
  const userServices = await services.resolveSession();
  await userServices?.accountSync.syncDueChanges();
  return { ...userServices, services, controls, credentials };
}

/** The result holds the user's services, beside `services`, `controls` and `credentials`. */
export async function signUpPhone(consent = STORAGE_CONSENT) {
  const phone = await startPhone();
  const { credentials } = await onboardUser(phone.services, consent);
  return waitForFirstSync(phone, credentials);
}

export async function signInOtherPhone({ credentials, controls }, clock = controls.clock) {
  const phone = await startPhone({ clock });
  await phone.services.auth.signIn(credentials);
  return waitForFirstSync(phone, credentials);
}

export async function restartPhone(phone) {
  await stopPhone(phone);
  const { services } = await startPhone({ platformOverrides: phone.services.platform });
  return waitForFirstSync({ services, controls: phone.controls }, phone.credentials);
}

export async function reconnectPhone(phone) {
  phone.controls.setOnline(true);
  await phone.accountSync.syncDueChanges();
}

/** `interceptor` receives `{ url, body }` and `sendRequest`. Returns the growing list of requests. */
export function interceptRequests(interceptor = (_request, sendRequest) => sendRequest()) {
  const requests = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    requests.push({ url: String(url), body: String(options?.body) });
    return interceptor(requests.at(-1), () => originalFetch(url, options));
  });
  return requests;
}

export function waitForState(state, isExpected) {
  return new Promise((resolve) => {
    const resolveIfExpected = (current) => isExpected(current) && resolve(current);
    state.subscribe(resolveIfExpected);
    resolveIfExpected(state.getState());
  });
}

/** Stores a heart rate of `value` at `value` seconds after `NOW`, as a measurement does. */
export async function saveSpotCheck({ samples, store }, value) {
  const spotCheck = createSpotCheck('hr', [value], { ts: NOW + value * 1000, utcOffsetMin: 60 });
  await samples.put([{ ...spotCheck, source: 'spot' }]);
  await store.getRepository(spotCheckCollection).put([spotCheck]);
  return spotCheck;
}

export async function listSpotCheckValues({ store }) {
  return (await store.getRepository(spotCheckCollection).list()).map(({ value }) => value);
}

/** The paths under the user document. */
export async function listAccountPaths({ user }) {
  const documents = await listUserDocuments(user.id);
  return documents.map(({ path }) => path.slice(`users/${user.id}/`.length)).filter(Boolean);
}

export async function listStoredKeys({ services }, substring) {
  const keys = await services.platform.keyValueStore.getAllKeys();
  return keys.filter((key) => key.includes(substring));
}
