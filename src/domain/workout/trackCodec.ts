/** @file Stores each series of a workout as rows of integers: delta-coded, then JSON, zlib and base64. */

import { decodeDeltas, encodeDeltas } from '../map/deltaCoding';
import type { TimeRange } from '../time/timeZone';
import { MS_PER_SECOND } from '../time/units';
import { compressJson, decompressJsonInSteps } from './compressedJson';
import { HEART_RATE_SOURCES, type HeartRateReading } from './heartRates';
import { thinRoute, type RoutePoint } from './route';
import { runSteps, type Steps } from './steps';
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
const ROWS_PER_STEP = 2000;

function encodeRows(rows: number[][]): string {
  return compressJson(encodeDeltas(rows.flat(), rows[0]?.length ?? 0));
}

function* decodeRows<Item>(
  text: string,
  columnCount: number,
  decodeRow: (row: number[]) => Item,
): Steps<Item[]> {
  const values = decodeDeltas((yield* decompressJsonInSteps(text)) as number[], columnCount);
  const items: Item[] = [];
  for (let index = 0; index < values.length; index += columnCount) {
    if (items.length % ROWS_PER_STEP === 0) yield;
    items.push(decodeRow(values.slice(index, index + columnCount)));
  }
  return items;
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

function decodePoint([
  second = 0,
  lat = 0,
  lon = 0,
  distanceM = 0,
  segmentIndex = 0,
]: number[]): RoutePoint {
  return {
    ts: second * MS_PER_SECOND,
    lat: lat / UNITS_PER_DEGREE,
    lon: lon / UNITS_PER_DEGREE,
    distanceM,
    segmentIndex,
  };
}

function decodeReading([second = 0, bpm = 0, sourceIndex = 0]: number[]): HeartRateReading {
  return { ts: second * MS_PER_SECOND, bpm, source: HEART_RATE_SOURCES[sourceIndex] ?? 'stream' };
}

export function* decodeTrackInSteps({ route, heartRates, pauses }: EncodedTrack): Steps<Track> {
  return {
    route: yield* decodeRows(route, 5, decodePoint),
    heartRates: yield* decodeRows(heartRates, 3, decodeReading),
    pauses: yield* decodeRows(pauses, 2, ([start = 0, end = 0]) => ({ start, end })),
  };
}

export function decodeTrack(track: EncodedTrack): Track {
  return runSteps(decodeTrackInSteps(track));
}
