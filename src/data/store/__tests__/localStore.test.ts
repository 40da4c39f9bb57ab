import { z } from 'zod';

import { getTrailingRange, listDates } from '../../../domain/time/localDate';
import { getMonthShardKey, getRecordShardKey } from '../collection';
import { createLocalStore } from '../localStore';
import { createMemoryKeyValueStore } from '../memoryKeyValueStore';

const collection = {
  name: 'scores',
  schema: z.object({ id: z.string(), score: z.number() }),
  requiresConsent: true,
  getShardKey: getMonthShardKey,
};
const JANUARY_KEY = 'user/a/health/scores/shard/2027-01';
const RECORD = { id: '2027-01-05', score: 80 };

async function openStore({
  userId = 'a',
  hasConsent = true,
  keyValueStore = createMemoryKeyValueStore(),
} = {}) {
  const store = createLocalStore(userId, { keyValueStore, logError: jest.fn() });
  await store.setHealthStorageEnabled(hasConsent);
  return { store, keyValueStore, repository: store.getRepository(collection) };
}

async function listIds(ids, options) {
  const { repository } = await openStore();
  await repository.put(ids.map((id) => ({ id, score: 1 })));
  return (await repository.list(options)).map(({ id }) => id);
}

describe('consent gate', () => {
  it('keeps a record across a restart with consent', async () => {
    const { repository, keyValueStore } = await openStore();
    await repository.put([RECORD]);

    const restarted = await openStore({ keyValueStore });

    expect(await restarted.repository.list()).toEqual([RECORD]);
  });

  it('holds a record in memory only without consent', async () => {
    const { repository, keyValueStore } = await openStore({ hasConsent: false });

    await repository.put([RECORD]);

    expect(await repository.get(RECORD.id)).toEqual(RECORD);
    expect(await keyValueStore.getAllKeys()).toEqual([]);
  });

  it('deletes only the data that requires consent', async () => {
    const { store, repository, keyValueStore } = await openStore();
    await repository.put([RECORD]);
    await store.getValue({ name: 'goal', schema: z.number(), requiresConsent: false }).write(1);

    await store.deleteHealthData();

    expect(await keyValueStore.getAllKeys()).toEqual(['user/a/general/goal']);
  });

  it("keeps another user's records when all data is deleted", async () => {
    const { store, keyValueStore } = await openStore();
    const other = await openStore({ userId: 'ab', keyValueStore });
    await other.repository.put([RECORD]);

    await store.deleteAllData();

    expect(await other.repository.list()).toEqual([RECORD]);
  });

  it("hides one user's records from another user", async () => {
    const { repository, keyValueStore } = await openStore();
    await repository.put([RECORD]);

    const other = await openStore({ userId: 'b', keyValueStore });

    expect(await other.repository.list()).toEqual([]);
  });
});

describe('list', () => {
  const ids = ['2027-02-02_a', '2026-12-31_a', '2027-01-15_a', '2027-02-01_a'];

  it('includes the ids that start with either bound', async () => {
    expect(await listIds(ids, { from: '2027-01-15', to: '2027-02-01' })).toEqual([
      '2027-01-15_a',
      '2027-02-01_a',
    ]);
  });

  it('returns the newest records up to the limit', async () => {
    expect(await listIds(ids, { order: 'descending', limit: 1 })).toEqual(['2027-02-02_a']);
  });

  it('continues after afterId', async () => {
    expect(await listIds(ids, { afterId: '2027-01-15_a', limit: 1 })).toEqual(['2027-02-01_a']);
  });

  it('reads under 2 KB for the newest of ten years of record shards', async () => {
    const { store, keyValueStore } = await openStore();
    const repository = store.getRepository({ ...collection, getShardKey: getRecordShardKey });
    const dates = listDates(getTrailingRange('2027-01-31', 3650));
    await repository.put(dates.map((id) => ({ id, score: 1 })));
    const getItem = jest.spyOn(keyValueStore, 'getItem');

    await repository.list({ order: 'descending', limit: 1 });

    const texts = await Promise.all(getItem.mock.results.map(({ value }) => value));
    expect(texts.join('').length).toBeLessThan(2048);
  });
});

describe('late writes', () => {
  it('keeps a write after a withdrawal off the disk', async () => {
    const { store, repository, keyValueStore } = await openStore();

    await Promise.all([
      repository.put([RECORD, { id: '2027-02-05', score: 70 }]),
      store.setHealthStorageEnabled(false),
      store.deleteHealthData(),
    ]);

    expect(await keyValueStore.getAllKeys()).toEqual([]);
  });

  it('keeps a write after the deletion of all data off the disk', async () => {
    const { store, repository, keyValueStore } = await openStore();
    await store.deleteAllData();

    await store.setHealthStorageEnabled(true);
    await repository.put([RECORD]);

    expect(await keyValueStore.getAllKeys()).toEqual([]);
  });

  it('rejects a write after close', async () => {
    const { store, repository } = await openStore();

    await store.close();

    await expect(repository.put([RECORD])).rejects.toThrow('name=scores written after close');
  });

  it('rejects a download that started under an earlier grant', async () => {
    const { store } = await openStore();
    const replica = store.getReplica();

    await store.setHealthStorageEnabled(false);
    await store.setHealthStorageEnabled(true);

    await expect(replica.runExclusive(jest.fn())).rejects.toThrow('the replica is closed');
  });
});

describe('writes', () => {
  it('leaves no key after the last record is removed', async () => {
    const { repository, keyValueStore } = await openStore();
    await repository.put([RECORD]);

    await repository.remove(RECORD.id);

    expect(await keyValueStore.getAllKeys()).toEqual([]);
  });

  it('reports no change for an identical record', async () => {
    const { store, repository } = await openStore();
    const listener = jest.fn();
    store.onChange(listener);

    await repository.put([RECORD]);
    await repository.put([{ ...RECORD }]);

    expect(listener.mock.calls).toEqual([['scores', '2027-01']]);
  });

  it('applies concurrent updates in sequence', async () => {
    const { repository } = await openStore();
    const incrementScore = () =>
      repository.update(RECORD.id, (stored) => ({ ...RECORD, score: (stored?.score ?? 0) + 1 }));

    await Promise.all([incrementScore(), incrementScore()]);

    expect((await repository.get(RECORD.id)).score).toBe(2);
  });

  it('rejects a record that could not be read back', async () => {
    const { repository } = await openStore();

    await expect(repository.put([{ ...RECORD, score: NaN }])).rejects.toThrow('score');
  });
});

describe('unreadable values', () => {
  it('quarantines invalid JSON before overwriting it', async () => {
    const { repository, keyValueStore } = await openStore();
    await keyValueStore.setItem(JANUARY_KEY, '{"version":1,"da');

    await repository.put([RECORD]);

    expect(await keyValueStore.getItem('user/a/health/unreadable/scores/shard/2027-01')).toBe(
      '{"version":1,"da',
    );
  });

  it('returns the valid records of a shard that holds an invalid one', async () => {
    const { repository, keyValueStore } = await openStore();
    await keyValueStore.setItem(
      JANUARY_KEY,
      JSON.stringify({ version: 1, data: [{ id: 5 }, RECORD] }),
    );

    expect(await repository.get(RECORD.id)).toEqual(RECORD);
  });
});
