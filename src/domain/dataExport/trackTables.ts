/** @file Decodes a workout's route and heart rates into one table, and its pauses into another. */

import { decodeTrack } from '../workout/trackCodec';
import type { EncodedTrack } from '../workout/workout';
import type { Table } from './recordTables';

const ROUTE_COLUMNS = ['latitude', 'longitude', 'distanceM', 'segmentIndex'];

export function listTrackTables(track: EncodedTrack): Table[] {
  const { route, heartRates, pauses } = decodeTrack(track);
  const pointsByTs = new Map(route.map((point) => [point.ts, point]));
  const readingsByTs = new Map(heartRates.map((reading) => [reading.ts, reading]));
  const timestamps = [...new Set([...pointsByTs.keys(), ...readingsByTs.keys()])];

  function createRow(ts: number): unknown[] {
    const { lat, lon, distanceM, segmentIndex } = pointsByTs.get(ts) ?? {};
    const { bpm, source } = readingsByTs.get(ts) ?? {};
    return [ts, lat, lon, distanceM, segmentIndex, bpm, source];
  }

  return [
    {
      suffix: '',
      columns: ['time', ...ROUTE_COLUMNS, 'heartRateBpm', 'heartRateSource'],
      rows: timestamps.sort((a, b) => a - b).map(createRow),
    },
    {
      suffix: '.pauses',
      columns: ['start', 'end'],
      rows: pauses.map(({ start, end }) => [start, end]),
    },
  ];
}
