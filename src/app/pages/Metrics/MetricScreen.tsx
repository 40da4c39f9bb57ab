/** @file One metric's latest value, usual range, trend and explanation. */

import type { ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getRangePosition } from '../../../domain/baseline/baseline';
import {
  includeLiveTotal,
  isDailyTotal,
  type MetricTrend,
  type TrendMetric,
} from '../../../domain/trends/metricTrend';
import { Dial } from '../../components/Dial';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/screen/Screen';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { useToday } from '../../hooks/useNow';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { StorageOffNotice } from '../Ring/StorageOffNotice';
import { useTodayActivity } from '../Today/useTodayActivity';
import { MetricInfoRow } from './MetricInfoButton';
import { METRIC_STYLES } from './metricStyles';
import { MetricTrendSection } from './MetricTrendSection';
import { useMetricFormat } from './useMetricFormat';
import { DEFAULT_TREND_DAY_COUNT, useMetricTrend } from './useMetricTrend';

type LatestValueDialProps = { metric: TrendMetric; trend: MetricTrend | undefined };

function LatestValueDial({ metric, trend }: LatestValueDialProps): ReactElement {
  const formatRelativeDate = useRelativeDate();
  const { formatValue, unit } = useMetricFormat(metric);
  const { icon, color } = METRIC_STYLES[metric];
  const latest = trend?.values.at(-1);
  return (
    <Dial
      icon={icon}
      color={color}
      value={formatValue(latest?.value ?? null)}
      label={[unit, latest && formatRelativeDate(latest.date)].filter(Boolean).join(' · ')}
    />
  );
}

function UsualRangeHeadline({ trend }: { trend: MetricTrend }): ReactElement {
  const { metric, values, baseline } = trend;
  const { t } = useTranslation();
  const today = useToday();
  const { formatValue, formatWithUnit } = useMetricFormat(metric);
  const latest = values.at(-1);
  if (!latest)
    return <Headline title={t('metrics.emptyTitle')} message={t('metrics.emptyMessage')} />;
  if (!baseline)
    return <Headline title={t('metrics.learningRange')} message={t('metrics.usualRangePending')} />;

  const isUnfinished = isDailyTotal(metric) && latest.date === today;
  const position = getRangePosition(latest.value, baseline);
  return (
    <Headline
      title={isUnfinished ? t('metrics.dayInProgress') : t(`metrics.rangePositions.${position}`)}
      message={t('metrics.usualRangeSentence', {
        low: formatValue(baseline.low),
        high: formatWithUnit(baseline.high),
      })}
    />
  );
}

type Props = StaticScreenProps<{ metric: TrendMetric }>;

export function MetricScreen({ route }: Props): ReactElement {
  const { metric } = route.params;
  const { t } = useTranslation();
  const hasStorageConsent = useHasStorageConsent();
  const activity = useTodayActivity();
  const { data: storedTrend } = useMetricTrend(metric, DEFAULT_TREND_DAY_COUNT);
  const trend = storedTrend && includeLiveTotal(storedTrend, activity?.totals);
  return (
    <Screen
      title={t(`metrics.${metric}.name`)}
      sky={isDailyTotal(metric) ? 'day' : 'dusk'}
      hero={<LatestValueDial metric={metric} trend={trend} />}
    >
      {hasStorageConsent && trend && <UsualRangeHeadline trend={trend} />}
      {hasStorageConsent ? <MetricTrendSection metric={metric} /> : <StorageOffNotice />}
      <MetricInfoRow metric={metric} />
    </Screen>
  );
}
