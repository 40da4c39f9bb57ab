/** @file The text, icon and colour of the ring's connection, sync and battery. */

import type { TFunction } from 'i18next';

import { colors } from '../../../config/tokens';
import type { BatteryReading } from '../../../domain/ring/batteryLog';
import type { RingLogType } from '../../../domain/ring/ringLog';
import type { RingState } from '../../../services/ring/RingService';
import type { IconName } from '../../components/Icon';

const LOW_BATTERY_PERCENT = 20;
const FULL_BATTERY_PERCENT = 80;

/** The 1-based day that a sync of several days is reading; otherwise null. */
export function getSyncDay({ syncProgress }: RingState): { day: number; total: number } | null {
  if (!syncProgress || syncProgress.totalDayCount === 1) return null;
  const { completedDayCount, totalDayCount } = syncProgress;
  return { day: Math.min(completedDayCount + 1, totalDayCount), total: totalDayCount };
}

export function formatRingStatus(state: RingState, t: TFunction): string {
  if (!state.syncProgress) return t(`ring.connection.${state.connection}`);
  const syncDay = getSyncDay(state);
  return syncDay ? t('ring.sync.progress', syncDay) : t('ring.sync.running');
}

export function formatLogTypes(logTypes: readonly RingLogType[], t: TFunction): string {
  return logTypes.map((logType) => t(`ring.logs.${logType}`)).join(t('common.listSeparator'));
}

export function formatPairingInvitation({ isPairedElsewhere }: RingState, t: TFunction): string {
  return t(isPairedElsewhere ? 'ring.pair.pairedElsewhere' : 'ring.pair.message');
}

export function getRingColor({ connection, battery }: RingState): string {
  if (connection !== 'connected' || !battery) return colors.textSecondary;
  return battery.percent <= LOW_BATTERY_PERCENT && !battery.isCharging
    ? colors.warning
    : colors.positive;
}

export function getBatteryIcon(battery: BatteryReading | null): IconName {
  if (battery?.isCharging) return 'battery-charging-outline';
  if (!battery || battery.percent <= LOW_BATTERY_PERCENT) return 'battery-dead-outline';
  return battery.percent >= FULL_BATTERY_PERCENT ? 'battery-full-outline' : 'battery-half-outline';
}
