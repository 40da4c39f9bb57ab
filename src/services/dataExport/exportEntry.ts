/** @file Decides in which files, and in what form, a record is exported. */

import { insightCollection } from '../../data/collections/insights';
import { doseLogCollection, medicationCollection } from '../../data/collections/medications';
import { sampleCollection } from '../../data/collections/samples';
import { sleepSessionCollection } from '../../data/collections/sleepSessions';
import { nightTagsCollection } from '../../data/collections/tags';
import { workoutTrackCollection } from '../../data/collections/workouts';
import type { Collection, StoredRecord } from '../../data/store/collection';
import type { Steps } from '../../domain/computation/computationSteps';
import { listInsightTables } from '../../domain/dataExport/insightTables';
import { listMedicationTables } from '../../domain/dataExport/medicationTables';
import { listRecordTables, type Table } from '../../domain/dataExport/recordTables';
import { createSampleTable } from '../../domain/dataExport/sampleTable';
import { listTrackTables } from '../../domain/dataExport/trackTables';
import { decodeTrackInSteps } from '../../domain/workout/trackCodec';

/** `fileName` has no format directory and no extension. */
export type ExportEntry = { fileName: string; tables: Table[]; jsonRecord: StoredRecord | null };

export function* createRecordEntry(
  { name, schema }: Collection<StoredRecord>,
  record: StoredRecord,
): Steps<ExportEntry> {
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
        tables: listTrackTables(
          yield* decodeTrackInSteps(workoutTrackCollection.schema.parse(record)),
        ),
        jsonRecord: null,
      };
    case medicationCollection.name:
      return {
        fileName: name,
        tables: listMedicationTables(medicationCollection.schema.parse(record)),
        jsonRecord: record,
      };
    case insightCollection.name:
      return {
        fileName: name,
        tables: listInsightTables(insightCollection.schema.parse(record)),
        jsonRecord: record,
      };
    // Their tables come from derivedEntries.ts.
    case sleepSessionCollection.name:
    case doseLogCollection.name:
    case nightTagsCollection.name:
      return { fileName: name, tables: [], jsonRecord: record };
    default:
      return { fileName: name, tables: listRecordTables(schema, record), jsonRecord: record };
  }
}
