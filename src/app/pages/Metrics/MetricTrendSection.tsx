/** @file The trend section of a detail screen: a range control, the chart and its statistics. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../../domain/time/localDate';
import {
  isDailyTotal,
  summarizeTrend,
  type MetricTrend,
  type TrendMetric,
} from '../../../domain/trends/metricTrend';
import { Card } from '../../components/Card';
import { TrendRangeControl } from '../../components/charts/TrendRangeControl';
import { SectionTitle } from '../../components/Headline';
import { StatRow } from '../../components/Quantity';
import { QueryContent } from '../../components/QueryContent';
import { useToday } from '../../hooks/useNow';
import { DailyTotalChart } from './DailyTotalChart';
import { MetricTrendChart } from './MetricTrendChart';
import { useMetricFormat } from './useMetricFormat';
import { DEFAULT_TREND_DAY_COUNT, useMetricTrend } from './useMetricTrend';

const STATISTIC_NAMES = ['lowest', 'average', 'highest'] as const;

function TrendStatistics({ trend }: { trend: MetricTrend }): ReactElement | null {
  const { t } = useTranslation();
  const { formatValue, unit } = useMetricFormat(trend.metric);
  const statistics = summarizeTrend(trend, useToday());
  if (!statistics) return null;
  const stats = STATISTIC_NAMES.map((name) => ({
    label: t(`metrics.${name}`),
    value: formatValue(statistics[name]),
    unit,
  }));
  return <StatRow stats={stats} />;
}

type Props = { metric: TrendMetric; lastDate?: LocalDate };

export function MetricTrendSection({ metric, lastDate }: Props): ReactElement {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(DEFAULT_TREND_DAY_COUNT);
  const trendQuery = useMetricTrend(metric, dayCount, lastDate);
  return (
    <>
      <SectionTitle title={t('metrics.trend')} />
      <TrendRangeControl dayCount={dayCount} onChange={setDayCount} />
      <QueryContent query={trendQuery}>
        {(trend) => (
          <Card>
            <TrendStatistics trend={trend} />
            {isDailyTotal(metric) ? (
              <DailyTotalChart metric={metric} trend={trend} />
            ) : (
              <MetricTrendChart trend={trend} />
            )}
          </Card>
        )}
      </QueryContent>
    </>
  );
}
