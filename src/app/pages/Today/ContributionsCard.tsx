/** @file The points of each recovery input, which add up to the score. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import {
  MAX_RECOVERY_SCORE,
  RECOVERY_INPUTS,
  type Contribution,
  type Recovery,
  type RecoveryInput,
} from '../../../domain/recovery/recoveryScore';
import { MISSING_VALUE } from '../../../services/language/formatter';
import { Card, CardHeader } from '../../components/Card';
import { IconBadge } from '../../components/Icon';
import { Divider } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { METRIC_STYLES } from '../Metrics/metricStyles';
import { useMetricFormat } from '../Metrics/useMetricFormat';

function PointsLabel({
  points,
  maxPoints,
}: Pick<Contribution, 'points' | 'maxPoints'>): ReactElement {
  const { t } = useTranslation();
  return <Quantity value={String(points)} unit={t('today.recovery.maxPoints', { maxPoints })} />;
}

type ContributionRowProps = { input: RecoveryInput; contribution: Contribution | undefined };

function ContributionRow({ input, contribution }: ContributionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatValue, formatWithUnit } = useMetricFormat(input);
  const hasLargeText = useHasLargeText();
  const { icon, color } = METRIC_STYLES[input];

  function formatDetail(): string {
    if (!contribution) return t('today.recovery.leftOut');
    const value = formatWithUnit(contribution.value);
    if (input === 'sleepScore') return t('today.recovery.valueOutOfMax', { value });
    if (input === 'temperatureDeviation') return t('today.recovery.valueFromUsual', { value });
    return t('today.recovery.valueAndUsual', { value, usual: formatValue(contribution.baseline) });
  }

  return (
    <Touchable
      onPress={() => navigation.navigate('Metric', { metric: input })}
      style={{ gap: 10, paddingVertical: 4 }}
    >
      <XStack alignItems="center" gap={12}>
        {!hasLargeText && <IconBadge name={icon} color={color} />}
        <YStack flex={1}>
          <XStack alignItems="center" columnGap={8} flexWrap="wrap">
            <Text variant="bodyStrong" flexGrow={1} flexBasis={hasLargeText ? '100%' : 0}>
              {t(`metrics.${input}.name`)}
            </Text>
            {contribution ? <PointsLabel {...contribution} /> : <Quantity value={MISSING_VALUE} />}
          </XStack>
          <Text variant="secondary">{formatDetail()}</Text>
        </YStack>
      </XStack>
      {contribution && (
        <ProgressBar progress={contribution.points / contribution.maxPoints} color={color} />
      )}
    </Touchable>
  );
}

export function ContributionsCard({ recovery }: { recovery: Recovery }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader title={t('today.recovery.contributionsTitle')} />
      {RECOVERY_INPUTS.map((input) => (
        <ContributionRow
          key={input}
          input={input}
          contribution={recovery.contributions.find((contribution) => contribution.input === input)}
        />
      ))}
      <Divider />
      <View
        accessible
        style={{ flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }}
      >
        <Text variant="bodyStrong">{t('today.recovery.total')}</Text>
        <PointsLabel points={recovery.score} maxPoints={MAX_RECOVERY_SCORE} />
      </View>
    </Card>
  );
}
