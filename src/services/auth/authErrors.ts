/** @file Classifies authentication failures for the forms. */

import { FirebaseError } from 'firebase/app';

import { TimeoutError } from '../../utils/timers';

export type AuthErrorCode =
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'userDisabled'
  | 'tooManyRequests'
  | 'offline'
  | 'timeout'
  | 'unknown';

const CODES_BY_FIREBASE_CODE: Record<string, AuthErrorCode> = {
  // One message covers these three, so that the form does not reveal which addresses have an account.
  'auth/invalid-credential': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'userDisabled',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/network-request-failed': 'offline',
};

export function getAuthErrorCode(error: unknown): AuthErrorCode {
  if (error instanceof TimeoutError) return 'timeout';
  if (error instanceof FirebaseError) return CODES_BY_FIREBASE_CODE[error.code] ?? 'unknown';
  return 'unknown';
}
