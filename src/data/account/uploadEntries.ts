/** @file Sends queued records to the account in order, and isolates the ones that it refuses. */

import { rollup } from 'd3-array';

import { isRefusal, type RecordWrite } from '../firebase/accountDocuments';
import { applyDocuments } from './applyDocuments';
import type { SyncSession } from './SyncSession';
import { findUploadedCollection } from './uploadedCollections';
import type { QueueEntry } from './writeQueue';

/** The rules allow 20 lookups per batch: one per record and one for the revisions document. */
const MAX_BATCH_RECORD_COUNT = 19;
/** Keeps a batch within the request timeout on a slow connection. */
const MAX_BATCH_JSON_LENGTH = 200_000;

type Batch = { entries: QueueEntry[]; writes: RecordWrite[] };

export type UploadConsent = {
  consentVersion: number;
  /** Reads the account's consent, and closes the replica if it has been withdrawn. */
  verify: () => Promise<void>;
};

/** Reads the current content for a prefix of `entries`. */
function readBatch({ replica, queue }: SyncSession, entries: QueueEntry[]): Promise<Batch> {
  return replica.runExclusive(async () => {
    const batch: Batch = { entries: [], writes: [] };
    let jsonLength = 0;
    for (const listedEntry of entries.slice(0, MAX_BATCH_RECORD_COUNT)) {
      if (jsonLength > MAX_BATCH_JSON_LENGTH) break;
      const { collectionName, recordId: id } = listedEntry;
      const entry = queue.find(collectionName, id);
      batch.entries.push(entry ?? listedEntry);
      const definition = findUploadedCollection(collectionName);
      if (!entry || !definition) continue;
      const record = await replica.getTable(definition.collection).get(id);
      if (!record && !entry.isDeletion) continue;
      const shouldMerge = definition.mergeEdits !== undefined;
      batch.writes.push({ collectionName, id, editedAt: entry.editedAt, record, shouldMerge });
      jsonLength += JSON.stringify(record).length;
    }
    return batch;
  });
}

function countByCollection({ writes }: Batch): Map<string, number> {
  return rollup(
    writes,
    ({ length }) => length,
    ({ collectionName }) => collectionName,
  );
}

/** Resolves to false if the account refuses the batch. */
async function commitBatch(
  { replica, queue, cursors, documents, uploadLog }: SyncSession,
  batch: Batch,
  consentVersion: number,
): Promise<boolean> {
  const recordCounts = countByCollection(batch);
  for (const [collectionName, recordCount] of recordCounts) {
    await uploadLog.record(collectionName, recordCount);
  }
  replica.assertOpen();
  try {
    if (batch.writes.length > 0) await documents.commit(batch.writes, consentVersion);
  } catch (error) {
    if (isRefusal(error)) return false;
    throw error;
  }
  for (const collectionName of recordCounts.keys()) {
    // Counting its own commit keeps the phone from downloading what it has just sent.
    const revision = (cursors.find(collectionName)?.revision ?? 0) + 1;
    await cursors.update(collectionName, { revision });
  }
  await replica.runExclusive(() => queue.remove(batch.entries));
  return true;
}

/** A later edit or a tombstone in the account settles `entry`. Otherwise the write is invalid. */
async function handleRefusal(session: SyncSession, entry: QueueEntry): Promise<void> {
  const { replica, queue, documents } = session;
  const definition = findUploadedCollection(entry.collectionName);
  const document = await documents.read(entry.collectionName, entry.recordId).catch((error) => {
    if (isRefusal(error)) return null;
    throw error;
  });
  if (definition && document) await applyDocuments(session, definition, [document]);
  await replica.runExclusive(() => queue.setStatus([entry], 'refused'));
}

/** Rejects at the first temporary failure, which leaves the remaining entries queued. */
export async function uploadEntries(
  session: SyncSession,
  entries: readonly QueueEntry[],
  consent: UploadConsent,
): Promise<void> {
  const remainingEntries = [...entries];
  while (remainingEntries.length > 0) {
    const batch = await readBatch(session, remainingEntries);
    remainingEntries.splice(0, batch.entries.length);
    if (await commitBatch(session, batch, consent.consentVersion)) continue;

    await consent.verify();
    for (const entry of batch.entries) {
      if (batch.entries.length > 1) await uploadEntries(session, [entry], consent);
      else await handleRefusal(session, entry);
    }
  }
}
