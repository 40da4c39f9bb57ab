/** @file Loads the report of any week. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { profileCollection } from '../../data/collections/profile';
import { getBaselineRange } from '../../domain/baseline/baseline';
import { getLastFullWeek, getWeek } from '../../domain/reports/week';
import {
  buildWeeklyReport,
  getReferenceRange,
  type WeeklyReport,
} from '../../domain/reports/weeklyReport';
import type { LocalDate } from '../../domain/time/localDate';
import { getLocalDate } from '../../domain/time/timeZone';
import { readSleeps, SLEEP_SOURCES } from '../sleep/sleepReader';
import type { UserContext } from '../UserContext';

export const WEEKLY_REPORT_SOURCES = [dailySummaryCollection, profileCollection, ...SLEEP_SOURCES];

/** Without `date`, loads the last full week, or the current week if the history starts in it. */
export async function loadWeeklyReport(
  { store, profile, platform }: Pick<UserContext, 'store' | 'profile' | 'platform'>,
  date?: LocalDate,
): Promise<WeeklyReport & { firstWeekStart: LocalDate | null }> {
  const { firstWeekday } = platform.getDeviceLocale();
  const timeZone = platform.clock.getTimeZone();
  const today = getLocalDate(platform.clock.getNow(), timeZone);
  const summaryRepository = store.getRepository(dailySummaryCollection);

  const [firstSummary] = await summaryRepository.list({ to: today, limit: 1 });
  const firstWeekStart = firstSummary ? getWeek(firstSummary.id, firstWeekday).from : null;
  const lastFullWeek = getLastFullWeek(today, firstWeekday);
  const defaultDate = firstSummary && firstSummary.id <= lastFullWeek.to ? lastFullWeek.to : today;
  const week = getWeek(date ?? defaultDate, firstWeekday);

  const [summaries, sleeps, { goals }] = await Promise.all([
    summaryRepository.list({
      from: getBaselineRange(getReferenceRange(week).from).from,
      to: week.to,
    }),
    readSleeps(store, week),
    profile.read(),
  ]);
  const report = buildWeeklyReport({ week, goals, summaries, sleeps, today, timeZone });
  return { ...report, firstWeekStart };
}
