/** @file The account's ring records, through which one phone continues from another. */

import { greatest } from 'd3-array';

import { ringCollection } from '../../data/collections/ring';
import type { RingRecord } from '../../domain/ring/ring';
import { listSupportedLogTypes } from '../../domain/ring/ringLog';
import type { SyncCheckpoint } from '../../domain/ring/syncCheckpoint';
import type { RingContext } from './RingContext';

/** The record of the latest pairing, on any phone, among those that `isEligible` accepts. */
export async function findLatestRecord(
  { store }: RingContext,
  isEligible: (record: RingRecord) => boolean = () => true,
): Promise<RingRecord | undefined> {
  const records = await store.getRepository(ringCollection).list();
  return greatest(records.filter(isEligible), ({ pairedAt }) => pairedAt);
}

export function writeRingRecord(
  { store, state, pairingStore }: RingContext,
  checkpoint: SyncCheckpoint,
): Promise<void> {
  const { id, bleId, name, firmware, pairedAt, capabilities, clockPeriods } = pairingStore.get();
  const cursorTimes = listSupportedLogTypes(capabilities).map(
    (logType) => checkpoint.cursors[logType]?.syncedUntil,
  );
  return store.getRepository(ringCollection).put([
    {
      id,
      bleId,
      name,
      firmware,
      pairedAt,
      batteryPct: state.getState().battery?.percent ?? null,
      state: state.getState().connection,
      lastSyncAt: cursorTimes.every((ts) => ts !== undefined) ? Math.min(...cursorTimes) : null,
      historyStartAt: checkpoint.historyStartAt,
      utcOffsetMin: clockPeriods[0].utcOffsetMin,
      syncConsentVersion: checkpoint.isImportChoicePending ? null : checkpoint.consentVersion,
    },
  ]);
}

/** The record stays, so that the next pairing starts from its `lastSyncAt`. */
export async function markRecordUnpaired({ store }: RingContext, pairingId: string): Promise<void> {
  const repository = store.getRepository(ringCollection);
  const record = await repository.get(pairingId);
  if (record) await repository.put([{ ...record, state: 'unpaired' }]);
}
