/** @file The dial that holds the latest heart rate and its age. */

import type { ReactElement } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../../domain/time/units';
import { Dial } from '../../components/Dial';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { MetricInfoSheet } from '../Metrics/MetricInfoSheet';
import { useLatestReadings } from './useHeartReadings';

/** The text of `formatTimeAgo` does not fit in the dial. */
function formatAge(ageMs: number, t: TFunction): string {
  const minutes = Math.floor(ageMs / MS_PER_MINUTE);
  if (minutes < 1) return t('heart.age.now');
  if (minutes < MINUTES_PER_HOUR) return t('heart.age.minutes', { minutes });
  return t('heart.age.hours', { hours: Math.floor(minutes / MINUTES_PER_HOUR) });
}

export function HeartRateDial(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const now = useNow();
  const { data: readings } = useLatestReadings();
  const unit = t('common.units.bpm');

  function formatLabel(): string {
    if (!readings) return unit;
    if (!readings.hr) return t('heart.noRecentReading');
    return `${unit} · ${formatAge(now - readings.hr.ts, t)}`;
  }

  return (
    <MetricInfoSheet metric="heartRate">
      {(openSheet) => (
        <Dial
          icon="heart"
          color={colors.heartRate}
          value={formatNumber(readings?.hr?.value ?? null)}
          label={formatLabel()}
          isLive
          onPress={openSheet}
        />
      )}
    </MetricInfoSheet>
  );
}
