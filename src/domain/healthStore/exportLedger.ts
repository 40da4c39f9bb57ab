/** @file What the health store holds of one partition, and the changes that bring it up to date. */

import crc32 from 'crc/calculators/crc32';
import { z } from 'zod';

import type { ExportRecord, RecordReference } from './healthRecord';

const ledgerEntrySchema = z.object({
  clientId: z.string(),
  start: z.number(),
  end: z.number(),
  /** Null while a write is unconfirmed: the store may hold any version of the record, or none. */
  checksum: z.number().nullable(),
});

export const exportLedgerSchema = z.object({
  /** The partition key. */
  id: z.string(),
  /** The highest version that was sent for any of the entries. */
  version: z.int(),
  entries: z.array(ledgerEntrySchema),
});

type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
export type ExportLedger = z.infer<typeof exportLedgerSchema>;

export type PartitionDiff = {
  removedRecords: RecordReference[];
  changedRecords: ExportRecord[];
  /** The ledger's entries before `changedRecords` are written. */
  pendingEntries: LedgerEntry[];
  /** The ledger's entries after they are written. */
  confirmedEntries: LedgerEntry[];
};

function createLedgerEntry(record: ExportRecord): LedgerEntry {
  const { clientId, start, end } = record;
  const checksum = crc32(new TextEncoder().encode(JSON.stringify(record)));
  return { clientId, start, end, checksum };
}

export function diffPartition(
  entries: readonly LedgerEntry[],
  records: readonly ExportRecord[],
): PartitionDiff {
  const confirmedEntries = records.map(createLedgerEntry);
  const storedChecksums = new Map(entries.map((entry) => [entry.clientId, entry.checksum]));
  const checksums = new Map(confirmedEntries.map((entry) => [entry.clientId, entry.checksum]));
  const hasChanged = ({ clientId }: RecordReference): boolean =>
    checksums.get(clientId) !== storedChecksums.get(clientId);

  return {
    removedRecords: entries.filter(({ clientId }) => !checksums.has(clientId)),
    changedRecords: records.filter(hasChanged),
    pendingEntries: confirmedEntries.map((entry) =>
      hasChanged(entry) ? { ...entry, checksum: null } : entry,
    ),
    confirmedEntries,
  };
}
