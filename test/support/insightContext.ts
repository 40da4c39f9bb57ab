/** @file Builds the facts of a night that follows a run of identical nights. */

import { buildInsightContext } from '../../src/domain/insight/buildInsightContext';
import { textFormatSchema } from '../../src/domain/insight/insightRequest';
import { addDays } from '../../src/domain/time/localDate';
import { createSleepRecord, createSleeps, SEVEN_HOUR_STAGES } from './sleep';
import { DEFAULT_TIME_ZONE } from './time';

const USUAL_VITALS = {
  avgHr: 58,
  lowestHr: 50,
  restingHr: 52,
  avgHrv: 48,
  avgSpo2: 97,
  avgResp: 14.2,
  tempC: 34.5,
};

export function createTextFormat(overrides = {}) {
  return textFormatSchema.parse({ locale: 'en', ...overrides });
}

/** Every night starts at 23:00. `stages` and `vitals` apply to the last one. */
export function createNightContext({
  stages = SEVEN_HOUR_STAGES,
  vitals = {},
  previousNightCount = 5,
} = {}) {
  const previousRecords = Array.from({ length: previousNightCount }, (_, index) =>
    createSleepRecord(`${addDays('2027-01-07', index - previousNightCount)}T23:00+01:00`),
  );
  const sleeps = createSleeps([
    ...previousRecords,
    createSleepRecord('2027-01-07T23:00+01:00', stages),
  ]).map((sleep, index) => ({
    ...sleep,
    ...USUAL_VITALS,
    ...(index === previousNightCount && vitals),
  }));
  const summaries = sleeps.map(({ date, score, restingHr, avgHrv, avgResp, tempC }) => ({
    id: date,
    sleepScore: score,
    restingHr,
    hrvAvg: avgHrv,
    respAvg: avgResp,
    tempC,
  }));
  return buildInsightContext({ night: sleeps.at(-1), sleeps, summaries }, DEFAULT_TIME_ZONE);
}
