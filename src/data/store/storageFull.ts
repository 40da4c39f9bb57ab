/** @file Recognizes a write that failed because the phone's storage is full. */

import { z } from 'zod';

import type { KeyValueStore } from '../../platform/KeyValueStore';

/** AsyncStorage has no error codes. These are SQLite's message and Foundation's (Cocoa error 640). */
const STORAGE_FULL_PATTERN = /SQLITE_FULL|disk is full|Code=640|No space left on device/i;

const errorSchema = z.object({ message: z.string().regex(STORAGE_FULL_PATTERN) });

export function isStorageFullError(error: unknown): boolean {
  return errorSchema.safeParse(error).success;
}

/** Storage counts as full until a value of the failed key, or one at least as long, is written. */
export function createMonitoredSetItem(
  keyValueStore: KeyValueStore,
  onChange: (isStorageFull: boolean) => void,
): KeyValueStore['setItem'] {
  let failedWrite: { key: string; length: number } | null = null;

  return async (key, value) => {
    try {
      await keyValueStore.setItem(key, value);
    } catch (error) {
      if (isStorageFullError(error)) {
        failedWrite = { key, length: value.length };
        onChange(true);
      }
      throw error;
    }
    if (failedWrite && (key === failedWrite.key || value.length >= failedWrite.length)) {
      failedWrite = null;
      onChange(false);
    }
  };
}
