/** @file Reads every record of the account page by page, without storing the pruned ones. */

import { sum } from 'd3-array';

import { parseDocuments } from '../../data/account/applyDocuments';
import type { SyncSession } from '../../data/account/SyncSession';
import { getPageSize, type UploadedCollection } from '../../data/account/uploadedCollection';
import { UPLOADED_COLLECTIONS } from '../../data/account/uploadedCollections';
import type { StoredRecord } from '../../data/store/collection';
import { countDaysBetween, getUtcDate } from '../../domain/time/localDate';
import type { UserContext } from '../UserContext';
import type { RecordPage } from './AccountSyncService';

/** A collection that is read from the account takes about this many times as long as a local one. */
const REMOTE_PROGRESS_WEIGHT = 20;
/** Firestore decodes a page in one task, which takes about 1 ms for each day of samples. */
const REMOTE_PAGE_SIZE = 10;

type AccountReader = Pick<SyncSession, 'documents' | 'logError'>;

function getProgressWeight({ retentionDayCount }: UploadedCollection): number {
  return retentionDayCount ? REMOTE_PROGRESS_WEIGHT : 1;
}

function getReadPageSize(definition: UploadedCollection): number {
  return definition.retentionDayCount ? REMOTE_PAGE_SIZE : getPageSize(definition);
}

/** The position of `id` between `firstId` and today, or 0 if the ids do not start with a date. */
function getDateFraction(firstId: string, id: string, now: number): number {
  const [firstDate = '', date = ''] = [firstId, id].map((each) => each.slice(0, 10));
  const fraction = countDaysBetween(firstDate, date) / countDaysBetween(firstDate, getUtcDate(now));
  return fraction > 0 ? Math.min(fraction, 1) : 0;
}

async function readAccountPage(
  session: AccountReader,
  definition: UploadedCollection,
  afterId: string | undefined,
): Promise<StoredRecord[]> {
  const options = { afterId, direction: 'asc', pageSize: getReadPageSize(definition) } as const;
  const documents = await session.documents.listById(definition.collection.name, options);
  const records = parseDocuments(session, definition, documents).flatMap(
    ({ record }) => record ?? [],
  );
  const hasSkippedDocuments =
    documents.length === options.pageSize && records.length < documents.length;
  if (!hasSkippedDocuments) return records;
  return [...records, ...(await readAccountPage(session, definition, documents.at(-1)?.id))];
}

function mergePages(
  definition: UploadedCollection,
  accountRecords: StoredRecord[],
  localRecords: StoredRecord[],
): StoredRecord[] {
  const recordsById = new Map(accountRecords.map((record) => [record.id, record]));
  for (const record of localRecords) {
    const accountRecord = recordsById.get(record.id);
    const mergedRecord = accountRecord && definition.mergeEdits?.(accountRecord, record);
    recordsById.set(record.id, mergedRecord ?? record);
  }
  return [...recordsById.values()]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .slice(0, getReadPageSize(definition));
}

/** With a null `session` it reads the phone alone. It resolves to false if an account read failed. */
export async function readAllRecords(
  { platform, store }: Pick<UserContext, 'platform' | 'store'>,
  session: AccountReader | null,
  onPage: (page: RecordPage) => Promise<void> | void,
): Promise<boolean> {
  const totalWeight = sum(UPLOADED_COLLECTIONS, getProgressWeight);
  let completedWeight = 0;
  let isAccountReadable = true;

  async function readPage(
    definition: UploadedCollection,
    afterId?: string,
  ): Promise<StoredRecord[]> {
    const repository = store.getRepository(definition.collection);
    const localRecords = await repository.list({
      afterId,
      limit: getReadPageSize(definition),
      // The few retained records are read again for each account page.
      shouldBypassCache: !definition.retentionDayCount,
    });
    if (!session || !isAccountReadable || !definition.retentionDayCount) return localRecords;
    try {
      const accountRecords = await readAccountPage(session, definition, afterId);
      return mergePages(definition, accountRecords, localRecords);
    } catch (error) {
      platform.logError('read account records', error);
      isAccountReadable = false;
      return localRecords;
    }
  }

  for (const definition of UPLOADED_COLLECTIONS) {
    const weight = getProgressWeight(definition);
    let records = await readPage(definition);
    const firstId = records[0]?.id ?? '';
    while (records.length > 0) {
      const lastId = records.at(-1)?.id ?? '';
      const fraction = getDateFraction(firstId, lastId, platform.clock.getNow());
      const progress = (completedWeight + fraction * weight) / totalWeight;
      // The next page loads during `onPage`. Its rejection is handled when it is awaited.
      const nextPage = readPage(definition, lastId);
      nextPage.catch(() => undefined);
      await onPage({ collection: definition.collection, records, progress });
      records = await nextPage;
    }
    completedWeight += weight;
  }
  return isAccountReadable;
}
