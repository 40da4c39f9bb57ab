/** @file How far this phone has downloaded each collection. */

import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { Replica } from '../store/replica';

const STORAGE_KEY = 'downloadCursors';

const cursorSchema = z.object({
  /** The collection's revision, unless another writer has committed since. */
  revision: z.int(),
  /** Every change up to this server time is applied or left to the backfill. */
  updatedAt: z.number(),
  /** The backfill reads from the newest id to the oldest. Null until its first page. */
  oldestId: z.string().nullable(),
  backfilledCount: z.int(),
  isBackfilled: z.boolean(),
  /** Records with a smaller id may exist in the account only. */
  retainedFromId: z.string(),
});

export type DownloadCursor = z.infer<typeof cursorSchema>;

export type DownloadCursors = {
  find: (collectionName: string) => DownloadCursor | undefined;
  /** Replaces the cursors of the named collections in one write. */
  save: (cursorsByName: Record<string, DownloadCursor>) => Promise<void>;
  /** Does nothing for a collection without a cursor. */
  update: (collectionName: string, changes: Partial<DownloadCursor>) => Promise<void>;
};

export async function openDownloadCursors(replica: Replica): Promise<DownloadCursors> {
  let cursors =
    (await replica.jsonStore.read(STORAGE_KEY, z.record(z.string(), cursorSchema))) ?? {};

  function saveCursors(cursorsByName: Record<string, DownloadCursor>): Promise<void> {
    return replica.runExclusive(async () => {
      const nextCursors = { ...cursors, ...cursorsByName };
      if (isEqual(nextCursors, cursors)) return;
      await replica.jsonStore.write(STORAGE_KEY, nextCursors);
      cursors = nextCursors;
    });
  }

  return {
    find: (collectionName) => cursors[collectionName],

    save: saveCursors,

    async update(collectionName, changes) {
      const cursor = cursors[collectionName];
      if (cursor) await saveCursors({ [collectionName]: { ...cursor, ...changes } });
    },
  };
}
