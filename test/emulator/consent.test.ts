import { httpsCallable } from 'firebase/functions';

import { profileCollection } from '../../src/data/collections/profile';
import {
  interceptRequests,
  listAccountPaths,
  listSpotCheckValues,
  listStoredKeys,
  reconnectPhone,
  restartPhone,
  saveSpotCheck,
  signInOtherPhone,
  signUpPhone,
  STORAGE_CONSENT,
} from '../support/accountPhones';
import { listUserDocuments, readUserDocument } from '../support/firestore';

const NO_CONSENT = { storeHealthData: false, aiInsights: false };

async function signUpWithSpotCheck() {
  const phone = await signUpPhone();
  await saveSpotCheck(phone, 64);
  await phone.accountSync.syncDueChanges();
  return phone;
}

async function withdrawConsent({ consent, accountSync }) {
  await consent.withdraw();
  await accountSync.syncDueChanges();
}

async function grantConsent({ consent, accountSync }) {
  await consent.save(STORAGE_CONSENT);
  await accountSync.syncDueChanges();
}

describe('granting', () => {
  async function saveDataWithoutConsent() {
    const phone = await signUpPhone(NO_CONSENT);
    await phone.profile.update({ weightKg: 70 });
    await saveSpotCheck(phone, 64);
    await phone.accountSync.syncNow();
    return phone;
  }

  it('uploads nothing before it', async () => {
    expect(await listAccountPaths(await saveDataWithoutConsent())).toEqual(['consent/current']);
  });

  it('uploads the stored records and not the readings held in memory', async () => {
    const phone = await saveDataWithoutConsent();

    await grantConsent(phone);

    expect(await listAccountPaths(phone)).toEqual([
      'consent/current',
      'profile/current',
      'revisions/current',
    ]);
  });

  it('needs a connection', async () => {
    const phone = await signUpPhone(NO_CONSENT);
    phone.controls.setOnline(false);

    await expect(phone.consent.save(STORAGE_CONSENT)).rejects.toThrow('isOnline is false');
  });
});

describe('withdrawing', () => {
  it("deletes the account's records", async () => {
    const phone = await signUpWithSpotCheck();

    await withdrawConsent(phone);

    expect(await listAccountPaths(phone)).toEqual(['consent/current']);
  });

  it('clears both consents and increments the version', async () => {
    const phone = await signUpPhone({ storeHealthData: true, aiInsights: true });

    await withdrawConsent(phone);

    expect(await readUserDocument(phone.user.id, 'consent/current')).toEqual({
      storeHealthData: false,
      aiInsights: false,
      consentVersion: 1,
      updatedAt: expect.any(String),
    });
  });

  it("deletes the phone's health data while offline", async () => {
    const phone = await signUpWithSpotCheck();
    phone.controls.setOnline(false);

    await phone.consent.withdraw();

    expect(await listStoredKeys(phone, '/health/')).toEqual([]);
  });

  it('stays pending across a restart while offline', async () => {
    const phone = await signUpPhone();
    phone.controls.setOnline(false);
    await phone.consent.withdraw();

    expect((await restartPhone(phone)).consent.state.getState()).toMatchObject({
      consent: { storeHealthData: false },
      isWithdrawalPending: true,
    });
  });

  it('completes on reconnection without uploading the queued writes', async () => {
    const phone = await signUpWithSpotCheck();
    phone.controls.setOnline(false);
    await saveSpotCheck(phone, 65);
    await phone.consent.withdraw();
    const requests = interceptRequests();

    await reconnectPhone(phone);

    expect(phone.consent.state.getState().isWithdrawalPending).toBe(false);
    expect(requests.filter(({ url }) => url.includes(':commit'))).toEqual([]);
  });

  it('is not undone by a consent read that was in flight', async () => {
    const phone = await signUpPhone();
    interceptRequests(async (_request, sendRequest) => {
      const response = await sendRequest();
      phone.controls.setOnline(false);
      await phone.consent.withdraw();
      return response;
    });

    await phone.consent.refresh();

    expect(phone.consent.state.getState().consent.storeHealthData).toBe(false);
  });

  it('succeeds on a phone whose storage is full', async () => {
    const phone = await signUpWithSpotCheck();
    jest
      .spyOn(phone.platform.keyValueStore, 'setItem')
      .mockRejectedValueOnce(new Error('database or disk is full'));

    await withdrawConsent(phone);

    expect(await listAccountPaths(phone)).toEqual(['consent/current']);
  });

  it('ignores a repeated request that arrives after a new grant', async () => {
    const phone = await signUpPhone();
    await phone.profile.update({ weightKg: 70 });
    await withdrawConsent(phone);
    await grantConsent(phone);

    await httpsCallable(phone.firebase.functions, 'withdrawConsent')({ consentVersion: 0 });

    expect(await listAccountPaths(phone)).toContain('profile/current');
  });

  it('sends an offline withdrawal of aiInsights on reconnection', async () => {
    const phone = await signUpPhone({ storeHealthData: true, aiInsights: true });
    phone.controls.setOnline(false);
    await phone.consent.save(STORAGE_CONSENT);

    await reconnectPhone(phone);

    expect(await readUserDocument(phone.user.id, 'consent/current')).toMatchObject(STORAGE_CONSENT);
  });
});

