/** @file Compares the disturbance rate, from heart rate alone, with sleep laboratory results. */

import { cross, range } from 'd3-array';

import {
  INTERMITTENT_PERIOD_MS,
  SEGMENT_DURATION_MS,
} from '../../src/domain/breathing/nightRecording';
import type { DisturbanceThresholds } from '../../src/domain/breathing/signal/disturbances';
import {
  analyzeNight,
  calculateRate,
  nightSchema,
  summarizeOutcomes,
  type Outcome,
  type Summary,
} from './support/breathingNights';
import { crossValidate } from './support/crossValidation';
import { readDataFiles } from './support/dataset';

const THRESHOLD_CANDIDATES = cross(
  range(56, 67).map((hundredths) => hundredths / 100),
  [0, 0.005, 0.01, 0.015, 0.02],
  (strictSimilarity, relaxation) => ({ strictSimilarity, relaxation }),
);

const nights = readDataFiles('datasets/breathing/spo2/hugcdn-*.json', nightSchema);
/** From another hospital and device. No parameter was chosen on these nights. */
const externalNights = readDataFiles('datasets/breathing/spo2/ucddb-*.json', nightSchema);

/** A wrongly reassuring result weighs double. */
function calculateScore(outcomes: Outcome[]): number {
  const { sensitivityPct, specificityPct, normalAsNormalPct, elevatedAsNormalPct } =
    summarizeOutcomes(outcomes);
  return sensitivityPct + specificityPct + normalAsNormalPct - 2 * elevatedAsNormalPct;
}

function evaluateSchedule(periodMs: number): Summary & { crossValidated: Summary } {
  const analyses = nights.map(({ subjectId, expected, heartRateBpm }) => ({
    subjectId,
    expectedBand: expected.band,
    segments: analyzeNight(heartRateBpm, periodMs),
  }));
  const listOutcomes = (thresholds?: DisturbanceThresholds): Outcome[] =>
    analyses.map(({ segments, ...labels }) => ({
      ...labels,
      eventsPerHour: calculateRate(segments, thresholds),
    }));
  return {
    ...summarizeOutcomes(listOutcomes()),
    crossValidated: summarizeOutcomes(
      crossValidate(THRESHOLD_CANDIDATES.map(listOutcomes), calculateScore),
    ),
  };
}

console.log(
  JSON.stringify({
    ...evaluateSchedule(SEGMENT_DURATION_MS),
    intermittent: evaluateSchedule(INTERMITTENT_PERIOD_MS),
    external: externalNights.map(({ expected, heartRateBpm }) => ({
      referenceEventsPerHour: expected.ahi,
      eventsPerHour: calculateRate(analyzeNight(heartRateBpm, SEGMENT_DURATION_MS)),
    })),
  }),
);
