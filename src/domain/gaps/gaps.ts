/** @file Finds the periods without samples in a time range, and their causes. */

import { pairs } from 'd3-array';

import type { BatteryReading } from '../ring/batteryLog';
import type { RingGap } from '../ring/ringGap';
import type { TimeRange } from '../time/timeZone';
import { MS_PER_HOUR } from '../time/units';

/** The reported battery level jitters by a few points without charging. */
const MIN_CHARGE_RISE_PERCENT = 10;
/** A rise is attributed to a gap only if both battery readings are at most this far from it. */
const MAX_READING_DISTANCE_MS = MS_PER_HOUR;

type GapCause = RingGap['cause'] | 'charging' | 'not-stored' | 'not-synced' | 'no-readings';

export type Gap = TimeRange & { cause: GapCause };

export type GapEvidence = {
  /** In time order. */
  batteryReadings: readonly BatteryReading[];
  lostPeriods: readonly Omit<RingGap, 'id'>[];
  /** The sync discards earlier readings. Null without a ring. */
  historyStartAt: number | null;
  /** Null without a ring or before its first sync. */
  lastSyncAt: number | null;
};

/** The range whose battery readings can explain a gap inside `range`. */
export function getEvidenceRange({ start, end }: TimeRange): TimeRange {
  return { start: start - MAX_READING_DISTANCE_MS, end: end + MAX_READING_DISTANCE_MS };
}

function wasCharging(gap: TimeRange, batteryReadings: readonly BatteryReading[]): boolean {
  const { start, end } = getEvidenceRange(gap);
  const nearbyReadings = batteryReadings.filter(({ ts }) => ts >= start && ts <= end);
  return (
    nearbyReadings.some(({ ts, isCharging }) => isCharging && ts >= gap.start && ts <= gap.end) ||
    pairs(nearbyReadings).some(
      ([before, after]) =>
        before.ts < gap.end &&
        after.ts > gap.start &&
        after.percent - before.percent >= MIN_CHARGE_RISE_PERCENT,
    )
  );
}

function getGapCause(gap: TimeRange, maxIntervalMs: number, evidence: GapEvidence): GapCause {
  const { lostPeriods, batteryReadings, historyStartAt, lastSyncAt } = evidence;
  const lostPeriod = lostPeriods.find(({ start, end }) => start < gap.end && end > gap.start);
  if (lostPeriod) return lostPeriod.cause;
  if (wasCharging(gap, batteryReadings)) return 'charging';
  if (historyStartAt !== null && historyStartAt > gap.start && historyStartAt <= gap.end)
    return 'not-stored';
  if (lastSyncAt !== null && lastSyncAt <= gap.start + maxIntervalMs) return 'not-synced';
  return 'no-readings';
}

/** A gap is longer than `maxIntervalMs`. `timestamps` must be in order and inside `range`. */
export function findGaps(
  timestamps: readonly number[],
  range: TimeRange,
  maxIntervalMs: number,
  evidence: GapEvidence,
): Gap[] {
  return pairs([range.start, ...timestamps, range.end], (start, end) => ({ start, end }))
    .filter(({ start, end }) => end - start > maxIntervalMs)
    .map((gap) => ({ ...gap, cause: getGapCause(gap, maxIntervalMs, evidence) }));
}
