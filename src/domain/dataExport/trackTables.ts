/** @file Arranges a workout's route and heart rates as one table, and its pauses as another. */

import type { HeartRateReading } from '../workout/heartRates';
import type { RoutePoint } from '../workout/route';
import type { Track } from '../workout/trackCodec';
import type { Table } from './recordTables';

const ROUTE_COLUMNS = ['latitude', 'longitude', 'distanceM', 'segmentIndex'];

/**
 * Joins both series, which must be in time order. Of a series' items with one `ts`, the last is
 * used. The rows are generated lazily, because a 12-hour track has 43,200 of them.
 */
function* generateTrackRows({ route, heartRates }: Track): Generator<unknown[]> {
  let pointIndex = 0;
  let readingIndex = 0;
  while (pointIndex < route.length || readingIndex < heartRates.length) {
    const ts = Math.min(
      route[pointIndex]?.ts ?? Infinity,
      heartRates[readingIndex]?.ts ?? Infinity,
    );
    let point: RoutePoint | undefined;
    let reading: HeartRateReading | undefined;
    while (route[pointIndex]?.ts === ts) point = route[pointIndex++];
    while (heartRates[readingIndex]?.ts === ts) reading = heartRates[readingIndex++];
    const { lat, lon, distanceM, segmentIndex } = point ?? {};
    yield [ts, lat, lon, distanceM, segmentIndex, reading?.bpm, reading?.source];
  }
}

export function listTrackTables(track: Track): Table[] {
  return [
    {
      suffix: '',
      columns: ['time', ...ROUTE_COLUMNS, 'heartRateBpm', 'heartRateSource'],
      rows: generateTrackRows(track),
    },
    {
      suffix: '.pauses',
      columns: ['start', 'end'],
      rows: track.pauses.map(({ start, end }) => [start, end]),
    },
  ];
}
