/** @file A card with a metric's average and trend chart. Its header opens the metric's screen. */

import type { ReactElement } from 'react';

import { summarizeTrend, type TrendMetric } from '../../../domain/trends/metricTrend';
import { Card } from '../../components/Card';
import { QueryContent } from '../../components/QueryContent';
import { useToday } from '../../hooks/useNow';
import { MetricCardHeader } from './MetricCardHeader';
import { MetricTrendChart } from './MetricTrendChart';
import { useMetricFormat } from './useMetricFormat';
import { useMetricTrend } from './useMetricTrend';

type Props = { metric: TrendMetric; dayCount: number };

export function MetricTrendCard({ metric, dayCount }: Props): ReactElement {
  const today = useToday();
  const { formatAverage } = useMetricFormat(metric);
  return (
    <QueryContent query={useMetricTrend(metric, dayCount)}>
      {(trend) => {
        const statistics = summarizeTrend(trend, today);
        return (
          <Card>
            <MetricCardHeader
              metric={metric}
              trendMetric={metric}
              figure={statistics && formatAverage(statistics.average)}
            />
            <MetricTrendChart trend={trend} />
          </Card>
        );
      }}
    </QueryContent>
  );
}
