/** @file Loads the trend of a metric from the daily summaries. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import type { LocalStore } from '../../data/store/localStore';
import type { DateRange } from '../../domain/time/localDate';
import {
  buildMetricTrend,
  getTrendSourceRange,
  type MetricTrend,
  type TrendMetric,
} from '../../domain/trends/metricTrend';

export async function loadMetricTrend(
  store: LocalStore,
  metric: TrendMetric,
  range: DateRange,
): Promise<MetricTrend> {
  const repository = store.getRepository(dailySummaryCollection);
  return buildMetricTrend(await repository.list(getTrendSourceRange(range)), metric, range);
}
