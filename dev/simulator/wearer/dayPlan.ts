/** @file Generates one day of the wearer's routine: sleep, activity, charging and baseline vitals. */

import { getUtcDate, getWeekday } from '../../../src/domain/time/localDate';
import { getInstant, type TimeRange } from '../../../src/domain/time/timeZone';
import { MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_MINUTE } from '../../../src/domain/time/units';
import type { Random } from './random';
import { createSleep, generateStageDurations, type Sleep } from './sleepStages';

export type Intensity = { stepsPerMinute: number; heartRateRiseBpm: number };
export type Activity = TimeRange & Intensity;

export const INTENSITIES = {
  walk: { stepsPerMinute: 108, heartRateRiseBpm: 30 },
  run: { stepsPerMinute: 164, heartRateRiseBpm: 76 },
  cycle: { stepsPerMinute: 0, heartRateRiseBpm: 62 },
  other: { stepsPerMinute: 20, heartRateRiseBpm: 46 },
} satisfies Record<string, Intensity>;

export type DayPlan = {
  /** The night that ends on this day, then any nap. */
  sleeps: Sleep[];
  activities: Activity[];
  charging: TimeRange | null;
  restingHeartRate: number;
  hrv: number;
  temperatureC: number;
  breathsPerMinute: number;
  stress: number;
};

const CHARGE_INTERVAL_DAYS = 4;

const POOR_NIGHT_PROBABILITY = 0.1;
const RUN_WEEKDAYS = [2, 4, 6];

/** `dayIndex` counts local dates from 1970-01-01. */
export function generateDayPlan(random: Random, dayIndex: number, timeZone: string): DayPlan {
  const date = getUtcDate(dayIndex * MS_PER_DAY);
  const weekday = getWeekday(date);
  const isWeekend = weekday === 0 || weekday === 6;

  const getValue = (name: string, min: number, max: number): number =>
    random.getUniform(name, dayIndex, min, max);
  const hasEvent = (name: string, probability: number): boolean =>
    getValue(name, 0, 1) < probability;
  const getTime = (name: string, minHour: number, maxHour: number): number =>
    getInstant(date, Math.round(getValue(name, minHour, maxHour) * MINUTES_PER_HOUR), timeZone);

  /** Starts within 30 minutes after `hour` and lasts from half of `maxDurationMin` to all of it. */
  function generateRange(name: string, hour: number, maxDurationMin: number): TimeRange {
    const start = getTime(`${name}Start`, hour, hour + 0.5);
    const durationMin = Math.round(getValue(`${name}Duration`, maxDurationMin / 2, maxDurationMin));
    return { start, end: start + durationMin * MS_PER_MINUTE };
  }

  function generateSleeps(isPoor: boolean): Sleep[] {
    const earliestBedHour = (isWeekend ? -0.6 : -1.4) + (isPoor ? 1.2 : 0);
    const start = getTime('bedtime', earliestBedHour, earliestBedHour + 1.1);
    const end = isWeekend ? getTime('wake', 7.6, 8.9) : getTime('wake', 6.5, 7.3);
    const durationMin = (end - start) / MS_PER_MINUTE;
    const night = createSleep(
      start,
      generateStageDurations(random, { dayIndex, durationMin, isPoor }),
    );
    if (!isWeekend || !hasEvent('nap', 0.3)) return [night];
    const napMin = Math.round(getValue('napDuration', 22, 45));
    return [night, createSleep(getTime('napStart', 14.5, 15.3), [['light', napMin]])];
  }

  function generateActivities(): Activity[] {
    const walks = isWeekend
      ? [generateRange('errand', 12, 24), generateRange('longWalk', 16.5, 64)]
      : [
          generateRange('commute', 8, 20),
          generateRange('lunch', 13, 22),
          generateRange('return', 17.3, 20),
        ];
    const runs =
      RUN_WEEKDAYS.includes(weekday) && hasEvent('run', 0.75)
        ? [generateRange('run', isWeekend ? 10 : 18.5, 44)]
        : [];
    return [
      ...walks
        .filter((_, index) => hasEvent(`walk${index}Taken`, 0.85))
        .map((range) => ({ ...range, ...INTENSITIES.walk })),
      ...runs.map((range) => ({ ...range, ...INTENSITIES.run })),
    ];
  }

  const isPoor = hasEvent('poorNight', POOR_NIGHT_PROBABILITY);
  const strain = isPoor ? getValue('strain', 0.6, 1) : 0;
  const fitness = random.getSmooth('fitness', dayIndex / 24);
  return {
    sleeps: generateSleeps(isPoor),
    activities: generateActivities(),
    charging: dayIndex % CHARGE_INTERVAL_DAYS === 0 ? generateRange('charging', 20.2, 100) : null,
    restingHeartRate: 54 - 3 * fitness + 7 * strain + getValue('restingHeartRate', -1.5, 1.5),
    hrv: 44 + 4 * fitness - 9 * strain + getValue('hrv', -2.5, 2.5),
    temperatureC: 36.5 + 0.3 * strain + getValue('temperature', -0.12, 0.12),
    breathsPerMinute: 14.2 + 1.2 * strain + getValue('breathing', -0.4, 0.4),
    stress: (isWeekend ? 33 : 40) + 10 * strain + getValue('stress', -4, 4),
  };
}
