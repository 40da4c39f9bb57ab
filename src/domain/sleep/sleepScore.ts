/** @file The sleep score and its six components. docs/sleep.md explains the breakpoints. */

import { sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { ScoreComponents } from './sleepSession';
import type { SleepStatistics } from './sleepStatistics';

export type ScoreComponent = keyof ScoreComponents;
export type ScoreBand = 'low' | 'fair' | 'good' | 'excellent';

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

/** Linear between the two inputs, constant beyond them, and rounded. */
function createCurve(zeroPointsInput: number, fullPointsInput: number): (input: number) => number {
  return scaleLinear().domain([zeroPointsInput, fullPointsInput]).rangeRound([0, 100]).clamp(true);
}

const CURVES = {
  duration: createCurve(0, 480),
  efficiency: createCurve(50, 100),
  deep: createCurve(0, 90),
  rem: createCurve(30, 120),
  latency: createCurve(60, 20),
  restfulness: createCurve(30, 240),
};

/** The rounded weighted mean of the components that are present. */
export function calculateScore(components: Partial<ScoreComponents>): number {
  const names = SCORE_COMPONENTS.filter((name) => name in components);
  const weightedSum = sum(names, (name) => SCORE_WEIGHTS_PCT[name] * (components[name] ?? 0));
  return Math.round(weightedSum / sum(names, (name) => SCORE_WEIGHTS_PCT[name]));
}

/** When `latencyMin` is null, that component is the weighted mean of the other five. */
export function calculateScoreComponents(statistics: SleepStatistics): ScoreComponents {
  const { asleepMin, efficiencyPct, stageMin, latencyMin, longAwakeningCount } = statistics;
  const meanStretchMin = asleepMin / (longAwakeningCount + 1);
  const components = {
    duration: CURVES.duration(asleepMin),
    efficiency: CURVES.efficiency(efficiencyPct),
    deep: CURVES.deep(stageMin.deep),
    rem: CURVES.rem(stageMin.rem),
    restfulness: CURVES.restfulness(meanStretchMin),
  };
  const latency = latencyMin === null ? calculateScore(components) : CURVES.latency(latencyMin);
  return { ...components, latency };
}

export function getScoreBand(score: number): ScoreBand {
  if (score >= 90) return 'excellent';
  if (score >= 80) return 'good';
  return score >= 70 ? 'fair' : 'low';
}
