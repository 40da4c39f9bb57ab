/** @file An error beside the field or action that caused it, announced to screen readers. */

import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { XStack } from '@tamagui/stacks';

import { colors } from '../../config/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { message: string };

export function ErrorText({ message }: Props): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <XStack gap={6}>
      <Icon name="alert-circle" color={colors.error} size={18} />
      <Text role="alert" variant="secondary" color={colors.error} flex={1}>
        {message}
      </Text>
    </XStack>
  );
}
