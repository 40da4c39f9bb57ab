/** @file The vitals of one sleep, from the ring's samples. */

import { max, min } from 'd3-array';

import type { Sample } from '../samples/sample';
import type { DailySummary } from '../summary/dailySummary';
import { getMeanValue, sliceSamples } from '../summary/sampleStatistics';
import type { TimeRange } from '../time/timeZone';
import { MS_PER_MINUTE } from '../time/units';
import type { SleepSession } from './sleepSession';

export const OVERNIGHT_SAMPLE_TYPES = ['hr', 'hrv', 'spo2', 'resp', 'temp'] as const;

const RESTING_WINDOW_MS = 30 * MS_PER_MINUTE;
const MIN_RESTING_SAMPLE_COUNT = 3;

/** Each series is in time order and may extend beyond the sleep. */
export type OvernightSamples = Record<(typeof OVERNIGHT_SAMPLE_TYPES)[number], readonly Sample[]>;

/**
 * The lowest 30-minute mean. A window needs over half the samples of the fullest one, so that a
 * single reading beside a gap cannot set the result.
 */
function calculateRestingHr(samples: readonly Sample[]): number | null {
  if (samples.length < MIN_RESTING_SAMPLE_COUNT) return null;
  const windows = samples.map(({ ts }) =>
    sliceSamples(samples, { start: ts, end: ts + RESTING_WINDOW_MS }),
  );
  const fullSampleCount = max(windows, ({ length }) => length) ?? 0;
  const usableWindows = windows.filter(({ length }) => length > fullSampleCount / 2);
  return min(usableWindows, (windowSamples) => getMeanValue(windowSamples)) ?? null;
}

export function hasOvernightSamples(samples: OvernightSamples, sleep: TimeRange): boolean {
  return OVERNIGHT_SAMPLE_TYPES.some((type) => sliceSamples(samples[type], sleep).length > 0);
}

export function calculateSessionVitals(
  samples: OvernightSamples,
  sleep: TimeRange,
): Pick<SleepSession, 'avgHr' | 'lowestHr' | 'avgHrv' | 'avgSpo2' | 'avgResp'> {
  const hrSamples = sliceSamples(samples.hr, sleep);
  return {
    avgHr: getMeanValue(hrSamples),
    lowestHr: min(hrSamples, ({ value }) => value) ?? null,
    avgHrv: getMeanValue(sliceSamples(samples.hrv, sleep)),
    avgSpo2: getMeanValue(sliceSamples(samples.spo2, sleep)),
    avgResp: getMeanValue(sliceSamples(samples.resp, sleep), 1),
  };
}

export function calculateSummaryVitals(
  samples: OvernightSamples,
  sleep: TimeRange,
): Pick<DailySummary, 'restingHr' | 'hrvAvg' | 'respAvg' | 'tempC'> {
  const { avgHrv, avgResp } = calculateSessionVitals(samples, sleep);
  return {
    restingHr: calculateRestingHr(sliceSamples(samples.hr, sleep)),
    hrvAvg: avgHrv,
    respAvg: avgResp,
    tempC: getMeanValue(sliceSamples(samples.temp, sleep), 2),
  };
}
