/** @file A metric's daily values over its usual range. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MetricTrend } from '../../../domain/trends/metricTrend';
import { TrendChart } from '../../components/charts/TrendChart';
import { UsualRangeLegend } from './ChartLegends';
import { getChartSummary } from './chartSummary';
import { getTrendSeries } from './trendSeries';
import { useMetricFormat } from './useMetricFormat';

export function MetricTrendChart({ trend }: { trend: MetricTrend }): ReactElement {
  const { t } = useTranslation();
  const format = useMetricFormat(trend.metric);
  const values = trend.values.map(({ value }) => value);
  return (
    <>
      <TrendChart
        {...getTrendSeries(trend, format)}
        summary={getChartSummary(trend.metric, values, format, t)}
        emptyMessage={t('metrics.emptyTrend')}
        formatValue={format.formatDisplayValue}
      />
      {trend.baseline && values.length > 0 && (
        <UsualRangeLegend metric={trend.metric} baseline={trend.baseline} labelKey="usualRange" />
      )}
    </>
  );
}
