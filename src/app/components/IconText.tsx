/** @file Secondary text with an icon that is centred on its first line at every text size. */

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { TextProps } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';

import { getMaxFontScale, typography } from '../../config/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = TextProps & { icon: IconName; iconColor: string };

export function IconText({ icon, iconColor, ...textProps }: Props): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale('secondary'));
  return (
    <XStack gap={8}>
      <YStack height={typography.secondary.lineHeight * fontScale} justifyContent="center">
        <Icon name={icon} color={iconColor} size={18} />
      </YStack>
      <Text variant="secondary" flex={1} {...textProps} />
    </XStack>
  );
}
