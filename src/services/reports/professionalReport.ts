/** @file Loads the content of the PDF for a health professional. */

import { sort } from 'd3-array';

import { breathingStudyCollection } from '../../data/collections/breathingStudies';
import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { profileCollection } from '../../data/collections/profile';
import { nightTagsCollection } from '../../data/collections/tags';
import type { LocalStore } from '../../data/store/localStore';
import type { BreathingStudy } from '../../domain/breathing/breathingStudy';
import { listCountedNights } from '../../domain/breathing/studyProgress';
import type { Dose } from '../../domain/medications/dose';
import {
  createPeriod,
  summarizePeriod,
  type Period,
  type ReportMetric,
} from '../../domain/reports/period';
import { calculateSleepAverages, type SleepAverages } from '../../domain/reports/sleepAverages';
import { omitUnfinishedSteps } from '../../domain/reports/weeklyReport';
import { listMainSleeps } from '../../domain/sleep/resolveSleeps';
import { calculateSleepHabits, type SleepHabits } from '../../domain/sleep/sleepHabits';
import type { Tag } from '../../domain/tags/tag';
import { getTrailingRange, type DateRange } from '../../domain/time/localDate';
import { splitDateRange } from '../../domain/time/ranges';
import { getLocalDate } from '../../domain/time/timeZone';
import type { Clock } from '../../platform/Clock';
import { waitForDelay } from '../../utils/timers';
import { listStudies } from '../breathing/breathingReader';
import {
  DOSE_SOURCES,
  loadDoses,
  summarizeDoses,
  type AdherenceReport,
} from '../medications/medicationReader';
import { loadTags, TAG_SOURCES } from '../patterns/tagReader';
import { readSleeps, SLEEP_SOURCES } from '../sleep/sleepReader';
import type { UserContext } from '../UserContext';

export const PROFESSIONAL_REPORT_SOURCES = [
  dailySummaryCollection,
  breathingStudyCollection,
  profileCollection,
  ...SLEEP_SOURCES,
  ...DOSE_SOURCES,
  ...TAG_SOURCES,
];

const CHARTED_METRICS = [
  'timeAsleep',
  'sleepScore',
  'restingHr',
  'hrv',
  'breathingRate',
  'spo2',
  'temperatureDeviation',
  'steps',
] as const;
const SEARCHED_STUDY_COUNT = 20;
const DOSE_CHUNK_DAY_COUNT = 15;

export type ReportOptions = {
  dayCount: number;
  includesMedications: boolean;
  includesTags: boolean;
};

export type ReportTrend = Period & { metric: ReportMetric };
export type TagCount = { tag: Tag; nightCount: number };

export type ProfessionalReport = {
  range: DateRange;
  isEmpty: boolean;
  nightCount: number;
  trends: ReportTrend[];
  sleepAverages: SleepAverages | null;
  sleepHabits: SleepHabits | null;
  breathingStudy: BreathingStudy | null;
  /** `adherence` and `tagCounts` are null unless the wearer chose to include them. */
  adherence: AdherenceReport | null;
  tagCounts: TagCount[] | null;
};

/** The latest complete study with a counted night in `range`. */
async function findStudy(store: LocalStore, range: DateRange): Promise<BreathingStudy | null> {
  const studies = await listStudies(store, SEARCHED_STUDY_COUNT);
  const study = studies
    .filter(({ state }) => state === 'complete')
    .find((candidate) => listCountedNights(candidate).some(({ date }) => date >= range.from));
  return study ?? null;
}

/** Most frequent first. */
async function countTags(store: LocalStore, range: DateRange): Promise<TagCount[]> {
  const nightTags = await store.getRepository(nightTagsCollection).list(range);
  const tagCounts = (await loadTags(store))
    .map((tag) => ({
      tag,
      nightCount: nightTags.filter(({ tagIds }) => tagIds.includes(tag.id)).length,
    }))
    .filter(({ nightCount }) => nightCount > 0);
  return sort(tagCounts, ({ nightCount }) => -nightCount);
}

/** Yields to the event loop between chunks, because deriving months of doses would block it. */
async function loadAdherenceInChunks(
  store: LocalStore,
  clock: Clock,
  range: DateRange,
): Promise<AdherenceReport> {
  const doses: Dose[] = [];
  for (const chunk of splitDateRange(range, DOSE_CHUNK_DAY_COUNT)) {
    doses.push(...(await loadDoses(store, clock, chunk)));
    await waitForDelay(clock, 0);
  }
  return summarizeDoses(store, doses);
}

export async function loadProfessionalReport(
  { store, profile, platform: { clock } }: Pick<UserContext, 'store' | 'profile' | 'platform'>,
  { dayCount, includesMedications, includesTags }: ReportOptions,
): Promise<ProfessionalReport> {
  const timeZone = clock.getTimeZone();
  const range = getTrailingRange(getLocalDate(clock.getNow(), timeZone), dayCount);
  const storedSummaries = await store.getRepository(dailySummaryCollection).list(range);
  const summaries = omitUnfinishedSteps(storedSummaries, range.to);
  const nights = listMainSleeps(await readSleeps(store, range));
  const { goals } = await profile.read();
  const spo2Values = nights.flatMap(({ date, avgSpo2 }) =>
    avgSpo2 === null ? [] : { date, value: avgSpo2 },
  );
  const trends = CHARTED_METRICS.map((metric) => ({
    metric,
    ...(metric === 'spo2'
      ? createPeriod(metric, range, spo2Values)
      : summarizePeriod(summaries, metric, range)),
  }));
  const adherence = includesMedications ? await loadAdherenceInChunks(store, clock, range) : null;

  return {
    range,
    trends,
    adherence,
    isEmpty: trends.every(({ average }) => average === null) && !adherence?.medications.length,
    nightCount: nights.length,
    sleepAverages: calculateSleepAverages(nights),
    breathingStudy: await findStudy(store, range),
    sleepHabits: calculateSleepHabits(nights, goals.sleepMin, timeZone),
    tagCounts: includesTags ? await countTags(store, range) : null,
  };
}
