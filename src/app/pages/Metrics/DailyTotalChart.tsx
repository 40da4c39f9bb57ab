/** @file Daily steps, distance or calories as bars against the goal, with today's live total. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, listDates } from '../../../domain/time/localDate';
import {
  includeLiveTotal,
  TOTAL_FIELDS,
  type DailyTotalMetric,
  type MetricTrend,
} from '../../../domain/trends/metricTrend';
import { MISSING_VALUE } from '../../../services/language/formatter';
import { getDateTicks } from '../../components/charts/axisTicks';
import { BarChart } from '../../components/charts/BarChart';
import { useFormatter } from '../../hooks/useFormatter';
import { useTodayActivity } from '../Today/useTodayActivity';
import { getChartSummary } from './chartSummary';
import { METRIC_STYLES } from './metricStyles';
import { useMetricFormat } from './useMetricFormat';

type Props = { metric: DailyTotalMetric; trend: MetricTrend };

export function DailyTotalChart({ metric, trend }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const format = useMetricFormat(metric);
  const activity = useTodayActivity();
  const { range, values } = includeLiveTotal(trend, activity?.totals);
  const valuesByDate = new Map(values.map(({ date, value }) => [date, format.convertValue(value)]));

  function formatBar(displayValue: number | null, index: number): string {
    const date = formatter.formatDate(addDays(range.from, index), 'monthDay');
    const value = displayValue === null ? MISSING_VALUE : format.formatDisplayValue(displayValue);
    return `${date} · ${value}`;
  }

  return (
    <BarChart
      summary={getChartSummary(
        metric,
        values.map(({ value }) => value),
        format,
        t,
      )}
      values={listDates(range).map((date) => valuesByDate.get(date) ?? null)}
      xTicks={getDateTicks(range, formatter)}
      color={METRIC_STYLES[metric].color}
      goal={activity ? format.convertValue(activity.goals[TOTAL_FIELDS[metric]]) : undefined}
      formatAxisValue={(value) => formatter.formatNumber(value)}
      formatBar={formatBar}
      emptyMessage={t('metrics.emptyTrend')}
    />
  );
}
