/** @file The sentence under the heart rate dial: the latest resting heart rate against the usual range. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRangePosition } from '../../../domain/baseline/baseline';
import { Headline } from '../../components/Headline';
import { useMetricFormat } from '../Metrics/useMetricFormat';
import { useReadiness } from '../Today/useReadiness';

export function RestingRateHeadline(): ReactElement | null {
  const { t } = useTranslation();
  const { formatWithUnit } = useMetricFormat('restingHr');
  const vital = useReadiness().data?.vitals.find(({ metric }) => metric === 'restingHr');
  if (!vital) return null;
  if (vital.value === null)
    return (
      <Headline title={t('heart.noRestingRate.title')} message={t('heart.noRestingRate.message')} />
    );

  const { baseline } = vital.trend;
  const position = baseline ? getRangePosition(vital.value, baseline) : 'unknown';
  return (
    <Headline
      title={t('heart.restingRate.title', { value: formatWithUnit(vital.value) })}
      message={t(`heart.restingRate.${position}`)}
    />
  );
}
