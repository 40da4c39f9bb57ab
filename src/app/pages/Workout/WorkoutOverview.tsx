/** @file A card with a workout's type, date, distance or calories, and duration. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { styled } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { getActiveSec, type Workout } from '../../../domain/workout/workout';
import { Card } from '../../components/Card';
import { Icon, IconBadge } from '../../components/Icon';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { formatStopwatch } from './stopwatch';
import { useWorkoutFormat } from './useWorkoutFormat';
import { WORKOUT_ICONS } from './workoutIcons';

const Row = styled(XStack, { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 });

type Props = { workout: Workout; onPress?: () => void };

export function WorkoutOverview({ workout, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formatRelativeDate = useRelativeDate();
  const hasLargeText = useHasLargeText();
  const amount = useWorkoutFormat().formatAmount(workout);
  const { icon, iconColor } = WORKOUT_ICONS[workout.type];
  return (
    <Card style={styles.card} onPress={onPress}>
      {!hasLargeText && <IconBadge name={icon} color={iconColor} />}
      <YStack flex={1}>
        <Row>
          <Text variant="bodyStrong">{t(`workout.types.${workout.type}`)}</Text>
          {amount && <Quantity variant="bodyStrong" {...amount} />}
        </Row>
        <Row>
          <Text variant="secondary">{formatRelativeDate(workout.date)}</Text>
          <Text variant="secondary">{formatStopwatch(getActiveSec(workout))}</Text>
        </Row>
      </YStack>
      {onPress && (
        <YStack marginHorizontal={-6}>
          <Icon name="chevron-forward" color={colors.textSecondary} />
        </YStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
});
