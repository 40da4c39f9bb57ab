/** @file Reads and updates the insight of a night, together with the consent that permits it. */

import {
  getFirestore,
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Timestamp,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';

import { CONSENT_PATH } from '../../../src/domain/account/accountLayout';
import { consentSchema } from '../../../src/domain/account/consent';
import { insightSchema, type Insight } from '../../../src/domain/insight/insight';
import { writeAccountRecord } from '../account/writeAccountRecord';

const COLLECTION_NAME = 'insights';

const writeConflictSchema = z.object({
  code: z.literal([GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION]),
});

/** `insight` and `updateTime` are null until the document exists. */
export type InsightSnapshot = {
  userId: string;
  reference: DocumentReference;
  insight: Insight | null;
  updateTime: Timestamp | null;
  consentVersion: number;
};

function getConsentReference(userId: string): DocumentReference {
  return getFirestore().doc(`users/${userId}/${CONSENT_PATH}`);
}

function requireConsentVersion(snapshot: DocumentSnapshot): number {
  const consent = consentSchema.safeParse(snapshot.data()).data;
  if (!consent?.storeHealthData || !consent.aiInsights) {
    throw new HttpsError('permission-denied', 'storeHealthData and aiInsights must both be true');
  }
  return consent.consentVersion;
}

/** Rejects unless both consents are on. */
export async function readInsight(
  userId: string,
  sleepSessionId: string,
): Promise<InsightSnapshot> {
  const reference = getFirestore().doc(`users/${userId}/${COLLECTION_NAME}/${sleepSessionId}`);
  const [consent, document] = await Promise.all([
    getConsentReference(userId).get(),
    reference.get(),
  ]);
  return {
    userId,
    reference,
    consentVersion: requireConsentVersion(consent),
    insight: document.exists ? insightSchema.parse(document.data()) : null,
    updateTime: document.updateTime ?? null,
  };
}

/** Fails if the document has changed since `snapshot`, or if its grant of consent has ended. */
function replaceInsight(snapshot: InsightSnapshot, record: Insight): Promise<void> {
  const { userId, reference, updateTime, consentVersion } = snapshot;
  return getFirestore().runTransaction(async (transaction) => {
    const consent = await transaction.get(getConsentReference(userId));
    if (requireConsentVersion(consent) !== consentVersion) {
      throw new HttpsError('permission-denied', `consentVersion=${consentVersion} was withdrawn`);
    }
    // A precondition fails at once. With a read lock, concurrent requests deadlock and back off.
    if (updateTime)
      transaction.update(reference, { id: record.id }, { lastUpdateTime: updateTime });
    else transaction.create(reference, { id: record.id });
    writeAccountRecord(transaction, {
      userId,
      collectionName: COLLECTION_NAME,
      record,
      consentVersion,
    });
  });
}

/** Calls `getNext` again after each conflict. Stores nothing if `getNext` returns its argument. */
export async function updateInsight(
  snapshot: InsightSnapshot,
  getNext: (stored: Insight | null) => Insight,
): Promise<Insight> {
  const record = getNext(snapshot.insight);
  try {
    if (record !== snapshot.insight) await replaceInsight(snapshot, record);
    return record;
  } catch (error) {
    if (!writeConflictSchema.safeParse(error).success) throw error;
    const { insight, updateTime } = await readInsight(snapshot.userId, record.id);
    return updateInsight({ ...snapshot, insight, updateTime }, getNext);
  }
}
