/** @file How account sync observes the local store and writes to it without queueing an upload. */

import type { Collection, StoredRecord } from './collection';
import type { JsonStore } from './jsonStore';
import type { RecordChange, Table } from './table';

export class StoreClosedError extends Error {
  readonly name = 'StoreClosedError';
}

/** The data on disk under one grant of consent. It closes on withdrawal, deletion and sign-out. */
export type Replica = {
  /** Deleted together with the health data. */
  jsonStore: JsonStore;
  getTable: <Row extends StoredRecord>(collection: Collection<Row>) => Table<Row>;
  /** Holds the store's write lock. It rejects with `StoreClosedError` once the replica is closed. */
  runExclusive: <Result>(operation: () => Promise<Result>) => Promise<Result>;
  assertOpen: () => void;
  emitChange: (name: string, shardKey: string) => void;
};

export type StoreObserver = {
  /** Runs under the write lock. If it rejects, the records are not written to `jsonStore`. */
  beforeWrite: (
    name: string,
    changes: RecordChange<StoredRecord>[],
    jsonStore: JsonStore,
  ) => Promise<void>;
  onMissingRecord: (name: string, id: string) => void;
  onStorageFullChange: (isStorageFull: boolean) => void;
};
