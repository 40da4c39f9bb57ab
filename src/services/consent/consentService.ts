/** @file Synchronizes the phone's consent with the account's consent document. */

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { createUploadLog } from '../../data/account/uploadLog';
import { createAccountFunctions } from '../../data/firebase/accountFunctions';
import { createUserDocuments } from '../../data/firebase/userDocuments';
import type { Consent, ConsentChoice } from '../../domain/account/consent';
import type { ObservableState } from '../../types/observableState';
import { assertOnline, OfflineError } from '../../utils/retryingTask';
import type { Lifecycle, UserContext } from '../UserContext';
import { createLocalConsent, type PendingWithdrawal } from './localConsent';
import { createUserDocumentSync } from './userDocumentSync';

type ConsentState = {
  /** Null until the account's answer is known, or while the wearer has not answered. */
  consent: Consent | null;
  refreshStatus: 'pending' | 'succeeded' | 'failed';
  /** Storage is off on the phone, and the account has not confirmed the deletion of its data. */
  isWithdrawalPending: boolean;
  /** The consent document has disappeared, which only the deletion of the account causes. */
  isAccountDeleted: boolean;
};

export type ConsentService = Lifecycle & {
  state: ObservableState<ConsentState>;
  /** Sends a pending withdrawal and reads the account's consent. Account sync calls and retries it. */
  sync: () => Promise<void>;
  /** Like `sync`, but reports a failure through `refreshStatus` only. */
  refresh: () => Promise<void>;
  /** Turning a consent on needs a connection. Turning one off does not. */
  save: (choice: ConsentChoice) => Promise<void>;
  /** Resolves once the health data is deleted from the phone. */
  withdraw: () => Promise<void>;
};

type Dependencies = {
  /** Resolves when the running operations that write health data have ended. */
  waitForHealthWrites: () => Promise<void>;
};

export function createConsentService(
  context: Pick<UserContext, 'platform' | 'firebase' | 'auth' | 'language' | 'user' | 'store'>,
  { waitForHealthWrites }: Dependencies,
): ConsentService {
  const { platform, firebase, user, store } = context;
  const documents = createUserDocuments(firebase.firestore, user.id, platform.clock);
  const functions = createAccountFunctions(firebase.functions, user.id, platform.clock);
  const uploadLog = createUploadLog(store, platform);
  const userDocument = createUserDocumentSync(context, documents, uploadLog);
  const state = createStore<ConsentState>(() => ({
    consent: null,
    refreshStatus: 'pending',
    isWithdrawalPending: false,
    isAccountDeleted: false,
  }));
  const localConsent = createLocalConsent(store, {
    waitForHealthWrites,
    onChange: ({ pendingWithdrawal, ...consent }) =>
      state.setState({
        consent,
        isWithdrawalPending: pendingWithdrawal?.scope === 'storeHealthData',
      }),
  });
  const requestMutex = new Mutex();

  async function writeConsent(consent: Consent): Promise<void> {
    await uploadLog.record('consent');
    await documents.writeConsent(consent);
  }

  async function sendWithdrawal({ scope, consentVersion }: PendingWithdrawal): Promise<void> {
    if (scope === 'storeHealthData') {
      await uploadLog.record('withdrawal');
      await functions.withdrawConsent({ consentVersion });
    } else {
      const document = await documents.readConsent();
      if (document?.aiInsights) await writeConsent({ ...document, aiInsights: false });
    }
  }

  async function exchangeConsent(): Promise<void> {
    assertOnline(platform);
    await userDocument.createIfSetupPending();
    const withdrawal = localConsent.getRecord()?.pendingWithdrawal ?? null;
    if (withdrawal) await sendWithdrawal(withdrawal);

    const document = await documents.readConsent();
    if (document) {
      await localConsent.applyDocument(document, withdrawal);
      await userDocument.updateLocale();
    } else if (localConsent.getRecord()) {
      await store.setHealthStorageEnabled(false);
      state.setState({ isAccountDeleted: true });
    }
  }

  async function syncConsent(): Promise<void> {
    if (state.getState().refreshStatus === 'failed') state.setState({ refreshStatus: 'pending' });
    try {
      await requestMutex.runExclusive(exchangeConsent);
      state.setState({ refreshStatus: 'succeeded' });
    } catch (error) {
      state.setState({ refreshStatus: 'failed' });
      throw error;
    }
  }

  function refreshConsent(): Promise<void> {
    return syncConsent().catch((error) => {
      if (!(error instanceof OfflineError)) platform.logError('refresh consent', error);
    });
  }

  async function grantConsent(choice: ConsentChoice, wasStoring: boolean): Promise<void> {
    await exchangeConsent();
    const record = localConsent.getRecord();
    if (wasStoring && !record?.storeHealthData) {
      throw new Error('storeHealthData was withdrawn before aiInsights could be granted');
    }
    const consent = { ...choice, consentVersion: record?.consentVersion ?? 0 };
    await writeConsent(consent);
    await localConsent.applyDocument({ ...consent, isDeletingData: false }, null);
  }

  async function saveChoice({ storeHealthData, aiInsights }: ConsentChoice): Promise<void> {
    const record = localConsent.getRecord();
    const wasStoring = record?.storeHealthData ?? false;
    if (wasStoring && !storeHealthData) return localConsent.withdraw('storeHealthData');
    if (record?.aiInsights && !aiInsights) {
      await localConsent.withdraw('aiInsights');
      return refreshConsent();
    }
    return requestMutex.runExclusive(() =>
      grantConsent({ storeHealthData, aiInsights }, wasStoring),
    );
  }

  return {
    state,
    sync: syncConsent,
    refresh: refreshConsent,
    save: saveChoice,
    withdraw: () => localConsent.withdraw('storeHealthData'),
    start: localConsent.restore,
  };
}
