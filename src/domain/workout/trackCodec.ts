/** @file Stores each series of a workout as rows of integers: delta-coded, then JSON, zlib and base64. */

import { range } from 'd3-array';

import { decodeDeltas, encodeDeltas } from '../map/deltaCoding';
import type { TimeRange } from '../time/timeZone';
import { MS_PER_SECOND } from '../time/units';
import { compressJson, decompressJson } from './compressedJson';
import { HEART_RATE_SOURCES, type HeartRateReading } from './heartRates';
import { thinRoute, type RoutePoint } from './route';
import type { EncodedTrack, Workout } from './workout';

export type Track = {
  route: readonly RoutePoint[];
  heartRates: readonly HeartRateReading[];
  pauses: readonly TimeRange[];
};

export type WorkoutDetail = { workout: Workout; track: Track };

/** About 1.1 m. */
const UNITS_PER_DEGREE = 100_000;
const MAX_ROUTE_POINT_COUNT = 10_000;
const MIN_ROUTE_SPACING_M = 5;

function encodeRows(rows: number[][]): string {
  return compressJson(encodeDeltas(rows.flat(), rows[0]?.length ?? 0));
}

function decodeRows(text: string, columnCount: number): number[][] {
  const values = decodeDeltas(decompressJson(text) as number[], columnCount);
  return range(0, values.length, columnCount).map((index) =>
    values.slice(index, index + columnCount),
  );
}

function encodeRoute(route: readonly RoutePoint[]): string {
  const totalDistanceM = route.at(-1)?.distanceM ?? 0;
  const spacingM = Math.max(MIN_ROUTE_SPACING_M, totalDistanceM / MAX_ROUTE_POINT_COUNT);
  return encodeRows(
    thinRoute(route, spacingM).map(({ ts, lat, lon, distanceM, segmentIndex }) =>
      [
        ts / MS_PER_SECOND,
        lat * UNITS_PER_DEGREE,
        lon * UNITS_PER_DEGREE,
        distanceM,
        segmentIndex,
      ].map(Math.round),
    ),
  );
}

function encodeHeartRates(heartRates: readonly HeartRateReading[]): string {
  return encodeRows(
    heartRates.map(({ ts, bpm, source }) => [
      Math.floor(ts / MS_PER_SECOND),
      Math.round(bpm),
      HEART_RATE_SOURCES.indexOf(source),
    ]),
  );
}

export function encodeTrack(id: string, { route, heartRates, pauses }: Track): EncodedTrack {
  return {
    id,
    route: encodeRoute(route),
    heartRates: encodeHeartRates(heartRates),
    pauses: encodeRows(pauses.map(({ start, end }) => [start, end])),
  };
}

export function decodeTrack({ route, heartRates, pauses }: EncodedTrack): Track {
  return {
    route: decodeRows(route, 5).map(
      ([second = 0, lat = 0, lon = 0, distanceM = 0, segmentIndex = 0]) => ({
        ts: second * MS_PER_SECOND,
        lat: lat / UNITS_PER_DEGREE,
        lon: lon / UNITS_PER_DEGREE,
        distanceM,
        segmentIndex,
      }),
    ),
    heartRates: decodeRows(heartRates, 3).map(([second = 0, bpm = 0, sourceIndex = 0]) => ({
      ts: second * MS_PER_SECOND,
      bpm,
      source: HEART_RATE_SOURCES[sourceIndex] ?? 'stream',
    })),
    pauses: decodeRows(pauses, 2).map(([start = 0, end = 0]) => ({ start, end })),
  };
}
