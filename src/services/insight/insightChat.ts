/** @file Loads what the chat about one night shows. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { insightCollection, insightReportCollection } from '../../data/collections/insights';
import { profileCollection } from '../../data/collections/profile';
import { buildInsightContext, getContextDates } from '../../domain/insight/buildInsightContext';
import { isSummaryCurrent, type Insight } from '../../domain/insight/insight';
import type { TextFormat } from '../../domain/insight/insightRequest';
import { isScoredSleep, type ScoredSleep } from '../../domain/sleep/resolveSleeps';
import { readSleep, readSleeps, SLEEP_SOURCES } from '../sleep/sleepReader';
import type { UserContext } from '../UserContext';

export const INSIGHT_CHAT_SOURCES = [
  ...SLEEP_SOURCES,
  dailySummaryCollection,
  insightCollection,
  insightReportCollection,
  profileCollection,
];

export type InsightChat = {
  night: ScoredSleep;
  insight: Insight | null;
  /** False without a summary, and after the night, its baselines or the text format changed. */
  hasCurrentSummary: boolean;
  reportIds: string[];
};

type Context = Pick<UserContext, 'platform' | 'language' | 'store' | 'profile'>;

export async function readTextFormat({
  platform,
  language,
  profile,
}: Context): Promise<TextFormat> {
  const { uses24HourClock, unitSystem } = platform.getDeviceLocale();
  return {
    locale: language.state.getState().locale,
    languageTag: language.getLanguageTag(),
    uses24HourClock,
    unitSystem: (await profile.read()).unitSystem ?? unitSystem,
  };
}

/** Returns null when the sleep is unknown, deleted or a nap. */
export async function loadInsightChat(
  context: Context,
  sleepSessionId: string,
): Promise<InsightChat | null> {
  const { store, platform } = context;
  const night = await readSleep(store, sleepSessionId);
  if (!night || !isScoredSleep(night)) return null;

  const dates = getContextDates(night.date);
  const [sleeps, summaries, insight, reports, format] = await Promise.all([
    readSleeps(store, dates),
    store.getRepository(dailySummaryCollection).list(dates),
    store.getRepository(insightCollection).get(sleepSessionId),
    store.getRepository(insightReportCollection).list({ from: sleepSessionId, to: sleepSessionId }),
    readTextFormat(context),
  ]);
  const facts = buildInsightContext({ night, sleeps, summaries }, platform.clock.getTimeZone());
  return {
    night,
    insight,
    hasCurrentSummary: insight !== null && isSummaryCurrent(insight, facts, format),
    reportIds: reports.map(({ id }) => id),
  };
}
