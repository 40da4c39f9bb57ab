/** @file Deletes the account and everything that the phone holds for it, and resumes after a failure. */

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createAccountFunctions } from '../../data/firebase/accountFunctions';
import { createJsonStore } from '../../data/store/jsonStore';
import { isStorageFullError } from '../../data/store/storageFull';
import type { ObservableState } from '../../types/observableState';
import type { Unsubscribe } from '../../types/subscription';
import { assertOnline, startRetryingTask, type RetryingTask } from '../../utils/retryingTask';
import { applyTimeout } from '../../utils/timers';
import type { AccountSyncService } from '../accountSync/AccountSyncService';
import type { ConsentService } from '../consent/consentService';
import type { Lifecycle, UserContext } from '../UserContext';

const CLEANUP_TIMEOUT_MS = 10_000;

/** `phone` means that another phone has already deleted the account. */
const scopeSchema = z.enum(['account', 'phone']);

type DeletionScope = z.infer<typeof scopeSchema>;

type DeletionState = {
  /** `pending` follows a failed attempt, which is retried with backoff and after a restart. */
  status: 'idle' | 'deleting' | 'pending';
};

export type AccountDeletionService = Required<Lifecycle> & {
  state: ObservableState<DeletionState>;
  /** Resolves after sign-out. If it rejects with the status `pending`, a call retries at once. */
  deleteAccount: () => Promise<void>;
};

type Dependencies = {
  consent: ConsentService;
  accountSync: AccountSyncService;
  /** They run before the phone's data is deleted, and again when a deletion resumes. */
  cleanupCallbacks: readonly (() => Promise<void> | void)[];
};

/** It must start after the services that `cleanupCallbacks` use. */
export function createAccountDeletionService(
  context: Pick<UserContext, 'platform' | 'firebase' | 'auth' | 'user' | 'store'>,
  { consent, accountSync, cleanupCallbacks }: Dependencies,
): AccountDeletionService {
  const { platform, firebase, auth, user, store } = context;
  const { clock, logError } = platform;
  const functions = createAccountFunctions(firebase.functions, user.id, clock);
  // The marker is outside the user's keys, so that it survives their deletion.
  const markers = createJsonStore(platform.keyValueStore, 'pendingDeletion/', logError);
  const state = createStore<DeletionState>(() => ({ status: 'idle' }));
  let task: RetryingTask | null = null;
  let isPhoneDataDeleted = false;
  let isDisposed = false;
  let unsubscribe: Unsubscribe | undefined;

  async function writeMarker(scope: DeletionScope): Promise<void> {
    try {
      await markers.write(user.id, scope);
    } catch (error) {
      if (!isStorageFullError(error)) throw error;
      await store.deleteHealthData();
      await markers.write(user.id, scope);
    }
  }

  async function deletePhoneData(): Promise<void> {
    await accountSync.dispose();
    await store.setHealthStorageEnabled(false);
    for (const runCleanup of [...cleanupCallbacks, platform.fileSharing.deleteSharedFiles]) {
      try {
        await applyTimeout(Promise.resolve(runCleanup()), clock, CLEANUP_TIMEOUT_MS);
      } catch (error) {
        logError('run deletion cleanup', error);
      }
    }
    await store.deleteAllData();
    isPhoneDataDeleted = true;
  }

  async function deleteServerData(): Promise<void> {
    assertOnline(platform);
    // After a sign-in, the creation of the user document must not race with the deletion.
    await consent.refresh();
    await functions.deleteAccount();
  }

  async function runDeletion(scope: DeletionScope): Promise<void> {
    state.setState({ status: 'deleting' });
    try {
      if (!isPhoneDataDeleted) await deletePhoneData();
      if (scope === 'account') await deleteServerData();
      await markers.remove(user.id);
      if (!isDisposed) await auth.signOut();
      task?.dispose();
    } catch (error) {
      state.setState({ status: 'pending' });
      throw error;
    }
  }

  async function resumeDeletion(scope: DeletionScope): Promise<void> {
    if (isDisposed) return;
    task ??= startRetryingTask(platform, {
      operation: 'delete account',
      execute: () => runDeletion(scope),
    });
    await task.run();
  }

  async function startDeletion(scope: DeletionScope): Promise<void> {
    if (!task) await writeMarker(scope);
    await resumeDeletion(scope);
  }

  return {
    state,

    async deleteAccount() {
      await startDeletion('account');
      if (state.getState().status === 'pending') throw new Error('deletion status is pending');
    },

    async start() {
      const scope = await markers.read(user.id, scopeSchema);
      if (scope) void resumeDeletion(scope);

      function handleRemoteDeletion(): void {
        if (!consent.state.getState().isAccountDeleted || task) return;
        startDeletion('phone').catch((error) => logError('delete phone data', error));
      }
      unsubscribe = consent.state.subscribe((current, previous) => {
        if (current.isAccountDeleted !== previous.isAccountDeleted) handleRemoteDeletion();
      });
      handleRemoteDeletion();
    },

    dispose() {
      isDisposed = true;
      unsubscribe?.();
      task?.dispose();
    },
  };
}
