/** @file Downloads what other phones and the server have written since the last download. */

import type { AccountDocument, Revisions } from '../firebase/accountDocuments';
import { applyDocuments } from './applyDocuments';
import type { DownloadCursor } from './downloadCursors';
import { getRetentionStartId } from './retention';
import type { SyncSession } from './SyncSession';
import { getPageSize, type UploadedCollection } from './uploadedCollection';
import { UPLOADED_COLLECTIONS } from './uploadedCollections';

/** A server timestamp is the time of the request, so commits can become visible out of order. */
const CURSOR_OVERLAP_MS = 10_000;

/** What the account holds at this point is left to the backfill. */
async function createMissingCursors(
  { cursors, clock }: SyncSession,
  revisions: Revisions,
): Promise<void> {
  const missingCursors: Record<string, DownloadCursor> = {};
  for (const definition of UPLOADED_COLLECTIONS) {
    const { name } = definition.collection;
    if (cursors.find(name)) continue;
    missingCursors[name] = {
      ...(revisions[name] ?? { revision: 0, updatedAt: 0 }),
      oldestId: null,
      backfilledCount: 0,
      isBackfilled: !revisions[name],
      retainedFromId: getRetentionStartId(definition, clock.getNow()),
    };
  }
  await cursors.save(missingCursors);
}

async function downloadCollectionChanges(
  session: SyncSession,
  definition: UploadedCollection,
  sinceTs: number,
): Promise<void> {
  const pageSize = getPageSize(definition);
  let page: AccountDocument[] = [];
  do {
    const options = { sinceTs, after: page.at(-1), pageSize };
    page = await session.documents.listChanges(definition.collection.name, options);
    await applyDocuments(session, definition, page);
  } while (page.length === pageSize);
}

/** Costs one read if nobody else has written. */
export async function downloadChanges(session: SyncSession): Promise<void> {
  const revisions = await session.documents.readRevisions();
  await createMissingCursors(session, revisions);

  for (const definition of UPLOADED_COLLECTIONS) {
    const { name } = definition.collection;
    const cursor = session.cursors.find(name);
    const current = revisions[name];
    if (!cursor || !current) continue;
    if (current.revision !== cursor.revision) {
      await downloadCollectionChanges(session, definition, cursor.updatedAt - CURSOR_OVERLAP_MS);
    }
    await session.cursors.update(name, current);
  }
}
