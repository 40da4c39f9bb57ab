/** @file The translucent card and its header. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { XStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';

import { colors, radii, sizes } from '../../config/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Makes the whole card one button, so `children` must hold no control. */
  onPress?: () => void;
};

export function Card({ children, style, onPress }: Props): ReactElement {
  const card = (
    <LinearGradient colors={[colors.cardTop, colors.cardBottom]} style={[styles.card, style]}>
      {children}
    </LinearGradient>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{card}</Touchable> : card;
}

type CardHeaderProps = {
  title: string;
  icon?: IconName;
  iconColor?: string;
  /** Moves below the title when both do not fit on one line. */
  trailing?: ReactNode;
  /** An icon or icon button that stays at the right edge. */
  accessory?: ReactNode;
};

export function CardHeader({
  title,
  icon,
  iconColor = colors.accent,
  trailing,
  accessory,
}: CardHeaderProps): ReactElement {
  return (
    <XStack alignItems="center" gap={6}>
      <XStack
        flex={1}
        alignItems="center"
        justifyContent="space-between"
        flexWrap="wrap"
        columnGap={8}
        rowGap={2}
      >
        <XStack alignItems="center" gap={8} flexShrink={1}>
          {icon && <Icon name={icon} color={iconColor} size={18} />}
          <Text role="heading" variant="bodyStrong" flexShrink={1}>
            {title}
          </Text>
        </XStack>
        {trailing}
      </XStack>
      {accessory}
    </XStack>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: sizes.cardGap,
    padding: sizes.cardPadding,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
