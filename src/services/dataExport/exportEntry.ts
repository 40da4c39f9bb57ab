/** @file Decides in which files, and in what form, a record is exported. */

import { z } from 'zod';

import { sampleCollection } from '../../data/collections/samples';
import { sleepSessionCollection } from '../../data/collections/sleepSessions';
import { workoutTrackCollection } from '../../data/collections/workouts';
import type { Collection, StoredRecord } from '../../data/store/collection';
import { listRecordTables, type Table } from '../../domain/dataExport/recordTables';
import { createSampleTable } from '../../domain/dataExport/sampleTable';
import { listTrackTables } from '../../domain/dataExport/trackTables';
import type { Sleep } from '../../domain/sleep/resolveSleeps';
import { sleepSessionSchema } from '../../domain/sleep/sleepSession';

/** `fileName` has no format directory and no extension. */
export type ExportEntry = { fileName: string; tables: Table[]; jsonRecord: StoredRecord | null };

const sleepSchema = sleepSessionSchema.extend({ isCorrected: z.boolean() });

export function createRecordEntry(
  { name, schema }: Collection<StoredRecord>,
  record: StoredRecord,
): ExportEntry {
  switch (name) {
    // One file per year stays below the 1,048,576 rows of a spreadsheet.
    case sampleCollection.name:
      return {
        fileName: `${name}/${record.id.slice(0, 'YYYY'.length)}`,
        tables: [createSampleTable(sampleCollection.schema.parse(record))],
        jsonRecord: record,
      };
    case workoutTrackCollection.name:
      return {
        fileName: `${name}/${record.id}`,
        tables: listTrackTables(workoutTrackCollection.schema.parse(record)),
        jsonRecord: null,
      };
    // Stored sessions can overlap, so the tables of sleep come from `createSleepEntry`.
    case sleepSessionCollection.name:
      return { fileName: name, tables: [], jsonRecord: record };
    default:
      return { fileName: name, tables: listRecordTables(schema, record), jsonRecord: record };
  }
}

export function createSleepEntry(sleep: Sleep): ExportEntry {
  return { fileName: 'sleeps', tables: listRecordTables(sleepSchema, sleep), jsonRecord: null };
}
