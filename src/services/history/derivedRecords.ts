/** @file Recomputes the stored values that derive from samples, sleeps and corrections. */

import { index } from 'd3-array';
import isEqual from 'fast-deep-equal';

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { sleepSessionCollection } from '../../data/collections/sleepSessions';
import type { LocalStore } from '../../data/store/localStore';
import { BASELINE_DAY_COUNT } from '../../domain/baseline/baseline';
import { SAMPLE_TYPES } from '../../domain/samples/sample';
import { listMainSleeps, resolveSleeps, type Sleep } from '../../domain/sleep/resolveSleeps';
import type { SleepSession } from '../../domain/sleep/sleepSession';
import {
  calculateSessionVitals,
  hasOvernightSamples,
  type OvernightSamples,
} from '../../domain/sleep/sleepVitals';
import type { DailySummary } from '../../domain/summary/dailySummary';
import {
  getSummaryDayRange,
  hasMovableBoundary,
  widenToFixedBoundaries,
  type SummaryCalendar,
} from '../../domain/summary/summaryDays';
import {
  calculateDaytimeValues,
  calculateSleepValues,
  calculateTempDevC,
  createEmptySummary,
  hasMeasuredValue,
} from '../../domain/summary/summaryValues';
import {
  addDays,
  getUtcMidnight,
  listDates,
  type DateRange,
  type LocalDate,
} from '../../domain/time/localDate';
import { containsDate, hasOverlap, widenDateRange } from '../../domain/time/ranges';
import type { TimeRange } from '../../domain/time/timeZone';
import { readStoredSleeps } from '../sleep/sleepReader';
import type { UserContext } from '../UserContext';

export type HistoryContext = Pick<UserContext, 'platform' | 'store' | 'samples'>;

/**
 * Limits what is recomputed. Values outside it are kept, because a new phone downloads summaries
 * before their samples, and old samples are pruned.
 */
type Change = {
  kind: 'import' | 'correction';
  sampleRange: TimeRange | null;
  sleepRanges: readonly TimeRange[];
};

function affectsSleep({ sampleRange, sleepRanges }: Change, sleep: TimeRange): boolean {
  return [sampleRange, ...sleepRanges].some((range) => range && hasOverlap(range, sleep));
}

function affectsDaytime(change: Change, calendar: SummaryCalendar, date: LocalDate): boolean {
  if (change.kind === 'correction') return false;
  if (hasMovableBoundary(calendar, date)) return true;
  return (
    change.sampleRange !== null &&
    hasOverlap(change.sampleRange, getSummaryDayRange(calendar, date))
  );
}

/** Checks the recorded range too, so that a correction that excludes every sample clears the vitals. */
function hasLocalSamples(
  samples: OvernightSamples,
  sleep: Sleep,
  sessions: readonly SleepSession[],
): boolean {
  const recordedRanges = sessions.filter(({ id }) => id === sleep.id);
  return [sleep, ...recordedRanges].some((range) => hasOvernightSamples(samples, range));
}

async function writeSessionVitals(
  store: LocalStore,
  sessions: readonly SleepSession[],
  sleeps: readonly Sleep[],
  samples: OvernightSamples,
): Promise<void> {
  const sleepsById = index(sleeps, ({ id }) => id);
  const changedSessions = sessions.flatMap((session) => {
    const sleep = sleepsById.get(session.id);
    if (!sleep) return [];
    const updated = { ...session, ...calculateSessionVitals(samples, sleep) };
    return isEqual(updated, session) ? [] : updated;
  });
  await store.getRepository(sleepSessionCollection).put(changedSessions);
}

/** Also updates `tempDevC` of the later days whose baseline includes one of `dates`. */
async function writeSummaries(
  store: LocalStore,
  { storedByDate }: SummaryCalendar,
  dates: DateRange,
  recomputedSummaries: DailySummary[],
): Promise<void> {
  const summaries = [
    ...new Map([...storedByDate, ...index(recomputedSummaries, ({ id }) => id)]).values(),
  ];
  const lastDependentDate = addDays(dates.to, BASELINE_DAY_COUNT);
  const changedSummaries = summaries
    .filter(({ id }) => id >= dates.from && id <= lastDependentDate)
    .map((summary) => ({ ...summary, tempDevC: calculateTempDevC(summary, summaries) }))
    .filter((summary) => {
      const stored = storedByDate.get(summary.id);
      return stored ? !isEqual(summary, stored) : hasMeasuredValue(summary);
    });
  await store.getRepository(dailySummaryCollection).put(changedSummaries);
}

/** Depends on stored data only, so repeating it after a crash gives the same result. */
export async function updateDerivedRecords(
  { platform, store, samples: sampleRepository }: HistoryContext,
  affectedDates: DateRange,
  change: Change,
): Promise<void> {
  const storedSummaries = await store
    .getRepository(dailySummaryCollection)
    .list(widenDateRange(affectedDates, BASELINE_DAY_COUNT + 1));
  const calendar = {
    storedByDate: index(storedSummaries, ({ id }) => id),
    timeZone: platform.clock.getTimeZone(),
  };
  const dates = widenToFixedBoundaries(calendar, affectedDates);
  // The margin covers every UTC offset and a sleep that starts on the previous date.
  const sampleDates = widenDateRange(dates, 2);
  const samples = await sampleRepository.list(
    SAMPLE_TYPES,
    { start: getUtcMidnight(sampleDates.from), end: getUtcMidnight(sampleDates.to) },
    'ring',
  );

  const { sessions, corrections } = await readStoredSleeps(store, dates);
  const sleeps = resolveSleeps(sessions, corrections).filter(({ date }) =>
    containsDate(dates, date),
  );
  // The other sleeps keep their stored vitals.
  const sampledSleeps = sleeps.filter((sleep) => hasLocalSamples(samples, sleep, sessions));
  const affectedSleeps = sampledSleeps.filter((sleep) => affectsSleep(change, sleep));
  await writeSessionVitals(store, sessions, affectedSleeps, samples);

  const mainSleepsByDate = index(listMainSleeps(sleeps), ({ date }) => date);
  const summaries = listDates(dates).map((date) => {
    const day = getSummaryDayRange(calendar, date);
    const summary = calendar.storedByDate.get(date) ?? createEmptySummary(date, day);
    const mainSleep = mainSleepsByDate.get(date);
    const isSleepCurrent =
      mainSleep?.score === summary.sleepScore && !affectsSleep(change, mainSleep);
    const sleepSamples = mainSleep && sampledSleeps.includes(mainSleep) ? samples : null;
    return {
      ...summary,
      ...(!isSleepCurrent && calculateSleepValues(sleepSamples, mainSleep)),
      ...(affectsDaytime(change, calendar, date) && calculateDaytimeValues(samples, day)),
    };
  });
  await writeSummaries(store, calendar, dates, summaries);
}
