/** @file A rounded horizontal bar. The text beside it states the value. */

import type { ReactElement } from 'react';
import { YStack } from '@tamagui/stacks';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii } from '../../config/tokens';
import { useAnimatedProgress } from './useAnimatedProgress';

type Props = {
  /** From 0 to 1. */
  progress: number;
  color?: string;
};

export function ProgressBar({ progress, color = colors.accent }: Props): ReactElement {
  const animatedProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));

  return (
    <YStack aria-hidden borderRadius={radii.round} backgroundColor={colors.track}>
      <Animated.View
        style={[{ height: 6, borderRadius: radii.round, backgroundColor: color }, widthStyle]}
      />
    </YStack>
  );
}
