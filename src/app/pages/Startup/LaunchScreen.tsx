/** @file Shown while the session or the account's consent is loading. */

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';

export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <YStack flex={1} justifyContent="center" backgroundColor={colors.background}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
    </YStack>
  );
}
