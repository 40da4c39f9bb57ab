/** @file The sleep score and its six components. docs/sleep.md explains the breakpoints. */

import { sum } from 'd3-array';

import type { ScoreComponents } from './sleepSession';
import type { SleepStatistics } from './sleepStatistics';

export type ScoreComponent = keyof ScoreComponents;
export type ScoreBand = 'low' | 'fair' | 'good' | 'excellent';

/** Breakpoints in ascending order of `input`. The curve is constant beyond both ends. */
type Curve = readonly [Breakpoint, ...Breakpoint[]];
type Breakpoint = readonly [input: number, points: number];

export const SCORE_COMPONENTS = [
  'duration',
  'efficiency',
  'deep',
  'rem',
  'latency',
  'restfulness',
] as const satisfies ScoreComponent[];

export const SCORE_WEIGHTS_PCT: Record<ScoreComponent, number> = {
  duration: 35,
  efficiency: 15,
  deep: 15,
  rem: 15,
  latency: 10,
  restfulness: 10,
};

// prettier-ignore
const CURVES: Record<ScoreComponent, Curve> = {
  duration: [[0, 0], [480, 100]],
  efficiency: [[65, 0], [95, 100]],
  deep: [[0, 0], [100, 100]],
  rem: [[0, 0], [120, 100]],
  latency: [[15, 100], [60, 0]],
  restfulness: [[0, 100], [120, 0]],
};

function getPoints(curve: Curve, input: number): number {
  let [previousInput, previousPoints] = curve[0];
  if (input <= previousInput) return previousPoints;
  for (const [nextInput, nextPoints] of curve) {
    if (input <= nextInput) {
      const fraction = (input - previousInput) / (nextInput - previousInput);
      return Math.round(previousPoints + fraction * (nextPoints - previousPoints));
    }
    [previousInput, previousPoints] = [nextInput, nextPoints];
  }
  return previousPoints;
}

/** The rounded weighted mean of the components that are present. */
export function calculateScore(components: Partial<ScoreComponents>): number {
  const names = SCORE_COMPONENTS.filter((name) => name in components);
  const weightedSum = sum(names, (name) => SCORE_WEIGHTS_PCT[name] * (components[name] ?? 0));
  return Math.round(weightedSum / sum(names, (name) => SCORE_WEIGHTS_PCT[name]));
}

/** When `latencyMin` is null, that component is the weighted mean of the other five. */
export function calculateScoreComponents(statistics: SleepStatistics): ScoreComponents {
  const { asleepMin, efficiencyPct, stageMin, latencyMin, wasoMin } = statistics;
  const components = {
    duration: getPoints(CURVES.duration, asleepMin),
    efficiency: getPoints(CURVES.efficiency, efficiencyPct),
    deep: getPoints(CURVES.deep, stageMin.deep),
    rem: getPoints(CURVES.rem, stageMin.rem),
    restfulness: getPoints(CURVES.restfulness, wasoMin),
  };
  const latency =
    latencyMin === null ? calculateScore(components) : getPoints(CURVES.latency, latencyMin);
  return { ...components, latency };
}

export function getScoreBand(score: number): ScoreBand {
  if (score >= 85) return 'excellent';
  if (score >= 70) return 'good';
  return score >= 60 ? 'fair' : 'low';
}
