/** @file The text, icon and colour of the ring's connection, sync and battery. */

import type { TFunction } from 'i18next';

import { colors } from '../../../config/tokens';
import type { BatteryReading } from '../../../domain/ring/batteryLog';
import type { RingLogType } from '../../../domain/ring/ringLog';
import type { RingState } from '../../../services/ring/RingService';
import type { IconName } from '../../components/Icon';

const LOW_BATTERY_PERCENT = 20;
const FULL_BATTERY_PERCENT = 80;

export function formatRingStatus({ connection, syncProgress }: RingState, t: TFunction): string {
  if (!syncProgress) return t(`ring.connection.${connection}`);
  const { completedDayCount, totalDayCount } = syncProgress;
  if (totalDayCount === 1) return t('ring.sync.running');
  return t('ring.sync.progress', {
    day: Math.min(completedDayCount + 1, totalDayCount),
    total: totalDayCount,
  });
}

export function formatLogTypes(logTypes: readonly RingLogType[], t: TFunction): string {
  return logTypes.map((logType) => t(`ring.logs.${logType}`)).join(t('ring.listSeparator'));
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
