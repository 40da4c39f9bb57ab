/** @file Converts a log from the ring's wall clock to UTC, and drops what cannot be right. */

import type { Sample, SampleType } from '../samples/sample';
import type { SleepRecord } from '../sleep/sleepSession';
import { getUtcOffsetMin } from '../time/timeZone';
import { MS_PER_MINUTE } from '../time/units';
import {
  convertWallTs,
  listPeriodRanges,
  type ClockPeriodRange,
  type ClockPeriods,
  type WallTs,
} from './ringClock';
import type { LoggedSleep, LogSlot, RingLog } from './ringLog';

/** Inclusive bounds of the types that are readings. The other types are hourly totals. */
const READING_BOUNDS: Partial<Record<SampleType, [number, number]>> = {
  hr: [25, 250],
  hrv: [1, 250],
  spo2: [50, 100],
  stress: [1, 100],
  temp: [20, 43],
};

export type ResolvedLog = {
  samples: Sample[];
  /**
   * Readings from slots that the clock passed twice, placed in the second pass. One is new only if
   * it differs from the sample imported at `firstPassTs`. Totals are left out, because the ring
   * may have added the two passes.
   */
  repeatedSamples: { sample: Sample; firstPassTs: number }[];
  sleepRecords: SleepRecord[];
};

function isPlausible({ type, value }: LogSlot): boolean {
  const bounds = READING_BOUNDS[type];
  return bounds ? value >= bounds[0] && value <= bounds[1] : value > 0;
}

/** Each instant at which the clock entered `slot`, newest first; none if one of them is uncertain. */
function listSlotStarts(slot: LogSlot, periods: readonly ClockPeriodRange[]): number[] {
  const passes = periods.filter((period) => {
    const start = convertWallTs(slot.wallTs, period);
    return start < period.end && start + slot.slotMinutes * MS_PER_MINUTE > period.start;
  });
  if (passes.some(({ isConfirmed }) => !isConfirmed)) return [];
  return passes.map((period) => Math.max(convertWallTs(slot.wallTs, period), period.start));
}

function containsWallTs(period: ClockPeriodRange, wallTs: WallTs): boolean {
  const ts = convertWallTs(wallTs, period);
  return ts >= period.start && ts < period.end;
}

/** A sleep during which the clock was set takes the period in which it began. */
function findSleepPeriod(
  sleep: LoggedSleep,
  periods: readonly ClockPeriodRange[],
): ClockPeriodRange | null {
  const startPeriods = periods.filter((period) => containsWallTs(period, sleep.start));
  const [period, ...otherPeriods] =
    startPeriods.length > 1
      ? startPeriods.filter((candidate) => containsWallTs(candidate, sleep.end))
      : startPeriods;
  return period?.isConfirmed && otherPeriods.length === 0 ? period : null;
}

function convertSleep(sleep: LoggedSleep, period: ClockPeriodRange): SleepRecord {
  const convertBounds = ({
    start,
    end,
  }: Pick<LoggedSleep, 'start' | 'end'>): Pick<SleepRecord, 'start' | 'end'> => ({
    start: convertWallTs(start, period),
    end: convertWallTs(end, period),
  });
  const bounds = convertBounds(sleep);
  return {
    ...bounds,
    stages: sleep.stages.map((segment) => ({ stage: segment.stage, ...convertBounds(segment) })),
    // The zone knows of a daylight saving change that the ring's clock has not followed yet.
    utcOffsetMin: period.timeZone
      ? getUtcOffsetMin(bounds.end, period.timeZone)
      : period.utcOffsetMin,
  };
}

export function resolveRingLog(
  log: RingLog,
  {
    clockPeriods,
    historyStartAt,
    now,
  }: { clockPeriods: ClockPeriods; historyStartAt: number; now: number },
): ResolvedLog {
  const periods = listPeriodRanges(clockPeriods, now);
  const resolved: ResolvedLog = { samples: [], repeatedSamples: [], sleepRecords: [] };

  for (const slot of log.slots.filter(isPlausible)) {
    const [ts, firstPassTs, ...earlierPasses] = listSlotStarts(slot, periods);
    if (ts === undefined || ts < historyStartAt || earlierPasses.length > 0) continue;
    const sample: Sample = { type: slot.type, source: 'ring', ts, value: slot.value };
    if (firstPassTs === undefined) resolved.samples.push(sample);
    else if (slot.type in READING_BOUNDS) resolved.repeatedSamples.push({ sample, firstPassTs });
  }

  for (const sleep of log.sleeps) {
    const period = findSleepPeriod(sleep, periods);
    const record = period && convertSleep(sleep, period);
    if (record && record.end > historyStartAt && record.end <= now)
      resolved.sleepRecords.push(record);
  }
  return resolved;
}
