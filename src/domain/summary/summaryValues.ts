/** @file Calculates the values of a daily summary. */

import { getBaseline } from '../baseline/baseline';
import { roundToDecimals } from '../math/arithmetic';
import type { Sample } from '../samples/sample';
import type { ScoredSleep } from '../sleep/resolveSleeps';
import { getSleepStatistics } from '../sleep/sleepStatistics';
import { calculateSummaryVitals, type OvernightSamples } from '../sleep/sleepVitals';
import { getUtcMidnight, type LocalDate } from '../time/localDate';
import type { TimeRange } from '../time/timeZone';
import { MS_PER_MINUTE } from '../time/units';
import type { DailySummary } from './dailySummary';
import { getMeanValue, getTotalValue, sliceSamples } from './sampleStatistics';

type DaytimeSamples = Record<'steps' | 'distance' | 'calories' | 'stress', readonly Sample[]>;

const NO_DAYTIME_VALUES = { steps: null, distanceM: null, activeKcal: null, stress: null };
const NO_SLEEP_VALUES = {
  sleepScore: null,
  asleepMin: null,
  restingHr: null,
  hrvAvg: null,
  respAvg: null,
  tempC: null,
  tempDevC: null,
};

export function createEmptySummary(date: LocalDate, day: TimeRange): DailySummary {
  const utcOffsetMin = (getUtcMidnight(date) - day.start) / MS_PER_MINUTE;
  return { id: date, utcOffsetMin, ...NO_DAYTIME_VALUES, ...NO_SLEEP_VALUES };
}

export function hasMeasuredValue({ id, utcOffsetMin, ...values }: DailySummary): boolean {
  return Object.values(values).some((value) => value !== null);
}

export function calculateDaytimeValues(
  samples: DaytimeSamples,
  day: TimeRange,
): Pick<DailySummary, keyof typeof NO_DAYTIME_VALUES> {
  return {
    steps: getTotalValue(sliceSamples(samples.steps, day)),
    distanceM: getTotalValue(sliceSamples(samples.distance, day)),
    activeKcal: getTotalValue(sliceSamples(samples.calories, day)),
    stress: getMeanValue(sliceSamples(samples.stress, day)),
  };
}

/** Omits the vitals when `samples` is null, so that stored ones are kept. */
export function calculateSleepValues(
  samples: OvernightSamples | null,
  mainSleep: ScoredSleep | undefined,
): Partial<DailySummary> {
  if (!mainSleep) return NO_SLEEP_VALUES;
  return {
    sleepScore: mainSleep.score,
    asleepMin: getSleepStatistics(mainSleep.stages).asleepMin,
    ...(samples && calculateSummaryVitals(samples, mainSleep)),
  };
}

/** `summaries` must cover the baseline range of `summary`. */
export function calculateTempDevC(
  summary: DailySummary,
  summaries: readonly DailySummary[],
): number | null {
  if (summary.tempC === null) return null;
  const baseline = getBaseline(summaries, 'tempC', summary.id);
  return baseline && roundToDecimals(summary.tempC - baseline.median, 2);
}
