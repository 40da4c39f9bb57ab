/** @file Continues the splash screen while the session or the account's consent is loading. */

import type { ReactElement } from 'react';
import { ActivityIndicator, Image } from 'react-native';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import splashIcon from '../../../../assets/splash-icon.png';
import { colors } from '../../../config/tokens';

/** Equals the splash screen's `imageWidth` in app.config.ts. */
const ICON_SIZE = 180;

export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <YStack flex={1} alignItems="center" backgroundColor={colors.background}>
      <YStack flex={1} />
      <Image
        aria-hidden
        source={splashIcon}
        fadeDuration={0}
        style={{ width: ICON_SIZE, height: ICON_SIZE }}
      />
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={{ flex: 1 }}
      />
    </YStack>
  );
}
