/** @file Converts the instants of a health store's period record to calendar dates. */

import { getDateAtOffset, type DateRange } from '../time/localDate';
import { getUtcOffsetMin, type TimeRange } from '../time/timeZone';

type ZonedRange = TimeRange & { startOffsetMin?: number; endOffsetMin?: number };

/** `timeZone` applies where an offset is absent. A range that ends at midnight excludes the new date. */
export function getPeriodDates(
  { start, end, startOffsetMin, endOffsetMin }: ZonedRange,
  timeZone: string,
): DateRange {
  const lastTs = Math.max(start, end - 1);
  return {
    from: getDateAtOffset(start, startOffsetMin ?? getUtcOffsetMin(start, timeZone)),
    to: getDateAtOffset(lastTs, endOffsetMin ?? getUtcOffsetMin(lastTs, timeZone)),
  };
}
