/** @file The queries of the Today tab. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { profileCollection } from '../../data/collections/profile';
import { batteryLogValue } from '../../data/collections/ring';
import { sampleCollection } from '../../data/collections/samples';
import { loadBatteryOverview } from '../battery/batteryReader';
import { loadTodayCard, TODAY_CARD_SOURCES } from '../reports/todayCard';
import { loadReadiness, READINESS_SOURCES } from '../today/readiness';
import { hasStoredHistory } from '../today/storedHistory';
import { loadTodayActivity } from '../today/todayActivity';
import { defineQuery } from './storeQuery';

export const getBatteryOverviewQuery = defineQuery(
  'batteryOverview',
  [batteryLogValue],
  ({ ring, platform }) => loadBatteryOverview(ring, platform.clock),
);

export const getTodayActivityQuery = defineQuery(
  'todayActivity',
  [dailySummaryCollection, profileCollection],
  loadTodayActivity,
);

export const getReadinessQuery = defineQuery(
  'readiness',
  READINESS_SOURCES,
  ({ store, platform }, timeZone: string) =>
    loadReadiness(store, platform.clock.getNow(), timeZone),
);

export const getHasStoredHistoryQuery = defineQuery(
  'hasStoredHistory',
  [dailySummaryCollection, sampleCollection],
  ({ store }) => hasStoredHistory(store),
);

export const getTodayCardQuery = defineQuery('todayCard', TODAY_CARD_SOURCES, loadTodayCard);
