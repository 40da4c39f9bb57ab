/** @file Finds what distinguishes a night most from the wearer's usual night. */

import { greatest } from 'd3-array';

import { calculateBaseline, MIN_BASELINE_DAY_COUNT } from '../baseline/baseline';
import { listBaselineNights } from './nightBaseline';
import type { Sleep } from './resolveSleeps';
import { getSleepStatistics } from './sleepStatistics';
import {
  getClockDifferenceMin,
  getMedianMinuteOfDay,
  getSleepMinuteOfDay,
  getSleepOnset,
} from './sleepTiming';

const ASPECTS = ['asleep', 'onset', 'awake', 'deep', 'rem'] as const;

export type Aspect = (typeof ASPECTS)[number];

/** In minutes. A difference is notable from one spread. */
const MIN_SPREADS: Record<Aspect, number> = { asleep: 20, onset: 30, awake: 15, deep: 15, rem: 15 };

export type NightHighlight =
  { kind: 'noBaseline' | 'usual' } | { kind: 'difference'; aspect: Aspect; differenceMin: number };

type NightDifference = {
  aspect: Aspect;
  differenceMin: number;
  spreadCount: number;
  isNotable: boolean;
};

/** Empty without a baseline. `sleeps` must cover the baseline range of `night`. */
export function listNightDifferences(
  night: Sleep,
  sleeps: readonly Sleep[],
  timeZone: string,
): NightDifference[] {
  const previousNights = listBaselineNights(sleeps, night.date);
  if (previousNights.length < MIN_BASELINE_DAY_COUNT) return [];

  const getOnsetMinute = (sleep: Sleep): number =>
    getSleepMinuteOfDay(sleep, getSleepOnset(sleep), timeZone);
  const usualOnsetMinute = getMedianMinuteOfDay(previousNights.map(getOnsetMinute));

  function measureAspects(sleep: Sleep): Record<Aspect, number> {
    const { asleepMin, stageMin } = getSleepStatistics(sleep.stages);
    const onset = getClockDifferenceMin(getOnsetMinute(sleep), usualOnsetMinute);
    return { ...stageMin, asleep: asleepMin, onset };
  }

  const current = measureAspects(night);
  const previous = previousNights.map(measureAspects);
  return ASPECTS.flatMap((aspect) => {
    const values = previous.map((aspects) => aspects[aspect]);
    const baseline = calculateBaseline(values, MIN_SPREADS[aspect]);
    if (!baseline) return [];
    const differenceMin = Math.round(current[aspect] - baseline.median);
    const spreadCount = Math.abs(differenceMin) / baseline.spread;
    return { aspect, differenceMin, spreadCount, isNotable: spreadCount >= 1 };
  });
}

/** `sleeps` must cover the baseline range of `night`. */
export function getNightHighlight(
  night: Sleep,
  sleeps: readonly Sleep[],
  timeZone: string,
): NightHighlight {
  const differences = listNightDifferences(night, sleeps, timeZone);
  const largest = greatest(differences, ({ spreadCount }) => spreadCount);
  if (!largest) return { kind: 'noBaseline' };
  if (!largest.isNotable) return { kind: 'usual' };
  return { kind: 'difference', aspect: largest.aspect, differenceMin: largest.differenceMin };
}
