/** @file Bulk message `2a`: hourly blood oxygen for every day in the ring's buffer. */

import { range } from 'd3-array';

import { addDays, type LocalDate } from '../../domain/time/localDate';
import { MINUTES_PER_HOUR } from '../../domain/time/units';
import { getBulkBody, getBulkType } from './bulkMessage';
import { readByte, readBytes } from './bytes';
import { createLogDay, type LogDay } from './daySlots';
import { createBulkRequest, type RingRequest } from './request';

const TYPE = 0x2a;
const ALL_DAYS = 0xff;
const BLOCK_LENGTH = 49;

/** A pair is an hour's minimum and maximum in an unknown order. They are equal in every capture. */
function decodePair([first = 0, second = 0]: Uint8Array): number {
  return first > 0 && second > 0 ? (first + second) / 2 : Math.max(first, second);
}

function decodeDays(body: Uint8Array, ringDate: LocalDate): LogDay[] {
  return range(0, body.length, BLOCK_LENGTH).map((blockOffset) => {
    const block = readBytes(body, blockOffset, BLOCK_LENGTH);
    const values = range(1, BLOCK_LENGTH, 2).map((offset) =>
      decodePair(readBytes(block, offset, 2)),
    );
    return createLogDay('spo2', addDays(ringDate, -readByte(block, 0)), MINUTES_PER_HOUR, values);
  });
}

export function createSpo2LogRequest(ringDate: LocalDate): RingRequest<LogDay[]> {
  return createBulkRequest(TYPE, [ALL_DAYS], {
    isReply: (message) => getBulkType(message) === TYPE,
    decodeReply: ([message]) => message && decodeDays(getBulkBody(message), ringDate),
  });
}
