/** @file Sleep debt, regularity and the suggested bedtime. */

import { sum } from 'd3-array';
import { mean, median } from 'simple-statistics';

import { MIN_BASELINE_DAY_COUNT } from '../baseline/baseline';
import type { LocalDate } from '../time/localDate';
import { listMainSleeps, type Sleep } from './resolveSleeps';
import { getSleepStatistics } from './sleepStatistics';
import {
  getClockDifferenceMin,
  getMedianMinuteOfDay,
  getSleepMinuteOfDay,
  getSleepOnset,
  wrapMinuteOfDay,
} from './sleepTiming';

export const HABIT_DAY_COUNT = 14;

/** Assumed, because the ring does not measure latency. */
const FALL_ASLEEP_MIN = 15;
const BEDTIME_STEP_MIN = 5;
const MAX_REGULAR_VARIATION_MIN = 30;
const MAX_FAIR_VARIATION_MIN = 60;

/** `onsetMinute` and `wakeMinute` are minutes of the day. */
export type NightTiming = { date: LocalDate; onsetMinute: number; wakeMinute: number };

export type SleepHabits = {
  nights: NightTiming[];
  debtMin: number;
  usualOnsetMinute: number;
  usualWakeMinute: number;
  /** The mean distance of the onset and wake times from the usual ones. */
  variationMin: number;
  suggestedBedtimeMinute: number;
};

export function getRegularityBand(variationMin: number): 'regular' | 'fair' | 'irregular' {
  if (variationMin <= MAX_REGULAR_VARIATION_MIN) return 'regular';
  return variationMin <= MAX_FAIR_VARIATION_MIN ? 'fair' : 'irregular';
}

/** Extra sleep, naps included, repays earlier debt but is not saved for later days. */
function calculateDebtMin(dates: LocalDate[], sleeps: readonly Sleep[], goalMin: number): number {
  const getAsleepMin = (date: LocalDate): number =>
    sum(sleeps, (sleep) => (sleep.date === date ? getSleepStatistics(sleep.stages).asleepMin : 0));
  return dates.reduce((debtMin, date) => Math.max(0, debtMin + goalMin - getAsleepMin(date)), 0);
}

/** `sleeps` must be in time order. A date without a main sleep is unknown, so it adds no debt. */
export function calculateSleepHabits(
  sleeps: readonly Sleep[],
  goalMin: number,
  timeZone: string,
): SleepHabits | null {
  const mainSleeps = listMainSleeps(sleeps);
  if (mainSleeps.length < MIN_BASELINE_DAY_COUNT) return null;

  const nights = mainSleeps.map((sleep) => ({
    date: sleep.date,
    onsetMinute: getSleepMinuteOfDay(sleep, getSleepOnset(sleep), timeZone),
    wakeMinute: getSleepMinuteOfDay(sleep, sleep.end, timeZone),
  }));
  const usualOnsetMinute = getMedianMinuteOfDay(nights.map(({ onsetMinute }) => onsetMinute));
  const usualWakeMinute = getMedianMinuteOfDay(nights.map(({ wakeMinute }) => wakeMinute));
  const differencesMin = nights.flatMap(({ onsetMinute, wakeMinute }) => [
    getClockDifferenceMin(onsetMinute, usualOnsetMinute),
    getClockDifferenceMin(wakeMinute, usualWakeMinute),
  ]);
  const usualAwakeMin = median(mainSleeps.map(({ stages }) => getSleepStatistics(stages).wasoMin));
  const bedtime = wrapMinuteOfDay(usualWakeMinute - goalMin - usualAwakeMin - FALL_ASLEEP_MIN);
  const dates = nights.map(({ date }) => date);

  return {
    nights,
    debtMin: calculateDebtMin(dates, sleeps, goalMin),
    usualOnsetMinute,
    usualWakeMinute,
    variationMin: Math.round(mean(differencesMin.map(Math.abs))),
    suggestedBedtimeMinute: Math.floor(bedtime / BEDTIME_STEP_MIN) * BEDTIME_STEP_MIN,
  };
}
