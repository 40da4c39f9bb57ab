import { dailySummaryCollection } from '../../src/data/collections/dailySummaries';
import { sleepSessionCollection } from '../../src/data/collections/sleepSessions';
import { spotCheckCollection } from '../../src/data/collections/spotChecks';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/time/units';
import summary from '../rules/fixtures/dailySummaries.json';
import sleep from '../rules/fixtures/sleepSessions.json';
import {
  interceptRequests,
  listAccountPaths,
  listSpotCheckValues,
  NOW,
  reconnectPhone,
  restartPhone,
  saveSpotCheck,
  signUpPhone,
  waitForState,
} from '../support/accountPhones';
import { readUserDocument } from '../support/firestore';

const RING_SAMPLE = { type: 'hr', source: 'ring', ts: NOW, value: 61 };

function isCommit({ url }) {
  return url.includes(':commit');
}

function listWrittenCollections(requests) {
  return requests
    .filter(isCommit)
    .flatMap(({ body }) => JSON.parse(body).writes)
    .map(({ update }) => update.name.split('/').at(-2));
}

function waitForEmptyQueue({ accountSync }) {
  return waitForState(accountSync.state, ({ pendingUploadCount }) => pendingUploadCount === 0);
}

function readProfile({ user }) {
  return readUserDocument(user.id, 'profile/current');
}

describe('timing', () => {
  it("uploads the wearer's edit at once", async () => {
    const phone = await signUpPhone();

    await phone.profile.update({ weightKg: 70 });

    await waitForEmptyQueue(phone);
    expect(await readProfile(phone)).toMatchObject({ weightKg: 70 });
  });

  it('holds ring samples back for an hour', async () => {
    const phone = await signUpPhone();
    await phone.samples.put([RING_SAMPLE]);

    await phone.controls.clock.advance(55 * MS_PER_MINUTE);
    await phone.accountSync.syncDueChanges();

    expect(await listAccountPaths(phone)).toEqual(['consent/current']);
  });

  it('uploads ring samples after an hour', async () => {
    const phone = await signUpPhone();
    await phone.samples.put([RING_SAMPLE]);

    await phone.controls.clock.advance(60 * MS_PER_MINUTE);

    await waitForEmptyQueue(phone);
    expect(await readUserDocument(phone.user.id, 'samples/2027-01-08')).toMatchObject({
      series: { hr_ring: { 30600: 61 } },
    });
  });
});

describe('offline', () => {
  it('sends no request', async () => {
    const phone = await signUpPhone();
    phone.controls.setOnline(false);
    const requests = interceptRequests();

    await saveSpotCheck(phone, 64);
    await phone.accountSync.syncDueChanges();

    expect(requests).toEqual([]);
  });

  it('uploads after a restart what was queued before it', async () => {
    const phone = await signUpPhone();
    phone.controls.setOnline(false);
    await phone.profile.update({ weightKg: 70 });

    await reconnectPhone(await restartPhone(phone));

    expect(await readProfile(phone)).toMatchObject({ weightKg: 70 });
  });

  it('writes each record once, in the order of its last edit', async () => {
    const phone = await signUpPhone();
    phone.controls.setOnline(false);
    await phone.profile.update({ weightKg: 70 });
    await saveSpotCheck(phone, 64);
    await phone.profile.update({ weightKg: 71 });
    const requests = interceptRequests();

    await reconnectPhone(phone);

    expect(listWrittenCollections(requests)).toEqual([
      'samples',
      'spotChecks',
      'profile',
      'revisions',
    ]);
  });
});

describe('network failures', () => {
  it('retries after a backoff of 5 seconds', async () => {
    const phone = await signUpPhone();
    interceptRequests(() => Promise.reject(new TypeError('fetch failed')));
    await phone.profile.update({ weightKg: 70 });
    await waitForState(phone.accountSync.state, ({ isUnreachable }) => isUnreachable);
    interceptRequests();

    await phone.controls.clock.advance(5000);

    await waitForEmptyQueue(phone);
    expect(await readProfile(phone)).toMatchObject({ weightKg: 70 });
  });

  it('times out a stalled commit after 30 seconds', async () => {
    const phone = await signUpPhone();
    await phone.samples.put([RING_SAMPLE]);
    interceptRequests(async (request, sendRequest) => {
      if (!isCommit(request)) return sendRequest();
      await phone.controls.clock.advance(30_000);
      return Promise.withResolvers().promise;
    });

    await expect(phone.accountSync.syncNow()).rejects.toThrow('timeoutMs=30000');
  });

  async function dropCommitResponse() {
    const phone = await signUpPhone();
    await phone.samples.put([RING_SAMPLE]);
    const requests = interceptRequests(async (request, sendRequest) => {
      const response = await sendRequest();
      return isCommit(request) ? Promise.reject(new TypeError('fetch failed')) : response;
    });
    await expect(phone.accountSync.syncNow()).rejects.toThrow();
    return { phone, requests };
  }

  it('logs an upload whose response was lost', async () => {
    const { phone } = await dropCommitResponse();

    expect((await phone.uploadLog.list())[0]).toMatchObject({ kind: 'samples', count: 1 });
  });

  it('does not repeat a commit whose response was lost', async () => {
    const { phone, requests } = await dropCommitResponse();

    await phone.accountSync.syncNow();

    expect(listWrittenCollections(requests)).toEqual(['samples', 'revisions']);
  });
});

