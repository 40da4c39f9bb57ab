/** @file Keeps the phone's copy of the consent document and applies it to the local store. */

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { createUserDocuments } from '../../data/firebase/userDocuments';
import { consentSchema, type Consent, type ConsentChoice } from '../../domain/account/consent';
import type { ObservableState } from '../../types/observableState';
import { applyTimeout } from '../../utils/timers';
import type { Lifecycle, UserContext } from '../UserContext';

const REQUEST_TIMEOUT_MS = 15_000;

type ConsentState = {
  /** Null until the account's answer is known, or while the wearer has not answered. */
  consent: Consent | null;
  refreshStatus: 'pending' | 'succeeded' | 'failed';
};

export type ConsentService = Lifecycle & {
  state: ObservableState<ConsentState>;
  /** Reads the account's consent. It reports a failure through `refreshStatus`. */
  refresh: () => Promise<void>;
  /** Needs a connection. */
  save: (choice: ConsentChoice) => Promise<void>;
};

export function createConsentService({
  platform,
  firebase,
  auth,
  language,
  user,
  store,
}: UserContext): ConsentService {
  const documents = createUserDocuments(firebase.firestore, user.id);
  const storedConsent = store.getValue({
    name: 'consent',
    schema: consentSchema,
    requiresConsent: false,
  });
  const state = createStore<ConsentState>(() => ({ consent: null, refreshStatus: 'pending' }));
  const mutex = new Mutex();

  async function fetchConsent(): Promise<Consent | null> {
    await auth.runPendingAccountSetup(() =>
      documents.createUserIfAbsent(language.state.getState().locale),
    );
    return documents.readConsent();
  }

  async function applyConsent(consent: Consent): Promise<void> {
    await store.setHealthStorageEnabled(consent.storeHealthData);
    state.setState({ consent });
  }

  async function refreshConsent(): Promise<void> {
    state.setState({ refreshStatus: 'pending' });
    try {
      const consent = await applyTimeout(fetchConsent(), platform.clock, REQUEST_TIMEOUT_MS);
      if (consent) {
        await storedConsent.write(consent);
        await applyConsent(consent);
      }
      state.setState({ refreshStatus: 'succeeded' });
    } catch (error) {
      platform.logError('refresh consent', error);
      state.setState({ refreshStatus: 'failed' });
    }
  }

  async function saveChoice(choice: ConsentChoice): Promise<void> {
    const consent = { ...choice, consentVersion: state.getState().consent?.consentVersion ?? 0 };
    await applyTimeout(documents.writeConsent(consent), platform.clock, REQUEST_TIMEOUT_MS);
    await storedConsent.write(consent);
    await applyConsent(consent);
  }

  return {
    state,
    refresh: () => mutex.runExclusive(refreshConsent),
    save: (choice) => mutex.runExclusive(() => saveChoice(choice)),

    async start() {
      const consent = await storedConsent.read();
      if (consent) await applyConsent(consent);
      void mutex.runExclusive(refreshConsent);
    },
  };
}