describe('a second phone', () => {
  /** The second phone is offline and has a queued spot check. */
  async function withdrawOnFirstPhone() {
    const first = await signUpWithSpotCheck();
    const second = await signInOtherPhone(first);
    await second.profile.update({ weightKg: 70 });
    await second.accountSync.syncDueChanges();
    await first.accountSync.syncNow();
    second.controls.setOnline(false);
    await saveSpotCheck(second, 72);
    await withdrawConsent(first);
    return [first, second];
  }

  it('deletes its copy', async () => {
    const [, second] = await withdrawOnFirstPhone();

    await reconnectPhone(second);

    expect(await listStoredKeys(second, '/health/')).toEqual([]);
  });

  it('deletes its copy even if consent was granted again', async () => {
    const [first, second] = await withdrawOnFirstPhone();
    await grantConsent(first);

    await reconnectPhone(second);

    expect(await listSpotCheckValues(second)).toEqual([]);
  });

  it('does not upload its queue under the new grant', async () => {
    const [first, second] = await withdrawOnFirstPhone();
    await grantConsent(first);

    await reconnectPhone(second);

    expect(await listAccountPaths(first)).toEqual([
      'consent/current',
      'profile/current',
      'revisions/current',
    ]);
  });

  it('does not grant storage again by turning aiInsights on', async () => {
    const [first, second] = await withdrawOnFirstPhone();
    second.controls.setOnline(true);

    await expect(
      second.consent.save({ storeHealthData: true, aiInsights: true }),
    ).rejects.toThrow();

    expect(await readUserDocument(first.user.id, 'consent/current')).toMatchObject(NO_CONSENT);
  });

  it('does not undo an edit that was made without consent', async () => {
    const [first, second] = await withdrawOnFirstPhone();
    await first.profile.update({ weightKg: 71 });
    await reconnectPhone(second);

    await grantConsent(second);
    await first.accountSync.syncNow();

    expect(await first.profile.read()).toMatchObject({ weightKg: 71 });
  });

  it('does not restore a record that was deleted without consent', async () => {
    const [first, second] = await withdrawOnFirstPhone();
    await first.store.getRepository(profileCollection).remove('current');
    await reconnectPhone(second);

    await grantConsent(second);
    await first.accountSync.syncNow();

    expect(await first.store.getRepository(profileCollection).list()).toEqual([]);
  });
});

it('writes the selected language to the user document', async () => {
  const phone = await signUpPhone(NO_CONSENT);
  const commit = Promise.withResolvers();
  interceptRequests(({ url }, sendRequest) =>
    url.includes(':commit') ? sendRequest().finally(commit.resolve) : sendRequest(),
  );

  await phone.language.setLocale('es');

  await commit.promise;
  expect((await listUserDocuments(phone.user.id))[0].data.locale).toBe('es');
});
