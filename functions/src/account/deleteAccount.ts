/** @file Deletes the caller's documents and auth user. A repeated call completes a partial one. */

import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/v2/https';

import { CONSENT_PATH } from '../../../src/domain/account/accountLayout';
import { DELETION_OPTIONS } from './deletionOptions';
import { requireUserId } from './requireUserId';

async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

export const deleteAccount = onCall<unknown>(DELETION_OPTIONS, async (request) => {
  const userId = requireUserId(request);
  const firestore = getFirestore();
  const userReference = firestore.doc(`users/${userId}`);

  // The rules require these two documents for every other write, and a token outlives its user.
  await firestore
    .batch()
    .delete(userReference)
    .delete(firestore.doc(`users/${userId}/${CONSENT_PATH}`))
    .commit();
  await firestore.recursiveDelete(userReference);
  await deleteAuthUser(userId);
});
