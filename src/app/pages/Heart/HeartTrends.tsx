/** @file The trends of resting heart rate and HRV. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrendRangeControl } from '../../components/charts/TrendRangeControl';
import { SectionTitle } from '../../components/Headline';
import { MetricTrendCard } from '../Metrics/MetricTrendCard';
import { DEFAULT_TREND_DAY_COUNT } from '../Metrics/useMetricTrend';

export function HeartTrends(): ReactElement {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(DEFAULT_TREND_DAY_COUNT);
  return (
    <>
      <SectionTitle title={t('heart.trends')} />
      <TrendRangeControl dayCount={dayCount} onChange={setDayCount} />
      <MetricTrendCard metric="restingHr" dayCount={dayCount} />
      <MetricTrendCard metric="hrv" dayCount={dayCount} />
    </>
  );
}
