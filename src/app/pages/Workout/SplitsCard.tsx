/** @file The pace or speed of each part of a route. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { YStack } from '@tamagui/stacks';
import { max } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { METERS_PER_DISTANCE_UNIT } from '../../../domain/units/conversion';
import { getRoundIntervalM, getSplits, type Split } from '../../../domain/workout/splits';
import type { WorkoutDetail } from '../../../domain/workout/trackCodec';
import { Card, CardHeader } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useUnitSystem } from '../../hooks/useProfile';
import { useWorkoutFormat } from './useWorkoutFormat';

/** A marathon still has one split per kilometre. */
const MAX_SPLIT_COUNTS = { foot: 45, cycle: 12 };

const getSpeedMps = ({ distanceM, activeSec }: Split): number => distanceM / activeSec;

export function SplitsCard({ workout, track }: WorkoutDetail): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { formatRate } = useWorkoutFormat();
  const unitSystem = useUnitSystem();
  const maxCount = MAX_SPLIT_COUNTS[workout.type === 'cycle' ? 'cycle' : 'foot'];
  const splits = getSplits(
    track,
    getRoundIntervalM(workout.distanceM ?? 0, METERS_PER_DISTANCE_UNIT[unitSystem], maxCount),
  );
  const maxSpeedMps = max(splits, getSpeedMps);
  if (splits.length < 2 || !maxSpeedMps) return null;

  return (
    <Card>
      <CardHeader title={t('workout.splits.title')} icon="flag" />
      {splits.map((split, index) => {
        const distance = formatDistance(
          split.endDistanceM,
          unitSystem,
          index === splits.length - 1 ? 2 : 0,
        );
        const rate = formatRate(workout.type, split.distanceM, split.activeSec);
        const isFastest = getSpeedMps(split) === maxSpeedMps;
        const label = `${distance.value} ${distance.unit}, ${rate.value} ${rate.unit}`;
        return (
          <View
            key={index}
            accessible
            aria-label={isFastest ? `${label}, ${t('workout.splits.fastest')}` : label}
            style={styles.row}
          >
            <Text variant="secondary" minWidth={70} hasTabularDigits>
              {`${distance.value} ${distance.unit}`}
            </Text>
            <YStack flex={1}>
              <ProgressBar
                progress={getSpeedMps(split) / maxSpeedMps}
                color={isFastest ? colors.accent : colors.muted}
              />
            </YStack>
            <YStack width={14}>
              {isFastest && <Icon name="flash" color={colors.accent} size={14} />}
            </YStack>
            <Text variant="label" hasTabularDigits>
              {rate.value}
              <Text variant="caption">{` ${rate.unit}`}</Text>
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
