/** @file Declares how a collection is exchanged with the account. */

import { MS_PER_HOUR } from '../../domain/time/units';
import { getRecordShardKey, type Collection, type StoredRecord } from '../store/collection';

export const SYNC_UPLOAD_DELAY_MS = MS_PER_HOUR;
export const MAX_UPLOAD_DELAY_MS = 6 * MS_PER_HOUR;

const LARGE_RECORD_PAGE_SIZE = 20;
const SMALL_RECORD_PAGE_SIZE = 200;

export type UploadedCollection<Row extends StoredRecord = StoredRecord> = {
  collection: Collection<Row>;
  /** `user` edits upload at once and `sync` results after an hour. `server` records only download. */
  writer: 'user' | 'sync' | 'server';
  /** Overrides the delay that `writer` implies. A deletion is never delayed. */
  getUploadDelayMs?(previous: Row | null, next: Row): number;
  /**
   * Combines the edits of two phones. Without it, `later` replaces `earlier`. With it, uploads merge
   * into the stored document, so an edit cannot remove a key from a map.
   */
  mergeEdits?(earlier: Row, later: Row): Row;
  /** How many of the newest records a new phone downloads first, for the Today screen. */
  initialRecordCount?: number;
  /** Older records are kept in the account only and fetched when read. Their ids must be dates. */
  retentionDayCount?: number;
};

export function getPageSize({ collection }: UploadedCollection): number {
  return collection.getShardKey === getRecordShardKey
    ? LARGE_RECORD_PAGE_SIZE
    : SMALL_RECORD_PAGE_SIZE;
}

export function getUploadDelayMs(
  definition: UploadedCollection,
  previous: StoredRecord | null,
  next: StoredRecord | null,
): number {
  if (!next) return 0;
  const defaultDelayMs = definition.writer === 'sync' ? SYNC_UPLOAD_DELAY_MS : 0;
  return definition.getUploadDelayMs?.(previous, next) ?? defaultDelayMs;
}
