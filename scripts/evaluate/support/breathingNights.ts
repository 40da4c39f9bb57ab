/** @file Runs the disturbance detector on sleep laboratory nights and summarizes its agreement. */

import { cross, mean, range } from 'd3-array';
import { z } from 'zod';

import {
  calculateEventsPerHour,
  getBreathingBand,
} from '../../../src/domain/breathing/breathingBand';
import { BREATHING_BANDS, type BreathingBand } from '../../../src/domain/breathing/breathingStudy';
import {
  getUsableMin,
  SEGMENT_DURATION_MS,
  type SegmentAnalysis,
} from '../../../src/domain/breathing/nightRecording';
import { analyzeSegment } from '../../../src/domain/breathing/signal/cyclicVariation';
import {
  selectDisturbanceTimes,
  type DisturbanceThresholds,
} from '../../../src/domain/breathing/signal/disturbances';
import { roundToDecimals } from '../../../src/domain/math/arithmetic';
import { MINUTES_PER_HOUR, MS_PER_SECOND } from '../../../src/domain/time/units';
import { calculatePercentage } from './percentage';

export const nightSchema = z.object({
  subjectId: z.string(),
  expected: z.object({ band: z.enum(BREATHING_BANDS), ahi: z.number().nullable() }),
  /** One value per second; 0 is a missing value. */
  heartRateBpm: z
    .array(z.number())
    .nullable()
    .transform((values) => values ?? []),
});

export type Outcome = { subjectId: string; expectedBand: BreathingBand; eventsPerHour: number };
export type Summary = {
  nightCount: number;
  auc: number;
  sensitivityPct: number;
  specificityPct: number;
  elevatedAsNormalPct: number;
  normalAsNormalPct: number;
};

/** Analyses one segment of every `periodMs`. */
export function analyzeNight(heartRateBpm: number[], periodMs: number): SegmentAnalysis[] {
  const readings = heartRateBpm.map((bpm, index) => ({ ts: index * MS_PER_SECOND, bpm }));
  const segments = range(0, readings.length, periodMs / MS_PER_SECOND).map((startIndex) =>
    readings
      .slice(startIndex, startIndex + SEGMENT_DURATION_MS / MS_PER_SECOND)
      .filter(({ bpm }) => bpm > 0),
  );
  return segments.map((segment, index) => analyzeSegment(segment, segments[index - 1]));
}

/** A night without usable time has the rate 0, which is the worse error. */
export function calculateRate(
  segments: SegmentAnalysis[],
  thresholds?: DisturbanceThresholds,
): number {
  const usableMin = getUsableMin(segments);
  const trains = segments.flatMap((segment) => segment.trains);
  const eventTimes = selectDisturbanceTimes(trains, usableMin / MINUTES_PER_HOUR, thresholds);
  return usableMin > 0 ? calculateEventsPerHour(eventTimes.length, usableMin) : 0;
}

export function summarizeOutcomes(outcomes: Outcome[]): Summary {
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
