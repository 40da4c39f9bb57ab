/** @file A key-value store that lasts as long as the process. */

import type { KeyValueStore } from '../../platform/KeyValueStore';

export function createMemoryKeyValueStore(): KeyValueStore {
  const valuesByKey = new Map<string, string>();

  function removeKeys(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => valuesByKey.delete(key));
    return Promise.resolve();
  }

  return {
    getItem: (key) => Promise.resolve(valuesByKey.get(key) ?? null),
    setItem(key, value) {
      valuesByKey.set(key, value);
      return Promise.resolve();
    },
    removeItem: (key) => removeKeys([key]),
    multiRemove: removeKeys,
    getAllKeys: () => Promise.resolve([...valuesByKey.keys()]),
  };
}
