/** @file The ring's battery, connection or sync progress in a tab's header. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Pill } from '../../components/Pill';
import { useFormatter } from '../../hooks/useFormatter';
import { formatRingStatus, getRingColor, getSyncDay } from './ringStatus';
import { useRingState } from './useRing';

export function RingStatusPill(): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const navigation = useNavigation();
  const state = useRingState((ringState) => ringState);
  const { ring, connection, battery, syncProgress } = state;
  if (!ring) return null;

  const status = formatRingStatus(state, t);
  const percent = connection === 'connected' && battery ? formatPercent(battery.percent) : null;
  // The full sync status does not fit beside a title, so the icon stands for its verb.
  const syncDay = getSyncDay(state);
  const label = syncDay ? t('ring.sync.shortProgress', syncDay) : (percent ?? status);
  const idleIcon = percent && battery?.isCharging ? 'flash' : 'ellipse-outline';
  return (
    <Pill
      label={label}
      isSmall={label === status}
      accessibilityLabel={t('ring.statusLabel', {
        status: percent && !syncProgress ? t('ring.batteryLevel', { percent }) : status,
      })}
      icon={syncProgress ? 'sync' : idleIcon}
      iconColor={syncProgress ? colors.accent : getRingColor(state)}
      onPress={() => navigation.navigate('Ring')}
    />
  );
}
