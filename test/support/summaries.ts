/** @file Builds daily summaries for tests. */

import { addDays } from '../../src/domain/time/localDate';

/** After three such days, its recovery score is 83. */
const USUAL_DAY = {
  utcOffsetMin: 60,
  steps: 8000,
  distanceM: 6000,
  activeKcal: 300,
  stress: 35,
  sleepScore: 80,
  asleepMin: 440,
  restingHr: 55,
  hrvAvg: 40,
  respAvg: 14,
  tempC: 36.3,
  tempDevC: 0,
};

/** One summary per element of `overrides`, on consecutive dates that end on `lastDate`. */
export function createSummaries(lastDate, overrides) {
  return overrides.map((values, index) => ({
    id: addDays(lastDate, index + 1 - overrides.length),
    ...USUAL_DAY,
    ...values,
  }));
}
