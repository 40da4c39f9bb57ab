/** @file The interface of the service that synchronizes the local store with the account. */

import type { Collection, StoredRecord } from '../../data/store/collection';
import type { ObservableState } from '../../types/observableState';
import type { Lifecycle } from '../UserContext';

/** `totalCount` is null while the newest records load. */
export type DownloadProgress = { downloadedCount: number; totalCount: number | null };

export type AccountSyncState = {
  /** Includes the results of ring syncs, which wait for up to an hour by design. */
  pendingUploadCount: number;
  /** Writes that the account refused since the last `dismissRefusedWrites`. */
  refusedWriteCount: number;
  /** The last attempt failed although the phone has a connection. It is retried with backoff. */
  isUnreachable: boolean;
  isStorageFull: boolean;
  /** Null unless this phone is downloading the account's history for the first time. */
  download: DownloadProgress | null;
  /** A screen has read sample days that only the account holds. Offline, it stays true. */
  isLoadingOlderSamples: boolean;
};

export type RecordPage = {
  collection: Collection<StoredRecord>;
  records: StoredRecord[];
  /** The fraction of the whole read that is done, from 0 to 1. */
  progress: number;
};

export type AccountSyncService = Required<Lifecycle> & {
  state: ObservableState<AccountSyncState>;
  /** Downloads the account's changes and uploads every queued record. It rejects on failure. */
  syncNow: () => Promise<void>;
  /** Like `syncNow`, but uploads only what is due, completes a first download and never rejects. */
  syncDueChanges: () => Promise<void>;
  dismissRefusedWrites: () => Promise<void>;
  /**
   * Passes every record to `onPage`, one collection after another, in id order. If the account is
   * unreachable, it passes what the phone holds and resolves with `isComplete: false`.
   */
  readAllRecords: (
    onPage: (page: RecordPage) => Promise<void> | void,
  ) => Promise<{ isComplete: boolean }>;
};
