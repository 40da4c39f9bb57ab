/** @file Queues the records that were on the phone before consent was granted. */

import { z } from 'zod';

import type { Collection, StoredRecord } from '../store/collection';
import { getEditCollection, type Edit } from './editLog';
import type { SyncSession } from './SyncSession';
import { getPageSize, type UploadedCollection } from './uploadedCollection';
import { UPLOADED_COLLECTIONS } from './uploadedCollections';

const ENQUEUED_NAMES_KEY = 'enqueuedCollections';

/** For a record that this phone never edited. The rules let it create a document, not replace one. */
const UNKNOWN_EDIT_TIME = 0;

async function enqueueRows<Row extends StoredRecord>(
  { replica, queue }: SyncSession,
  definition: UploadedCollection,
  source: Collection<Row>,
  getEdit: (row: Row) => Edit,
): Promise<void> {
  const { name } = definition.collection;
  const limit = getPageSize(definition);
  let page: Row[] = [];
  do {
    const afterId = page.at(-1)?.id;
    page = await replica.runExclusive(async () => {
      const rows = await replica.getTable(source).list({ afterId, limit });
      const changes = rows
        .filter(({ id }) => !queue.find(name, id))
        .map(getEdit)
        .map(({ id, ...edit }) => ({ ...edit, recordId: id, delayMs: 0 }));
      await queue.enqueue(name, changes);
      return rows;
    });
  } while (page.length === limit);
}

async function enqueueCollection(
  session: SyncSession,
  definition: UploadedCollection,
): Promise<void> {
  const { collection } = definition;
  await enqueueRows(session, definition, getEditCollection(collection), (edit) => edit);
  await enqueueRows(session, definition, collection, ({ id }) => ({
    id,
    editedAt: UNKNOWN_EDIT_TIME,
    isDeletion: false,
  }));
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
