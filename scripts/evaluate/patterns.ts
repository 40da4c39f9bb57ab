/** @file Measures the error rates of tag patterns and body signals on real Oura nights. */

import { range } from 'd3-array';

import { createRandom } from '../../dev/simulator/wearer/random';
import { listBaselineValues } from '../../src/domain/baseline/baseline';
import {
  findBodySignals,
  MIN_SIGNAL_BASELINE_NIGHT_COUNT,
} from '../../src/domain/bodySignals/bodySignals';
import {
  findPatterns,
  PATTERN_DAY_COUNT,
  type MetricEffect,
} from '../../src/domain/patterns/patterns';
import type { DailySummary } from '../../src/domain/summary/dailySummary';
import { BUILT_IN_TAG_IDS, type NightTags, type Tag } from '../../src/domain/tags/tag';
import { countDaysBetween } from '../../src/domain/time/localDate';
import { readOuraSummaries } from './patterns/ouraSummaries';
import {
  OTHER_SCHEDULES,
  selectMostlyWeekends,
  selectRandomQuarter,
  type TagSchedule,
} from './patterns/tagSchedules';
import { calculatePercentage } from './support/percentage';

const TRIAL_COUNT = 1000;
const DAILY_CHECK_TRIAL_COUNT = 200;
const TRIAL_NIGHT_COUNT = 90;
const LATE_START_NIGHT_COUNT = 35;
const ADDED_BPM = 5;
const AFFECTED_TAG_ID = 'alcohol';
const TAGS: Tag[] = BUILT_IN_TAG_IDS.slice(0, 5).map((id) => ({ id, name: null }));

type Trial = { summaries: DailySummary[]; nightTags: NightTags[] };

const subjects = readOuraSummaries();
const trialSubjects = subjects.filter(({ length }) => length >= TRIAL_NIGHT_COUNT);

/** Selects the subject round-robin, and a random window of consecutive recorded nights. */
function createTrial(trialIndex: number, selectDates: TagSchedule, addedBpm: number): Trial {
  const subject = trialSubjects[trialIndex % trialSubjects.length];
  if (!subject) throw new Error(`no subject has ${TRIAL_NIGHT_COUNT} nights`);
  const { getUniform } = createRandom(trialIndex);
  let drawCount = 0;
  const getRandom = (): number => getUniform('trial', drawCount++);

  const startIndex = Math.floor(getRandom() * (subject.length - TRIAL_NIGHT_COUNT + 1));
  const nights = subject.slice(startIndex, startIndex + TRIAL_NIGHT_COUNT);
  const dates = nights.map(({ id }) => id);
  const datesByTagId = new Map(TAGS.map(({ id }) => [id, new Set(selectDates(dates, getRandom))]));
  const nightTags = dates.map((date) => ({
    id: date,
    tagIds: TAGS.map(({ id }) => id).filter((id) => datesByTagId.get(id)?.has(date)),
  }));
  const summaries = nights.map((night) =>
    night.restingHr !== null && datesByTagId.get(AFFECTED_TAG_ID)?.has(night.id)
      ? { ...night, restingHr: night.restingHr + addedBpm }
      : night,
  );
  return { summaries, nightTags };
}

function hasPattern({ summaries, nightTags }: Trial, nightCount = TRIAL_NIGHT_COUNT): boolean {
  const patterns = findPatterns(summaries.slice(0, nightCount), nightTags, TAGS);
  return patterns.some(({ status }) => status === 'clear');
}

function hasPatternOnAnyMorning(trialIndex: number): boolean {
  const trial = createTrial(trialIndex, selectRandomQuarter, 0);
  return range(1, TRIAL_NIGHT_COUNT + 1).some((nightCount) => hasPattern(trial, nightCount));
}

function findAddedEffect({ summaries, nightTags }: Trial): MetricEffect | undefined {
  return findPatterns(summaries, nightTags, TAGS)
    .find(({ tag }) => tag.id === AFFECTED_TAG_ID)
    ?.effects.find(({ metric }) => metric === 'restingHr');
}

/** The app reads calendar days, which hold fewer than 90 nights if a recording has gaps. */
function restrictToCalendarWindow({ summaries, nightTags }: Trial): Trial {
  const lastDate = summaries.at(-1)?.id;
  return {
    summaries: summaries.filter(
      ({ id }) => countDaysBetween(id, lastDate ?? id) < PATTERN_DAY_COUNT,
    ),
    nightTags,
  };
}

/** The earlier nights keep the added heart rate, because the habit precedes its tags. */
function omitEarlyTags({ summaries, nightTags }: Trial): Trial {
  return { summaries, nightTags: nightTags.slice(-LATE_START_NIGHT_COUNT) };
}

function evaluateSchedule(
  selectDates: TagSchedule,
  transformTrial = (trial: Trial): Trial => trial,
): Record<string, number> {
  const trialIndices = range(TRIAL_COUNT);
  const effects = trialIndices.map((index) =>
    findAddedEffect(transformTrial(createTrial(index, selectDates, ADDED_BPM))),
  );
  return {
    falsePositivePct: calculatePercentage(trialIndices, (index) =>
      hasPattern(transformTrial(createTrial(index, selectDates, 0))),
    ),
    detectionPct: calculatePercentage(
      effects,
      (effect) => effect?.isClear === true && effect.low > 0,
    ),
    coveragePct: calculatePercentage(
      effects.filter((effect) => effect !== undefined),
      ({ low, high }) => low <= ADDED_BPM && ADDED_BPM <= high,
    ),
  };
}

// A night without a sufficient baseline can show no signal, so counting it would lower the rate.
const signalCounts = subjects.flatMap((summaries) =>
  summaries
    .filter(
      ({ id }) =>
        listBaselineValues(summaries, 'restingHr', id).length >= MIN_SIGNAL_BASELINE_NIGHT_COUNT,
    )
    .map(({ id }) => findBodySignals(summaries, id).length),
);

console.log(
  JSON.stringify({
    trialCount: TRIAL_COUNT,
    ...evaluateSchedule(selectRandomQuarter),
    anomalyRatePct: calculatePercentage(signalCounts, (signalCount) => signalCount > 0),
    anomalyNightCount: signalCounts.length,
    trialSubjectCount: trialSubjects.length,
    dailyCheckFalsePositivePct: calculatePercentage(
      range(DAILY_CHECK_TRIAL_COUNT),
      hasPatternOnAnyMorning,
    ),
    calendarWindow: evaluateSchedule(selectRandomQuarter, restrictToCalendarWindow),
    lateStart: evaluateSchedule(selectMostlyWeekends, omitEarlyTags),
    otherSchedules: Object.fromEntries(
      Object.entries(OTHER_SCHEDULES).map(([name, schedule]) => [name, evaluateSchedule(schedule)]),
    ),
  }),
);
