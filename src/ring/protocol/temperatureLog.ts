/** @file Bulk message `25`: skin temperature, in one message per day, oldest first. */

import { addDays, type LocalDate } from '../../domain/time/localDate';
import { MINUTES_PER_DAY } from '../../domain/time/units';
import { getBulkBody, getBulkType } from './bulkMessage';
import { readByte } from './bytes';
import { createLogDay, type LogDay } from './daySlots';
import { createBulkRequest, type RingRequest } from './request';

const TYPE = 0x25;
const PAST_DAYS_TIMEOUT_MS = 2000;

/** 0 stays 0, which means no reading. */
function decodeCelsius(value: number): number {
  return value === 0 ? 0 : (value + 200) / 10;
}

function decodeBlocks(body: Uint8Array, ringDate: LocalDate): LogDay[] {
  if (body.length === 0) return [];
  const date = addDays(ringDate, -readByte(body, 0));
  const slotMinutes = readByte(body, 1);
  const blockLength = 2 + Math.ceil(MINUTES_PER_DAY / slotMinutes);
  const values = Array.from(body.subarray(2, blockLength), decodeCelsius);
  return [
    createLogDay('temp', date, slotMinutes, values),
    ...decodeBlocks(body.subarray(blockLength), ringDate),
  ];
}

/** With a positive `pastDayCount`, some firmware omits today; request 0 to read it. */
export function createTemperatureLogRequest(
  pastDayCount: number,
  ringDate: LocalDate,
): RingRequest<LogDay[]> {
  const decodeDays = (messages: readonly Uint8Array[]): LogDay[] =>
    messages.flatMap((message) => decodeBlocks(getBulkBody(message), ringDate));

  return createBulkRequest(TYPE, [pastDayCount], {
    isReply: (message) => getBulkType(message) === TYPE,
    decodeReply(messages) {
      const days = decodeDays(messages);
      return days.some(({ date }) => date === ringDate) ? days : undefined;
    },
    openEnded:
      pastDayCount > 0 ? { timeoutMs: PAST_DAYS_TIMEOUT_MS, decodeReply: decodeDays } : undefined,
  });
}
