/** @file Decodes a workout's series into tables. */

import { decodeTrack } from '../workout/trackCodec';
import type { EncodedTrack } from '../workout/workout';
import type { Table } from './recordTables';

export function listTrackTables(track: EncodedTrack): Table[] {
  const { route, heartRates, pauses } = decodeTrack(track);
  return [
    {
      suffix: '.route',
      columns: ['time', 'latitude', 'longitude', 'distanceM', 'segmentIndex'],
      rows: route.map(({ ts, lat, lon, distanceM, segmentIndex }) => [
        ts,
        lat,
        lon,
        distanceM,
        segmentIndex,
      ]),
    },
    {
      suffix: '.heartRates',
      columns: ['time', 'heartRateBpm', 'source'],
      rows: heartRates.map(({ ts, bpm, source }) => [ts, bpm, source]),
    },
    {
      suffix: '.pauses',
      columns: ['start', 'end'],
      rows: pauses.map(({ start, end }) => [start, end]),
    },
  ];
}
