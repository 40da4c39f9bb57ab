/** @file Arranges a day of samples with one row per time and source, and one column per type. */

import {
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

type SampleRow = { ts: number; source: SampleSource; values: (number | null)[] };

export function createSampleTable(day: SampleDay): Table {
  const rowsByKey = new Map<string, SampleRow>();
  SAMPLE_TYPES.forEach((type, typeIndex) => {
    for (const { ts, source, value } of unpackSamples(day, type)) {
      const key = `${ts}${source}`;
      const row = rowsByKey.get(key) ?? { ts, source, values: SAMPLE_TYPES.map(() => null) };
      row.values[typeIndex] = value;
      rowsByKey.set(key, row);
    }
  });

  const rows = [...rowsByKey.values()]
    .sort((a, b) => a.ts - b.ts)
    .map(({ ts, source, values }) => [ts, source, ...values]);
  return { suffix: '', columns: COLUMNS, rows };
}
