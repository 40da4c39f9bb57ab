/** @file Reads and writes one collection's records in the storage that the consent selects. */

import { group } from 'd3-array';

import type { Collection, StoredRecord } from './collection';
import type { JsonStore } from './jsonStore';
import type { StoreObserver } from './replica';
import { createTable, type ListOptions, type Mutation, type Table } from './table';

export type Repository<Row extends StoredRecord> = {
  get: (id: string) => Promise<Row | null>;
  /** Returns records in id order and reads only the shards that `options` covers. */
  list: (options?: ListOptions) => Promise<Row[]>;
  /** An idempotent upsert: an unchanged record causes no write. */
  put: (records: readonly Row[]) => Promise<void>;
  /** Reads and replaces one record with no other write in between. */
  update: (id: string, getNext: (stored: Row | null) => Row) => Promise<void>;
  /** In an uploaded collection this is final: the account never accepts `id` again. */
  remove: (id: string) => Promise<void>;
};

/** How a repository reaches the storage that the current consent selects. */
export type StorageAccess = {
  getJsonStore: () => JsonStore;
  getObserver: () => StoreObserver | null;
  /** Runs `operation` exclusively. It resolves to whether it changed anything. */
  runWrite: (operation: () => Promise<boolean>, shardKey?: string) => Promise<void>;
};

export function createRepository<Row extends StoredRecord>(
  collection: Collection<Row>,
  { getJsonStore, getObserver, runWrite }: StorageAccess,
): Repository<Row> {
  const { name, getShardKey } = collection;
  const getTable = (): Table<Row> => createTable(collection, getJsonStore());

  async function applyMutations(mutations: Mutation<Row>[]): Promise<void> {
    for (const [shardKey, shardMutations] of group(mutations, ({ id }) => getShardKey(id))) {
      await runWrite(
        () =>
          getTable().mutateShard(shardKey, shardMutations, async (changes) => {
            await getObserver()?.beforeWrite(name, changes, getJsonStore());
          }),
        shardKey,
      );
    }
  }

  return {
    async get(id) {
      const record = await getTable().get(id);
      if (!record) getObserver()?.onMissingRecord(name, id);
      return record;
    },

    list: (options) => getTable().list(options),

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
