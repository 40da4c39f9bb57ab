/** @file Initializes Firebase. Firestore Lite has no queue of its own, so an offline write rejects. */

import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, type Functions } from 'firebase/functions';

import { emulators } from '../../../firebase.json';
import type { FirebaseSettings } from '../../platform/FirebaseSettings';

export type FirebaseClient = { auth: Auth; firestore: Firestore; functions: Functions };

export function createFirebaseClient({
  options,
  appName,
  authPersistence,
  emulatorHost,
}: FirebaseSettings): FirebaseClient {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);

  if (emulatorHost !== null) {
    connectAuthEmulator(auth, `http://${emulatorHost}:${emulators.auth.port}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, emulatorHost, emulators.firestore.port);
    connectFunctionsEmulator(functions, emulatorHost, emulators.functions.port);
  }
  return { auth, firestore, functions };
}
