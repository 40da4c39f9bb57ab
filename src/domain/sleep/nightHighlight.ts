/** @file Finds what distinguishes a night most from the wearer's usual night. */

import { greatest } from 'd3-array';

import { calculateBaseline, getBaselineRange, MIN_BASELINE_DAY_COUNT } from '../baseline/baseline';
import { listMainSleeps, type Sleep } from './resolveSleeps';
import { getSleepStatistics } from './sleepStatistics';
import {
  getClockDifferenceMin,
  getMedianMinuteOfDay,
  getSleepMinuteOfDay,
  getSleepOnset,
} from './sleepTiming';

const ASPECTS = ['asleep', 'onset', 'awake', 'deep', 'rem'] as const;

type Aspect = (typeof ASPECTS)[number];

/** In minutes. A difference is notable from one spread. */
const MIN_SPREADS: Record<Aspect, number> = { asleep: 20, onset: 30, awake: 15, deep: 15, rem: 15 };

export type NightHighlight =
  { kind: 'noBaseline' | 'usual' } | { kind: 'difference'; aspect: Aspect; differenceMin: number };

/** `sleeps` must cover the baseline range of `night`. */
export function getNightHighlight(
  night: Sleep,
  sleeps: readonly Sleep[],
  timeZone: string,
): NightHighlight {
  const { from, to } = getBaselineRange(night.date);
  const previousNights = listMainSleeps(sleeps).filter(({ date }) => date >= from && date <= to);
  if (previousNights.length < MIN_BASELINE_DAY_COUNT) return { kind: 'noBaseline' };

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
  const differences = ASPECTS.flatMap((aspect) => {
    const values = previous.map((aspects) => aspects[aspect]);
    const baseline = calculateBaseline(values, MIN_SPREADS[aspect]);
    if (!baseline) return [];
    const differenceMin = Math.round(current[aspect] - baseline.median);
    return { aspect, differenceMin, spreadCount: Math.abs(differenceMin) / baseline.spread };
  });
  const largest = greatest(differences, ({ spreadCount }) => spreadCount);
  if (!largest || largest.spreadCount < 1) return { kind: 'usual' };
  return { kind: 'difference', aspect: largest.aspect, differenceMin: largest.differenceMin };
}
