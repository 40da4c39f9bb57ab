/** @file The GPS status in the header of the live workout. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { MS_PER_SECOND } from '../../../domain/time/units';
import { MAX_FIX_INTERVAL_MS } from '../../../domain/workout/routeTracker';
import { Pill } from '../../components/Pill';
import { useNow } from '../../hooks/useNow';
import { useWorkoutState } from './useWorkoutState';

const GPS_COLORS = { good: colors.positive, searching: colors.warning, off: colors.textSecondary };

export function GpsPill(): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow(5 * MS_PER_SECOND);
  const signal = useWorkoutState(({ locationStatus, snapshot }) => {
    if (locationStatus === null) return null;
    if (locationStatus !== 'precise') return 'off';
    return now - (snapshot?.lastAccurateFix?.ts ?? 0) <= MAX_FIX_INTERVAL_MS ? 'good' : 'searching';
  });
  return (
    signal && (
      <Pill icon="navigate" iconColor={GPS_COLORS[signal]} label={t(`workout.gps.${signal}`)} />
    )
  );
}
