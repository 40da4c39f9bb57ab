/** @file Queues the records that were on the phone before consent was granted. */

import { z } from 'zod';

import type { StoredRecord } from '../store/collection';
import type { SyncSession } from './SyncSession';
import { getPageSize, type UploadedCollection } from './uploadedCollection';
import { UPLOADED_COLLECTIONS } from './uploadedCollections';
import { UNKNOWN_EDIT_TIME } from './writeQueue';

const ENQUEUED_NAMES_KEY = 'enqueuedCollections';

async function enqueueCollection(
  { replica, queue }: SyncSession,
  definition: UploadedCollection,
): Promise<void> {
  const { name } = definition.collection;
  const table = replica.getTable(definition.collection);
  const limit = getPageSize(definition);
  let page: StoredRecord[] = [];
  do {
    const afterId = page.at(-1)?.id;
    page = await replica.runExclusive(async () => {
      const records = await table.list({ afterId, limit });
      const changes = records
        .filter(({ id }) => !queue.find(name, id))
        .map(({ id }) => ({ recordId: id, delayMs: 0, isDeletion: false }));
      await queue.enqueue(name, changes, UNKNOWN_EDIT_TIME);
      return records;
    });
  } while (page.length === limit);
}

/** Runs once per collection and grant. After an interruption it starts again. */
export async function enqueueExistingRecords(session: SyncSession): Promise<void> {
  const { jsonStore, runExclusive } = session.replica;
  const enqueuedNames = await jsonStore.readArray(ENQUEUED_NAMES_KEY, z.string());
  const definitions = UPLOADED_COLLECTIONS.filter(
    ({ collection, writer }) => writer !== 'server' && !enqueuedNames.includes(collection.name),
  );
  if (definitions.length === 0) return;

  for (const definition of definitions) await enqueueCollection(session, definition);
  const names = [...enqueuedNames, ...definitions.map(({ collection }) => collection.name)];
  await runExclusive(() => jsonStore.write(ENQUEUED_NAMES_KEY, names));
}
