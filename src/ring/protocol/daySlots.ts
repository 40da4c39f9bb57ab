/** @file Turns one day's fixed-interval values into slots. */

import type { LogSlot } from '../../domain/ring/ringLog';
import type { SampleType } from '../../domain/samples/sample';
import { getUtcMidnight, type LocalDate } from '../../domain/time/localDate';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../../domain/time/units';
import { RingError } from '../RingError';

export type LogDay = { date: LocalDate; slotMinutes: number; slots: LogSlot[] };

/** The value 0 means no reading. Values beyond the end of the day are padding. */
export function createLogDay(
  type: SampleType,
  date: LocalDate,
  slotMinutes: number,
  values: readonly number[],
): LogDay {
  if (slotMinutes === 0)
    throw new RingError('invalid-reply', 'slotMinutes must be positive, received 0');
  const midnight = getUtcMidnight(date);
  const slots = values
    .slice(0, Math.ceil(MINUTES_PER_DAY / slotMinutes))
    .map((value, index) => ({
      type,
      wallTs: midnight + index * slotMinutes * MS_PER_MINUTE,
      slotMinutes,
      value,
    }))
    .filter(({ value }) => value !== 0);
  return { date, slotMinutes, slots };
}
