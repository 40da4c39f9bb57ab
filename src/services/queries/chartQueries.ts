/** @file The queries of the charts that several tabs share. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { sampleCollection } from '../../data/collections/samples';
import type { DateRange } from '../../domain/time/localDate';
import type { TimeRange } from '../../domain/time/timeZone';
import type { TrendMetric } from '../../domain/trends/metricTrend';
import { GAP_EVIDENCE_SOURCES, loadGapEvidence } from '../heart/gapEvidence';
import { loadMetricTrend } from '../heart/metricTrends';
import { hasAllSampleDays } from '../history/sampleAvailability';
import { defineQuery } from './storeQuery';

export const getHasAllSampleDaysQuery = defineQuery(
  'hasAllSampleDays',
  [sampleCollection],
  ({ store, platform }, { start, end }: TimeRange) =>
    hasAllSampleDays(store, { start, end: Math.min(end, platform.clock.getNow() + 1) }),
);

export const getMetricTrendQuery = defineQuery(
  'metricTrend',
  [dailySummaryCollection],
  ({ store }, metric: TrendMetric, range: DateRange) => loadMetricTrend(store, metric, range),
);

export const getGapEvidenceQuery = defineQuery(
  'gapEvidence',
  GAP_EVIDENCE_SOURCES,
  loadGapEvidence,
);
