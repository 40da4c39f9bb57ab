/** @file A modal bottom sheet. iOS presents one modal at a time, so a sheet never opens another. */

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_HEADING_FONT_SCALE, radii, sizes } from '../../config/tokens';
import { IconButton } from './Button';
import { Text } from './Text';
import { Toast } from './Toast';

type Props = { title: string; isOpen: boolean; onClose: () => void; children: ReactNode };

export function Sheet({ title, isOpen, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + sizes.screenMargin }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          entering={FadeInDown}
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={styles.sheet}
        >
          <XStack
            alignItems="center"
            paddingLeft={sizes.screenMargin}
            paddingRight={10}
            paddingVertical={10}
          >
            <Text
              role="heading"
              variant="section"
              flex={1}
              maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
            >
              {title}
            </Text>
            <IconButton
              label={t('common.close')}
              icon="close"
              color={colors.textSecondary}
              onPress={onClose}
            />
          </XStack>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + sizes.screenMargin },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
      {/* A modal covers the root's toast. */}
      <Toast />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    paddingTop: 4,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: sizes.cardGap, paddingHorizontal: sizes.screenMargin },
});
