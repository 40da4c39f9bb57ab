/** @file Loads firestore.rules into an emulator project of the test file's own. */

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';

import { emulators } from '../../firebase.json';

export const RULES = readFileSync(`${__dirname}/../../firestore.rules`, 'utf8');
export const GRANTED_CONSENT = { storeHealthData: true, aiInsights: false, consentVersion: 0 };
export const WITHDRAWN_CONSENT = { storeHealthData: false, aiInsights: false, consentVersion: 1 };

/** `record` with the fields that the write queue adds. */
export function createRecordDocument(record, overrides = {}) {
  return {
    ...record,
    consentVersion: 0,
    editedAt: 1000,
    updatedAt: serverTimestamp(),
    ...overrides,
  };
}

/** Returns `createAccount`, which sets up a new user's documents without the rules. */
export function setUpRulesEnvironment(projectId) {
  let environment;

  beforeAll(async () => {
    // The SDK logs each denied write as a warning.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { ...emulators.firestore, rules: RULES },
    });
  });

  afterAll(() => environment.cleanup());

  /** `documents` maps paths under the user to their data. A null `consent` omits that document. */
  return async function createAccount({
    hasUser = true,
    consent = GRANTED_CONSENT,
    documents = {},
  } = {}) {
    const userId = randomUUID();
    const createReferenceGetter = (context) => {
      let firestore;
      return (path = '') => doc((firestore ??= context.firestore()), `users/${userId}/${path}`);
    };
    const entries = Object.entries({
      ...(hasUser && { '': { locale: 'en', createdAt: serverTimestamp() } }),
      ...(consent && { 'consent/current': { ...consent, updatedAt: serverTimestamp() } }),
      ...documents,
    });
    await environment.withSecurityRulesDisabled(async (context) => {
      const getReference = createReferenceGetter(context);
      await Promise.all(entries.map(([path, data]) => setDoc(getReference(path), data)));
    });
    return {
      getOwnerReference: createReferenceGetter(environment.authenticatedContext(userId)),
      getOtherUserReference: createReferenceGetter(environment.authenticatedContext('other-user')),
      getSignedOutReference: createReferenceGetter(environment.unauthenticatedContext()),
    };
  };
}
