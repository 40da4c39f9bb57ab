/** @file The collection of daily summaries. */

import { dailySummarySchema, type DailySummary } from '../../domain/summary/dailySummary';
import { getMonthShardKey, type Collection } from '../store/collection';

export const dailySummaryCollection: Collection<DailySummary> = {
  name: 'dailySummaries',
  schema: dailySummarySchema,
  requiresConsent: true,
  getShardKey: getMonthShardKey,
};
