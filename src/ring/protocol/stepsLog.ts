/** @file Command `43`: one day of hourly activity. It is the only log whose rows state their date. */

import type { WallTs } from '../../domain/ring/ringClock';
import { RingError } from '../RingError';
import { readBcd, readByte, readUintLE } from './bytes';
import { encodeFrame } from './frame';
import { NO_DATA_MARKER, orderFrames } from './indexedFrames';
import type { RingRequest } from './request';
import { CALORIES_PER_KCAL, type ActivityTotals } from './todayTotals';

const OPCODE = 0x43;
const HEADER_MARKER = 0xf0;
const LAST_QUARTER_INDEX = 95;
const MINUTES_PER_QUARTER = 15;

/** The totals of the hour that starts at `wallTs`. */
export type StepsRow = ActivityTotals & { wallTs: WallTs };

function decodeRow(frame: Uint8Array, calorieFactor: number): StepsRow {
  const quarterIndex = readByte(frame, 4);
  if (quarterIndex > LAST_QUARTER_INDEX) {
    throw new RingError(
      'invalid-reply',
      `quarterIndex must be at most ${LAST_QUARTER_INDEX}, received ${quarterIndex}`,
    );
  }
  const year = 2000 + readBcd(frame, 1);
  const minuteOfDay = quarterIndex * MINUTES_PER_QUARTER;
  return {
    wallTs: Date.UTC(year, readBcd(frame, 2) - 1, readBcd(frame, 3), 0, minuteOfDay),
    activeKcal: (readUintLE(frame, 7, 2) * calorieFactor) / CALORIES_PER_KCAL,
    steps: readUintLE(frame, 9, 2),
    distanceM: readUintLE(frame, 11, 2),
  };
}

function decodeRows(frames: readonly Uint8Array[]): StepsRow[] | undefined {
  const isHeader = (frame: Uint8Array): boolean =>
    frame[1] === HEADER_MARKER || frame[1] === NO_DATA_MARKER;
  const header = frames.find(isHeader);
  if (!header) return undefined;
  if (header[1] === NO_DATA_MARKER) return [];
  const rowFrames = frames.slice(frames.indexOf(header)).filter((frame) => !isHeader(frame));
  const layout = { indexOffset: 5, firstIndex: 0, lastIndex: readByte(header, 2) - 1 };
  const calorieFactor = header[3] === 1 ? 10 : 1;
  return orderFrames(rowFrames, layout)?.map((frame) => decodeRow(frame, calorieFactor));
}

export function createStepsLogRequest(daysAgo: number): RingRequest<StepsRow[]> {
  return {
    channel: 'command',
    bytes: encodeFrame([OPCODE, daysAgo, 0x0f, 0x00, LAST_QUARTER_INDEX, 0x01]),
    isReply: (frame) => frame[0] === OPCODE,
    decodeReply: decodeRows,
  };
}
