/** @file The pace or speed of each part of a route. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { XStack, YStack } from '@tamagui/stacks';
import { max } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { METERS_PER_DISTANCE_UNIT } from '../../../domain/units/conversion';
import { getRoundIntervalM, getSplits, type Split } from '../../../domain/workout/splits';
import type { WorkoutDetail } from '../../../domain/workout/trackCodec';
import type { FormattedQuantity } from '../../../services/language/formatter';
import { Card, CardHeader } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useUnitSystem } from '../../hooks/useProfile';
import { useWorkoutFormat } from './useWorkoutFormat';

/** A marathon still has one split per kilometre. */
const MAX_SPLIT_COUNTS = { foot: 45, cycle: 12 };
/** Holds five characters, so that every bar starts and ends at the same offset. */
const COLUMN_WIDTH = 44;

const getSpeedMps = ({ distanceM, activeSec }: Split): number => distanceM / activeSec;

type SplitRowProps = {
  distance: FormattedQuantity;
  rate: FormattedQuantity;
  /** As a fraction of the fastest split's speed. */
  relativeSpeed: number;
};

function SplitRow({ distance, rate, relativeSpeed }: SplitRowProps): ReactElement {
  const { t } = useTranslation();
  const columnWidth = COLUMN_WIDTH * (useHasLargeText() ? 2 : 1);
  const isFastest = relativeSpeed === 1;
  const label = `${distance.value} ${distance.unit}, ${rate.value} ${rate.unit}`;
  return (
    <View
      accessible
      aria-label={isFastest ? `${label}, ${t('workout.splits.fastest')}` : label}
      style={styles.row}
    >
      <Text variant="secondary" minWidth={columnWidth} hasTabularDigits>
        {distance.value}
      </Text>
      <YStack flex={1}>
        <ProgressBar progress={relativeSpeed} color={isFastest ? colors.accent : colors.muted} />
      </YStack>
      <YStack width={14}>
        {isFastest && <Icon name="flash" color={colors.accent} size={14} />}
      </YStack>
      <Text variant="label" textAlign="right" minWidth={columnWidth} hasTabularDigits>
        {rate.value}
      </Text>
    </View>
  );
}

export function SplitsCard({ workout, track }: WorkoutDetail): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { formatRate } = useWorkoutFormat();
  const unitSystem = useUnitSystem();
  const isRide = workout.type === 'cycle';
  const maxCount = MAX_SPLIT_COUNTS[isRide ? 'cycle' : 'foot'];
  const splits = getSplits(
    track,
    getRoundIntervalM(workout.distanceM ?? 0, METERS_PER_DISTANCE_UNIT[unitSystem], maxCount),
  );
  const maxSpeedMps = max(splits, getSpeedMps);
  if (splits.length < 2 || !maxSpeedMps) return null;

  return (
    <Card>
      <CardHeader title={t('workout.splits.title')} icon="flag" />
      <XStack aria-hidden justifyContent="space-between" marginBottom={-4}>
        <Text variant="caption">{t(`common.units.distance.${unitSystem}`)}</Text>
        <Text variant="caption">
          {t(isRide ? `workout.units.speed.${unitSystem}` : `workout.splits.pace.${unitSystem}`)}
        </Text>
      </XStack>
      {splits.map((split) => (
        <SplitRow
          key={split.endDistanceM}
          distance={formatDistance(split.endDistanceM, unitSystem, split === splits.at(-1) ? 2 : 0)}
          rate={formatRate(workout.type, split.distanceM, split.activeSec)}
          relativeSpeed={getSpeedMps(split) / maxSpeedMps}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
