/** @file The user and consent documents: all that an account holds without consent. */

import { doc, getDoc, serverTimestamp, setDoc, type Firestore } from 'firebase/firestore/lite';

import { consentSchema, type Consent } from '../../domain/account/consent';
import type { Locale } from '../../domain/account/locale';

export type UserDocuments = {
  createUserIfAbsent: (locale: Locale) => Promise<void>;
  readConsent: () => Promise<Consent | null>;
  writeConsent: (consent: Consent) => Promise<void>;
};

export function createUserDocuments(firestore: Firestore, userId: string): UserDocuments {
  const userReference = doc(firestore, 'users', userId);
  const consentReference = doc(userReference, 'consent', 'current');

  return {
    async createUserIfAbsent(locale) {
      if ((await getDoc(userReference)).exists()) return;
      await setDoc(userReference, { locale, createdAt: serverTimestamp() });
    },

    async readConsent() {
      const snapshot = await getDoc(consentReference);
      return snapshot.exists() ? consentSchema.parse(snapshot.data()) : null;
    },

    writeConsent: (consent) =>
      setDoc(consentReference, { ...consent, updatedAt: serverTimestamp() }),
  };
}
