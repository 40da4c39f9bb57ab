/** @file The fixed top of a screen. It turns opaque on scroll, so that content stays clear of the status bar. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes } from '../../../config/tokens';
import { IconButton } from '../Button';
import { Text } from '../Text';

export const TOP_BAR_HEIGHT = 58;
const OPAQUE_SCROLL_OFFSET = 48;

type Props = { scrollOffset: SharedValue<number>; children: ReactNode };

export function TopBar({ scrollOffset, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, OPAQUE_SCROLL_OFFSET], [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <Animated.View style={[styles.background, opacityStyle]} />
      {children}
    </View>
  );
}

type BackRowProps = { title?: string; action?: ReactNode };

export function BackRow({ title, action }: BackRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <XStack
      alignItems="center"
      gap={4}
      minHeight={TOP_BAR_HEIGHT}
      paddingLeft={8}
      paddingRight={sizes.screenMargin}
    >
      <IconButton
        label={t('common.back')}
        icon="chevron-back"
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        variant="section"
        lineHeight={24}
        flex={1}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Text>
      <XStack maxWidth="58%">{action}</XStack>
    </XStack>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  background: { position: 'absolute', inset: 0, backgroundColor: colors.background },
});
