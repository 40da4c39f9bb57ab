/** @file Stores one collection's records in shards by id prefix. Callers serialize the writes. */

import isEqual from 'fast-deep-equal';

import type { Collection, StoredRecord } from './collection';
import type { JsonStore, ReadOptions } from './jsonStore';
import { createShardIndex, selectRange } from './shardIndex';

/** `from` and `to` are inclusive id prefixes, such as dates. */
export type ListOptions = ReadOptions & {
  from?: string;
  to?: string;
  /** An exclusive lower bound, for paging. */
  afterId?: string;
  order?: 'ascending' | 'descending';
  limit?: number;
};

/** `getNext` returns null to delete the record. */
export type Mutation<Row> = { id: string; getNext: (stored: Row | null) => Row | null };

export type RecordChange<Row> = { id: string; previous: Row | null; next: Row | null };

export type Table<Row extends StoredRecord> = {
  get: (id: string) => Promise<Row | null>;
  list: (options?: ListOptions) => Promise<Row[]>;
  /** Resolves to whether a record changed. If none did, `beforeWrite` is not called. */
  mutateShard: (
    shardKey: string,
    mutations: readonly Mutation<Row>[],
    beforeWrite?: (changes: RecordChange<Row>[]) => Promise<void>,
  ) => Promise<boolean>;
};

export function createTable<Row extends StoredRecord>(
  { name, schema, getShardKey }: Collection<Row>,
  jsonStore: JsonStore,
): Table<Row> {
  const index = createShardIndex(jsonStore, name);
  const getStorageKey = (shardKey: string): string => `${name}/shard/${shardKey}`;
  const readShard = (shardKey: string, options?: ReadOptions): Promise<readonly Row[]> =>
    jsonStore.readArray(getStorageKey(shardKey), schema, options);

  return {
    get: async (id) =>
      (await readShard(getShardKey(id))).find((record) => record.id === id) ?? null,

    async list({
      from = '',
      to = '',
      afterId = '',
      order = 'ascending',
      limit = Infinity,
      ...readOptions
    } = {}) {
      const range = { from: afterId > from ? afterId : from, to, order };
      const records: Row[] = [];
      for (const pageKey of await index.listPageKeys(range)) {
        for (const shardKey of await index.listShardKeys(pageKey, range)) {
          const shard = (await readShard(shardKey, readOptions)).filter(({ id }) => id > afterId);
          records.push(...selectRange(shard, ({ id }) => id, range));
          if (records.length >= limit) return records.slice(0, limit);
        }
      }
      return records;
    },

    async mutateShard(shardKey, mutations, beforeWrite) {
      const storedById = new Map((await readShard(shardKey)).map((record) => [record.id, record]));
      const recordsById = new Map(storedById);
      for (const { id, getNext } of mutations) {
        const next = getNext(recordsById.get(id) ?? null);
        if (next) recordsById.set(id, schema.parse(next));
        else recordsById.delete(id);
      }
      const changes = [...new Set(mutations.map(({ id }) => id))]
        .map((id) => ({
          id,
          previous: storedById.get(id) ?? null,
          next: recordsById.get(id) ?? null,
        }))
        .filter(({ previous, next }) => !isEqual(previous, next));
      if (changes.length === 0) return false;

      await beforeWrite?.(changes);
      if (recordsById.size === 0) {
        await jsonStore.remove(getStorageKey(shardKey));
        await index.remove(shardKey);
      } else {
        if (storedById.size === 0) await index.add(shardKey);
        const records = [...recordsById.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
        await jsonStore.write(getStorageKey(shardKey), records);
      }
      return true;
    },
  };
}
