/** @file The queries of the Sleep tab, the morning brief and the insight chat. */

import { addDays, type LocalDate } from '../../domain/time/localDate';
import { INSIGHT_CHAT_SOURCES, loadInsightChat } from '../insight/insightChat';
import { loadMorningBrief } from '../sleep/morningBrief';
import { loadSleepDay, SLEEP_DAY_SOURCES } from '../sleep/sleepDay';
import {
  loadSleepRoutine,
  loadSleepTrend,
  SLEEP_ROUTINE_SOURCES,
  SLEEP_TREND_SOURCES,
} from '../sleep/sleepHistory';
import { readSleeps, SLEEP_SOURCES } from '../sleep/sleepReader';
import { defineQuery } from './storeQuery';

export const getSleepDayQuery = defineQuery('sleepDay', SLEEP_DAY_SOURCES, loadSleepDay);

export const getSleepTrendQuery = defineQuery('sleepTrend', SLEEP_TREND_SOURCES, loadSleepTrend);

export const getSleepMonthQuery = defineQuery(
  'sleepMonth',
  SLEEP_SOURCES,
  ({ store }, monthStart: LocalDate) =>
    readSleeps(store, { from: monthStart, to: addDays(monthStart, 30) }),
);

export const getMorningBriefQuery = defineQuery(
  'morningBrief',
  SLEEP_SOURCES,
  ({ store, platform }) => loadMorningBrief(store, platform.clock),
);

export const getSleepRoutineQuery = defineQuery(
  'sleepRoutine',
  SLEEP_ROUTINE_SOURCES,
  loadSleepRoutine,
);

export const getInsightChatQuery = defineQuery(
  'insightChat',
  INSIGHT_CHAT_SOURCES,
  loadInsightChat,
);
