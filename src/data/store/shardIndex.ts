/** @file The sorted shard keys of a collection, in pages so that a read does not grow with history. */

import { z } from 'zod';

import type { JsonStore } from './jsonStore';

export type KeyRange = { from: string; to: string; order: 'ascending' | 'descending' };

export type ShardIndex = {
  listPageKeys: (range: KeyRange) => Promise<string[]>;
  listShardKeys: (pageKey: string, range: KeyRange) => Promise<string[]>;
  add: (shardKey: string) => Promise<void>;
  remove: (shardKey: string) => Promise<void>;
};

const keySchema = z.string();

/** A year of month shards, or a month of record shards. */
function getPageKey(shardKey: string): string {
  return shardKey.slice(0, shardKey.length > 'YYYY-MM'.length ? 'YYYY-MM'.length : 'YYYY'.length);
}

/** Keeps the `items` whose key is a prefix of an id in the range. `items` must be sorted by key. */
export function selectRange<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  { from, to, order }: KeyRange,
): Item[] {
  const selectedItems = items.filter((item) => {
    const key = getKey(item);
    return key >= from.slice(0, key.length) && key.slice(0, to.length) <= to;
  });
  return order === 'ascending' ? selectedItems : selectedItems.reverse();
}

/** A parent is written before its child and removed after it: an absent child reads as empty. */
export function createShardIndex(jsonStore: JsonStore, collectionName: string): ShardIndex {
  const rootKey = `${collectionName}/index`;
  const getStorageKey = (pageKey: string): string => `${rootKey}/${pageKey}`;

  async function listKeys(storageKey: string, range: KeyRange): Promise<string[]> {
    return selectRange(await jsonStore.readArray(storageKey, keySchema), String, range);
  }

  async function addKey(storageKey: string, key: string): Promise<void> {
    const keys = await jsonStore.readArray(storageKey, keySchema);
    if (!keys.includes(key)) await jsonStore.write(storageKey, [...keys, key].sort());
  }

  /** Returns the number of remaining keys. */
  async function removeKey(storageKey: string, key: string): Promise<number> {
    const keys = await jsonStore.readArray(storageKey, keySchema);
    const remainingKeys = keys.filter((other) => other !== key);
    if (remainingKeys.length > 0) await jsonStore.write(storageKey, remainingKeys);
    else await jsonStore.remove(storageKey);
    return remainingKeys.length;
  }

  return {
    listPageKeys: (range) => listKeys(rootKey, range),

    listShardKeys: (pageKey, range) => listKeys(getStorageKey(pageKey), range),

    async add(shardKey) {
      const pageKey = getPageKey(shardKey);
      await addKey(rootKey, pageKey);
      await addKey(getStorageKey(pageKey), shardKey);
    },

    async remove(shardKey) {
      const pageKey = getPageKey(shardKey);
      const remainingCount = await removeKey(getStorageKey(pageKey), shardKey);
      if (remainingCount === 0) await removeKey(rootKey, pageKey);
    },
  };
}
