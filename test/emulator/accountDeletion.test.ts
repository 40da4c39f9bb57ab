import { httpsCallable } from 'firebase/functions';

import {
  interceptRequests,
  listStoredKeys,
  restartPhone,
  saveSpotCheck,
  signInOtherPhone,
  signUpPhone,
  waitForState,
} from '../support/accountPhones';
import { hasAuthUser, listUserDocuments } from '../support/firestore';
import { startPhone } from '../support/phone';
import { pairRing } from '../support/ring';

async function signUpWithData() {
  const phone = await signUpPhone();
  await phone.profile.update({ weightKg: 70 });
  await saveSpotCheck(phone, 64);
  await phone.accountSync.syncDueChanges();
  return phone;
}

async function deleteAccountOffline(phone) {
  phone.controls.setOnline(false);
  await expect(phone.accountDeletion.deleteAccount()).rejects.toThrow('pending');
}

function waitForSignOut({ services }) {
  return waitForState(services.session, ({ userServices }) => userServices === null);
}

it('deletes every document and the auth user', async () => {
  const phone = await signUpWithData();

  await phone.accountDeletion.deleteAccount();

  expect(await listUserDocuments(phone.user.id)).toEqual([]);
  expect(await hasAuthUser(phone.user.id)).toBe(false);
});

it('leaves no key of the user on the phone', async () => {
  const phone = await signUpWithData();

  await phone.accountDeletion.deleteAccount();

  await waitForSignOut(phone);
  expect(await listStoredKeys(phone, phone.user.id)).toEqual([]);
});

it('unpairs the ring', async () => {
  const phone = await signUpPhone();
  await pairRing({ userServices: phone }, { shouldImport: false });

  await deleteAccountOffline(phone);

  expect(phone.ring.state.getState().connection).toBe('unpaired');
});

it('completes although a clean-up fails', async () => {
  const phone = await signUpPhone();
  jest.spyOn(phone.platform.fileSharing, 'deleteSharedFiles').mockRejectedValueOnce(new Error());

  await phone.accountDeletion.deleteAccount();

  expect(await hasAuthUser(phone.user.id)).toBe(false);
});

it('keeps only the pending marker on disk while offline, even after a late write', async () => {
  const phone = await signUpWithData();
  await deleteAccountOffline(phone);

  await phone.profile.update({ weightKg: 71 });

  expect(await listStoredKeys(phone, phone.user.id)).toEqual([`pendingDeletion/${phone.user.id}`]);
});

it('resumes after a restart', async () => {
  const phone = await signUpWithData();
  await deleteAccountOffline(phone);
  const restartedPhone = await restartPhone(phone);

  phone.controls.setOnline(true);

  await waitForSignOut(restartedPhone);
  expect(await listUserDocuments(phone.user.id)).toEqual([]);
});

it('signs out on a retry after a lost response', async () => {
  const phone = await signUpPhone();
  interceptRequests(async ({ url }, sendRequest) => {
    const response = await sendRequest();
    return url.includes('deleteAccount') ? Promise.reject(new TypeError('fetch failed')) : response;
  });
  await expect(phone.accountDeletion.deleteAccount()).rejects.toThrow('pending');
  interceptRequests();

  await phone.accountDeletion.deleteAccount();

  expect(phone.firebase.auth.currentUser).toBeNull();
});

describe('a second phone', () => {
  async function reconnectAfterDeletion() {
    const first = await signUpWithData();
    const second = await signInOtherPhone(first);
    second.controls.setOnline(false);
    await saveSpotCheck(second, 72);
    await first.accountDeletion.deleteAccount();
    second.controls.setOnline(true);
    await waitForSignOut(second);
    return second;
  }

  it('deletes its copy', async () => {
    const phone = await reconnectAfterDeletion();

    expect(await listStoredKeys(phone, phone.user.id)).toEqual([]);
  });

  it('restores no document from its queue', async () => {
    const phone = await reconnectAfterDeletion();

    expect(await listUserDocuments(phone.user.id)).toEqual([]);
  });
});

describe.each(['deleteAccount', 'withdrawConsent'])('%s', (functionName) => {
  it('rejects a signed-out caller', async () => {
    const { services } = await startPhone();

    await expect(httpsCallable(services.firebase.functions, functionName)()).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  it('rejects a request that names another user', async () => {
    const { firebase } = await signUpPhone();

    await expect(
      httpsCallable(firebase.functions, functionName)({ userId: 'previous-user' }),
    ).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });
});
