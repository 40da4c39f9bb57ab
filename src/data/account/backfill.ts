/** @file Downloads the history that the account held before this phone's first download. */

import { cumsum, sum } from 'd3-array';

import { applyDocuments } from './applyDocuments';
import type { SyncSession } from './SyncSession';
import { getPageSize, type UploadedCollection } from './uploadedCollection';
import { UPLOADED_COLLECTIONS } from './uploadedCollections';

/** Bounds the reads before the Today screen shows, however many collections are registered. */
const MAX_INITIAL_READ_COUNT = 50;

type PendingBackfill = {
  definition: UploadedCollection;
  range: { fromId: string; beforeId: string | undefined };
};

function listPendingBackfills({ cursors }: SyncSession): PendingBackfill[] {
  return UPLOADED_COLLECTIONS.flatMap((definition) => {
    const cursor = cursors.find(definition.collection.name);
    if (!cursor || cursor.isBackfilled) return [];
    const range = { fromId: cursor.retainedFromId, beforeId: cursor.oldestId ?? undefined };
    return [{ definition, range }];
  });
}

async function downloadPages(
  session: SyncSession,
  requests: (PendingBackfill & { pageSize: number })[],
): Promise<void> {
  const pages = await Promise.all(
    requests.map(async ({ definition, range, pageSize }) => {
      const options = { ...range, direction: 'desc', pageSize } as const;
      const documents = await session.documents.listById(definition.collection.name, options);
      return { definition, documents, isLast: documents.length < pageSize };
    }),
  );
  for (const { definition, documents, isLast } of pages) {
    await applyDocuments(session, definition, documents);
    const { name } = definition.collection;
    await session.cursors.update(name, {
      oldestId: documents.at(-1)?.id ?? null,
      backfilledCount: (session.cursors.find(name)?.backfilledCount ?? 0) + documents.length,
      isBackfilled: isLast,
    });
  }
}

export function isBackfillPending(session: SyncSession): boolean {
  return listPendingBackfills(session).length > 0;
}

/** Downloads the newest records, starting with the first collections of the registry. */
export async function downloadInitialRecords(session: SyncSession): Promise<void> {
  const requests = listPendingBackfills(session)
    .map((backfill) => ({ ...backfill, pageSize: backfill.definition.initialRecordCount ?? 0 }))
    .filter(({ range, pageSize }) => pageSize > 0 && range.beforeId === undefined);
  const readCounts = cumsum(requests, ({ pageSize }) => pageSize);
  const firstRequestCount = readCounts.filter((count) => count <= MAX_INITIAL_READ_COUNT).length;
  await downloadPages(session, requests.slice(0, firstRequestCount));
  await downloadPages(session, requests.slice(firstRequestCount));
}

/** Downloads one page of each collection, so that all of them fill from the present backwards. */
export function downloadOlderRecords(session: SyncSession): Promise<void> {
  const requests = listPendingBackfills(session).map((backfill) => ({
    ...backfill,
    pageSize: getPageSize(backfill.definition),
  }));
  return downloadPages(session, requests);
}

export function countDownloadedRecords({ cursors }: SyncSession): number {
  return sum(
    UPLOADED_COLLECTIONS,
    ({ collection }) => cursors.find(collection.name)?.backfilledCount,
  );
}

export async function countRemainingRecords(session: SyncSession): Promise<number> {
  const counts = listPendingBackfills(session).map(({ definition, range }) =>
    session.documents.count(definition.collection.name, range),
  );
  return sum(await Promise.all(counts));
}
