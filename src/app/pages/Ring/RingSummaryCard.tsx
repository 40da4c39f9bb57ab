/** @file The ring's name, battery and connection on More, or the invitation to pair. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useForecastText } from '../Battery/useBatteryForecast';
import { PairRingCard } from './PairRingCard';
import { formatRingStatus, getRingColor } from './ringStatus';
import { useRingState } from './useRing';

export function RingSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const navigation = useNavigation();
  const state = useRingState((ringState) => ringState);
  const forecastText = useForecastText();
  if (!state.ring) return <PairRingCard />;

  const percent = state.battery?.percent ?? null;
  const status = formatRingStatus(state, t);
  return (
    <Card onPress={() => navigation.navigate('Ring')}>
      <XStack alignItems="center" gap={14}>
        <ProgressRing
          progress={(percent ?? 0) / 100}
          size={58}
          strokeWidth={5}
          color={getRingColor(state)}
        >
          <Text variant="label" fontSize={13} fontWeight="700" maxFontSizeMultiplier={1}>
            {formatPercent(percent)}
          </Text>
        </ProgressRing>
        <YStack flex={1}>
          <Text variant="bodyStrong">{state.ring.name}</Text>
          <Text variant="secondary">{forecastText ? `${status} · ${forecastText}` : status}</Text>
        </YStack>
        <Icon name="chevron-forward" color={colors.textSecondary} />
      </XStack>
    </Card>
  );
}
