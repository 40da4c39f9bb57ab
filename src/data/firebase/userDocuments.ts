/** @file The user and consent documents: all that an account holds without consent. */

import {
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
  type Firestore,
} from 'firebase/firestore/lite';

import { CONSENT_PATH } from '../../domain/account/accountLayout';
import {
  consentDocumentSchema,
  type Consent,
  type ConsentDocument,
} from '../../domain/account/consent';
import type { Locale } from '../../domain/account/locale';
import type { Clock } from '../../platform/Clock';
import { applyTimeout } from '../../utils/timers';

const REQUEST_TIMEOUT_MS = 15_000;

export type UserDocuments = {
  hasUser: () => Promise<boolean>;
  createUser: (locale: Locale) => Promise<void>;
  /** Fails if the user document is absent, so that it cannot restore a deleted account. */
  updateLocale: (locale: Locale) => Promise<void>;
  readConsent: () => Promise<ConsentDocument | null>;
  writeConsent: (consent: Consent) => Promise<void>;
};

export function createUserDocuments(
  firestore: Firestore,
  userId: string,
  clock: Clock,
): UserDocuments {
  const userReference = doc(firestore, 'users', userId);
  const consentReference = doc(userReference, CONSENT_PATH);

  function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
    return applyTimeout(request, clock, REQUEST_TIMEOUT_MS);
  }

  return {
    hasUser: async () => (await awaitResponse(getDoc(userReference))).exists(),

    createUser: (locale) =>
      awaitResponse(setDoc(userReference, { locale, createdAt: serverTimestamp() })),

    updateLocale: (locale) => awaitResponse(updateDoc(userReference, { locale })),

    async readConsent() {
      const snapshot = await awaitResponse(getDoc(consentReference));
      return snapshot.exists() ? consentDocumentSchema.parse(snapshot.data()) : null;
    },

    writeConsent: ({ storeHealthData, aiInsights, consentVersion }) =>
      awaitResponse(
        setDoc(consentReference, {
          storeHealthData,
          aiInsights,
          consentVersion,
          updatedAt: serverTimestamp(),
        }),
      ),
  };
}
