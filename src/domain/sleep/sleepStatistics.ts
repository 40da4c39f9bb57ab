/** @file The standard statistics of a hypnogram. */

import { pairs, sum } from 'd3-array';

import { getDurationMin } from '../time/ranges';
import type { TimeRange } from '../time/timeZone';
import type { SleepStage, StageSegment } from './sleepSession';

const MIN_LONG_AWAKENING_MIN = 5;

export type SleepStatistics = {
  /** Time with any stage. A gap in the recording is excluded. */
  stagedMin: number;
  asleepMin: number;
  stageMin: Record<SleepStage, number>;
  efficiencyPct: number;
  /** Null when the recording starts asleep, as the ring's usually does. */
  latencyMin: number | null;
  /** Wake after sleep onset: the total duration of the awakenings. */
  wasoMin: number;
  awakeningCount: number;
  /** Interruptions of at least 5 minutes, including a gap between two merged records. */
  longAwakeningCount: number;
  /** The longest time asleep without an awakening or a gap. */
  longestStretchMin: number;
};

export function isAsleep({ stage }: StageSegment): boolean {
  return stage !== 'awake';
}

/** The awake segments between the first and the last sleep segment. */
export function listAwakenings(stages: readonly StageSegment[]): StageSegment[] {
  return stages
    .slice(stages.findIndex(isAsleep), stages.findLastIndex(isAsleep))
    .filter((segment) => !isAsleep(segment));
}

function countLongAwakenings(stages: readonly StageSegment[]): number {
  return pairs(stages.filter(isAsleep))
    .map(([previous, next]) => getDurationMin({ start: previous.end, end: next.start }))
    .filter((interruptionMin) => interruptionMin >= MIN_LONG_AWAKENING_MIN).length;
}

function getLongestStretchMin(stages: readonly StageSegment[]): number {
  let stretch: TimeRange | undefined;
  let longestMin = 0;
  for (const { start, end } of stages.filter(isAsleep)) {
    stretch = { start: stretch?.end === start ? stretch.start : start, end };
    longestMin = Math.max(longestMin, getDurationMin(stretch));
  }
  return longestMin;
}

/** `stages` must be in time order. */
export function getSleepStatistics(stages: readonly StageSegment[]): SleepStatistics {
  const sumStage = (stage: SleepStage): number =>
    sum(stages, (segment) => (segment.stage === stage ? getDurationMin(segment) : 0));
  const stageMin = {
    awake: sumStage('awake'),
    rem: sumStage('rem'),
    light: sumStage('light'),
    deep: sumStage('deep'),
  };
  const asleepMin = stageMin.rem + stageMin.light + stageMin.deep;
  const stagedMin = asleepMin + stageMin.awake;
  const onsetIndex = stages.findIndex(isAsleep);
  const awakeningsMin = listAwakenings(stages).map(getDurationMin);

  return {
    stagedMin,
    asleepMin,
    stageMin,
    efficiencyPct: stagedMin > 0 ? (100 * asleepMin) / stagedMin : 0,
    latencyMin: onsetIndex > 0 ? sum(stages.slice(0, onsetIndex), getDurationMin) : null,
    wasoMin: sum(awakeningsMin),
    awakeningCount: awakeningsMin.length,
    longAwakeningCount: countLongAwakenings(stages),
    longestStretchMin: getLongestStretchMin(stages),
  };
}
