/** @file Converts a health store's period records to one entry per date. */

import { sort } from 'd3-array';

import type { HealthStoreKind } from '../healthStore/dataTypes';
import type { PeriodRecord } from '../healthStore/healthRecord';
import { listDates, type LocalDate } from '../time/localDate';
import type { CycleEntry, Flow } from './cycleEntry';

/** Where records share a date, the flow with the highest index applies. */
const FLOWS_BY_PRIORITY: Flow[] = ['unspecified', 'none', 'light', 'medium', 'heavy'];

/** Omits dates after `today`, because some apps store the predicted end of a running period. */
export function createImportedEntries(
  records: readonly PeriodRecord[],
  importedFrom: HealthStoreKind,
  today: LocalDate,
): CycleEntry[] {
  const flowsByDate = new Map<LocalDate, Flow>();
  for (const record of sort(records, ({ flow }) => FLOWS_BY_PRIORITY.indexOf(flow))) {
    for (const date of listDates(record)) flowsByDate.set(date, record.flow);
  }
  return [...flowsByDate]
    .filter(([date]) => date <= today)
    .map(([id, flow]) => ({ id, flow, symptoms: [], importedFrom }));
}
