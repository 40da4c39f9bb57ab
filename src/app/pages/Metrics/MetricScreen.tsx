/** @file One metric's latest value, usual range, trend and explanation. */

import type { ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SkyName } from '../../../config/tokens';
import { getRangePosition } from '../../../domain/baseline/baseline';
import type { LocalDate } from '../../../domain/time/localDate';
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
import { useIsMetricSupported } from './useIsMetricSupported';
import { useMetricFormat } from './useMetricFormat';
import { DEFAULT_TREND_DAY_COUNT, useMetricTrend } from './useMetricTrend';

function getSky(metric: TrendMetric): SkyName {
  if (metric === 'sleepScore' || metric === 'breathingRate') return 'night';
  return isDailyTotal(metric) ? 'day' : 'dusk';
}

type LatestValueDialProps = { metric: TrendMetric; trend: MetricTrend | undefined };

function LatestValueDial({ metric, trend }: LatestValueDialProps): ReactElement {
  const { t } = useTranslation();
  const formatRelativeDate = useRelativeDate();
  const { formatValue, unit } = useMetricFormat(metric);
  const { icon, color } = METRIC_STYLES[metric];
  const latest = trend?.values.at(-1);

  function formatLabel(): string {
    if (!trend) return unit;
    if (!latest) return t('common.noReadings');
    return [unit, formatRelativeDate(latest.date)].filter(Boolean).join(' · ');
  }

  return (
    <Dial
      icon={icon}
      color={color}
      value={formatValue(latest?.value ?? null)}
      label={formatLabel()}
    />
  );
}

function UsualRangeHeadline({ trend }: { trend: MetricTrend }): ReactElement {
  const { metric, values, baseline } = trend;
  const { t } = useTranslation();
  const today = useToday();
  const { formatBand, formatWithUnit } = useMetricFormat(metric);
  const isSupported = useIsMetricSupported(metric);
  const latest = values.at(-1);
  if (!latest && !isSupported) return <Headline title={t('metrics.unsupported')} />;
  if (!latest)
    return <Headline title={t('metrics.emptyTitle')} message={t('metrics.emptyMessage')} />;
  if (!baseline)
    return <Headline title={t('metrics.learningRange')} message={t('metrics.usualRangePending')} />;
  if (isDailyTotal(metric) && latest.date === today) {
    const usual = formatWithUnit(baseline.median);
    return (
      <Headline title={t('metrics.dayInProgress')} message={t('metrics.usualTotal', { usual })} />
    );
  }
  return (
    <Headline
      title={t(`metrics.rangePositions.${getRangePosition(latest.value, baseline)}`)}
      message={t('metrics.usualRangeSentence', formatBand(baseline))}
    />
  );
}

/** `date` is the last date of the trend. It defaults to today. */
type Props = StaticScreenProps<{ metric: TrendMetric; date?: LocalDate }>;

export function MetricScreen({ route }: Props): ReactElement {
  const { metric, date } = route.params;
  const { t } = useTranslation();
  const hasStorageConsent = useHasStorageConsent();
  const activity = useTodayActivity();
  const { data: storedTrend } = useMetricTrend(metric, DEFAULT_TREND_DAY_COUNT, date);
  const trend = storedTrend && includeLiveTotal(storedTrend, activity?.totals);
  return (
    <Screen
      title={t(`metrics.${metric}.name`)}
      sky={getSky(metric)}
      hero={<LatestValueDial metric={metric} trend={trend} />}
    >
      {hasStorageConsent && trend && <UsualRangeHeadline trend={trend} />}
      {hasStorageConsent ? (
        <MetricTrendSection metric={metric} lastDate={date} />
      ) : (
        <StorageOffNotice />
      )}
      <MetricInfoRow metric={metric} />
    </Screen>
  );
}
