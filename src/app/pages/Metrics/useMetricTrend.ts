/** @file The trend of a metric over the days that end on a date, by default today. */

import type { UseQueryResult } from '@tanstack/react-query';

import { getTrailingRange, type LocalDate } from '../../../domain/time/localDate';
import type { MetricTrend, TrendMetric } from '../../../domain/trends/metricTrend';
import { getMetricTrendQuery } from '../../../services/queries/chartQueries';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export const DEFAULT_TREND_DAY_COUNT = 30;

export function useMetricTrend(
  metric: TrendMetric,
  dayCount: number,
  lastDate?: LocalDate,
): UseQueryResult<MetricTrend> {
  const today = useToday();
  const range = getTrailingRange(lastDate ?? today, dayCount);
  return useStoreQuery(getMetricTrendQuery(metric, range));
}
