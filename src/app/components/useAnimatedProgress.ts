/** @file Eases a progress fraction toward its target. Reanimated skips it under reduced motion. */

import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { clampNumber } from '../../domain/math/arithmetic';

export function useAnimatedProgress(progress: number): SharedValue<number> {
  const animatedProgress = useSharedValue(0);

  useEffect(() => {
    const target = clampNumber(progress, 0, 1);
    animatedProgress.set(withTiming(target, { duration: 800, easing: Easing.out(Easing.cubic) }));
  }, [animatedProgress, progress]);

  return animatedProgress;
}
