/** @file Puts the workout bar under a stack screen. The bar then takes over the bottom safe area. */

import type { ReactElement, ReactNode } from 'react';
import { YStack } from '@tamagui/stacks';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBarContext } from '../../components/screen/BottomBarContext';
import { ActiveWorkoutBar } from './ActiveWorkoutBar';
import { useWorkoutState } from './useWorkoutState';

/** The tabs show the bar above the tab bar instead. */
const ROUTES_WITHOUT_BAR = ['Tabs', 'LiveWorkout'];

type Props = { routeName: string; children: ReactNode };

export function ActiveWorkoutLayout({ routeName, children }: Props): ReactElement {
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
