/** @file The bar through which every other screen returns to a workout in progress. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes } from '../../../config/tokens';
import { Icon, IconBadge } from '../../components/Icon';
import { BottomBarContext } from '../../components/screen/BottomBarContext';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatStopwatch } from './stopwatch';
import { useElapsedSec, useWorkoutState } from './useWorkoutState';
import { WORKOUT_ICONS } from './workoutIcons';

/** The tabs show the bar above the tab bar instead. */
const ROUTES_WITHOUT_BAR = ['Tabs', 'LiveWorkout'];

function ElapsedTime(): ReactElement {
  return (
    <Text variant="section" color={colors.accent} hasTabularDigits maxFontSizeMultiplier={1.3}>
      {formatStopwatch(useElapsedSec())}
    </Text>
  );
}

export function ActiveWorkoutBar({
  bottomInset = 0,
}: {
  bottomInset?: number;
}): ReactElement | null {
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
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {typeName}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {statusName}
          </Text>
        </YStack>
        <ElapsedTime />
        <Icon name="chevron-forward" color={colors.textSecondary} />
      </Touchable>
    </YStack>
  );
}

type LayoutProps = { routeName: string; children: ReactNode };

/** Puts the bar under a stack screen. The bar then takes over the bottom safe area. */
export function ActiveWorkoutLayout({ routeName, children }: LayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasBar = useWorkoutState(
    ({ status }) => status !== 'idle' && !ROUTES_WITHOUT_BAR.includes(routeName),
  );
  return (
    <YStack flex={1}>
      <BottomBarContext value={hasBar}>{children}</BottomBarContext>
      {hasBar && <ActiveWorkoutBar bottomInset={insets.bottom} />}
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
