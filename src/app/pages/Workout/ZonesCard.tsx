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
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatStopwatch } from './stopwatch';
import { ZONE_NAME_KEYS } from './zoneNames';

function formatZoneRange(zoneIndex: ZoneIndex, maxHr: number): string {
  const minBpm = getZoneMinBpm(zoneIndex, maxHr);
  const nextIndex = ZONE_INDEXES[zoneIndex + 1];
  return nextIndex === undefined
    ? `${minBpm}+`
    : `${minBpm}–${getZoneMinBpm(nextIndex, maxHr) - 1}`;
}

type Props = { workout: Workout };

function ZoneRow({ workout, zoneIndex }: Props & { zoneIndex: ZoneIndex }): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { zoneSec, zoneMaxHr, heartRateSec } = workout;
  const durationSec = zoneSec[zoneIndex] ?? 0;
  const description = (
    <Text variant="caption" flexShrink={1}>
      {`${t(ZONE_NAME_KEYS[zoneIndex])} · ${formatZoneRange(zoneIndex, zoneMaxHr)}`}
    </Text>
  );
  return (
    <View accessible style={{ gap: 5 }}>
      <XStack alignItems="baseline" gap={8}>
        <Text variant="label" color={zoneColors[zoneIndex]}>
          {t('workout.zones.number', { number: zoneIndex + 1 })}
        </Text>
        {!hasLargeText && description}
        <Text variant={durationSec > 0 ? 'label' : 'secondary'} marginLeft="auto" hasTabularDigits>
          {formatStopwatch(durationSec)}
        </Text>
      </XStack>
      {hasLargeText && description}
      <ProgressBar
        progress={durationSec / Math.max(1, heartRateSec)}
        color={zoneColors[zoneIndex]}
      />
    </View>
  );
}

export function ZonesCard({ workout }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader title={t('workout.zones.title')} icon="speedometer" />
      {ZONE_INDEXES.toReversed().map((zoneIndex) => (
        <ZoneRow key={zoneIndex} workout={workout} zoneIndex={zoneIndex} />
      ))}
      <Text variant="caption">{t('workout.zones.note', { maxHr: workout.zoneMaxHr })}</Text>
    </Card>
  );
}
