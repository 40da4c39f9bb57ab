/** @file Loads the recovery score and the four vitals of the Today screen. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import type { LocalStore } from '../../data/store/localStore';
import { BASELINE_DAY_COUNT } from '../../domain/baseline/baseline';
import { calculateRecovery, type RecoveryState } from '../../domain/recovery/recoveryScore';
import { getTrailingRange } from '../../domain/time/localDate';
import { getLocalDate } from '../../domain/time/timeZone';
import {
  buildMetricTrend,
  getTrendSourceRange,
  type MetricTrend,
} from '../../domain/trends/metricTrend';
import { readLastNight, SLEEP_SOURCES } from '../sleep/sleepReader';

export const READINESS_SOURCES = [dailySummaryCollection, ...SLEEP_SOURCES];
export const VITAL_METRICS = ['restingHr', 'hrv', 'temperatureDeviation', 'stress'] as const;

export type Vital = {
  metric: (typeof VITAL_METRICS)[number];
  /** Today's value of stress, and last night's value of the other metrics. */
  value: number | null;
  /** The temperature deviation has no value until it has a baseline, although it was measured. */
  isMeasured: boolean;
  trend: MetricTrend;
};

export type Readiness = { recoveryState: RecoveryState; vitals: Vital[] };

export async function loadReadiness(
  store: LocalStore,
  now: number,
  timeZone: string,
): Promise<Readiness> {
  const today = getLocalDate(now, timeZone);
  const wakeDate = (await readLastNight(store, now))?.date ?? null;
  // After westward travel, the wake date can be later than the phone's date.
  const lastDate = wakeDate !== null && wakeDate > today ? wakeDate : today;
  const range = getTrailingRange(lastDate, BASELINE_DAY_COUNT);
  const summaries = await store
    .getRepository(dailySummaryCollection)
    .list(getTrendSourceRange(range));

  const hasTemperature = summaries.some(({ id, tempC }) => id === wakeDate && tempC !== null);
  const vitals = VITAL_METRICS.map((metric) => {
    const trend = buildMetricTrend(summaries, metric, range);
    const valueDate = metric === 'stress' ? today : wakeDate;
    const value = trend.values.find(({ date }) => date === valueDate)?.value ?? null;
    const isMeasured = metric === 'temperatureDeviation' ? hasTemperature : value !== null;
    return { metric, value, isMeasured, trend };
  });
  return { recoveryState: calculateRecovery(summaries, wakeDate), vitals };
}
