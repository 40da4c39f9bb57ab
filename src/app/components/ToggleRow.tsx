/** @file A list row that is a switch. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { applyOpacity, colors, radii } from '../../config/tokens';
import { ListRow, type ListRowContent } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

type Props = ListRowContent & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function ToggleRow({ value, onChange, isDisabled, ...content }: Props): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={value}
      accessibilityHint={content.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...content}
        trailing={
          <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.text, 0.28),
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.text },
  activeThumb: { backgroundColor: colors.textOnLight },
});
