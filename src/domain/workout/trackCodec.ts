/** @file Stores each series of a workout as rows of integers: delta-coded, then JSON, zlib and base64. */

import { forEachInSteps, type Steps } from '../computation/computationSteps';
import { decodeDeltas, encodeDeltas } from '../map/deltaCoding';
import type { TimeRange } from '../time/timeZone';
import { MS_PER_SECOND } from '../time/units';
import { compressJsonInSteps, decompressJsonInSteps } from './compressedJson';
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
const ROWS_PER_STEP = 2000;

function* encodeRows<Item>(
  items: readonly Item[],
  encodeRow: (item: Item) => number[],
): Steps<string> {
  const values: number[] = [];
  yield* forEachInSteps(items, ROWS_PER_STEP, (item) => values.push(...encodeRow(item)));
  const deltas = encodeDeltas(values, values.length / items.length);
  yield;
  return yield* compressJsonInSteps(deltas);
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

function encodePoint({ ts, lat, lon, distanceM, segmentIndex }: RoutePoint): number[] {
  return [
    ts / MS_PER_SECOND,
    lat * UNITS_PER_DEGREE,
    lon * UNITS_PER_DEGREE,
    distanceM,
    segmentIndex,
  ].map(Math.round);
}

function encodeReading({ ts, bpm, source }: HeartRateReading): number[] {
  return [Math.floor(ts / MS_PER_SECOND), Math.round(bpm), HEART_RATE_SOURCES.indexOf(source)];
}

export function* encodeTrackInSteps(
  id: string,
  { route, heartRates, pauses }: Track,
): Steps<EncodedTrack> {
  const totalDistanceM = route.at(-1)?.distanceM ?? 0;
  const spacingM = Math.max(MIN_ROUTE_SPACING_M, totalDistanceM / MAX_ROUTE_POINT_COUNT);
  return {
    id,
    route: yield* encodeRows(thinRoute(route, spacingM), encodePoint),
    heartRates: yield* encodeRows(heartRates, encodeReading),
    pauses: yield* encodeRows(pauses, ({ start, end }) => [start, end]),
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
