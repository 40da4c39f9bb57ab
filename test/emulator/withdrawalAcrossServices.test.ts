import { seedWearer } from '../../dev/seed/seedWearer';
import { UPLOADED_COLLECTIONS } from '../../src/data/account/uploadedCollections';
import { cycleEntryCollection } from '../../src/data/cycle/cycleRepository';
import { MS_PER_DAY } from '../../src/domain/time/units';
import {
  listAccountPaths,
  listStoredKeys,
  NOW,
  signInOtherPhone,
  signUpPhone,
  STORAGE_CONSENT,
} from '../support/accountPhones';

/** A paired ring, records of every feature, a health store export and a workout in progress. */
async function signUpActiveWearer() {
  const phone = await signUpPhone();
  await seedWearer(phone, phone.controls, { dayCount: 5 });
  await phone.reminders.requestPermission();
  await phone.healthStore.enableType('sleep');
  await phone.healthExport.exportNow();
  await phone.accountSync.syncNow();
  await phone.workout.begin('strength');
  return phone;
}

async function withdrawConsent({ consent, accountSync }) {
  await consent.withdraw();
  await accountSync.syncNow();
}

async function listHealthCollectionsInAccount(phone) {
  const paths = await listAccountPaths(phone);
  return UPLOADED_COLLECTIONS.filter(({ collection }) => collection.requiresConsent)
    .map(({ collection }) => collection.name)
    .filter((name) => paths.some((path) => path.startsWith(`${name}/`)));
}

describe('withdrawal', () => {
  it('leaves no health data on disk after the next ring sync', async () => {
    const phone = await signUpActiveWearer();

    await withdrawConsent(phone);
    await phone.ring.sync();

    expect(await listStoredKeys(phone, '/health/')).toEqual([]);
  });

  it('keeps the cycle entries', async () => {
    const phone = await signUpPhone();
    await phone.cycle.saveEntry({ id: '2027-01-05', flow: 'light', symptoms: [] });

    await withdrawConsent(phone);

    expect(await phone.store.getRepository(cycleEntryCollection).list()).toHaveLength(1);
  });

  it('dismisses a notification that shows a reading', async () => {
    const phone = await signUpPhone();
    await phone.reminders.requestPermission();
    const alert = { kind: 'high', meanBpm: 130, thresholdBpm: 120 };
    await phone.reminders.notify({ kind: 'heartRate', alert });

    await withdrawConsent(phone);

    expect(await phone.platform.push.listDisplayedIds()).toEqual([]);
  });
});

describe('a new grant', () => {
  it("restores nothing from the services' memory or the ring's buffer", async () => {
    const phone = await signUpActiveWearer();
    await withdrawConsent(phone);
    // The ring records nothing new while the clock is frozen.
    jest.spyOn(phone.controls.clock, 'getNow').mockReturnValue(phone.controls.clock.getNow());

    await phone.consent.save(STORAGE_CONSENT);
    await phone.ring.sync();
    await phone.accountSync.syncNow();

    expect(await listHealthCollectionsInAccount(phone)).toEqual([]);
  });

  it('receives nothing from an import that a second phone began under the old grant', async () => {
    const first = await signUpPhone();
    const second = await signInOtherPhone(first);
    await withdrawConsent(first);
    await first.consent.save(STORAGE_CONSENT);
    const { keyValueStore } = second.platform;
    const { setItem } = keyValueStore;
    jest.spyOn(keyValueStore, 'setItem').mockImplementation(async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve, 20));
      await setItem(key, value);
    });
    const samples = Array.from({ length: 60 }, (_, dayIndex) => ({
      type: 'hr',
      source: 'ring',
      ts: NOW - dayIndex * MS_PER_DAY,
      value: 60,
    }));

    await Promise.all([
      second.history.importRingHistory({ samples, sleepRecords: [] }),
      second.consent.sync(),
    ]);
    await second.accountSync.syncNow();

    expect(await listHealthCollectionsInAccount(second)).toEqual([]);
  });
});

describe.each([
  ['deletion', ({ accountDeletion }) => accountDeletion.deleteAccount()],
  ['sign-out', ({ auth }) => auth.signOut()],
])('%s', (_name, endSession) => {
  async function endActiveSession() {
    const phone = await signUpActiveWearer();
    await endSession(phone);
    await phone.services.resolveSession();
    return phone;
  }

  it('cancels every notification', async () => {
    const { platform } = await endActiveSession();

    expect(await platform.push.listPendingIds()).toEqual([]);
  });

  it('is followed by no storage write', async () => {
    const { platform, controls } = await endActiveSession();
    const setItem = jest.spyOn(platform.keyValueStore, 'setItem');

    controls.setForeground(false);
    controls.setForeground(true);
    await controls.clock.advance(MS_PER_DAY);

    expect(setItem).not.toHaveBeenCalled();
  });
});

it('leaves no key of any feature after a deletion', async () => {
  const phone = await signUpActiveWearer();

  await phone.accountDeletion.deleteAccount();
  await phone.services.resolveSession();

  expect(await listStoredKeys(phone, phone.user.id)).toEqual([]);
});
