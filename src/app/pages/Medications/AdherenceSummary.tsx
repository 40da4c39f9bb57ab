/** @file How many doses were taken in a period, in total and for each medication. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors, sizes } from '../../../config/tokens';
import type { AdherenceReport } from '../../../services/medications/medicationReader';
import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';

export function AdherenceHeadline({ total }: Pick<AdherenceReport, 'total'>): ReactElement {
  const { t } = useTranslation();
  if (total.settledCount === 0)
    return (
      <Headline
        title={t('medications.history.emptyTitle')}
        message={t('medications.history.emptyMessage')}
      />
    );

  const skipTexts = (['skippedCount', 'autoSkippedCount'] as const)
    .filter((field) => total[field] > 0)
    .map((field) => t(`medications.history.${field}`, { count: total[field] }));
  return (
    <Headline
      title={t('medications.history.headline', { ...total, count: total.settledCount })}
      message={skipTexts.join(' · ')}
    />
  );
}

export function AdherenceCard({ medications }: Pick<AdherenceReport, 'medications'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={{ gap: sizes.cardPadding }}>
      {medications.map(({ medication, adherence }) => (
        <View key={medication.id} accessible style={{ gap: 6 }}>
          <XStack alignItems="flex-end" gap={12}>
            <Text variant="bodyStrong" flex={1}>
              {medication.name}
            </Text>
            <Text variant="secondary">{t('medications.history.ratio', adherence)}</Text>
          </XStack>
          <ProgressBar
            progress={adherence.takenCount / adherence.settledCount}
            color={colors.positive}
          />
        </View>
      ))}
    </Card>
  );
}
