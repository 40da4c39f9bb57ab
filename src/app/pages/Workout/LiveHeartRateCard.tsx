/** @file The current heart rate with its zone, or the reason why there is none. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors, MAX_COMPACT_FONT_SCALE, radii, zoneColors } from '../../../config/tokens';
import { getZoneIndex, ZONE_INDEXES, type ZoneIndex } from '../../../domain/workout/body';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useRingState } from '../Ring/useRing';
import { useWorkoutState } from './useWorkoutState';
import { ZONE_NAME_KEYS } from './zoneNames';

const MISSING_REASONS = {
  unpaired: 'unpaired',
  connecting: 'disconnected',
  disconnected: 'disconnected',
  connected: 'measuring',
} as const;

type ZoneProps = { zoneIndex: ZoneIndex | null };

function ZoneName({ zoneIndex }: ZoneProps): ReactElement {
  const { t } = useTranslation();
  if (zoneIndex === null) return <Text variant="secondary">{t('workout.zones.below')}</Text>;
  return (
    <YStack alignItems="flex-end">
      <Text
        variant="section"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        color={zoneColors[zoneIndex]}
      >
        {t('workout.zones.number', { number: zoneIndex + 1 })}
      </Text>
      <Text variant="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t(ZONE_NAME_KEYS[zoneIndex])}
      </Text>
    </YStack>
  );
}

function ZoneScale({ zoneIndex }: ZoneProps): ReactElement {
  return (
    <XStack aria-hidden alignItems="center" gap={4} height={14}>
      {ZONE_INDEXES.map((index) => (
        <YStack
          key={index}
          flex={1}
          height={index === zoneIndex ? 14 : 8}
          opacity={index === zoneIndex ? 1 : 0.5}
          borderRadius={radii.round}
          backgroundColor={zoneColors[index]}
        />
      ))}
    </XStack>
  );
}

export function LiveHeartRateCard(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const connection = useRingState((state) => state.connection);
  const bpm = useWorkoutState((state) => state.bpm);
  const isInterrupted = useWorkoutState(({ status }) => status === 'interrupted');
  const maxHr = useWorkoutState(({ snapshot }) => snapshot?.workout.zoneMaxHr);
  const zoneIndex = bpm && maxHr ? getZoneIndex(bpm, maxHr) : null;
  const spokenValue = bpm === null ? t('common.notMeasured') : `${bpm} ${t('common.units.bpm')}`;

  return (
    <Card>
      <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap={6}>
        <XStack alignItems="center" gap={8}>
          <Icon
            name="heart"
            size={26}
            color={zoneIndex === null ? colors.muted : zoneColors[zoneIndex]}
          />
          <View
            accessible
            aria-label={`${t('workout.heartRate.title')}: ${spokenValue}`}
            style={{ flexDirection: 'row', alignItems: 'baseline' }}
          >
            <Text
              variant="dial"
              fontSize={44}
              lineHeight={50}
              color={bpm === null ? colors.muted : colors.text}
              hasTabularDigits
            >
              {formatNumber(bpm)}
            </Text>
            <Text
              variant="secondary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >{` ${t('common.units.bpm')}`}</Text>
          </View>
        </XStack>
        {bpm !== null && <ZoneName zoneIndex={zoneIndex} />}
      </XStack>
      {bpm === null ? (
        <Text variant="secondary" marginTop={-6}>
          {t(`workout.heartRate.${isInterrupted ? 'interrupted' : MISSING_REASONS[connection]}`)}
        </Text>
      ) : (
        <ZoneScale zoneIndex={zoneIndex} />
      )}
    </Card>
  );
}
