/** @file What every service of a signed-in user can depend on, and the services' life cycle. */

import type { FirebaseClient } from '../data/firebase/firebaseClient';
import type { ProfileRepository } from '../data/repositories/profileRepository';
import type { SampleRepository } from '../data/repositories/sampleRepository';
import type { LocalStore } from '../data/store/localStore';
import type { Platform } from '../platform/Platform';
import type { AuthService } from './auth/authService';
import type { SignedInUser } from './auth/signedInUser';
import type { LanguageService } from './language/languageService';

/** What exists before sign-in. */
export type AppContext = {
  platform: Platform;
  firebase: FirebaseClient;
  auth: AuthService;
  language: LanguageService;
};

export type UserContext = AppContext & {
  user: SignedInUser;
  store: LocalStore;
  samples: SampleRepository;
  profile: ProfileRepository;
};

/** A factory performs no I/O. Services start in sequence and are disposed in reverse order. */
export type Lifecycle = {
  /** Restores local state and subscribes. The first screen waits for it, so it never awaits the network or the ring. */
  start: () => Promise<void>;
  dispose?: () => Promise<void> | void;
};