describe('a refused write', () => {
  async function uploadOversizedSleep() {
    const phone = await signUpPhone();
    const oversizedSleep = { ...sleep, stages: Array(1501).fill(sleep.stages[0]) };
    await phone.samples.put([RING_SAMPLE]);
    await phone.store.getRepository(sleepSessionCollection).put([oversizedSleep]);
    await phone.store.getRepository(dailySummaryCollection).put([summary]);
    await phone.accountSync.syncNow();
    return phone;
  }

  it('does not take the valid writes of its batch with it', async () => {
    expect(await listAccountPaths(await uploadOversizedSleep())).toEqual([
      'consent/current',
      'dailySummaries/2027-01-08',
      'revisions/current',
      'samples/2027-01-08',
    ]);
  });

  it('is not sent again', async () => {
    const phone = await uploadOversizedSleep();
    const requests = interceptRequests();

    await phone.accountSync.syncNow();

    expect(listWrittenCollections(requests)).toEqual([]);
  });

  it('is still reported after a restart', async () => {
    const phone = await restartPhone(await uploadOversizedSleep());

    expect(phone.accountSync.state.getState().refusedWriteCount).toBe(1);
  });

  it('is not reported again once dismissed', async () => {
    const phone = await uploadOversizedSleep();

    await phone.accountSync.dismissRefusedWrites();

    expect((await restartPhone(phone)).accountSync.state.getState().refusedWriteCount).toBe(0);
  });
});

describe('full storage', () => {
  /** Saves a spot check of 65 while the writes to the keys that contain `keyPart` fail. */
  async function failToSaveSpotCheck(keyPart) {
    const phone = await signUpPhone();
    await saveSpotCheck(phone, 64);
    await phone.accountSync.syncDueChanges();
    const { keyValueStore } = phone.platform;
    const { setItem } = keyValueStore;
    const spy = jest.spyOn(keyValueStore, 'setItem').mockImplementation(async (key, value) => {
      if (key.includes(keyPart)) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      await setItem(key, value);
    });
    phone.controls.setOnline(false);
    await expect(saveSpotCheck(phone, 65)).rejects.toThrow('disk is full');
    spy.mockRestore();
    return phone;
  }

  it('is reported', async () => {
    const phone = await failToSaveSpotCheck('spotChecks/shard');

    expect(phone.accountSync.state.getState().isStorageFull).toBe(true);
  });

  it('is no longer reported after a successful retry', async () => {
    const phone = await failToSaveSpotCheck('spotChecks/shard');

    await saveSpotCheck(phone, 65);

    expect(phone.accountSync.state.getState().isStorageFull).toBe(false);
  });

  it('stores no record whose queue entry failed', async () => {
    expect(await listSpotCheckValues(await failToSaveSpotCheck('writeQueue'))).toEqual([64]);
  });

  it('uploads no tombstone for a record that was queued and not stored', async () => {
    const phone = await failToSaveSpotCheck('spotChecks/shard');

    await reconnectPhone(phone);

    expect(await readUserDocument(phone.user.id, 'spotChecks/2027-01-08T08:31:05.000Z')).toBeNull();
  });
});

it('sends 19 sample days in one commit', async () => {
  const phone = await signUpPhone();
  const ages = [...Array(19).keys()];
  await phone.samples.put(ages.map((age) => ({ ...RING_SAMPLE, ts: NOW - age * MS_PER_DAY })));
  const requests = interceptRequests();

  await phone.accountSync.syncNow();

  expect(requests.filter(isCommit)).toHaveLength(1);
});

it('replaces a deleted record with a tombstone without content', async () => {
  const phone = await signUpPhone();
  const { id } = await saveSpotCheck(phone, 64);
  await phone.accountSync.syncNow();

  await phone.store.getRepository(spotCheckCollection).remove(id);
  await phone.accountSync.syncNow();

  expect(await readUserDocument(phone.user.id, `spotChecks/${id}`)).toEqual({
    id,
    isDeleted: true,
    consentVersion: 0,
    editedAt: expect.any(Number),
    updatedAt: expect.any(String),
  });
});

it('logs each upload by kind and count', async () => {
  const phone = await signUpPhone();
  phone.controls.setOnline(false);
  await saveSpotCheck(phone, 64);
  await saveSpotCheck(phone, 65);

  await reconnectPhone(phone);

  expect(await phone.uploadLog.list()).toMatchObject([
    { kind: 'samples', count: 1 },
    { kind: 'spotChecks', count: 2 },
    { kind: 'consent', count: 1 },
    { kind: 'account', count: 1 },
  ]);
});
