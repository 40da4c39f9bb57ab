/** @file The header label that says where cycle data is kept. It is smaller than a `Pill`, to fit one line. */

import type { ReactElement } from 'react';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors, radii } from '../../../config/tokens';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

export function StoredOnPhoneLabel(): ReactElement {
  const { t } = useTranslation();
  return (
    <XStack
      alignItems="center"
      flexShrink={1}
      gap={6}
      minHeight={34}
      paddingHorizontal={11}
      paddingVertical={3}
      borderRadius={radii.card}
      borderWidth={1}
      borderColor={colors.border}
      backgroundColor={colors.inset}
    >
      <Icon name="lock-closed" size={14} />
      <Text
        variant="caption"
        fontWeight="600"
        color={colors.text}
        flexShrink={1}
        maxFontSizeMultiplier={1.4}
      >
        {t('cycle.storedOnPhone')}
      </Text>
    </XStack>
  );
}
