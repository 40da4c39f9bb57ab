/** @file Reconciles one type with the health store. The process can end after any step. */

import { exportCursorsValue, getLedgerCollection } from '../../data/collections/healthStore';
import type { ExportType } from '../../domain/healthStore/dataTypes';
import { diffPartition, type PartitionDiff } from '../../domain/healthStore/exportLedger';
import {
  createInitialCursor,
  planExport,
  type ExportCursor,
} from '../../domain/healthStore/exportPlan';
import type { ExportRecord } from '../../domain/healthStore/healthRecord';
import { getUtcDate, getUtcMidnight, type LocalDate } from '../../domain/time/localDate';
import { isHealthStoreError } from '../../platform/HealthStore';
import type { Platform } from '../../platform/Platform';
import type { UserContext } from '../UserContext';
import { EXPORT_SOURCES } from './exportSources';

type ExportJob = Pick<UserContext, 'platform' | 'store'> & {
  type: ExportType;
  /** The partitions whose source records changed since the last export. */
  changedKeys: readonly string[];
  /** If false, a type without `changedKeys` is skipped, and so is an unchanged day of samples. */
  isFullRun: boolean;
  /** Rejects once the export must stop. It is awaited before each change to the health store. */
  assertActive: () => Promise<void>;
};

type PartitionUpdate = PartitionDiff & { id: string; version: number };

const MAX_PRUNED_LEDGER_COUNT = 5;

async function prepareUpdate(
  { platform, store, type }: ExportJob,
  partitionKey: string,
  firstDate: LocalDate,
): Promise<PartitionUpdate> {
  const now = platform.clock.getNow();
  const firstTs = getUtcMidnight(firstDate);
  const records = await EXPORT_SOURCES[type].readRecords(store, partitionKey, now);
  const ledger = await store.getRepository(getLedgerCollection(type)).get(partitionKey);
  return {
    ...diffPartition(
      ledger?.entries ?? [],
      records.filter(({ end }) => end >= firstTs),
    ),
    id: partitionKey,
    // The time exceeds the versions of an earlier installation, whose ledger is lost.
    version: Math.max(Math.floor(now), (ledger?.version ?? 0) + 1),
  };
}

/** Skips a record that the store rejects as invalid, so that it cannot block the others. */
async function writeValidRecords(
  platform: Platform,
  records: readonly ExportRecord[],
  version: number,
): Promise<void> {
  try {
    await platform.healthStore.writeRecords(records, version);
  } catch (error) {
    if (!isHealthStoreError(error, 'invalid-record')) throw error;
    if (records.length === 1) return platform.logError('export health record', error);
    for (const record of records) await writeValidRecords(platform, [record], version);
  }
}

/** Marks the entries as unconfirmed first, so that a record restored after a crash is written again. */
async function deleteRemovedRecords(
  { platform, store, type, assertActive }: ExportJob,
  { id, version, removedRecords, pendingEntries }: PartitionUpdate,
): Promise<void> {
  if (removedRecords.length === 0 || !EXPORT_SOURCES[type].exportsDeletions) return;
  const ledgers = store.getRepository(getLedgerCollection(type));
  const removedEntries = removedRecords.map((record) => ({ ...record, checksum: null }));
  await assertActive();
  await ledgers.put([{ id, version, entries: [...pendingEntries, ...removedEntries] }]);
  for (const record of removedRecords) await platform.healthStore.deleteRecord(type, record);
  await ledgers.put([{ id, version, entries: pendingEntries }]);
}

/** Lists the entries first, so that a record deleted after a crash is deleted from the store too. */
async function writeChangedRecords(
  { platform, store, type, assertActive }: ExportJob,
  { id, version, changedRecords, pendingEntries, confirmedEntries }: PartitionUpdate,
): Promise<void> {
  if (changedRecords.length === 0) return;
  const ledgers = store.getRepository(getLedgerCollection(type));
  await assertActive();
  await ledgers.put([{ id, version, entries: pendingEntries }]);
  await writeValidRecords(platform, changedRecords, version);
  await assertActive();
  await ledgers.put([{ id, version, entries: confirmedEntries }]);
}

async function pruneLedgers({ store, type }: ExportJob, oldestKey: string): Promise<void> {
  const ledgers = store.getRepository(getLedgerCollection(type));
  for (const { id } of await ledgers.list({ to: oldestKey, limit: MAX_PRUNED_LEDGER_COUNT })) {
    if (id < oldestKey) await ledgers.remove(id);
  }
}

async function exportPartitions(
  job: ExportJob,
  partitionKeys: readonly string[],
  firstDate: LocalDate,
): Promise<void> {
  const updates: PartitionUpdate[] = [];
  for (const key of partitionKeys) updates.push(await prepareUpdate(job, key, firstDate));
  // Deletions come first, because a sleep that absorbed another would overlap it.
  for (const update of updates) await deleteRemovedRecords(job, update);
  for (const update of updates) await writeChangedRecords(job, update);
}

async function saveCursor(
  { store, type, assertActive }: ExportJob,
  cursor: ExportCursor,
): Promise<void> {
  await assertActive();
  await store.getValue(exportCursorsValue).update((stored) => ({ ...stored, [type]: cursor }));
}

/** A new cursor is saved at once, so that a retry of the first export starts on the same date. */
async function loadOrCreateCursor(job: ExportJob, today: LocalDate): Promise<ExportCursor> {
  const storedCursor = (await job.store.getValue(exportCursorsValue).read())?.[job.type];
  if (storedCursor) return storedCursor;
  const cursor = createInitialCursor(today);
  await saveCursor(job, cursor);
  return cursor;
}

export async function exportType(job: ExportJob): Promise<void> {
  const { platform, type, changedKeys, isFullRun } = job;
  if (!isFullRun && changedKeys.length === 0) return;
  const { unit } = EXPORT_SOURCES[type];
  const today = getUtcDate(platform.clock.getNow());
  const cursor = await loadOrCreateCursor(job, today);
  const { partitionKeys, oldestKey, nextCursor } = planExport({ unit, cursor, today, changedKeys });

  // Days are independent of each other, but a sleep can absorb one of the adjacent month.
  if (!isFullRun && unit === 'day') {
    const changedDates = partitionKeys.filter((key) => changedKeys.includes(key));
    return exportPartitions(job, changedDates, nextCursor.firstDate);
  }

  await exportPartitions(job, partitionKeys, nextCursor.firstDate);
  await saveCursor(job, nextCursor);
  await pruneLedgers(job, oldestKey);
}
