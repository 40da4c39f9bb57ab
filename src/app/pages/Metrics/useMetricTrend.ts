/** @file The trend of a metric over the days that end today. */

import type { UseQueryResult } from '@tanstack/react-query';

import { dailySummaryCollection } from '../../../data/collections/dailySummaries';
import { getTrailingRange } from '../../../domain/time/localDate';
import type { MetricTrend, TrendMetric } from '../../../domain/trends/metricTrend';
import { loadMetricTrend } from '../../../services/heart/metricTrends';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export const DEFAULT_TREND_DAY_COUNT = 30;

export function useMetricTrend(metric: TrendMetric, dayCount: number): UseQueryResult<MetricTrend> {
  const range = getTrailingRange(useToday(), dayCount);
  return useStoreQuery({
    key: ['metricTrend', metric, range],
    sources: [dailySummaryCollection],
    load: ({ store }) => loadMetricTrend(store, metric, range),
  });
}
