/** @file Operations on the time range and stages of a sleep. */

import { getDateAtOffset } from '../time/localDate';
import { getDurationMin } from '../time/ranges';
import type { TimeRange } from '../time/timeZone';
import { calculateScore, calculateScoreComponents } from './sleepScore';
import type { SleepRecord, SleepSession, StageSegment } from './sleepSession';
import { getSleepStatistics } from './sleepStatistics';

/** A shorter sleep is a nap. */
const MIN_SCORED_DURATION_MIN = 180;

/** The parts of `stages` between `start` and `end`. */
export function clipStages(
  stages: readonly StageSegment[],
  { start = -Infinity, end = Infinity }: Partial<TimeRange>,
): StageSegment[] {
  return stages
    .map((segment) => ({
      stage: segment.stage,
      start: Math.max(segment.start, start),
      end: Math.min(segment.end, end),
    }))
    .filter((segment) => segment.start < segment.end);
}

/** Adds the wake date, the score and its components. */
export function scoreSleepRecord({
  start,
  end,
  stages,
  utcOffsetMin,
}: SleepRecord): SleepRecord & Pick<SleepSession, 'date' | 'score' | 'components'> {
  const isNap = getDurationMin({ start, end }) < MIN_SCORED_DURATION_MIN;
  const components = isNap ? null : calculateScoreComponents(getSleepStatistics(stages));
  return {
    start,
    end,
    stages,
    utcOffsetMin,
    date: getDateAtOffset(end, utcOffsetMin),
    score: components && calculateScore(components),
    components,
  };
}
