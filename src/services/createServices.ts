/** @file Creates the app's services, and replaces the user's services when the auth state changes. */

import { Mutex } from 'async-mutex';
import { deleteApp } from 'firebase/app';
import { onAuthStateChanged } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import { createFirebaseClient } from '../data/firebase/firebaseClient';
import { createJsonStore } from '../data/store/jsonStore';
import type { Platform } from '../platform/Platform';
import type { ObservableState } from '../types/observableState';
import { createAuthService } from './auth/authService';
import { resolveSignedInUser } from './auth/signedInUser';
import {
  registerBackgroundHandlers,
  stopBackgroundActivity,
} from './background/backgroundHandlers';
import { createUserServices, type UserServices } from './createUserServices';
import { createLanguageService } from './language/languageService';
import type { AppContext } from './UserContext';

type SessionState = {
  status: 'starting' | 'ready' | 'failed';
  /** Null while nobody is signed in. */
  userServices: UserServices | null;
};

export type Services = AppContext & {
  session: ObservableState<SessionState>;
  /** Reconciles `session` with the auth state, and resolves to its `userServices`. */
  resolveSession: () => Promise<UserServices | null>;
  dispose: () => Promise<void>;
};

export function createServices(platform: Platform): Services {
  const firebase = createFirebaseClient(platform.firebase);
  const deviceStore = createJsonStore(platform.keyValueStore, 'device/', platform.logError);
  const language = createLanguageService(platform, deviceStore);
  const auth = createAuthService({
    auth: firebase.auth,
    clock: platform.clock,
    deviceStore,
    language,
  });
  const appContext: AppContext = { platform, firebase, auth, language };
  const session = createStore<SessionState>(() => ({ status: 'starting', userServices: null }));
  const sessionMutex = new Mutex();

  async function disposeUserServices(): Promise<void> {
    const { userServices } = session.getState();
    session.setState({ userServices: null });
    await userServices?.dispose();
  }

  async function switchToCurrentUser(): Promise<UserServices | null> {
    const { status, userServices: previousServices } = session.getState();
    if (status !== 'ready') await language.restoreLocale();
    const currentUser = await resolveSignedInUser(firebase.auth, deviceStore, platform);
    if (currentUser && currentUser.id === previousServices?.user.id) return previousServices;

    await disposeUserServices();
    // It also runs at a signed-out launch, in case the process ended during the sign-out.
    if (previousServices || !currentUser) await stopBackgroundActivity(platform);
    if (!currentUser) return null;
    const userServices = createUserServices(appContext, currentUser);
    try {
      await userServices.start();
    } catch (error) {
      await userServices.dispose();
      throw error;
    }
    return userServices;
  }

  function resolveSession(): Promise<UserServices | null> {
    return sessionMutex.runExclusive(async () => {
      try {
        session.setState({ status: 'ready', userServices: await switchToCurrentUser() });
      } catch (error) {
        platform.logError('start session', error);
        session.setState({ status: 'failed' });
      }
      return session.getState().userServices;
    });
  }

  const unsubscribe = onAuthStateChanged(firebase.auth, () => void resolveSession());
  const unregisterHandlers = registerBackgroundHandlers(platform, resolveSession);

  return {
    ...appContext,
    session,
    resolveSession,

    async dispose() {
      unsubscribe();
      unregisterHandlers();
      await sessionMutex.runExclusive(disposeUserServices);
      await deleteApp(firebase.auth.app);
    },
  };
}
