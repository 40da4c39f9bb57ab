/** @file A workout's duration in large digits, for the sky of a screen's header. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Text } from '../../components/Text';
import { formatStopwatch } from './stopwatch';

type Props = { durationSec: number; isPaused?: boolean };

export function DurationText({ durationSec, isPaused = false }: Props): ReactElement {
  const { t } = useTranslation();
  const duration = formatStopwatch(durationSec);
  return (
    <Text
      variant="dial"
      position="relative"
      marginBottom={-20}
      textAlign="center"
      color={isPaused ? colors.accentLight : colors.text}
      hasTabularDigits
      aria-label={`${t('workout.stats.duration')} ${duration}`}
    >
      {duration}
    </Text>
  );
}
