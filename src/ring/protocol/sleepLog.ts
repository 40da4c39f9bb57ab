/** @file Bulk messages `27` and `3e`: staged sleeps and naps. */

import type { WallTs } from '../../domain/ring/ringClock';
import type { LoggedSleep } from '../../domain/ring/ringLog';
import type { SleepStage } from '../../domain/sleep/sleepSession';
import { addDays, getUtcMidnight, type LocalDate } from '../../domain/time/localDate';
import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from '../../domain/time/units';
import { getBulkBody, getBulkType } from './bulkMessage';
import { readByte, readBytes, readUintLE } from './bytes';
import { createBulkRequest, type RingRequest } from './request';

const SLEEP_TYPE = 0x27;
const NAP_TYPE = 0x3e;
const ALL_DAYS = 0xff;
const STAGES_BY_CODE: Record<number, SleepStage> = { 2: 'light', 3: 'deep', 4: 'rem', 5: 'awake' };

/** An unknown stage leaves a gap. R09 firmware can append segments that pass `end`; they are dropped. */
function decodeStages(segments: Uint8Array, start: WallTs, end: WallTs): LoggedSleep['stages'] {
  const stages: LoggedSleep['stages'] = [];
  let segmentStart = start;
  for (let offset = 0; offset < segments.length; offset += 2) {
    const stage = STAGES_BY_CODE[readByte(segments, offset)];
    const segmentEnd = segmentStart + readByte(segments, offset + 1) * MS_PER_MINUTE;
    if (segmentEnd > end) break;
    if (stage && segmentEnd > segmentStart)
      stages.push({ stage, start: segmentStart, end: segmentEnd });
    segmentStart = segmentEnd;
  }
  return stages;
}

/** Null for a record with invalid bounds or without a staged minute. */
function decodeRecord(record: Uint8Array, ringDate: LocalDate): LoggedSleep | null {
  const wakeMidnight = getUtcMidnight(addDays(ringDate, -readByte(record, 0)));
  const startMinute = readUintLE(record, 2, 2);
  const endMinute = readUintLE(record, 4, 2);
  if (Math.max(startMinute, endMinute) > MINUTES_PER_DAY) return null;
  const startMidnight = startMinute > endMinute ? wakeMidnight - MS_PER_DAY : wakeMidnight;
  const start = startMidnight + startMinute * MS_PER_MINUTE;
  const end = wakeMidnight + endMinute * MS_PER_MINUTE;
  const stages = decodeStages(record.subarray(6), start, end);
  return stages.length > 0 ? { start, end, stages } : null;
}

export function decodeSleepMessage(message: Uint8Array, ringDate: LocalDate): LoggedSleep[] {
  const body = getBulkBody(message);
  const [recordCount = 0] = body;
  const sleeps: LoggedSleep[] = [];
  let offset = 1;
  for (let index = 0; index < recordCount; index += 1) {
    const record = readBytes(body, offset, 2 + readByte(body, offset + 1));
    const sleep = decodeRecord(record, ringDate);
    if (sleep) sleeps.push(sleep);
    offset += record.length;
  }
  return sleeps;
}

function createRequest(body: number[], ringDate: LocalDate): RingRequest<LoggedSleep[]> {
  const isSleepMessage = (message: Uint8Array): boolean => getBulkType(message) === SLEEP_TYPE;
  return createBulkRequest(SLEEP_TYPE, body, {
    isReply: (message) => isSleepMessage(message) || getBulkType(message) === NAP_TYPE,
    // The nap message is optional and precedes the sleep message.
    decodeReply: (messages) =>
      messages.some(isSleepMessage)
        ? messages.flatMap((message) => decodeSleepMessage(message, ringDate))
        : undefined,
  });
}

export function createSleepLogRequest(
  pastDayCount: number,
  ringDate: LocalDate,
): RingRequest<LoggedSleep[]> {
  return createRequest([pastDayCount, 0x01], ringDate);
}

/** The other request forms, to try in order: each firmware ignores some of them. */
export function createSleepLogFallbackRequests(ringDate: LocalDate): RingRequest<LoggedSleep[]>[] {
  return [[ALL_DAYS, 0x01], [ALL_DAYS]].map((body) => ({
    ...createRequest(body, ringDate),
    isRetryable: false,
  }));
}
