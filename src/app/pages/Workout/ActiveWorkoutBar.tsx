/** @file The bar through which every other screen returns to a workout in progress. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors, MAX_COMPACT_FONT_SCALE, sizes } from '../../../config/tokens';
import { Icon, IconBadge } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatStopwatch } from './stopwatch';
import { useElapsedSec, useWorkoutState } from './useWorkoutState';
import { WORKOUT_ICONS } from './workoutIcons';

function ElapsedTime(): ReactElement {
  return (
    <Text
      variant="section"
      color={colors.accent}
      hasTabularDigits
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {formatStopwatch(useElapsedSec())}
    </Text>
  );
}

type Props = { bottomInset?: number };

export function ActiveWorkoutBar({ bottomInset = 0 }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useWorkoutState((state) => state.status);
  const type = useWorkoutState(({ snapshot }) => snapshot?.workout.type);
  if (status === 'idle' || !type) return null;
  const { icon, iconColor } = WORKOUT_ICONS[type];
  const typeName = t(`workout.types.${type}`);
  const statusName = t(`workout.status.${status}`);

  return (
    <YStack
      paddingBottom={bottomInset}
      borderTopWidth={1}
      borderColor={colors.border}
      backgroundColor={colors.surface}
    >
      <Touchable
        aria-label={`${typeName}, ${statusName}`}
        accessibilityHint={t('activity.returnToWorkout')}
        onPress={() => navigation.navigate('LiveWorkout', undefined, { pop: true })}
        style={styles.bar}
      >
        <IconBadge name={icon} color={iconColor} />
        <YStack flex={1}>
          <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {typeName}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {statusName}
          </Text>
        </YStack>
        <ElapsedTime />
        <Icon name="chevron-forward" color={colors.textSecondary} />
      </Touchable>
    </YStack>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: 8,
  },
});
