/** @file Writes a record on the server in the form that phones download. */

import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';

import { REVISIONS_PATH } from '../../../src/domain/account/accountLayout';

type RecordWrite<Row> = {
  userId: string;
  collectionName: string;
  record: Row;
  /** From the consent document, which the caller must have read in the same transaction. */
  consentVersion: number;
};

export function writeAccountRecord<Row extends { id: string }>(
  transaction: Transaction,
  { userId, collectionName, record, consentVersion }: RecordWrite<Row>,
): void {
  const firestore = getFirestore();
  const updatedAt = FieldValue.serverTimestamp();
  transaction.set(firestore.doc(`users/${userId}/${collectionName}/${record.id}`), {
    ...record,
    consentVersion,
    editedAt: Date.now(),
    updatedAt,
  });
  transaction.set(
    firestore.doc(`users/${userId}/${REVISIONS_PATH}`),
    {
      consentVersion,
      collections: { [collectionName]: { revision: FieldValue.increment(1), updatedAt } },
    },
    { merge: true },
  );
}
