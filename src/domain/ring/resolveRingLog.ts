/** @file Converts a log from the ring's wall clock to UTC, and drops implausible readings. */

import type { Sample, SampleType } from '../samples/sample';
import type { SleepRecord } from '../sleep/sleepSession';
import { containsInstant } from '../time/ranges';
import { getUtcOffsetMin, type TimeRange } from '../time/timeZone';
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

/**
 * After it is set back, the clock passes some times twice. A `repeated…` entry is placed in the
 * second pass, but may be a record of the first pass that is already imported.
 */
export type ResolvedLog = {
  samples: Sample[];
  sleepRecords: SleepRecord[];
  repeatedSamples: { sample: Sample; firstPassTs: number }[];
  repeatedSleeps: { record: SleepRecord; firstPass: TimeRange }[];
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
  return containsInstant(period, convertWallTs(wallTs, period));
}

/**
 * The periods that can hold `sleep`, newest first; none if one of them is uncertain. A sleep during
 * which the clock was set takes the period in which it began.
 */
function listSleepPeriods(
  sleep: LoggedSleep,
  periods: readonly ClockPeriodRange[],
): ClockPeriodRange[] {
  const startPeriods = periods.filter((period) => containsWallTs(period, sleep.start));
  const candidates =
    startPeriods.length > 1
      ? startPeriods.filter((period) => containsWallTs(period, sleep.end))
      : startPeriods;
  return candidates.every(({ isConfirmed }) => isConfirmed) ? candidates : [];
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
    // The zone includes a daylight saving change that is not yet applied to the ring's clock.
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
  const resolved: ResolvedLog = {
    samples: [],
    sleepRecords: [],
    repeatedSamples: [],
    repeatedSleeps: [],
  };

  for (const slot of log.slots.filter(isPlausible)) {
    const [ts, firstPassTs, ...earlierPasses] = listSlotStarts(slot, periods);
    if (ts === undefined || ts < historyStartAt || earlierPasses.length > 0) continue;
    const sample: Sample = { type: slot.type, source: 'ring', ts, value: slot.value };
    if (firstPassTs === undefined) resolved.samples.push(sample);
    else resolved.repeatedSamples.push({ sample, firstPassTs });
  }

  for (const sleep of log.sleeps) {
    const [record, firstPass, ...earlierPasses] = listSleepPeriods(sleep, periods).map((period) =>
      convertSleep(sleep, period),
    );
    if (!record || earlierPasses.length > 0) continue;
    if (record.end <= historyStartAt || record.end > now) continue;
    if (firstPass) resolved.repeatedSleeps.push({ record, firstPass });
    else resolved.sleepRecords.push(record);
  }
  return resolved;
}

/**
 * The part of a repeated slot that belongs to the second pass, or null if there is none. A reading
 * is new if it changed. The firmware either adds to a total or restarts it, so a total that grew
 * counts with its increase, which is a lower bound in both cases.
 */
export function getSecondPassValue(
  { type, value }: Pick<Sample, 'type' | 'value'>,
  firstPassValue: number | null,
): number | null {
  if (value === firstPassValue) return null;
  if (type in READING_BOUNDS) return firstPassValue === null ? null : value;
  return firstPassValue !== null && value > firstPassValue ? value - firstPassValue : value;
}
