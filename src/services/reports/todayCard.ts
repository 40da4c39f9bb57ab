/** @file Selects the one report card that Today shows, and dismisses it. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { dismissedCardsValue } from '../../data/collections/dismissedCards';
import type { LocalStore } from '../../data/store/localStore';
import { getBaselineRange } from '../../domain/baseline/baseline';
import { findBodySignals, type BodySignal } from '../../domain/bodySignals/bodySignals';
import { MIN_COMPARED_VALUE_COUNT, summarizePeriod } from '../../domain/reports/period';
import { getLastFullWeek } from '../../domain/reports/week';
import { getNextWakeDate, isEvening } from '../../domain/tags/evening';
import { countDaysBetween, type DateRange, type LocalDate } from '../../domain/time/localDate';
import { getToday } from '../../utils/today';
import { readLastNight, SLEEP_SOURCES } from '../sleep/sleepReader';
import type { UserContext } from '../UserContext';

export const TODAY_CARD_SOURCES = [dailySummaryCollection, dismissedCardsValue, ...SLEEP_SOURCES];

const NEW_REPORT_DAY_COUNT = 3;

/** `kind` and `date` identify a card. */
export type TodayCard = { date: LocalDate } & (
  | { kind: 'bodySignals'; signals: BodySignal[] }
  | { kind: 'weeklyReport'; week: DateRange }
  | { kind: 'tagPrompt' }
);

type Context = Pick<UserContext, 'store' | 'platform'>;

async function findBodySignalsCard({ store, platform }: Context): Promise<TodayCard | null> {
  const date = (await readLastNight(store, platform.clock.getNow()))?.date;
  if (date === undefined) return null;
  const summaries = await store
    .getRepository(dailySummaryCollection)
    .list({ from: getBaselineRange(date).from, to: date });
  const signals = findBodySignals(summaries, date);
  return signals.length > 0 ? { kind: 'bodySignals', date, signals } : null;
}

async function findWeeklyReportCard({ store, platform }: Context): Promise<TodayCard | null> {
  const today = getToday(platform.clock);
  const week = getLastFullWeek(today, platform.getDeviceLocale().firstWeekday);
  if (countDaysBetween(week.to, today) > NEW_REPORT_DAY_COUNT) return null;
  const summaries = await store.getRepository(dailySummaryCollection).list(week);
  const nightCount = summarizePeriod(summaries, 'timeAsleep', week).values.length;
  if (nightCount < MIN_COMPARED_VALUE_COUNT) return null;
  return { kind: 'weeklyReport', date: week.from, week };
}

function findTagPromptCard({ platform: { clock } }: Context): TodayCard | null {
  const [now, timeZone] = [clock.getNow(), clock.getTimeZone()];
  if (!isEvening(now, timeZone)) return null;
  return { kind: 'tagPrompt', date: getNextWakeDate(now, timeZone) };
}

export async function loadTodayCard(context: Context): Promise<TodayCard | null> {
  const [dismissedDates, ...cardsByPriority] = await Promise.all([
    context.store.getValue(dismissedCardsValue).read(),
    findBodySignalsCard(context),
    findWeeklyReportCard(context),
  ]);
  return (
    [...cardsByPriority, findTagPromptCard(context)].find(
      (card) => card !== null && card.date !== dismissedDates?.[card.kind],
    ) ?? null
  );
}

export function dismissTodayCard(
  store: LocalStore,
  { kind, date }: Pick<TodayCard, 'kind' | 'date'>,
): Promise<void> {
  return store.getValue(dismissedCardsValue).update((stored) => ({ ...stored, [kind]: date }));
}

/** The weekly report is no longer new once its screen has opened. */
export async function markWeeklyReportSeen(context: Context): Promise<void> {
  const card = await findWeeklyReportCard(context);
  if (card) await dismissTodayCard(context.store, card);
}
