/** @file Loads what the Sleep tab shows for one wake date. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { sampleCollection } from '../../data/collections/samples';
import { sleepSessionCollection } from '../../data/collections/sleepSessions';
import type { LocalStore } from '../../data/store/localStore';
import { getBaseline, getBaselineRange, type Baseline } from '../../domain/baseline/baseline';
import type { Sample } from '../../domain/samples/sample';
import { getNightBaseline } from '../../domain/sleep/nightBaseline';
import {
  listDeletedSessions,
  listMainSleeps,
  resolveSleeps,
  type Sleep,
} from '../../domain/sleep/resolveSleeps';
import type { SleepSession } from '../../domain/sleep/sleepSession';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
import { getLocalDate } from '../../domain/time/timeZone';
import type { UserContext } from '../UserContext';
import { createMorningBrief, type MorningBrief } from './morningBrief';
import {
  readLastNight,
  readSleep,
  readSleeps,
  readStoredSleeps,
  SLEEP_SOURCES,
} from './sleepReader';

export const SLEEP_DAY_SOURCES = [...SLEEP_SOURCES, sampleCollection, dailySummaryCollection];

const CHART_SAMPLE_TYPES = ['hr', 'hrv', 'spo2', 'resp'] as const;

type ChartSampleType = (typeof CHART_SAMPLE_TYPES)[number];

export type SleepDetail = {
  sleep: Sleep;
  samples: Record<ChartSampleType, Sample[]>;
};

export type SleepDay = {
  date: LocalDate;
  /** The sleeps and naps that ended on `date`, in time order. */
  details: SleepDetail[];
  /** Describes the main sleep. */
  brief: MorningBrief | null;
  baselines: Record<ChartSampleType, Baseline | null>;
  deletedSessions: SleepSession[];
  /** The first and last wake date on the phone. */
  recordedDates: DateRange | null;
};

async function readRecordedDates(store: LocalStore): Promise<DateRange | null> {
  async function readOutermostDate(order: 'ascending' | 'descending'): Promise<LocalDate | null> {
    const [session] = await store.getRepository(sleepSessionCollection).list({ order, limit: 1 });
    return session ? ((await readSleep(store, session.id)) ?? session).date : null;
  }
  const [from, to] = await Promise.all([
    readOutermostDate('ascending'),
    readOutermostDate('descending'),
  ]);
  return from && to ? { from, to } : null;
}

/** Without `selectedDate`, loads the date of last night, or today if there is none. */
export async function loadSleepDay(
  { store, samples, platform }: Pick<UserContext, 'store' | 'samples' | 'platform'>,
  selectedDate?: LocalDate,
): Promise<SleepDay> {
  const now = platform.clock.getNow();
  const timeZone = platform.clock.getTimeZone();
  const date =
    selectedDate ?? (await readLastNight(store, now))?.date ?? getLocalDate(now, timeZone);

  const { sessions, corrections } = await readStoredSleeps(store, { from: date, to: date });
  const sleeps = resolveSleeps(sessions, corrections).filter((sleep) => sleep.date === date);
  const [mainSleep] = listMainSleeps(sleeps);
  const baselineRange = getBaselineRange(date);
  const summaries = await store.getRepository(dailySummaryCollection).list(baselineRange);
  const previousSleeps = await readSleeps(store, baselineRange);
  const loadDetail = async (sleep: Sleep): Promise<SleepDetail> => ({
    sleep,
    samples: await samples.list(CHART_SAMPLE_TYPES, sleep, 'ring'),
  });

  return {
    date,
    details: await Promise.all(sleeps.map(loadDetail)),
    brief: mainSleep ? createMorningBrief(mainSleep, previousSleeps, timeZone) : null,
    baselines: {
      hr: getNightBaseline(previousSleeps, 'avgHr', date),
      hrv: getBaseline(summaries, 'hrvAvg', date),
      spo2: getNightBaseline(previousSleeps, 'avgSpo2', date),
      resp: getBaseline(summaries, 'respAvg', date),
    },
    deletedSessions: listDeletedSessions(sessions, corrections).filter(
      (session) => session.date === date,
    ),
    recordedDates: await readRecordedDates(store),
  };
}
