/** @file Writes downloaded documents to the phone and resolves their conflicts with queued edits. */

import { group, max } from 'd3-array';
import isEqual from 'fast-deep-equal';

import type { AccountDocument } from '../firebase/accountDocuments';
import type { StoredRecord } from '../store/collection';
import type { SyncSession } from './SyncSession';
import { SYNC_UPLOAD_DELAY_MS, type UploadedCollection } from './uploadedCollection';
import type { QueueEntry } from './writeQueue';

/** `record` is null for a tombstone. */
type RemoteVersion = { id: string; editedAt: number; record: StoredRecord | null };

type Resolution = { record: StoredRecord | null; queueAction: 'keep' | 'remove' | 'enqueue' };

/** Skips a document that this version of the app cannot read. */
export function parseDocuments(
  { logError }: Pick<SyncSession, 'logError'>,
  { collection }: UploadedCollection,
  documents: readonly AccountDocument[],
): RemoteVersion[] {
  return documents.flatMap(({ id, editedAt, isDeleted, fields }): RemoteVersion[] => {
    if (isDeleted) return [{ id, editedAt, record: null }];
    const { data: record, error } = collection.schema.safeParse(fields);
    if (error) logError('parse downloaded record', error);
    return record ? [{ id, editedAt, record }] : [];
  });
}

function resolveConflict(
  definition: UploadedCollection,
  local: StoredRecord | null,
  entry: QueueEntry | undefined,
  { record: remote, editedAt }: RemoteVersion,
): Resolution {
  if (!remote) return { record: null, queueAction: 'remove' };
  if (!local && entry?.isDeletion) return { record: null, queueAction: 'keep' };
  if (!local) return { record: remote, queueAction: 'remove' };
  if (entry && entry.editedAt > editedAt) {
    return { record: definition.mergeEdits?.(remote, local) ?? local, queueAction: 'keep' };
  }
  const record = definition.mergeEdits?.(local, remote) ?? remote;
  return { record, queueAction: isEqual(record, remote) ? 'remove' : 'enqueue' };
}

async function applyShard(
  { replica, queue }: SyncSession,
  definition: UploadedCollection,
  shardKey: string,
  versions: RemoteVersion[],
): Promise<void> {
  const { name } = definition.collection;
  const settledEntries: QueueEntry[] = [];
  const incompleteIds: string[] = [];
  const mutations = versions.map((version) => ({
    id: version.id,
    getNext(local: StoredRecord | null) {
      const entry = queue.find(name, version.id);
      const { record, queueAction } = resolveConflict(definition, local, entry, version);
      if (queueAction === 'remove' && entry) settledEntries.push(entry);
      if (queueAction === 'enqueue') incompleteIds.push(version.id);
      return record;
    },
  }));

  await queue.observeEditTime(max(versions, ({ editedAt }) => editedAt) ?? 0);
  const table = replica.getTable(definition.collection);
  if (await table.mutateShard(shardKey, mutations)) replica.emitChange(name, shardKey);
  await queue.remove(settledEntries);
  await queue.enqueue(
    name,
    incompleteIds.map((recordId) => ({
      recordId,
      delayMs: SYNC_UPLOAD_DELAY_MS,
      isDeletion: false,
    })),
  );
}

/** Idempotent, so callers advance their cursor afterwards. */
export async function applyDocuments(
  session: SyncSession,
  definition: UploadedCollection,
  documents: readonly AccountDocument[],
): Promise<void> {
  const versions = parseDocuments(session, definition, documents);
  const shards = group(versions, ({ id }) => definition.collection.getShardKey(id));
  for (const [shardKey, shardVersions] of shards) {
    await session.replica.runExclusive(() =>
      applyShard(session, definition, shardKey, shardVersions),
    );
  }
}
