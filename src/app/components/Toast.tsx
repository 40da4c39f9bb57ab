/** @file A brief message above every screen that confirms an action or reports its failure. */

import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { colors, radii, sizes } from '../../config/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATIONS_MS = { success: 2500, error: 6000 };

type ToastMessage = { kind: keyof typeof DURATIONS_MS; text: string };

const useToastStore = create<{ message: ToastMessage | null }>(() => ({ message: null }));

export function showToast(kind: ToastMessage['kind'], text: string): void {
  useToastStore.setState({ message: { kind, text } });
  AccessibilityInfo.announceForAccessibility(text);
}

function hideToast(): void {
  useToastStore.setState({ message: null });
}

export function Toast(): ReactElement | null {
  const { message } = useToastStore();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!message) return;
    const timeoutId = setTimeout(hideToast, DURATIONS_MS[message.kind]);
    return () => clearTimeout(timeoutId);
  }, [message]);

  if (!message) return null;
  return (
    <Animated.View entering={FadeInUp} style={[styles.toast, { top: insets.top + 8 }]}>
      {message.kind === 'error' ? (
        <Icon name="alert-circle" color={colors.error} />
      ) : (
        <Icon name="checkmark-circle" color={colors.positive} />
      )}
      <Text role="alert" variant="label" flex={1}>
        {message.text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: sizes.cardPadding,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  },
});
