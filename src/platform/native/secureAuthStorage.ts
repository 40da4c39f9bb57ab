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
const manifestSchema = z.object({ installId: z.string(), slot: z.int(), chunkCount: z.int() });

type Manifest = z.infer<typeof manifestSchema>;

/** SecureStore keys allow only letters, digits, `_`, `.` and `-`. The encoding is injective. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9]/g, (character) => `_${character.charCodeAt(0)}_`);
}

function getChunkKey(key: string, slot: number, chunkIndex: number): string {
  return `${encodeKey(key)}.${slot}.${chunkIndex}`;
}

function listChunkKeys(key: string, manifest: Manifest | null): string[] {
  return manifest
    ? range(manifest.chunkCount).map((chunkIndex) => getChunkKey(key, manifest.slot, chunkIndex))
    : [];
}

async function readManifest(key: string): Promise<Manifest | null> {
  const text = await SecureStore.getItemAsync(encodeKey(key), OPTIONS);
  return text === null ? null : manifestSchema.parse(JSON.parse(text));
}

/** An unreadable manifest must not block the sign-in or sign-out that replaces it. */
function readManifestOrNull(key: string): Promise<Manifest | null> {
  return readManifest(key).catch(() => null);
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
    const manifest = await readManifest(key);
    if (manifest?.installId !== (await getInstallId())) return null;
    const chunks = await Promise.all(
      listChunkKeys(key, manifest).map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
    );
    return chunks.includes(null) ? null : chunks.join('');
  }

  async function writeValue(key: string, value: string): Promise<void> {
    const previousManifest = await readManifestOrNull(key);
    const chunks = value.match(CHUNK_PATTERN) ?? [];
    const slot = previousManifest?.slot === 0 ? 1 : 0;
    for (const [chunkIndex, chunk] of chunks.entries()) {
      await SecureStore.setItemAsync(getChunkKey(key, slot, chunkIndex), chunk, OPTIONS);
    }
    const manifest: Manifest = { installId: await getInstallId(), slot, chunkCount: chunks.length };
    await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(manifest), OPTIONS);
    await deleteKeys(listChunkKeys(key, previousManifest));
  }

  async function removeValue(key: string): Promise<void> {
    await deleteKeys([encodeKey(key), ...listChunkKeys(key, await readManifestOrNull(key))]);
  }

  return {
    getItem: (key) => mutex.runExclusive(() => readValue(key)),
    setItem: (key, value) => mutex.runExclusive(() => writeValue(key, value)),
    removeItem: (key) => mutex.runExclusive(() => removeValue(key)),
  };
}
