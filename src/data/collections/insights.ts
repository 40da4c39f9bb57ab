/** @file The collections of conversations about nights and of the reports of their answers. */

import { insightSchema, type Insight } from '../../domain/insight/insight';
import { insightReportSchema, type InsightReport } from '../../domain/insight/insightReport';
import { getMonthShardKey, getRecordShardKey, type Collection } from '../store/collection';

export const insightCollection: Collection<Insight> = {
  name: 'insights',
  schema: insightSchema,
  requiresConsent: true,
  getShardKey: getRecordShardKey,
};

export const insightReportCollection: Collection<InsightReport> = {
  name: 'insightReports',
  schema: insightReportSchema,
  requiresConsent: true,
  getShardKey: getMonthShardKey,
};
