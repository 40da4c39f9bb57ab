/** @file How far this wearer's periods were from their predictions. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { CycleStatistics } from '../../../domain/cycle/cycleHistory';
import { PRIOR_LENGTH_DAYS } from '../../../domain/cycle/prediction';
import { Card, CardHeader } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { StatRow } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';

type Props = { statistics: CycleStatistics | null };

export function AccuracyCard({ statistics }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (!statistics) {
    return (
      <Notice
        icon="sparkles-outline"
        iconColor={colors.cycle}
        title={t('cycle.accuracy.firstTitle')}
        message={t('cycle.accuracy.firstMessage', { dayCount: PRIOR_LENGTH_DAYS })}
      />
    );
  }

  const { meanErrorDays, inRangeCount, cycleCount } = statistics;
  return (
    <Card>
      <CardHeader title={t('cycle.accuracy.title')} icon="locate" iconColor={colors.cycle} />
      <StatRow
        stats={[
          {
            label: t('cycle.accuracy.meanError'),
            value: formatNumber(meanErrorDays, 1),
            unit: t('cycle.accuracy.days'),
          },
          {
            label: t('cycle.accuracy.inRange'),
            value: t('cycle.accuracy.fraction', { inRangeCount, cycleCount }),
          },
        ]}
      />
      <Text variant="secondary">{t('cycle.accuracy.method')}</Text>
    </Card>
  );
}
