/** @file The paths under `users/{uid}` that the app and the functions both use. */

export const CONSENT_PATH = 'consent/current';

/** Holds a revision per collection, so that one read identifies the changed collections. */
export const REVISIONS_PATH = 'revisions/current';
