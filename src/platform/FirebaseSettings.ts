/** @file How to reach the Firebase project. */

import type { FirebaseOptions } from 'firebase/app';
import type { Persistence } from 'firebase/auth';

export type FirebaseSettings = {
  options: FirebaseOptions;
  /** Distinguishes several instances in one process. The stored auth session is keyed by it. */
  appName: string;
  authPersistence: Persistence;
  emulatorHost: string | null;
};
