/** @file Bulk messages `41` to `45`: the workouts stored on the ring and their heart rate series. */

import { range, sum } from 'd3-array';

import { RingError } from '../RingError';
import { getBulkBody, getBulkType } from './bulkMessage';
import { encodeUintLE, readByte, readBytes, readUintLE } from './bytes';
import { createBulkRequest, type RingRequest } from './request';
import { CALORIES_PER_KCAL } from './todayTotals';

const TYPES = {
  listRequest: 0x41,
  list: 0x42,
  seriesRequest: 0x43,
  seriesHeader: 0x44,
  seriesData: 0x45,
};
const TAGS = {
  start: 1,
  duration: 2,
  distance: 3,
  calories: 4,
  avgHr: 7,
  minHr: 8,
  maxHr: 9,
  hr: 17,
  steps: 19,
};

export type StoredWorkout = {
  sportType: number;
  /** Seconds since 1970 on the ring's wall clock. It identifies the workout. */
  ringTimestamp: number;
  durationSec: number;
  distanceM: number | null;
  activeKcal: number | null;
  avgHr: number | null;
  minHr: number | null;
  maxHr: number | null;
  steps: number | null;
};

/** The series omits the warm-up, so its last value lies at the workout's end. 0 means no reading. */
export type WorkoutSeries = { sampleIntervalSec: number; heartRates: number[] };

/** Splits items whose first byte is their length, including that byte, and strips that byte. */
function splitItems(bytes: Uint8Array): Uint8Array[] {
  const items: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length; offset += readByte(bytes, offset)) {
    items.push(readBytes(bytes, offset + 1, readByte(bytes, offset) - 1));
  }
  return items;
}

function decodeWorkout(record: Uint8Array): StoredWorkout[] {
  const valuesByTag = new Map(
    splitItems(record.subarray(1)).map((field) => [
      field[0],
      readUintLE(field, 1, field.length - 1),
    ]),
  );
  const getValue = (tag: number): number | null => valuesByTag.get(tag) ?? null;
  const ringTimestamp = getValue(TAGS.start);
  const durationSec = getValue(TAGS.duration);
  const calories = getValue(TAGS.calories);
  if (ringTimestamp === null || durationSec === null) return [];
  return [
    {
      sportType: readByte(record, 0),
      ringTimestamp,
      durationSec,
      distanceM: getValue(TAGS.distance),
      activeKcal: calories === null ? null : calories / CALORIES_PER_KCAL,
      avgHr: getValue(TAGS.avgHr),
      minHr: getValue(TAGS.minHr),
      maxHr: getValue(TAGS.maxHr),
      steps: getValue(TAGS.steps),
    },
  ];
}

/** Lists the workouts that started strictly after `afterRingTimestamp`, newest first. */
export function createWorkoutListRequest(afterRingTimestamp: number): RingRequest<StoredWorkout[]> {
  return createBulkRequest(TYPES.listRequest, encodeUintLE(afterRingTimestamp, 4), {
    isReply: (message) => getBulkType(message) === TYPES.list,
    decodeReply: ([message]) =>
      message && splitItems(getBulkBody(message).subarray(1)).flatMap(decodeWorkout),
  });
}

/** `layout` holds one `<width> <tag>` pair per field of a sample. */
function extractHeartRates(layout: Uint8Array, samples: number[]): number[] {
  const widths = layout.filter((_, index) => index % 2 === 0);
  const fieldIndex = layout.filter((_, index) => index % 2 === 1).indexOf(TAGS.hr);
  if (fieldIndex < 0) return [];
  const sampleLength = sum(widths);
  const fieldOffset = sum(widths.subarray(0, fieldIndex));
  return samples.filter((_, offset) => offset % sampleLength === fieldOffset);
}

function decodeSeries(messages: readonly Uint8Array[]): WorkoutSeries | undefined {
  const listBodies = (type: number): Uint8Array[] =>
    messages.filter((message) => getBulkType(message) === type).map(getBulkBody);
  const [header] = listBodies(TYPES.seriesHeader);
  if (!header) return undefined;
  if (header[0] !== 0)
    throw new RingError('rejected', `series status must be 0, received ${header[0]}`);

  const dataBodies = listBodies(TYPES.seriesData);
  const orderedBodies = range(1, readByte(header, 1) + 1).map((messageNumber) =>
    dataBodies.find((body) => body[0] === messageNumber),
  );
  if (!orderedBodies.every((body) => body !== undefined)) return undefined;
  const samples = orderedBodies.flatMap((body) => [...body.subarray(2)]);
  return {
    sampleIntervalSec: readByte(header, 3),
    heartRates: extractHeartRates(header.subarray(4), samples),
  };
}

export function createWorkoutSeriesRequest({
  sportType,
  ringTimestamp,
}: Pick<StoredWorkout, 'sportType' | 'ringTimestamp'>): RingRequest<WorkoutSeries> {
  return createBulkRequest(TYPES.seriesRequest, [sportType, ...encodeUintLE(ringTimestamp, 4)], {
    isReply: (message) =>
      getBulkType(message) === TYPES.seriesHeader || getBulkType(message) === TYPES.seriesData,
    decodeReply: decodeSeries,
  });
}
