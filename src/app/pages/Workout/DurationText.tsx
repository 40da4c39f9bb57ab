/** @file A workout's duration in large digits, for the sky of a screen's header. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Text } from '../../components/Text';
import { formatStopwatch } from './stopwatch';

type Props = { durationSec: number; unit?: string; isPaused?: boolean };

export function DurationText({ durationSec, unit, isPaused = false }: Props): ReactElement {
  const { t } = useTranslation();
  const duration = formatStopwatch(durationSec);
  return (
    <View accessible aria-label={`${t('workout.stats.duration')} ${duration}`} style={styles.row}>
      <Text variant="dial" color={isPaused ? colors.accentLight : colors.text} hasTabularDigits>
        {duration}
      </Text>
      {unit ? (
        <Text variant="section" maxFontSizeMultiplier={1}>
          {unit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 6,
    marginBottom: -12,
  },
});
