/** @file A workout's duration in large digits. A dial-coloured plate keeps them legible over the sky. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { colors, radii } from '../../../config/tokens';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatStopwatch } from './stopwatch';

type Props = { durationSec: number; icon: IconName; caption: string; isMuted?: boolean };

export function DurationHero({ durationSec, icon, caption, isMuted = false }: Props): ReactElement {
  const { t } = useTranslation();
  const duration = formatStopwatch(durationSec);
  return (
    <YStack
      alignItems="center"
      minWidth={232}
      marginTop={-16}
      marginBottom={-18}
      paddingHorizontal={20}
      paddingTop={6}
      paddingBottom={10}
      borderRadius={radii.sheet}
      borderWidth={2}
      borderColor={isMuted ? colors.muted : colors.accent}
      backgroundColor={colors.dial}
    >
      <Text
        variant="dial"
        fontSize={duration.length > 'mm:ss'.length ? 48 : 60}
        color={isMuted ? colors.textSecondary : colors.text}
        hasTabularDigits
        aria-label={`${t('workout.stats.duration')} ${duration}`}
      >
        {duration}
      </Text>
      <XStack alignItems="center" gap={6}>
        <Icon name={icon} color={colors.accent} size={15} />
        <Text variant="label" flexShrink={1}>
          {caption}
        </Text>
      </XStack>
    </YStack>
  );
}
