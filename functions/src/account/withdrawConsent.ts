/** @file Clears the caller's consent and deletes the stored data. A repeated call completes a partial one. */

import {
  FieldValue,
  getFirestore,
  GrpcStatus,
  type CollectionReference,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { z } from 'zod';

import { CONSENT_PATH } from '../../../src/domain/account/accountLayout';
import {
  consentDocumentSchema,
  withdrawalRequestSchema,
  type ConsentDocument,
} from '../../../src/domain/account/consent';
import { DELETION_OPTIONS } from './deletionOptions';
import { requireUserId } from './requireUserId';

/** A concurrent call has deleted the document, which a new grant may have written again since. */
const concurrentChangeSchema = z.object({
  code: z.literal([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND]),
});

async function readConsent(
  transaction: Transaction,
  reference: DocumentReference,
): Promise<ConsentDocument | null> {
  const snapshot = await transaction.get(reference);
  return snapshot.exists ? consentDocumentSchema.parse(snapshot.data()) : null;
}

/** Resolves to the resulting document. Without `withdrawnVersion`, the current grant is withdrawn. */
function clearConsent(
  reference: DocumentReference,
  withdrawnVersion: number | undefined,
): Promise<ConsentDocument | null> {
  return getFirestore().runTransaction(async (transaction) => {
    const consent = await readConsent(transaction, reference);
    if (!consent || consent.consentVersion > (withdrawnVersion ?? Infinity)) return consent;
    const clearedConsent = {
      storeHealthData: false,
      aiInsights: false,
      consentVersion: consent.consentVersion + 1,
      isDeletingData: true,
    };
    transaction.set(reference, { ...clearedConsent, updatedAt: FieldValue.serverTimestamp() });
    return clearedConsent;
  });
}

/** Skips the documents of `currentVersion`, because this call can still run after a retry and a new grant. */
async function deleteWithdrawnDocuments(
  collections: CollectionReference[],
  currentVersion: number,
): Promise<void> {
  const writer = getFirestore().bulkWriter();
  for (const collection of collections) {
    const { docs } = await collection.select('consentVersion').get();
    const deletions = docs
      .filter((document) => Number(document.get('consentVersion') ?? 0) < currentVersion)
      .map(({ ref, updateTime }) =>
        writer.delete(ref, { lastUpdateTime: updateTime }).catch((error) => {
          if (!concurrentChangeSchema.safeParse(error).success) throw error;
        }),
      );
    await Promise.all([...deletions, writer.flush()]);
  }
  await writer.close();
}

function completeDeletion(reference: DocumentReference, consentVersion: number): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const consent = await readConsent(transaction, reference);
    if (consent?.consentVersion !== consentVersion) return;
    transaction.update(reference, { isDeletingData: FieldValue.delete() });
  });
}

export const withdrawConsent = onCall<unknown>(DELETION_OPTIONS, async (request) => {
  const userId = requireUserId(request);
  const { data, error } = withdrawalRequestSchema.safeParse(request.data ?? {});
  if (error) throw new HttpsError('invalid-argument', z.prettifyError(error));

  const consentReference = getFirestore().doc(`users/${userId}/${CONSENT_PATH}`);
  const consent = await clearConsent(consentReference, data.consentVersion);
  if (!consent?.isDeletingData) return;

  const collections = await getFirestore().doc(`users/${userId}`).listCollections();
  await deleteWithdrawnDocuments(
    collections.filter(({ id }) => id !== consentReference.parent.id),
    consent.consentVersion,
  );
  await completeDeletion(consentReference, consent.consentVersion);
});
