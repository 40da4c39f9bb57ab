import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, getDoc, getDocs, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { GRANTED_CONSENT, setUpRulesEnvironment, WITHDRAWN_CONSENT } from './rulesEnvironment';

const createAccount = setUpRulesEnvironment('demo-rules-account');

const CONSENT_PATH = 'consent/current';
const EMPTY_ACCOUNT = { hasUser: false, consent: null };
const OTHER_CLIENTS = [
  ['another user', 'getOtherUserReference'],
  ['a signed-out client', 'getSignedOutReference'],
];

describe('user document', () => {
  const user = { locale: 'en', createdAt: serverTimestamp() };

  async function createUser(data) {
    await setDoc((await createAccount(EMPTY_ACCOUNT)).getOwnerReference(), data);
  }

  async function updateUser(changes) {
    await updateDoc((await createAccount()).getOwnerReference(), changes);
  }

  it('lets the owner create it', () => assertSucceeds(createUser(user)));

  it('lets the owner change the locale', () => assertSucceeds(updateUser({ locale: 'zh' })));

  it('denies an unsupported locale', () => assertFails(updateUser({ locale: 'fr' })));

  it('denies a createdAt that the client chose', () =>
    assertFails(createUser({ ...user, createdAt: new Date(0) })));

  it('denies a change of createdAt', () =>
    assertFails(updateUser({ createdAt: serverTimestamp() })));

  it.each(['role', 'plan', 'entitlements'])('denies creating it with the field %s', (field) =>
    assertFails(createUser({ ...user, [field]: 'premium' })),
  );

  it.each(['role', 'plan', 'entitlements', 'weightKg'])('denies adding the field %s', (field) =>
    assertFails(updateUser({ [field]: 1 })),
  );

  it('denies a delete', async () => {
    await assertFails(deleteDoc((await createAccount()).getOwnerReference()));
  });

  it('denies listing the users', async () => {
    await assertFails(getDocs((await createAccount()).getOwnerReference().parent));
  });

  it.each(OTHER_CLIENTS)('denies a read by %s', async (_client, getterName) => {
    await assertFails(getDoc((await createAccount())[getterName]()));
  });

  it.each(OTHER_CLIENTS)('denies a create by %s', async (_client, getterName) => {
    await assertFails(setDoc((await createAccount(EMPTY_ACCOUNT))[getterName](), user));
  });

  it.each(OTHER_CLIENTS)('denies an update by %s', async (_client, getterName) => {
    await assertFails(updateDoc((await createAccount())[getterName](), { locale: 'zh' }));
  });
});

describe('consent document', () => {
  const grant = { ...GRANTED_CONSENT, updatedAt: serverTimestamp() };

  async function writeConsent(changes, accountOptions) {
    const { getOwnerReference } = await createAccount(accountOptions);
    await setDoc(getOwnerReference(CONSENT_PATH), { ...grant, ...changes });
  }

  it('lets the owner create it', () => assertSucceeds(writeConsent({}, { consent: null })));

  it('lets the owner grant aiInsights', () => assertSucceeds(writeConsent({ aiInsights: true })));

  it('lets the owner withdraw aiInsights', () =>
    assertSucceeds(writeConsent({}, { consent: { ...GRANTED_CONSENT, aiInsights: true } })));

  it('lets the owner grant again after a withdrawal', () =>
    assertSucceeds(writeConsent({ consentVersion: 1 }, { consent: WITHDRAWN_CONSENT })));

  it("denies creating it with a deleted user's token", () =>
    assertFails(writeConsent({}, EMPTY_ACCOUNT)));

  it('denies creating it with a consentVersion above 0', () =>
    assertFails(writeConsent({ consentVersion: 1 }, { consent: null })));

  it('denies aiInsights without storeHealthData', () =>
    assertFails(writeConsent({ storeHealthData: false, aiInsights: true }, { consent: null })));

  it('denies clearing storeHealthData', () =>
    assertFails(writeConsent({ storeHealthData: false })));

  it('denies a grant that predates a withdrawal', () =>
    assertFails(writeConsent({ consentVersion: 0 }, { consent: WITHDRAWN_CONSENT })));

  it('denies a grant while a withdrawal deletes data', () => {
    const consent = { ...WITHDRAWN_CONSENT, isDeletingData: true };

    return assertFails(writeConsent({ consentVersion: 1 }, { consent }));
  });

  it('denies a value that is not a boolean', () =>
    assertFails(writeConsent({ aiInsights: 'true' })));

  it.each(['role', 'plan', 'entitlements'])('denies the field %s', (field) =>
    assertFails(writeConsent({ [field]: 'premium' })),
  );

  it('denies a delete', async () => {
    await assertFails(deleteDoc((await createAccount()).getOwnerReference(CONSENT_PATH)));
  });

  it.each(OTHER_CLIENTS)('denies a read by %s', async (_client, getterName) => {
    await assertFails(getDoc((await createAccount())[getterName](CONSENT_PATH)));
  });

  it.each(OTHER_CLIENTS)('denies a write by %s', async (_client, getterName) => {
    await assertFails(setDoc((await createAccount())[getterName](CONSENT_PATH), grant));
  });
});
