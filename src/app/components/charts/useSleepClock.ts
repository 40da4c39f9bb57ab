/** @file Labels the instants of a sleep with the wall clock of the zone in which it was recorded. */

import { range } from 'd3-array';

import type { SleepRecord } from '../../../domain/sleep/sleepSession';
import { getSleepMinuteOfDay } from '../../../domain/sleep/sleepTiming';
import type { TimeRange } from '../../../domain/time/timeZone';
import { MS_PER_MINUTE } from '../../../domain/time/units';
import { useFormatter } from '../../hooks/useFormatter';
import { useTimeZone } from '../../hooks/useNow';
import type { AxisTick } from './chartGeometry';

/** Every UTC offset is a multiple of this interval, so every full hour is too. */
const OFFSET_STEP_MS = 15 * MS_PER_MINUTE;
const TICK_INTERVAL_MIN = 120;

type SleepClock = {
  formatTime: (ts: number) => string;
  formatTimeRange: (timeRange: TimeRange) => string;
  /** The start and end times, and the even hours between them. */
  xTicks: AxisTick[];
};

export function useSleepClock(sleep: SleepRecord): SleepClock {
  const { formatMinuteOfDay } = useFormatter();
  const timeZone = useTimeZone();
  const { start, end } = sleep;
  const getMinuteOfDay = (ts: number): number => getSleepMinuteOfDay(sleep, ts, timeZone);
  const formatTime = (ts: number): string => formatMinuteOfDay(getMinuteOfDay(ts));
  const hourTicks = range(start - (start % OFFSET_STEP_MS) + OFFSET_STEP_MS, end, OFFSET_STEP_MS)
    .filter((ts) => getMinuteOfDay(ts) % TICK_INTERVAL_MIN === 0)
    .map((ts) => ({
      fraction: (ts - start) / (end - start),
      label: formatTime(ts),
    }));

  return {
    formatTime,
    formatTimeRange: (timeRange) => `${formatTime(timeRange.start)} – ${formatTime(timeRange.end)}`,
    xTicks: [
      { fraction: 0, label: formatTime(start) },
      ...hourTicks,
      { fraction: 1, label: formatTime(end) },
    ],
  };
}
