/** @file Measures how the disturbance rate's accuracy depends on the minute at which recording starts. */

import { range } from 'd3-array';
import { max, mean, min } from 'simple-statistics';

import {
  INTERMITTENT_PERIOD_MS,
  SEGMENT_DURATION_MS,
} from '../../src/domain/breathing/nightRecording';
import { roundToDecimals } from '../../src/domain/math/arithmetic';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../src/domain/time/units';
import {
  analyzeNight,
  calculateRate,
  nightSchema,
  summarizeOutcomes,
  type Summary,
} from './support/breathingNights';
import { readDataFiles } from './support/dataset';

const METRIC_NAMES = [
  'auc',
  'sensitivityPct',
  'specificityPct',
  'elevatedAsNormalPct',
  'normalAsNormalPct',
] as const;

type MetricStatistics = { mean: number; min: number; max: number };

const nights = readDataFiles('datasets/breathing/spo2/hugcdn-*.json', nightSchema);

function evaluateOffset(periodMs: number, offsetMs: number): Summary {
  return summarizeOutcomes(
    nights.map(({ subjectId, expected, heartRateBpm }) => ({
      subjectId,
      expectedBand: expected.band,
      eventsPerHour: calculateRate(
        analyzeNight(heartRateBpm.slice(offsetMs / MS_PER_SECOND), periodMs),
      ),
    })),
  );
}

/** Starts the recording at each whole minute of `periodMs`. */
function evaluateSchedule(periodMs: number): Record<string, MetricStatistics> {
  const summaries = range(0, periodMs, MS_PER_MINUTE).map((offsetMs) =>
    evaluateOffset(periodMs, offsetMs),
  );
  return Object.fromEntries(
    METRIC_NAMES.map((name) => {
      const values = summaries.map((summary) => summary[name]);
      return [name, { mean: roundToDecimals(mean(values), 3), min: min(values), max: max(values) }];
    }),
  );
}

console.log(
  JSON.stringify({
    continuous: evaluateSchedule(SEGMENT_DURATION_MS),
    intermittent: evaluateSchedule(INTERMITTENT_PERIOD_MS),
  }),
);
