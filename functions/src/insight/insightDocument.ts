/** @file Reads and updates the insight of a night, together with the consent that permits it. */

import { getFirestore, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

import { CONSENT_PATH } from '../../../src/domain/account/accountLayout';
import { consentSchema } from '../../../src/domain/account/consent';
import { insightSchema, type Insight } from '../../../src/domain/insight/insight';
import { writeAccountRecord } from '../account/writeAccountRecord';

const COLLECTION_NAME = 'insights';

/** Concurrent questions contend for one document, and each conflict aborts an attempt. */
const MAX_TRANSACTION_ATTEMPT_COUNT = 12;

type InsightKey = { userId: string; sleepSessionId: string };

/** Rejects unless both consents are on. */
export async function readInsight(
  { userId, sleepSessionId }: InsightKey,
  reader: Firestore | Transaction = getFirestore(),
): Promise<{ insight: Insight | null; consentVersion: number }> {
  const [consentSnapshot, insightSnapshot] = await reader.getAll(
    getFirestore().doc(`users/${userId}/${CONSENT_PATH}`),
    getFirestore().doc(`users/${userId}/${COLLECTION_NAME}/${sleepSessionId}`),
  );
  const consent = consentSchema.safeParse(consentSnapshot?.data()).data;
  if (!consent?.storeHealthData || !consent.aiInsights) {
    throw new HttpsError('permission-denied', 'storeHealthData and aiInsights must both be true');
  }
  return {
    insight: insightSnapshot?.exists ? insightSchema.parse(insightSnapshot.data()) : null,
    consentVersion: consent.consentVersion,
  };
}

/** Stores nothing if the grant `consentVersion` has ended, or if `getNext` returns its argument. */
export function updateInsight(
  key: InsightKey,
  consentVersion: number,
  getNext: (stored: Insight | null) => Insight,
): Promise<Insight> {
  async function applyUpdate(transaction: Transaction): Promise<Insight> {
    const current = await readInsight(key, transaction);
    if (current.consentVersion !== consentVersion) {
      throw new HttpsError('permission-denied', `consentVersion=${consentVersion} was withdrawn`);
    }
    const record = getNext(current.insight);
    if (record !== current.insight) {
      writeAccountRecord(transaction, {
        userId: key.userId,
        collectionName: COLLECTION_NAME,
        record,
        consentVersion,
      });
    }
    return record;
  }

  return getFirestore().runTransaction(applyUpdate, { maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT });
}
