/** @file Decides how much of a night the ring's battery allows a study to record. */

import { sum } from 'd3-array';

import { getDurationMin } from '../time/ranges';
import { INTERMITTENT_PERIOD_MS, type NightRecording, type Segment } from './nightRecording';

export const BATTERY_RESERVE_PCT = 15;
/** Enough for an intermittent night if continuous streaming empties the battery in five hours. */
export const RECOMMENDED_BATTERY_PCT = 80;

/** The reported level can jump by this much between reads, without any such drain. */
const MIN_BATTERY_JUMP_PCT = 10;
/** A shorter segment was interrupted. */
const MIN_FULL_SEGMENT_MIN = 9;

export function canRecordOnBattery(battery: { percent: number; isCharging: boolean }): boolean {
  return battery.percent > BATTERY_RESERVE_PCT && !battery.isCharging;
}

export function isFullSegment(segment: Segment): boolean {
  return getDurationMin(segment) >= MIN_FULL_SEGMENT_MIN;
}

/** Zero until a full segment has been measured. */
function measureDrainPctPerMin(segments: readonly Segment[]): number {
  const measured = segments.filter(
    (segment) => isFullSegment(segment) && Math.abs(segment.batteryUsedPct) < MIN_BATTERY_JUMP_PCT,
  );
  if (measured.length === 0) return 0;
  return sum(measured, ({ batteryUsedPct }) => batteryUsedPct) / sum(measured, getDurationMin);
}

/**
 * Returns `now` while continuous recording leaves the reserve at the end of `night`. Recording is
 * also intermittent after a full segment without a usable pulse, such as from an unworn ring.
 */
export function getNextSegmentStart(
  night: Pick<NightRecording, 'end' | 'segments'>,
  batteryPct: number,
  now: number,
): number {
  const lastSegment = night.segments.at(-1);
  if (!lastSegment || !isFullSegment(lastSegment)) return now;

  const remainingMin = getDurationMin({ start: now, end: night.end });
  const morningPct = batteryPct - measureDrainPctPerMin(night.segments) * remainingMin;
  const isContinuous = morningPct >= BATTERY_RESERVE_PCT && lastSegment.usableRanges.length > 0;
  return isContinuous ? now : Math.max(now, lastSegment.start + INTERMITTENT_PERIOD_MS);
}
