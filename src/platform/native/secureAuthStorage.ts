/** @file Stores Firebase's auth session in expo-secure-store. */

import { Mutex } from 'async-mutex';
import { range } from 'd3-array';
import * as SecureStore from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';
import { z } from 'zod';

import type { KeyValueStore } from '../KeyValueStore';

/** 500 code points are at most 2000 bytes; some iOS releases refuse values above 2048. */
const CHUNK_PATTERN = /[\s\S]{1,500}/gu;
const INSTALL_ID_KEY = 'installId';

/** A background sync reads the session while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Successive values alternate between two slots, so that an interrupted write leaves the previous value whole. */
const chunkIndexSchema = z.object({ installId: z.string(), slot: z.int(), chunkCount: z.int() });

type ChunkIndex = z.infer<typeof chunkIndexSchema>;

/** SecureStore keys allow only letters, digits, `_`, `.` and `-`. The encoding is injective. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9]/g, (character) => `_${character.charCodeAt(0)}_`);
}

function getChunkKey(key: string, slot: number, position: number): string {
  return `${encodeKey(key)}.${slot}.${position}`;
}

function listChunkKeys(key: string, index: ChunkIndex | null): string[] {
  return index
    ? range(index.chunkCount).map((position) => getChunkKey(key, index.slot, position))
    : [];
}

async function readIndex(key: string): Promise<ChunkIndex | null> {
  const text = await SecureStore.getItemAsync(encodeKey(key), OPTIONS);
  return text === null ? null : chunkIndexSchema.parse(JSON.parse(text));
}

async function deleteKeys(secureKeys: string[]): Promise<void> {
  for (const secureKey of secureKeys) await SecureStore.deleteItemAsync(secureKey, OPTIONS);
}

/** Keychain items can survive an uninstall, so a value is valid only with the install id in `keyValueStore`. */
export function createSecureAuthStorage(
  keyValueStore: KeyValueStore,
  createId: () => string,
): ReactNativeAsyncStorage {
  const mutex = new Mutex();

  async function getInstallId(): Promise<string> {
    const storedId = await keyValueStore.getItem(INSTALL_ID_KEY);
    if (storedId !== null) return storedId;
    const installId = createId();
    await keyValueStore.setItem(INSTALL_ID_KEY, installId);
    return installId;
  }

  async function readValue(key: string): Promise<string | null> {
    const index = await readIndex(key);
    if (index?.installId !== (await getInstallId())) return null;
    const chunks = await Promise.all(
      listChunkKeys(key, index).map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
    );
    return chunks.includes(null) ? null : chunks.join('');
  }

  async function writeValue(key: string, value: string): Promise<void> {
    const previousIndex = await readIndex(key);
    const chunks = value.match(CHUNK_PATTERN) ?? [];
    const slot = previousIndex?.slot === 0 ? 1 : 0;
    for (const [position, chunk] of chunks.entries()) {
      await SecureStore.setItemAsync(getChunkKey(key, slot, position), chunk, OPTIONS);
    }
    const index: ChunkIndex = { installId: await getInstallId(), slot, chunkCount: chunks.length };
    await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(index), OPTIONS);
    await deleteKeys(listChunkKeys(key, previousIndex));
  }

  async function removeValue(key: string): Promise<void> {
    await deleteKeys([encodeKey(key), ...listChunkKeys(key, await readIndex(key))]);
  }

  return {
    getItem: (key) => mutex.runExclusive(() => readValue(key)),
    setItem: (key, value) => mutex.runExclusive(() => writeValue(key, value)),
    removeItem: (key) => mutex.runExclusive(() => removeValue(key)),
  };
}
