/** @file Email and password authentication. */

import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import { z } from 'zod';

import type { JsonStore } from '../../data/store/jsonStore';
import type { Credentials } from '../../domain/account/credentials';
import type { Clock } from '../../platform/Clock';
import { applyTimeout } from '../../utils/timers';
import type { LanguageService } from '../language/languageService';
import { getAuthErrorCode } from './authErrors';
import { removeCachedUser } from './signedInUser';

const AUTH_TIMEOUT_MS = 15_000;
const SETUP_PENDING_KEY = 'isAccountSetupPending';

/** A request that succeeds after its timeout still signs the user in, through the auth state. */
export type AuthService = {
  signIn: (credentials: Credentials) => Promise<void>;
  signUp: (credentials: Credentials) => Promise<void>;
  /** Succeeds for an unknown address too. */
  sendPasswordReset: (email: string) => Promise<void>;
  signOut: () => Promise<void>;
  /**
   * Runs `setUpAccount` if it has not succeeded since the last interactive sign-in. A restored
   * session therefore never recreates the documents of a deleted account.
   */
  runPendingAccountSetup: (setUpAccount: () => Promise<void>) => Promise<void>;
};

type Dependencies = { auth: Auth; clock: Clock; deviceStore: JsonStore; language: LanguageService };

export function createAuthService({
  auth,
  clock,
  deviceStore,
  language,
}: Dependencies): AuthService {
  async function authenticateUser(
    sendRequest: typeof signInWithEmailAndPassword,
    { email, password }: Credentials,
  ): Promise<void> {
    await deviceStore.write(SETUP_PENDING_KEY, true);
    await applyTimeout(sendRequest(auth, email, password), clock, AUTH_TIMEOUT_MS);
  }

  return {
    signIn: (credentials) => authenticateUser(signInWithEmailAndPassword, credentials),

    signUp: (credentials) => authenticateUser(createUserWithEmailAndPassword, credentials),

    async sendPasswordReset(email) {
      auth.languageCode = language.getLanguageTag();
      try {
        await applyTimeout(sendPasswordResetEmail(auth, email), clock, AUTH_TIMEOUT_MS);
      } catch (error) {
        if (getAuthErrorCode(error) !== 'invalidCredentials') throw error;
      }
    },

    async signOut() {
      await removeCachedUser(deviceStore);
      await signOut(auth);
    },

    async runPendingAccountSetup(setUpAccount) {
      if (!(await deviceStore.read(SETUP_PENDING_KEY, z.boolean()))) return;
      await setUpAccount();
      await deviceStore.remove(SETUP_PENDING_KEY);
    },
  };
}
