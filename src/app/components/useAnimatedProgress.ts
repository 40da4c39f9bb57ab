/** @file Eases a progress fraction toward its target. Reanimated skips it under reduced motion. */

import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

export function useAnimatedProgress(progress: number): SharedValue<number> {
  const animatedProgress = useSharedValue(0);

  useEffect(() => {
    const target = Math.max(0, Math.min(1, progress));
    animatedProgress.set(withTiming(target, { duration: 800, easing: Easing.out(Easing.cubic) }));
  }, [animatedProgress, progress]);

  return animatedProgress;
}
