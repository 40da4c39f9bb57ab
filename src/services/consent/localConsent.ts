/** @file The phone's copy of the consent, and its effect on the local store. It needs no connection. */

import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { LocalStore } from '../../data/store/localStore';
import { isStorageFullError } from '../../data/store/storageFull';
import { consentSchema, type ConsentDocument } from '../../domain/account/consent';

const pendingWithdrawalSchema = z.object({
  scope: z.enum(['storeHealthData', 'aiInsights']),
  consentVersion: z.int(),
});

/** One key holds both, so that a withdrawal and its pending marker are written atomically. */
const consentRecordSchema = consentSchema.extend({
  pendingWithdrawal: pendingWithdrawalSchema.nullable().default(null),
});

export type PendingWithdrawal = z.infer<typeof pendingWithdrawalSchema>;
export type ConsentRecord = z.infer<typeof consentRecordSchema>;

type LocalConsent = {
  getRecord: () => ConsentRecord | null;
  restore: () => Promise<void>;
  withdraw: (scope: PendingWithdrawal['scope']) => Promise<void>;
  /** Ignores `document` if the wearer has made a withdrawal other than `sentWithdrawal`. */
  applyDocument: (
    document: ConsentDocument,
    sentWithdrawal: PendingWithdrawal | null,
  ) => Promise<void>;
};

type Callbacks = {
  onChange: (record: ConsentRecord) => void;
  waitForHealthWrites: () => Promise<void>;
};

export function createLocalConsent(
  store: LocalStore,
  { onChange, waitForHealthWrites }: Callbacks,
): LocalConsent {
  const storedRecord = store.getValue({
    name: 'consent',
    schema: consentRecordSchema,
    requiresConsent: false,
  });
  const mutex = new Mutex();
  let record: ConsentRecord | null = null;

  async function activateRecord(next: ConsentRecord): Promise<void> {
    // At launch this also completes a deletion that the end of the process interrupted.
    const shouldDeleteData = !next.storeHealthData && (record?.storeHealthData ?? true);
    await store.setHealthStorageEnabled(next.storeHealthData);
    record = next;
    onChange(next);
    if (shouldDeleteData) await store.deleteHealthData();
  }

  async function saveRecord(next: ConsentRecord): Promise<void> {
    if (isEqual(next, record)) return;
    // Neither a write in flight nor the data of a failed deletion may enter the new grant.
    if (next.storeHealthData && record?.storeHealthData === false) {
      await waitForHealthWrites();
      await store.deleteHealthData();
    }
    try {
      await storedRecord.write(next);
    } catch (error) {
      if (next.storeHealthData || !isStorageFullError(error)) throw error;
      await store.deleteHealthData();
      await storedRecord.write(next);
    }
    await activateRecord(next);
  }

  return {
    getRecord: () => record,

    restore: () =>
      mutex.runExclusive(async () => {
        const restoredRecord = await storedRecord.read();
        if (restoredRecord) await activateRecord(restoredRecord);
      }),

    withdraw: (scope) =>
      mutex.runExclusive(async () => {
        if (!record?.[scope]) return;
        const pendingWithdrawal = { scope, consentVersion: record.consentVersion };
        await saveRecord({ ...record, aiInsights: false, [scope]: false, pendingWithdrawal });
      }),

    applyDocument: ({ isDeletingData, ...consent }, sentWithdrawal) =>
      mutex.runExclusive(async () => {
        if (!isEqual(record?.pendingWithdrawal ?? null, sentWithdrawal)) return;
        // Another phone has withdrawn consent and may have granted it again.
        if (record?.storeHealthData && record.consentVersion !== consent.consentVersion) {
          await saveRecord({ ...record, storeHealthData: false, aiInsights: false });
        }
        const pendingWithdrawal: PendingWithdrawal | null = isDeletingData
          ? { scope: 'storeHealthData', consentVersion: consent.consentVersion - 1 }
          : null;
        await saveRecord({ ...consent, pendingWithdrawal });
      }),
  };
}
