/** @file The card shown while content loads. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../config/tokens';
import { Card } from './Card';

type Props = { contentHeight?: number };

export function Skeleton({ contentHeight = 72 }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card>
        <YStack width="55%" height={12} borderRadius={6} backgroundColor={colors.cardTop} />
        <YStack width="35%" height={28} borderRadius={8} backgroundColor={colors.cardTop} />
        <YStack height={contentHeight} borderRadius={8} backgroundColor={colors.cardTop} />
      </Card>
    </View>
  );
}
