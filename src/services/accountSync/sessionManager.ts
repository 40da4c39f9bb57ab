/** @file Opens a sync session for each grant of consent, and fills its queue from the local store. */

import type { StoreApi } from 'zustand/vanilla';

import { openDownloadCursors } from '../../data/account/downloadCursors';
import { recordEdits } from '../../data/account/editLog';
import { createRetention, type Retention } from '../../data/account/retention';
import type { SyncSession } from '../../data/account/SyncSession';
import { getUploadDelayMs } from '../../data/account/uploadedCollection';
import { findUploadedCollection } from '../../data/account/uploadedCollections';
import { createUploadLog } from '../../data/account/uploadLog';
import { openWriteQueue, type WriteQueue } from '../../data/account/writeQueue';
import { createAccountDocuments } from '../../data/firebase/accountDocuments';
import type { Replica, StoreObserver } from '../../data/store/replica';
import type { UserContext } from '../UserContext';
import type { AccountSyncState } from './AccountSyncService';

export type ActiveSession = SyncSession & { retention: Retention };

type SessionManager = {
  observer: StoreObserver;
  /** Null without consent. */
  getSession: () => Promise<ActiveSession | null>;
  /** The time until the session has something to send or fetch, or null if it has nothing. */
  getWorkDelayMs: () => number | null;
};

export function createSessionManager(
  context: Pick<UserContext, 'platform' | 'firebase' | 'user' | 'store'>,
  state: StoreApi<AccountSyncState>,
  onWorkChange: () => void,
): SessionManager {
  const { platform, firebase, user, store } = context;
  const { clock, logError } = platform;
  const sessionsByReplica = new WeakMap<Replica, Promise<ActiveSession>>();
  let lastSession: ActiveSession | null = null;

  function publishQueue(replica: Replica, queue: WriteQueue): void {
    if (replica !== store.getReplica()) return;
    state.setState({
      pendingUploadCount: queue.list('pending').length,
      refusedWriteCount: queue.list('refused').length,
    });
    onWorkChange();
  }

  async function openSession(replica: Replica): Promise<ActiveSession> {
    const session: SyncSession = {
      replica,
      queue: await openWriteQueue(replica, clock, (queue) => publishQueue(replica, queue)),
      cursors: await openDownloadCursors(replica),
      documents: createAccountDocuments(firebase.firestore, user.id, clock),
      uploadLog: createUploadLog(store, platform),
      clock,
      logError,
    };
    lastSession = { ...session, retention: createRetention(session) };
    publishQueue(replica, session.queue);
    return lastSession;
  }

  async function getSession(): Promise<ActiveSession | null> {
    const replica = store.getReplica();
    if (!replica) return null;
    const session = sessionsByReplica.get(replica) ?? openSession(replica);
    sessionsByReplica.set(replica, session);
    try {
      return await session;
    } catch (error) {
      sessionsByReplica.delete(replica);
      throw error;
    }
  }

  async function requestRecord(collectionName: string, id: string): Promise<void> {
    if (!(await getSession())?.retention.requestRecord(collectionName, id)) return;
    state.setState({ isLoadingOlderSamples: true });
    onWorkChange();
  }

  return {
    getSession,

    getWorkDelayMs() {
      if (lastSession?.replica !== store.getReplica()) return null;
      return lastSession.retention.hasPendingRequests() ? 0 : lastSession.queue.getDueDelayMs();
    },

    observer: {
      async beforeWrite(name, changes, jsonStore) {
        const definition = findUploadedCollection(name);
        if (!definition || definition.writer === 'server') return;
        await recordEdits(jsonStore, definition.collection, changes, clock.getNow());
        const queuedChanges = changes.map(({ id, previous, next }) => ({
          recordId: id,
          delayMs: getUploadDelayMs(definition, previous, next),
          isDeletion: next === null,
        }));
        await (await getSession())?.queue.enqueue(name, queuedChanges);
      },

      onMissingRecord: (name, id) =>
        void requestRecord(name, id).catch((error) => logError('request record', error)),

      onStorageFullChange: (isStorageFull) => state.setState({ isStorageFull }),
    },
  };
}
