/** @file Decides which of a night's pulse surges count as breathing disturbances. */

import { sort } from 'd3-array';

import type { SurgeTrain } from '../nightRecording';

export type DisturbanceThresholds = {
  /** A train with this similarity counts on any night. */
  strictSimilarity: number;
  /** How far the threshold falls for each event per hour that meets `strictSimilarity`. */
  relaxation: number;
};

const DEFAULT_THRESHOLDS: DisturbanceThresholds = { strictSimilarity: 0.6, relaxation: 0.015 };
const MIN_SIMILARITY = 0.45;
/** Closer surges are one surge, found in two overlapping segments. */
const MIN_EVENT_INTERVAL_MS = 20_000;

function listSurgeTimes(trains: readonly SurgeTrain[], minSimilarity: number): number[] {
  const times = sort(
    trains.flatMap(({ similarity, surgeTimes }) => (similarity >= minSimilarity ? surgeTimes : [])),
  );
  return times.filter((ts, index) => ts - (times[index - 1] ?? -Infinity) >= MIN_EVENT_INTERVAL_MS);
}

/**
 * The threshold adapts to the night: where unmistakable trains are frequent, a less regular train
 * is more likely to have the same cause.
 */
export function selectDisturbanceTimes(
  trains: readonly SurgeTrain[],
  usableHours: number,
  { strictSimilarity, relaxation } = DEFAULT_THRESHOLDS,
): number[] {
  if (usableHours === 0) return [];
  const strictEventsPerHour = listSurgeTimes(trains, strictSimilarity).length / usableHours;
  const threshold = strictSimilarity - relaxation * strictEventsPerHour;
  return listSurgeTimes(trains, Math.max(MIN_SIMILARITY, threshold));
}
