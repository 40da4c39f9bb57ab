/** @file Decides when the phone exchanges records with the account, and in which order. */

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import {
  countDownloadedRecords,
  countRemainingRecords,
  downloadInitialRecords,
  downloadOlderRecords,
  isBackfillPending,
} from '../../data/account/backfill';
import { downloadChanges } from '../../data/account/downloadChanges';
import { enqueueExistingRecords } from '../../data/account/enqueueExistingRecords';
import { uploadEntries } from '../../data/account/uploadEntries';
import { StoreClosedError } from '../../data/store/replica';
import { isStorageFullError } from '../../data/store/storageFull';
import type { Unsubscribe } from '../../types/subscription';
import { OfflineError, startRetryingTask, type RetryingTask } from '../../utils/retryingTask';
import type { ConsentService } from '../consent/consentService';
import type { UserContext } from '../UserContext';
import type { AccountSyncService, AccountSyncState } from './AccountSyncService';
import { readAllRecords } from './readAllRecords';
import { createSessionManager, type ActiveSession } from './sessionManager';

const EMPTY_SESSION_STATE = {
  pendingUploadCount: 0,
  refusedWriteCount: 0,
  download: null,
  isLoadingOlderSamples: false,
};

/** It must start after `consent` and before any service that writes records. */
export function createAccountSyncService(
  context: Pick<UserContext, 'platform' | 'firebase' | 'language' | 'user' | 'store'>,
  { consent }: { consent: ConsentService },
): AccountSyncService {
  const { platform, language, store } = context;
  const state = createStore<AccountSyncState>(() => ({
    ...EMPTY_SESSION_STATE,
    isUnreachable: false,
    isStorageFull: false,
  }));
  const sessions = createSessionManager(context, state, () => task?.reschedule());
  const sessionMutex = new Mutex();
  let task: RetryingTask | null = null;
  let hasLastRunSucceeded = false;
  let subscriptions: Unsubscribe[] = [];

  /** Downloading first resolves most conflicts before the rules have to refuse a write. */
  function exchangeChanges(scope: 'due' | 'all'): Promise<ActiveSession | null> {
    return sessionMutex.runExclusive(async () => {
      await consent.sync();
      const session = await sessions.getSession();
      const grant = consent.state.getState().consent;
      if (!session || !grant?.storeHealthData) return null;

      await enqueueExistingRecords(session);
      await downloadChanges(session);
      const entries = scope === 'all' ? session.queue.list('pending') : session.queue.listDue();
      const { consentVersion } = grant;
      await uploadEntries(session, entries, { consentVersion, verify: consent.sync });
      state.setState({ isUnreachable: false });
      return session;
    });
  }

  async function backfillHistory(session: ActiveSession): Promise<void> {
    state.setState(({ download }) => ({
      download: download ?? { downloadedCount: 0, totalCount: null },
    }));
    await sessionMutex.runExclusive(() => downloadInitialRecords(session));
    const totalCount = countDownloadedRecords(session) + (await countRemainingRecords(session));
    while (isBackfillPending(session)) {
      const downloadedCount = Math.min(countDownloadedRecords(session), totalCount);
      state.setState({ download: { downloadedCount, totalCount } });
      if (session.queue.getDueDelayMs() === 0) await exchangeChanges('due');
      await sessionMutex.runExclusive(() => downloadOlderRecords(session));
    }
    state.setState({ download: null });
  }

  async function applyRetention({ retention }: ActiveSession): Promise<void> {
    await sessionMutex.runExclusive(retention.fetchRequestedRecords);
    state.setState({ isLoadingOlderSamples: retention.hasPendingRequests() });
    await sessionMutex.runExclusive(retention.pruneOldRecords);
  }

  async function syncAccount(): Promise<void> {
    try {
      const session = await exchangeChanges('due');
      if (session && isBackfillPending(session)) await backfillHistory(session);
      if (session) await applyRetention(session);
      hasLastRunSucceeded = true;
      state.setState({ isUnreachable: false });
    } catch (error) {
      hasLastRunSucceeded = false;
      // A change of consent closed the session and has requested the next run.
      if (error instanceof StoreClosedError) {
        state.setState({ download: null });
        return;
      }
      state.setState({
        isUnreachable: !(error instanceof OfflineError) && !isStorageFullError(error),
      });
      throw error;
    }
  }

  async function syncDueChanges(): Promise<void> {
    await task?.run();
  }

  return {
    state,
    syncDueChanges,

    async syncNow() {
      await exchangeChanges('all');
    },

    async dismissRefusedWrites() {
      const session = await sessions.getSession();
      await session?.replica.runExclusive(() =>
        session.queue.setStatus(session.queue.list('refused'), 'dismissed'),
      );
    },

    async readAllRecords(onPage) {
      await syncDueChanges();
      const session = await sessions.getSession();
      const isCurrent = !session || hasLastRunSucceeded;
      const isAccountRead = await readAllRecords(context, isCurrent ? session : null, onPage);
      return { isComplete: isCurrent && isAccountRead };
    },

    async start() {
      store.setObserver(sessions.observer);
      await sessions.getSession();
      task = startRetryingTask(platform, {
        operation: 'sync account',
        execute: syncAccount,
        getDelayMs: sessions.getWorkDelayMs,
      });
      subscriptions = [
        language.state.subscribe(() => void syncDueChanges()),
        consent.state.subscribe((current, previous) => {
          if (current.consent === previous.consent) return;
          if (!current.consent?.storeHealthData) state.setState(EMPTY_SESSION_STATE);
          void syncDueChanges();
        }),
      ];
      void syncDueChanges();
    },

    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      task?.dispose();
    },
  };
}
