/** @file A workout's duration in large digits over the sky. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { colors } from '../../../config/tokens';
import type { IconName } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { formatStopwatch } from './stopwatch';

/** Keeps the digits on the dark top of the sky, and leaves room for the caption whether or not it shows. */
const LAYOUT = { marginTop: -26, marginBottom: -22, minHeight: 112 };

type Props = { durationSec: number; caption: { icon: IconName; label: string } | null };

export function DurationHero({ durationSec, caption }: Props): ReactElement {
  const { t } = useTranslation();
  const duration = formatStopwatch(durationSec);
  return (
    <YStack alignItems="center" gap={2} {...LAYOUT}>
      <Text
        variant="dial"
        hasTabularDigits
        aria-label={`${t('workout.stats.duration')} ${duration}`}
      >
        {duration}
      </Text>
      {caption && <Pill {...caption} iconColor={colors.accent} />}
    </YStack>
  );
}
