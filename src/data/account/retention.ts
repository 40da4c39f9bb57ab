/** @file Prunes old records that the account holds, and fetches them again when they are read. */

import { addDays, getUtcDate } from '../../domain/time/localDate';
import type { StoredRecord } from '../store/collection';
import { applyDocuments, parseDocuments } from './applyDocuments';
import type { SyncSession } from './SyncSession';
import { getPageSize, type UploadedCollection } from './uploadedCollection';
import { UPLOADED_COLLECTIONS } from './uploadedCollections';

export type Retention = {
  /** Returns true if the account may hold the record and it was not requested before. */
  requestRecord: (collectionName: string, id: string) => boolean;
  hasPendingRequests: () => boolean;
  fetchRequestedRecords: () => Promise<void>;
  /** Acts once a day. It keeps the requested records, which a screen may be showing. */
  pruneOldRecords: () => Promise<void>;
};

/** The smallest id that the phone keeps. */
export function getRetentionStartId(
  { retentionDayCount }: UploadedCollection,
  now: number,
): string {
  return retentionDayCount === undefined ? '' : addDays(getUtcDate(now), -retentionDayCount);
}

export function createRetention(session: SyncSession): Retention {
  const { replica, queue, cursors, documents, clock } = session;
  const collections = UPLOADED_COLLECTIONS.filter(({ retentionDayCount }) => retentionDayCount).map(
    (definition) => ({ definition, requestedIds: new Set<string>(), pendingIds: [] as string[] }),
  );

  /** Resolves to the ids of the records that the account holds. */
  async function fetchRecords(definition: UploadedCollection, ids: string[]): Promise<string[]> {
    const requests = ids.map((id) => documents.read(definition.collection.name, id));
    const foundDocuments = (await Promise.all(requests)).filter((document) => document !== null);
    await applyDocuments(session, definition, foundDocuments);
    return parseDocuments(session, definition, foundDocuments).map(({ id }) => id);
  }

  /** Fetching a record enqueues it if the phone holds more than the account, which keeps it. */
  async function pruneRecords(definition: UploadedCollection, ids: string[]): Promise<void> {
    const { name, getShardKey } = definition.collection;
    const table = replica.getTable(definition.collection);
    const unqueuedIds = ids.filter((id) => !queue.find(name, id));
    for (const id of await fetchRecords(definition, unqueuedIds)) {
      await replica.runExclusive(async () => {
        if (queue.find(name, id)) return;
        await table.mutateShard(getShardKey(id), [{ id, getNext: () => null }]);
      });
    }
  }

  async function pruneCollection(
    definition: UploadedCollection,
    keptIds: Set<string>,
  ): Promise<void> {
    const { name } = definition.collection;
    const startId = getRetentionStartId(definition, clock.getNow());
    const cursor = cursors.find(name);
    if (!cursor || startId <= cursor.retainedFromId) return;

    await cursors.update(name, { retainedFromId: startId });
    const options = { to: addDays(startId, -1), limit: getPageSize(definition) };
    let page: StoredRecord[] = [];
    do {
      const afterId = page.at(-1)?.id;
      page = await replica.getTable(definition.collection).list({ ...options, afterId });
      const ids = page.map(({ id }) => id).filter((id) => !keptIds.has(id));
      await pruneRecords(definition, ids);
    } while (page.length === options.limit);
  }

  return {
    requestRecord(collectionName, id) {
      const requests = collections.find(
        ({ definition }) => definition.collection.name === collectionName,
      );
      const isRetained = id >= (cursors.find(collectionName)?.retainedFromId ?? '');
      if (!requests || isRetained || requests.requestedIds.has(id)) return false;
      requests.requestedIds.add(id);
      requests.pendingIds.push(id);
      return true;
    },

    hasPendingRequests: () => collections.some(({ pendingIds }) => pendingIds.length > 0),

    async fetchRequestedRecords() {
      for (const { definition, pendingIds } of collections) {
        while (pendingIds.length > 0) {
          const ids = pendingIds.slice(0, getPageSize(definition));
          await fetchRecords(definition, ids);
          pendingIds.splice(0, ids.length);
        }
      }
    },

    async pruneOldRecords() {
      for (const { definition, requestedIds } of collections) {
        await pruneCollection(definition, requestedIds);
      }
    },
  };
}
