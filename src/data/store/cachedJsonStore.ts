/** @file Keeps parsed values in memory, so that services and queries share one read of each key. */

import { lru } from 'tiny-lru';
import type { z } from 'zod';

import type { JsonStore } from './jsonStore';

/** The five tabs and a sync with health export use about 150 keys. */
export const MAX_CACHED_KEY_COUNT = 200;

type CacheEntry = { schema: z.ZodType; result: Promise<unknown> };

/** Every write must go through the returned store. Readers share values and must not mutate them. */
export function createCachedJsonStore(jsonStore: JsonStore): JsonStore {
  const cache = lru<CacheEntry>(MAX_CACHED_KEY_COUNT);

  function readCached<Value>(
    key: string,
    schema: z.ZodType,
    readStored: () => Promise<Value>,
  ): Promise<Value> {
    const entry = cache.get(key);
    if (entry?.schema === schema) return entry.result as Promise<Value>;
    const result = readStored();
    cache.set(key, { schema, result });
    result.catch(() => cache.delete(key));
    return result;
  }

  // Evicting after a write has settled also discards a read that overlapped it.
  return {
    read: (key, schema) => readCached(key, schema, () => jsonStore.read(key, schema)),
    readArray: (key, schema, options) =>
      options?.shouldBypassCache
        ? jsonStore.readArray(key, schema)
        : readCached(key, schema, () => jsonStore.readArray(key, schema)),
    write: (key, data) => jsonStore.write(key, data).finally(() => cache.delete(key)),
    remove: (key) => jsonStore.remove(key).finally(() => cache.delete(key)),
    removeTree: (key) => jsonStore.removeTree(key).finally(() => cache.clear()),
    clear: () => jsonStore.clear().finally(() => cache.clear()),
  };
}
