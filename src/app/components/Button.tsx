/** @file Labelled and icon-only buttons. A screen has at most one primary button. */

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { LinearGradient } from 'expo-linear-gradient';

import { applyOpacity, colors, radii, sizes } from '../../config/tokens';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: colors.textOnLight,
  secondary: colors.text,
  destructive: colors.error,
  link: colors.accent,
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Tells equally labelled buttons apart for screen readers. */
  accessibilityHint?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled,
  accessibilityHint,
}: Props): ReactElement {
  const color = LABEL_COLORS[variant];
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], hasLargeText && styles.largeText]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.accent, colors.accentDeep]}
          start={[0, 0.5]}
          end={[1, 0.5]}
          style={styles.gradient}
        />
      )}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && !hasLargeText && <Icon name={icon} color={color} />
      )}
      <Text
        variant="bodyStrong"
        fontWeight="700"
        color={color}
        textAlign="center"
        flexShrink={1}
        position="relative"
      >
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<Props, 'label' | 'onPress' | 'isDisabled'> & {
  icon: IconName;
  color?: string;
};

export function IconButton({
  label,
  icon,
  color,
  onPress,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.button,
  },
  largeText: { paddingVertical: 10 },
  gradient: { position: 'absolute', inset: 0, zIndex: -1, borderRadius: radii.button },
  primary: { backgroundColor: colors.accentDeep },
  secondary: { backgroundColor: colors.cardTop, borderWidth: 1, borderColor: colors.border },
  destructive: {
    backgroundColor: applyOpacity(colors.error, 0.08),
    borderWidth: 1,
    borderColor: applyOpacity(colors.error, 0.5),
  },
  link: { minHeight: sizes.touchTarget },
  iconButton: { alignItems: 'center' },
});
