/** @file Explains once, for a whole report, why a metric with readings shows no change. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_COMPARED_VALUE_COUNT, type PeriodComparison } from '../../../domain/reports/period';
import { Text } from '../../components/Text';

type Props = { comparisons: readonly PeriodComparison[] };

function hasTooFewValues({ before, after, change }: PeriodComparison): boolean {
  return change === null && before.values.length + after.values.length > 0;
}

export function ComparisonNote({ comparisons }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!comparisons.some(hasTooFewValues)) return null;

  return (
    <Text variant="caption" textAlign="center">
      {t('reports.comparison.tooFewValues', { minCount: MIN_COMPARED_VALUE_COUNT })}
    </Text>
  );
}
