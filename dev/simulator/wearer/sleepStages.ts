/** @file Generates the stages of a night as cycles of about 90 minutes. */

import type { SleepStage, StageSegment } from '../../../src/domain/sleep/sleepSession';
import type { TimeRange } from '../../../src/domain/time/timeZone';
import { MS_PER_MINUTE } from '../../../src/domain/time/units';
import type { Random } from './random';

export type StageDuration = readonly [stage: SleepStage, minutes: number];
export type Sleep = TimeRange & { stages: StageSegment[] };

const MAX_CYCLE_COUNT = 10;

export function createSleep(start: number, durations: readonly StageDuration[]): Sleep {
  const stages: StageSegment[] = [];
  let end = start;
  for (const [stage, minutes] of durations) {
    stages.push({ stage, start: end, end: end + minutes * MS_PER_MINUTE });
    end += minutes * MS_PER_MINUTE;
  }
  return { start, end, stages };
}

/** Deep sleep shortens and REM lengthens with each cycle. As on the ring, a night begins with light sleep. */
export function generateStageDurations(
  random: Random,
  night: { dayIndex: number; durationMin: number; isPoor: boolean },
): StageDuration[] {
  function generateCycle(cycleIndex: number): StageDuration[] {
    const getValue = (name: string, min: number, max: number): number =>
      random.getUniform(name, night.dayIndex * MAX_CYCLE_COUNT + cycleIndex, min, max);
    const deepMin = (getValue('deep', 28, 48) - 11 * cycleIndex) * (night.isPoor ? 0.55 : 1);
    const remMin = (getValue('rem', 5, 17) + 5.5 * cycleIndex) * (night.isPoor ? 0.7 : 1);
    const hasAwakening = getValue('hasAwakening', 0, 1) < (night.isPoor ? 0.95 : 0.6);
    return [
      ['light', getValue('lightBeforeDeep', 14, 28)],
      ['deep', deepMin < 5 ? 0 : deepMin],
      ['light', getValue('lightAfterDeep', 18, 36)],
      ['rem', remMin],
      ['awake', hasAwakening ? getValue('awake', 2, night.isPoor ? 26 : 11) : 0],
    ];
  }

  const cycles = Array.from({ length: MAX_CYCLE_COUNT }, (_, index) => generateCycle(index));
  const durations: [SleepStage, number][] = [];
  let remainingMin = night.durationMin;
  for (const [stage, plannedMin] of cycles.flat()) {
    const minutes = Math.min(Math.round(plannedMin), remainingMin);
    const previous = durations.at(-1);
    if (previous?.[0] === stage) previous[1] += minutes;
    else if (minutes > 0) durations.push([stage, minutes]);
    remainingMin -= minutes;
  }
  return durations;
}
