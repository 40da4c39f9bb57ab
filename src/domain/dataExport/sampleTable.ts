/** @file Arranges a day of samples with one row per time and source, and one column per type. */

import {
  SAMPLE_SOURCES,
  SAMPLE_TYPES,
  type SampleDay,
  type SampleSource,
  type SampleType,
} from '../samples/sample';
import { unpackSamples } from '../samples/sampleDay';
import type { Table } from './recordTables';

const COLUMN_NAMES: Record<SampleType, string> = {
  hr: 'heartRateBpm',
  hrv: 'hrvMs',
  spo2: 'spo2Pct',
  resp: 'breathsPerMin',
  temp: 'skinTempC',
  steps: 'steps',
  distance: 'distanceM',
  calories: 'activeKcal',
  stress: 'stress',
};
const COLUMNS = ['time', 'source', ...SAMPLE_TYPES.map((type) => COLUMN_NAMES[type])];
const FIRST_VALUE_INDEX = COLUMNS.length - SAMPLE_TYPES.length;
const EMPTY_VALUES = SAMPLE_TYPES.map(() => null);

type SampleRow = [ts: number, source: SampleSource, ...values: (number | null)[]];

function listSourceRows(day: SampleDay, source: SampleSource): SampleRow[] {
  const rowsByTs = new Map<number, SampleRow>();
  SAMPLE_TYPES.forEach((type, typeIndex) => {
    for (const { ts, value } of unpackSamples(day, type, source)) {
      const row = rowsByTs.get(ts) ?? [ts, source, ...EMPTY_VALUES];
      row[FIRST_VALUE_INDEX + typeIndex] = value;
      rowsByTs.set(ts, row);
    }
  });
  return [...rowsByTs.values()];
}

export function createSampleTable(day: SampleDay): Table {
  const rows = SAMPLE_SOURCES.flatMap((source) => listSourceRows(day, source));
  return { suffix: '', columns: COLUMNS, rows: rows.sort((a, b) => a[0] - b[0]) };
}
