/** @file Seeds a complete breathing study with the wearer's disturbances of three past nights. */

import { range, sum } from 'd3-array';

import { breathingStudyCollection } from '../../src/data/collections/breathingStudies';
import type { NightResult } from '../../src/domain/breathing/nightResult';
import { applyNightResults, createStudy } from '../../src/domain/breathing/studyProgress';
import { listMainSleeps, type Sleep } from '../../src/domain/sleep/resolveSleeps';
import { isAsleep } from '../../src/domain/sleep/sleepStatistics';
import { addDays } from '../../src/domain/time/localDate';
import { getDurationMin } from '../../src/domain/time/ranges';
import { getDayRange, getLocalDate } from '../../src/domain/time/timeZone';
import { readSleeps } from '../../src/services/sleep/sleepReader';
import type { Wearer } from '../simulator/wearer/wearer';
import type { SeedContext } from './SeedContext';

const STUDY_AGE_DAYS = 12;
const SEARCH_STEP_MS = 15_000;

function createNightResult(wearer: Wearer, { date, stages }: Sleep): NightResult {
  const isArousal = (ts: number): boolean => wearer.getState(ts).disturbance?.phase === 'arousal';
  const asleepRanges = stages.filter(isAsleep);
  const sleepMin = sum(asleepRanges, getDurationMin);
  const eventTimes = asleepRanges
    .flatMap(({ start, end }) => range(start, end, SEARCH_STEP_MS))
    .filter((ts) => isArousal(ts) && !isArousal(ts - SEARCH_STEP_MS));
  const eventCount = eventTimes.length;
  return {
    night: { date, outcome: 'counted', sleepMin, usableMin: sleepMin, eventCount },
    eventTimes,
    hasRecording: true,
  };
}

export async function seedBreathingStudy(context: SeedContext): Promise<void> {
  const { services, controls, timeZone } = context;
  const startDate = addDays(getLocalDate(context.range.end, timeZone), -STUDY_AGE_DAYS);
  const wakeDates = { from: addDays(startDate, 1), to: addDays(startDate, 4) };
  const study = applyNightResults(
    createStudy(getDayRange(startDate, timeZone).start, timeZone),
    listMainSleeps(await readSleeps(services.store, wakeDates)).map((sleep) =>
      createNightResult(controls.simulator.wearer, sleep),
    ),
  );
  if (study.state === 'complete')
    await services.store.getRepository(breathingStudyCollection).put([study]);
}
