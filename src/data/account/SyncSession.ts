/** @file What uploads and downloads share under one grant of consent. */

import type { Clock } from '../../platform/Clock';
import type { LogError } from '../../platform/Platform';
import type { AccountDocuments } from '../firebase/accountDocuments';
import type { Replica } from '../store/replica';
import type { DownloadCursors } from './downloadCursors';
import type { UploadLog } from './uploadLog';
import type { WriteQueue } from './writeQueue';

/** Operations on a session must not overlap: a page read before an upload is stale after it. */
export type SyncSession = {
  replica: Replica;
  queue: WriteQueue;
  cursors: DownloadCursors;
  documents: AccountDocuments;
  uploadLog: UploadLog;
  clock: Clock;
  logError: LogError;
};
