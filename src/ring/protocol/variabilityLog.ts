/** @file Commands `37` and `39`: one day of the stress or HRV log. */

import { addDays, type LocalDate } from '../../domain/time/localDate';
import { RingError } from '../RingError';
import { createLogDay, type LogDay } from './daySlots';
import { createIndexedLogRequest } from './indexedFrames';
import type { RingRequest } from './request';

const OPCODES = { stress: 0x37, hrv: 0x39 };

export function createVariabilityLogRequest(
  type: keyof typeof OPCODES,
  daysAgo: number,
  ringDate: LocalDate,
): RingRequest<LogDay | null> {
  return createIndexedLogRequest([OPCODES[type], daysAgo], ([echo, ...values], slotMinutes) => {
    if (echo !== daysAgo) {
      throw new RingError('invalid-reply', `echoed daysAgo must be ${daysAgo}, received ${echo}`);
    }
    return createLogDay(type, addDays(ringDate, -daysAgo), slotMinutes, values);
  });
}
