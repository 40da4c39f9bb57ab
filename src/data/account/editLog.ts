/** @file The time of this phone's last edit of each record that a withdrawal does not delete. */

import { z } from 'zod';

import type { Collection, StoredRecord } from '../store/collection';
import type { JsonStore } from '../store/jsonStore';
import { createTable, type RecordChange } from '../store/table';

const editSchema = z.object({ id: z.string(), editedAt: z.number(), isDeletion: z.boolean() });

export type Edit = z.infer<typeof editSchema>;

/** Without it, another phone's stale copy could undo an edit or a deletion after a new grant. */
export function getEditCollection({
  name,
  getShardKey,
}: Collection<StoredRecord>): Collection<Edit> {
  return { name: `edits/${name}`, schema: editSchema, requiresConsent: false, getShardKey };
}

/** `changes` must belong to one shard, and the caller must hold the write lock. */
export async function recordEdits(
  jsonStore: JsonStore,
  collection: Collection<StoredRecord>,
  changes: RecordChange<StoredRecord>[],
  now: number,
): Promise<void> {
  if (collection.requiresConsent || !changes[0]) return;
  await createTable(getEditCollection(collection), jsonStore).mutateShard(
    collection.getShardKey(changes[0].id),
    changes.map(({ id, next }) => ({
      id,
      getNext: (previous) => ({
        id,
        editedAt: Math.max(now, (previous?.editedAt ?? 0) + 1),
        isDeletion: next === null,
      }),
    })),
  );
}
