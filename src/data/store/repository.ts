/** @file Reads and writes one collection's records, which are sharded by id prefix. */

import { group } from 'd3-array';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { Collection, StoredRecord } from './collection';
import type { JsonStore } from './jsonStore';

/** `from` and `to` are inclusive id prefixes, such as dates. */
export type ListOptions = {
  from?: string;
  to?: string;
  order?: 'ascending' | 'descending';
  limit?: number;
};

export type Repository<Row extends StoredRecord> = {
  get: (id: string) => Promise<Row | null>;
  /** Returns records in id order and reads only the shards that `options` covers. */
  list: (options?: ListOptions) => Promise<Row[]>;
  /** An idempotent upsert: an unchanged record causes no write. */
  put: (records: readonly Row[]) => Promise<void>;
  /** Reads and replaces one record with no other write in between. */
  update: (id: string, getNext: (stored: Row | null) => Row) => Promise<void>;
  remove: (id: string) => Promise<void>;
};

/** How a repository reaches the storage that the current consent selects. */
export type StorageAccess = {
  getJsonStore: () => JsonStore;
  /** Runs `operation` exclusively. It resolves to whether it changed anything. */
  runWrite: (operation: () => Promise<boolean>) => Promise<void>;
};

/** `getNext` returns null to delete the record. */
type Mutation<Row> = { id: string; getNext: (stored: Row | null) => Row | null };

const shardKeySchema = z.string();

function isInRange(key: string, from: string, to: string): boolean {
  return key >= from.slice(0, key.length) && key.slice(0, to.length) <= to;
}

export function createRepository<Row extends StoredRecord>(
  collection: Collection<Row>,
  { getJsonStore, runWrite }: StorageAccess,
): Repository<Row> {
  const { name, schema, getShardKey } = collection;
  const indexKey = `${name}/index`;
  const getStorageKey = (shardKey: string): string => `${name}/shard/${shardKey}`;
  const readIndex = (): Promise<string[]> => getJsonStore().readArray(indexKey, shardKeySchema);
  const readShard = (shardKey: string): Promise<Row[]> =>
    getJsonStore().readArray(getStorageKey(shardKey), schema);

  /** The index is written before the shard: an indexed shard that is absent reads as empty. */
  async function addToIndex(shardKey: string): Promise<void> {
    const shardKeys = await readIndex();
    if (!shardKeys.includes(shardKey))
      await getJsonStore().write(indexKey, [...shardKeys, shardKey].sort());
  }

  async function mutateShard(shardKey: string, mutations: Mutation<Row>[]): Promise<boolean> {
    const storedRecords = await readShard(shardKey);
    const recordsById = new Map(storedRecords.map((record) => [record.id, record]));
    for (const { id, getNext } of mutations) {
      const next = getNext(recordsById.get(id) ?? null);
      if (next) recordsById.set(id, schema.parse(next));
      else recordsById.delete(id);
    }
    const records = [...recordsById.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
    if (isEqual(records, storedRecords)) return false;

    if (storedRecords.length === 0) await addToIndex(shardKey);
    await getJsonStore().write(getStorageKey(shardKey), records);
    return true;
  }

  async function applyMutations(mutations: Mutation<Row>[]): Promise<void> {
    for (const [shardKey, shardMutations] of group(mutations, ({ id }) => getShardKey(id))) {
      await runWrite(() => mutateShard(shardKey, shardMutations));
    }
  }

  return {
    get: async (id) =>
      (await readShard(getShardKey(id))).find((record) => record.id === id) ?? null,

    async list({ from = '', to = '', order = 'ascending', limit = Infinity } = {}) {
      const applyOrder = <Item>(items: Item[]): Item[] =>
        order === 'ascending' ? items : items.toReversed();
      const shardKeys = (await readIndex()).filter((shardKey) => isInRange(shardKey, from, to));
      const records: Row[] = [];
      for (const shardKey of applyOrder(shardKeys)) {
        if (records.length >= limit) break;
        records.push(
          ...applyOrder(await readShard(shardKey)).filter(({ id }) => isInRange(id, from, to)),
        );
      }
      return records.slice(0, limit);
    },

    put: (records) =>
      applyMutations(
        records.map((record) => ({
          id: record.id,
          getNext: (stored) =>
            stored && collection.merge ? collection.merge(stored, record) : record,
        })),
      ),

    update: (id, getNext) => applyMutations([{ id, getNext }]),

    remove: (id) => applyMutations([{ id, getNext: () => null }]),
  };
}
