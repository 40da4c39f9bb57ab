/** @file Declarations of what the local store holds. */

import type { z } from 'zod';

export type StoredRecord = { id: string };

/** A single value, such as a cursor or a checkpoint. Values are never uploaded. */
export type ValueDefinition<Value> = {
  name: string;
  schema: z.ZodType<Value>;
  /** If true, the data is held in memory only while `storeHealthData` is off. */
  requiresConsent: boolean;
};

export type Collection<Row extends StoredRecord> = ValueDefinition<Row> & {
  /** Records with the same shard key share one storage key. It must return a prefix of `id`. */
  getShardKey: (id: string) => string;
  /** Combines two versions of a record. Without it, `incoming` replaces `stored`. */
  merge?(stored: Row, incoming: Row): Row;
};

/** For a collection whose size does not grow with time. */
export function getSingleShardKey(): string {
  return '';
}

/** For small records whose ids start with a `YYYY-MM-DD` date. */
export function getMonthShardKey(id: string): string {
  return id.slice(0, 'YYYY-MM'.length);
}

/** For large records. */
export function getRecordShardKey(id: string): string {
  return id;
}
