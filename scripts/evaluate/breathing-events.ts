/** @file Compares the disturbance rate, from heart rate alone, with sleep laboratory results. */

import { cross, mean, range } from 'd3-array';
import { z } from 'zod';

import { calculateEventsPerHour, getBreathingBand } from '../../src/domain/breathing/breathingBand';
import { BREATHING_BANDS, type BreathingBand } from '../../src/domain/breathing/breathingStudy';
import {
  getUsableMin,
  INTERMITTENT_PERIOD_MS,
  SEGMENT_DURATION_MS,
  type SegmentAnalysis,
} from '../../src/domain/breathing/nightRecording';
import { analyzeSegment } from '../../src/domain/breathing/signal/cyclicVariation';
import {
  selectDisturbanceTimes,
  type DisturbanceThresholds,
} from '../../src/domain/breathing/signal/disturbances';
import { roundToDecimals } from '../../src/domain/math/arithmetic';
import { MINUTES_PER_HOUR, MS_PER_SECOND } from '../../src/domain/time/units';
import { crossValidate } from './support/crossValidation';
import { readDataFiles } from './support/dataset';
import { calculatePercentage } from './support/percentage';

const THRESHOLD_CANDIDATES = cross(
  range(56, 67).map((hundredths) => hundredths / 100),
  [0, 0.005, 0.01, 0.015, 0.02],
  (strictSimilarity, relaxation) => ({ strictSimilarity, relaxation }),
);

const nightSchema = z.object({
  subjectId: z.string(),
  expected: z.object({ band: z.enum(BREATHING_BANDS), ahi: z.number().nullable() }),
  /** One value per second; 0 is a missing value. */
  heartRateBpm: z
    .array(z.number())
    .nullable()
    .transform((values) => values ?? []),
});

type Outcome = { subjectId: string; expectedBand: BreathingBand; eventsPerHour: number };
type Summary = {
  nightCount: number;
  auc: number;
  sensitivityPct: number;
  specificityPct: number;
  elevatedAsNormalPct: number;
  normalAsNormalPct: number;
};

const nights = readDataFiles('datasets/breathing/spo2/hugcdn-*.json', nightSchema);
/** From another hospital and device. No parameter was chosen on these nights. */
const externalNights = readDataFiles('datasets/breathing/spo2/ucddb-*.json', nightSchema);

/** Analyses one segment of every `periodMs`. */
function analyzeNight(heartRateBpm: number[], periodMs: number): SegmentAnalysis[] {
  const readings = heartRateBpm.map((bpm, index) => ({ ts: index * MS_PER_SECOND, bpm }));
  const segments = range(0, readings.length, periodMs / MS_PER_SECOND).map((startIndex) =>
    readings
      .slice(startIndex, startIndex + SEGMENT_DURATION_MS / MS_PER_SECOND)
      .filter(({ bpm }) => bpm > 0),
  );
  return segments.map((segment, index) => analyzeSegment(segment, segments[index - 1]));
}

/** A night without usable time has the rate 0, which is the worse error. */
function calculateRate(segments: SegmentAnalysis[], thresholds?: DisturbanceThresholds): number {
  const usableMin = getUsableMin(segments);
  const trains = segments.flatMap((segment) => segment.trains);
  const eventTimes = selectDisturbanceTimes(trains, usableMin / MINUTES_PER_HOUR, thresholds);
  return usableMin > 0 ? calculateEventsPerHour(eventTimes.length, usableMin) : 0;
}

function summarizeOutcomes(outcomes: Outcome[]): Summary {
  const listRates = (...bands: BreathingBand[]): number[] =>
    outcomes
      .filter(({ expectedBand }) => bands.includes(expectedBand))
      .map(({ eventsPerHour }) => eventsPerHour);
  const isElevated = (rate: number): boolean => getBreathingBand(rate) === 'elevated';
  const isNormal = (rate: number): boolean => getBreathingBand(rate) === 'normal';
  const positiveRates = listRates('elevated');
  const negativeRates = listRates('normal', 'mild');
  const pairScores = cross(
    positiveRates,
    negativeRates,
    (positive, negative) => (Math.sign(positive - negative) + 1) / 2,
  );
  return {
    nightCount: outcomes.length,
    auc: roundToDecimals(mean(pairScores) ?? NaN, 3),
    sensitivityPct: calculatePercentage(positiveRates, isElevated),
    specificityPct: calculatePercentage(negativeRates, (rate) => !isElevated(rate)),
    elevatedAsNormalPct: calculatePercentage(positiveRates, isNormal),
    normalAsNormalPct: calculatePercentage(listRates('normal'), isNormal),
  };
}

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
