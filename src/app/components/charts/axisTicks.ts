/** @file The labelled positions of time and date axes. */

import { listDates, type DateRange, type LocalDate } from '../../../domain/time/localDate';
import { getDayRange, getInstant, type TimeRange } from '../../../domain/time/timeZone';
import { MINUTES_PER_HOUR } from '../../../domain/time/units';
import type { Formatter } from '../../../services/language/formatter';
import type { AxisTick } from './chartGeometry';

const MAX_WEEKDAY_LABEL_COUNT = 7;

function getFraction(ts: number, { start, end }: TimeRange): number {
  return (ts - start) / (end - start);
}

/** For the range that `getDayRange` returns. */
export function getDayTicks(
  date: LocalDate,
  timeZone: string,
  { formatHour }: Formatter,
): AxisTick[] {
  const dayRange = getDayRange(date, timeZone);
  return [6, 12, 18].map((hour) => ({
    fraction: getFraction(getInstant(date, hour * MINUTES_PER_HOUR, timeZone), dayRange),
    label: formatHour(hour),
  }));
}

/** Each date has an equal share of the width, with its tick in the middle. */
export function getDateTicks(dateRange: DateRange, { formatDate }: Formatter): AxisTick[] {
  const dates = listDates(dateRange);
  const isWeek = dates.length <= MAX_WEEKDAY_LABEL_COUNT;
  const labelledIndexes = [0, Math.floor((dates.length - 1) / 2), dates.length - 1];
  return dates.flatMap((date, index) =>
    isWeek || labelledIndexes.includes(index)
      ? [
          {
            fraction: (index + 0.5) / dates.length,
            label: formatDate(date, isWeek ? 'weekdayInitial' : 'monthDay'),
          },
        ]
      : [],
  );
}
