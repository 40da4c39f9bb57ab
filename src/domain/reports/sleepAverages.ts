/** @file The average structure of a period's main sleeps. */

import { mean } from 'simple-statistics';

import type { ScoredSleep } from '../sleep/resolveSleeps';
import { SLEEP_STAGES, type SleepStage } from '../sleep/sleepSession';
import { getSleepStatistics } from '../sleep/sleepStatistics';

export type SleepAverages = {
  efficiencyPct: number;
  stages: { stage: SleepStage; durationMin: number }[];
};

export function calculateSleepAverages(mainSleeps: readonly ScoredSleep[]): SleepAverages | null {
  if (mainSleeps.length === 0) return null;
  const nights = mainSleeps.map(({ stages }) => getSleepStatistics(stages));
  return {
    efficiencyPct: mean(nights.map(({ efficiencyPct }) => efficiencyPct)),
    stages: SLEEP_STAGES.map((stage) => ({
      stage,
      durationMin: mean(nights.map(({ stageMin }) => stageMin[stage])),
    })),
  };
}
