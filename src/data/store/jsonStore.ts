/** @file Versioned, schema-checked JSON values under one key prefix. */

import { z } from 'zod';

import type { KeyValueStore } from '../../platform/KeyValueStore';
import type { LogError } from '../../platform/Platform';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

/** Set `shouldBypassCache` to read a whole history, which would replace every cached value. */
export type ReadOptions = { shouldBypassCache?: boolean };

export type JsonStore = {
  /** Returns null when the value is absent or unreadable. */
  read: <Value>(key: string, schema: z.ZodType<Value>) => Promise<Value | null>;
  /** Returns the readable items of a stored array. */
  readArray: <Item>(
    key: string,
    itemSchema: z.ZodType<Item>,
    options?: ReadOptions,
  ) => Promise<readonly Item[]>;
  write: (key: string, data: unknown) => Promise<void>;
  remove: (key: string) => Promise<void>;
  /** Removes `key`, the keys under `key/`, and their quarantined copies. */
  removeTree: (key: string) => Promise<void>;
  clear: () => Promise<void>;
};

function parseEnvelope(text: string): unknown {
  try {
    return envelopeSchema.parse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

export function createJsonStore(
  keyValueStore: KeyValueStore,
  prefix: string,
  logError: LogError,
): JsonStore {
  /** Copies `text` to a second key, so that the next write to `key` does not destroy it. */
  async function quarantineValue(key: string, text: string): Promise<void> {
    logError('read stored value', new SyntaxError(`key=${key} does not match its schema`));
    await keyValueStore.setItem(`${prefix}unreadable/${key}`, text);
  }

  async function removeDirectories(directories: string[]): Promise<void> {
    const keys = (await keyValueStore.getAllKeys()).filter((key) =>
      directories.some((directory) => `${key}/`.startsWith(directory)),
    );
    if (keys.length > 0) await keyValueStore.multiRemove(keys);
  }

  return {
    async read(key, schema) {
      const text = await keyValueStore.getItem(prefix + key);
      if (text === null) return null;
      const result = schema.safeParse(parseEnvelope(text));
      if (result.success) return result.data;
      await quarantineValue(key, text);
      return null;
    },

    async readArray(key, itemSchema) {
      const text = await keyValueStore.getItem(prefix + key);
      if (text === null) return [];
      const data = parseEnvelope(text);
      const results = Array.isArray(data) ? data.map((item) => itemSchema.safeParse(item)) : null;
      if (!results?.every((result) => result.success)) await quarantineValue(key, text);
      return (results ?? []).filter((result) => result.success).map((result) => result.data);
    },

    write: (key, data) =>
      keyValueStore.setItem(prefix + key, JSON.stringify({ version: FORMAT_VERSION, data })),

    remove: (key) => keyValueStore.removeItem(prefix + key),

    removeTree: (key) => removeDirectories([`${prefix}${key}/`, `${prefix}unreadable/${key}/`]),

    clear: () => removeDirectories([prefix]),
  };
}
