/** @file The callable functions. */

import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { deleteAccount } from './account/deleteAccount';
export { withdrawConsent } from './account/withdrawConsent';
export { aiInsight } from './insight/aiInsight';
