/** @file The dial that holds the latest heart rate and its age. */

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../../domain/time/units';
import { Dial } from '../../components/Dial';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { MetricInfoSheet } from '../Metrics/MetricInfoSheet';
import { useLatestReadings } from './useHeartReadings';

export function HeartRateDial(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatTimeAgo } = useFormatter();
  const now = useNow();
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const { data: readings } = useLatestReadings();
  const unit = t('common.units.bpm');

  function formatLabel(): string {
    if (!readings) return unit;
    if (!readings.hr) return t('heart.noRecentReading');
    // The unabbreviated "minutes" does not fit in the dial.
    const minutes = Math.floor((now - readings.hr.ts) / MS_PER_MINUTE);
    if (minutes < 1) return `${unit} · ${t('common.justNow')}`;
    if (minutes < MINUTES_PER_HOUR) return `${unit} · ${t('heart.minutesAgo', { minutes })}`;
    return `${unit} · ${formatTimeAgo(readings.hr.ts)}`;
  }

  return (
    <View>
      <Dial
        icon="heart"
        color={colors.heartRate}
        value={formatNumber(readings?.hr?.value ?? null)}
        label={formatLabel()}
        isLive
        onPress={() => setIsInfoOpen(true)}
      />
      <MetricInfoSheet
        metric="heartRate"
        isOpen={isInfoOpen}
        onClose={() => setIsInfoOpen(false)}
      />
    </View>
  );
}
