/** @file The time that a workout spent in each heart rate zone. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { zoneColors } from '../../../config/tokens';
import { getZoneMinBpm, ZONE_INDEXES, type ZoneIndex } from '../../../domain/workout/body';
import type { Workout } from '../../../domain/workout/workout';
import { Card, CardHeader } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatStopwatch } from './stopwatch';
import { ZONE_NAME_KEYS } from './zoneNames';

function formatZoneRange(zoneIndex: ZoneIndex, maxHr: number): string {
  const minBpm = getZoneMinBpm(zoneIndex, maxHr);
  const nextIndex = ZONE_INDEXES[zoneIndex + 1];
  return nextIndex === undefined
    ? `${minBpm}+`
    : `${minBpm}–${getZoneMinBpm(nextIndex, maxHr) - 1}`;
}

export function ZonesCard({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const { zoneSec, zoneMaxHr, heartRateSec } = workout;
  return (
    <Card>
      <CardHeader title={t('workout.zones.title')} icon="speedometer" />
      {ZONE_INDEXES.toReversed().map((zoneIndex) => {
        const durationSec = zoneSec[zoneIndex] ?? 0;
        return (
          <View key={zoneIndex} accessible style={{ gap: 5 }}>
            <XStack alignItems="baseline" gap={8}>
              <Text variant="label" color={zoneColors[zoneIndex]}>
                {t('workout.zones.number', { number: zoneIndex + 1 })}
              </Text>
              <Text variant="caption" flex={1}>
                {`${t(ZONE_NAME_KEYS[zoneIndex])} · ${formatZoneRange(zoneIndex, zoneMaxHr)}`}
              </Text>
              <Text variant="label" hasTabularDigits>
                {formatStopwatch(durationSec)}
              </Text>
            </XStack>
            <ProgressBar
              progress={durationSec / Math.max(1, heartRateSec)}
              color={zoneColors[zoneIndex]}
            />
          </View>
        );
      })}
      <Text variant="caption">{t('workout.zones.note', { maxHr: zoneMaxHr })}</Text>
    </Card>
  );
}
