/** @file The labelled positions of time and date axes. */

import { range } from 'd3-array';

import { listDates, type DateRange, type LocalDate } from '../../../domain/time/localDate';
import {
  getDayRange,
  getInstant,
  getMinuteOfDayAtOffset,
  type TimeRange,
} from '../../../domain/time/timeZone';
import { MINUTES_PER_HOUR, MS_PER_HOUR, MS_PER_MINUTE } from '../../../domain/time/units';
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
  return [0, 6, 12, 18].map((hour) => ({
    fraction: getFraction(getInstant(date, hour * MINUTES_PER_HOUR, timeZone), dayRange),
    label: formatHour(hour),
  }));
}

/** The start and end times, and the even hours between them. */
export function getTimeTicks(
  timeRange: TimeRange,
  utcOffsetMin: number,
  { formatHour, formatTime }: Formatter,
): AxisTick[] {
  const { start, end } = timeRange;
  const stepMs = 2 * MS_PER_HOUR;
  const offsetMs = utcOffsetMin * MS_PER_MINUTE;
  const firstHourTs = Math.ceil((start + offsetMs) / stepMs) * stepMs - offsetMs;
  return [
    { fraction: 0, label: formatTime(start, utcOffsetMin) },
    ...range(firstHourTs, end, stepMs).map((ts) => ({
      fraction: getFraction(ts, timeRange),
      label: formatHour(getMinuteOfDayAtOffset(ts, utcOffsetMin) / MINUTES_PER_HOUR),
    })),
    { fraction: 1, label: formatTime(end, utcOffsetMin) },
  ];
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
