/** @file Command `15`: one day of the heart rate log. */

import { getUtcDate, getUtcMidnight, type LocalDate } from '../../domain/time/localDate';
import { MS_PER_SECOND } from '../../domain/time/units';
import { RingError } from '../RingError';
import { encodeUintLE, readUintLE } from './bytes';
import { createLogDay, type LogDay } from './daySlots';
import { createIndexedLogRequest } from './indexedFrames';
import type { RingRequest } from './request';

const OPCODE = 0x15;
const TIMESTAMP_LENGTH = 4;

export function createHeartRateLogRequest(date: LocalDate): RingRequest<LogDay | null> {
  const timestamp = encodeUintLE(getUtcMidnight(date) / MS_PER_SECOND, TIMESTAMP_LENGTH);
  return createIndexedLogRequest([OPCODE, ...timestamp], (payload, slotMinutes) => {
    const echoedDate = getUtcDate(readUintLE(payload, 0, TIMESTAMP_LENGTH) * MS_PER_SECOND);
    if (echoedDate !== date) {
      throw new RingError('invalid-reply', `echoed date must be ${date}, received ${echoedDate}`);
    }
    return createLogDay('hr', date, slotMinutes, [...payload.subarray(TIMESTAMP_LENGTH)]);
  });
}
