/** @file What a screen reader says in place of a metric's chart. */

import type { TFunction } from 'i18next';

import type { Metric } from './metricStyles';
import type { MetricFormat } from './useMetricFormat';

/** `values` are in time order and in the stored unit. */
export function getChartSummary(
  metric: Metric,
  values: readonly number[],
  { formatWithUnit }: MetricFormat,
  t: TFunction,
): string {
  const name = t(`metrics.${metric}.name`);
  const latestValue = values.at(-1);
  if (latestValue === undefined) return t('metrics.emptyChartSummary', { name });
  return t('metrics.chartSummary', {
    name,
    lowest: formatWithUnit(Math.min(...values)),
    highest: formatWithUnit(Math.max(...values)),
    latest: formatWithUnit(latestValue),
  });
}
