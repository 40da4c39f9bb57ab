/** @file Derives the wearer's vitals at an instant from what the wearer is doing. */

import type { SleepStage } from '../../../src/domain/sleep/sleepSession';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../../src/domain/time/units';
import type { Activity, DayPlan } from './dayPlan';
import type { Random } from './random';
import type { Sleep } from './sleepStages';

export type Vitals = {
  heartRate: number;
  hrv: number;
  spo2: number;
  stress: number;
  temperatureC: number;
  breathsPerMinute: number;
};

const STAGE_RISE_BPM: Record<SleepStage, number> = { deep: -1, light: 0.5, rem: 4, awake: 9 };
const RISE_TIME_CONSTANT_MS = 50 * MS_PER_SECOND;
const RECOVERY_TIME_CONSTANT_MS = 4 * MS_PER_MINUTE;
/** The fraction of the sleep at which the heart rate is lowest. */
const HEART_RATE_MINIMUM_PROGRESS = 0.6;

function getHeartRateRise({ start, end, heartRateRiseBpm }: Activity, ts: number): number {
  if (ts < start) return 0;
  const rise = 1 - Math.exp((start - Math.min(ts, end)) / RISE_TIME_CONSTANT_MS);
  const decay = Math.exp(Math.min(0, end - ts) / RECOVERY_TIME_CONSTANT_MS);
  return heartRateRiseBpm * rise * decay;
}

export function getSleepingVitals(
  { getSmooth }: Random,
  ts: number,
  { plan, sleep, stage }: { plan: DayPlan; sleep: Sleep; stage: SleepStage },
): Vitals {
  const hours = ts / MS_PER_HOUR;
  const progress = (ts - sleep.start) / (sleep.end - sleep.start);
  const arousal = (progress / HEART_RATE_MINIMUM_PROGRESS - 1) ** 2;
  return {
    heartRate:
      plan.restingHeartRate +
      9 * arousal +
      STAGE_RISE_BPM[stage] +
      1.8 * getSmooth('heartRate', hours * 9),
    hrv: plan.hrv + 3 - 7 * arousal + 5 * getSmooth('hrv', hours),
    spo2: 97.2 + 1.5 * getSmooth('spo2', hours),
    stress: plan.stress - 18 + 5 * arousal + 4 * getSmooth('stress', hours),
    temperatureC: plan.temperatureC - 0.15 * arousal + 0.1 * getSmooth('temperature', hours),
    breathsPerMinute:
      plan.breathsPerMinute + (stage === 'rem' ? 0.8 : 0) + 0.6 * getSmooth('breathing', hours),
  };
}

export function getWakingVitals(
  { getSmooth }: Random,
  ts: number,
  { plan, activities }: { plan: DayPlan; activities: readonly Activity[] },
): Vitals {
  const hours = ts / MS_PER_HOUR;
  const effort = 1 + 0.12 * getSmooth('effort', hours * 40);
  const riseBpm =
    effort * Math.max(0, ...activities.map((activity) => getHeartRateRise(activity, ts)));
  const arousal = getSmooth('arousal', hours / 1.5);
  return {
    heartRate:
      plan.restingHeartRate + 18 + riseBpm + 5 * arousal + 4 * getSmooth('heartRate', hours * 9),
    hrv: plan.hrv - 5 - riseBpm / 10 + 5 * getSmooth('hrv', hours),
    spo2: 98 + 1.3 * getSmooth('spo2', hours),
    stress: plan.stress + riseBpm / 4 + 11 * arousal + 6 * getSmooth('stress', hours * 2),
    temperatureC: plan.temperatureC - 0.4 + 0.2 * getSmooth('temperature', hours / 2),
    breathsPerMinute: plan.breathsPerMinute + 1.5 + riseBpm / 5,
  };
}
