/** @file A ring that expands and fades behind a dial, to show that the sensor is working. */

import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '../../../config/tokens';

const CYCLE_DURATION_MS = 1800;
const START_OPACITY = 0.45;
const SCALE_GROWTH = 0.24;
const REPEAT_FOREVER = -1;

export function PulseHalo(): ReactElement {
  const phase = useSharedValue(0);

  useEffect(() => {
    const cycle = withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.out(Easing.quad) });
    phase.set(withRepeat(cycle, REPEAT_FOREVER));
    return () => cancelAnimation(phase);
  }, [phase]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: START_OPACITY * (1 - phase.get()),
    transform: [{ scale: 1 + SCALE_GROWTH * phase.get() }],
  }));
  return <Animated.View style={[styles.halo, animatedStyle]} />;
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.round,
    borderWidth: 8,
    borderColor: colors.text,
  },
});
