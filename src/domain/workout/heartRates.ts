/** @file A workout's heart rate series: the time that each reading covers, its totals, and gap filling. */

import { bisector } from 'd3-array';

import { containsInstant } from '../time/ranges';
import type { TimeRange } from '../time/timeZone';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../time/units';
import { getKcalPerMinute, getMaxHr, getZoneIndex, type Body } from './body';
import { getActiveMs, isPausedAt } from './pauses';
import type { Workout } from './workout';

/** `stream` is the ring's workout series, live or stored. `log` is its periodic measurement. */
export const HEART_RATE_SOURCES = ['stream', 'log'] as const;

export type HeartRateReading = {
  ts: number;
  bpm: number;
  source: (typeof HEART_RATE_SOURCES)[number];
};

/** A reading lasts until the next one, and at most this long. */
const READING_VALIDITY_MS = { stream: 10 * MS_PER_SECOND, log: 5 * MS_PER_MINUTE };

export type HeartRateTotals = Pick<
  Workout,
  'avgHr' | 'maxHr' | 'calories' | 'heartRateSec' | 'zoneMaxHr' | 'zoneSec'
>;

export type HeartRateAccumulator = {
  /** Readings must arrive in time order. */
  addReading: (reading: HeartRateReading) => void;
  /** The last reading counts until `end`. */
  getTotals: (end: number) => HeartRateTotals;
};

type Sums = { coveredMs: number; bpmMs: number; kcal: number; maxBpm: number; zoneMs: number[] };

const timeBisector = bisector((reading: HeartRateReading) => reading.ts);

function getExpiryTs({ ts, source }: HeartRateReading): number {
  return ts + READING_VALIDITY_MS[source];
}

export function createHeartRateAccumulator(
  body: Body,
  getPauses: () => readonly TimeRange[],
): HeartRateAccumulator {
  const zoneMaxHr = getMaxHr(body);
  let sums: Sums = { coveredMs: 0, bpmMs: 0, kcal: 0, maxBpm: 0, zoneMs: [0, 0, 0, 0, 0] };
  let lastReading: HeartRateReading | null = null;

  function getSumsUntil(end: number): Sums {
    if (!lastReading) return sums;
    const { ts, bpm } = lastReading;
    const durationMs = getActiveMs(
      { start: ts, end: Math.min(end, getExpiryTs(lastReading)) },
      getPauses(),
    );
    const zoneIndex = getZoneIndex(bpm, zoneMaxHr);
    return {
      coveredMs: sums.coveredMs + durationMs,
      bpmMs: sums.bpmMs + bpm * durationMs,
      kcal: sums.kcal + (getKcalPerMinute(bpm, body) * durationMs) / MS_PER_MINUTE,
      maxBpm: Math.max(sums.maxBpm, bpm),
      zoneMs: sums.zoneMs.map((ms, index) => (index === zoneIndex ? ms + durationMs : ms)),
    };
  }

  return {
    addReading(reading) {
      sums = getSumsUntil(reading.ts);
      lastReading = reading;
    },

    getTotals(end) {
      const { coveredMs, bpmMs, kcal, maxBpm, zoneMs } = getSumsUntil(end);
      const isMeasured = coveredMs > 0;
      return {
        avgHr: isMeasured ? Math.round(bpmMs / coveredMs) : null,
        maxHr: isMeasured ? maxBpm : null,
        calories: isMeasured ? Math.round(kcal) : null,
        heartRateSec: Math.round(coveredMs / MS_PER_SECOND),
        zoneMaxHr,
        zoneSec: zoneMs.map((ms) => Math.round(ms / MS_PER_SECOND)),
      };
    },
  };
}

/** `readings` must be in time order. */
export function findCoveringReading(
  readings: readonly HeartRateReading[],
  ts: number,
): HeartRateReading | null {
  const previous = readings[timeBisector.right(readings, ts) - 1];
  return previous && ts < getExpiryTs(previous) ? previous : null;
}

/** Adds the candidates that no reading covers. */
function fillGaps(
  readings: readonly HeartRateReading[],
  candidates: readonly HeartRateReading[],
): HeartRateReading[] {
  const uncovered = candidates.filter(({ ts }) => !findCoveringReading(readings, ts));
  return uncovered.length === 0
    ? [...readings]
    : [...readings, ...uncovered].sort((a, b) => a.ts - b.ts);
}

/**
 * Fills the gaps of `readings` with the `candidates` that lie in active time. A stream reading
 * replaces a log reading, so the order and number of back-fills do not matter.
 */
export function backfillHeartRates(
  readings: readonly HeartRateReading[],
  candidates: readonly HeartRateReading[],
  workout: TimeRange & { pauses: readonly TimeRange[] },
): HeartRateReading[] {
  const activeCandidates = candidates.filter(
    ({ ts }) => containsInstant(workout, ts) && !isPausedAt(ts, workout.pauses),
  );
  const mergeSource = (source: HeartRateReading['source']): HeartRateReading[] =>
    fillGaps(
      readings.filter((reading) => reading.source === source),
      activeCandidates.filter((reading) => reading.source === source),
    );
  return fillGaps(mergeSource('stream'), mergeSource('log'));
}

/** The heart rate at each of `timestamps`. Those in a pause or a gap are left out. */
export function resampleHeartRates(
  readings: readonly HeartRateReading[],
  timestamps: readonly number[],
  pauses: readonly TimeRange[],
): HeartRateReading[] {
  return timestamps.flatMap((ts) => {
    const reading = isPausedAt(ts, pauses) ? null : findCoveringReading(readings, ts);
    return reading ? { ...reading, ts } : [];
  });
}
