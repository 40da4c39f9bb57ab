/** @file Converts Oura nights to daily summaries with the app's own score and vitals. */

import { greatest, rollups } from 'd3-array';
import { z } from 'zod';

import type { Sample } from '../../../src/domain/samples/sample';
import { scoreSleepRecord } from '../../../src/domain/sleep/sleepRecord';
import { getSleepStatistics } from '../../../src/domain/sleep/sleepStatistics';
import { calculateSummaryVitals } from '../../../src/domain/sleep/sleepVitals';
import type { DailySummary } from '../../../src/domain/summary/dailySummary';
import { createEmptySummary } from '../../../src/domain/summary/summaryValues';
import { getDayRange } from '../../../src/domain/time/timeZone';
import { readDataFiles } from '../support/dataset';
import { OURA_EPOCH_MS, parseOuraStages } from '../support/ouraStages';

const nightSchema = z.object({
  date: z.string(),
  stages5Min: z.string(),
  hr5Min: z.array(z.number()),
  rmssd5Min: z.array(z.number()),
  breathsPerMin: z.number().nullable(),
  temperatureDeviationC: z.number().nullable(),
});
const subjectSchema = z.object({ nights: z.array(nightSchema) });

/** A value of 0 is missing. */
function listSamples(type: Sample['type'], values: number[]): Sample[] {
  return values
    .map((value, index): Sample => ({ type, source: 'ring', ts: index * OURA_EPOCH_MS, value }))
    .filter(({ value }) => value > 0);
}

function createSummary(night: z.infer<typeof nightSchema>): DailySummary {
  const stages = parseOuraStages(night.stages5Min);
  const sleep = { start: 0, end: night.stages5Min.length * OURA_EPOCH_MS, stages, utcOffsetMin: 0 };
  const hr = listSamples('hr', night.hr5Min);
  const hrv = listSamples('hrv', night.rmssd5Min);
  return {
    ...createEmptySummary(night.date, getDayRange(night.date, 'UTC')),
    ...calculateSummaryVitals({ hr, hrv, spo2: [], resp: [], temp: [] }, sleep),
    sleepScore: scoreSleepRecord(sleep).score,
    asleepMin: getSleepStatistics(stages).asleepMin,
    respAvg: night.breathsPerMin,
    // Oura publishes no absolute temperature. A constant offset does not affect a baseline comparison.
    tempC: night.temperatureDeviationC,
  };
}

/** Returns each subject's main sleeps in date order. */
export function readOuraSummaries(): DailySummary[][] {
  return readDataFiles('datasets/sleep/ring/*.json', subjectSchema)
    .map(({ nights }) => nights.map(createSummary))
    .map((summaries) =>
      rollups(
        summaries.filter(({ sleepScore }) => sleepScore !== null),
        (candidates) => greatest(candidates, ({ asleepMin }) => asleepMin),
        ({ id }) => id,
      ).flatMap(([, summary]) => summary ?? []),
    );
}
