/** @file Turns clean beats into continuous runs of pulse rate, sampled once per second. */

import { sum } from 'd3-array';

import { MS_PER_SECOND } from '../../time/units';
import type { Beat } from './beats';
import { getDifferences, interpolatePoints, splitSequence } from './series';

/** Covers the sensor's settling between requests and the brief movement that ends a disturbance. */
const MAX_INTERPOLATED_GAP_MS = 15_000;
/** Readings further apart than the longest beat interval have a gap between them. */
const MAX_READING_INTERVAL_MS = 2000;
const MAX_INTERPOLATED_SHARE = 0.3;
/** A shorter run can hardly hold a train of cycles, so counting it would lower the event rate. */
const MIN_RUN_DURATION_MS = 180_000;

export type PulseRateReading = { ts: number; bpm: number };
export type PulseRateRun = { start: number; bpmBySecond: number[] };

export function listPulseRates(waveStart: number, beats: readonly Beat[]): PulseRateReading[] {
  return beats.map(({ startSec, intervalSec }) => ({
    ts: waveStart + Math.round((startSec + intervalSec / 2) * MS_PER_SECOND),
    bpm: 60 / intervalSec,
  }));
}

function isUsableRun(readings: PulseRateReading[]): boolean {
  const intervalsMs = getDifferences(readings.map(({ ts }) => ts));
  const durationMs = sum(intervalsMs);
  const gapMs = sum(intervalsMs.filter((intervalMs) => intervalMs > MAX_READING_INTERVAL_MS));
  return durationMs >= MIN_RUN_DURATION_MS && gapMs <= MAX_INTERPOLATED_SHARE * durationMs;
}

function resampleRun(readings: PulseRateReading[]): PulseRateRun {
  const start = readings[0]?.ts ?? 0;
  const points = readings.map(({ ts, bpm }) => ({ x: (ts - start) / MS_PER_SECOND, y: bpm }));
  return { start, bpmBySecond: interpolatePoints(points, Math.floor(points.at(-1)?.x ?? 0) + 1) };
}

/** `readings` must be in time order. Only the time inside a returned run counts as analysed. */
export function buildPulseRateRuns(readings: readonly PulseRateReading[]): PulseRateRun[] {
  return splitSequence(readings, (previous, next) => {
    const gapMs = next.ts - previous.ts;
    return gapMs <= 0 || gapMs > MAX_INTERPOLATED_GAP_MS;
  })
    .filter(isUsableRun)
    .map(resampleRun);
}
