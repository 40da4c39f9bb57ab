/** @file One ring of the scan, with its name and signal strength. */

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';

import { colors, stageColors } from '../../../config/tokens';
import type { DiscoveredRing } from '../../../ring/scanner';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';

const STRONG_MIN_RSSI = -65;
const FAIR_MIN_RSSI = -80;

const SIGNAL_ICONS = {
  strong: { name: 'cellular', color: colors.positive },
  fair: { name: 'cellular', color: colors.textSecondary },
  weak: { name: 'cellular-outline', color: colors.textSecondary },
  unknown: { name: 'bluetooth', color: colors.textSecondary },
} as const;

function getSignalStrength(rssi: number | null): keyof typeof SIGNAL_ICONS {
  if (rssi === null) return 'unknown';
  if (rssi >= STRONG_MIN_RSSI) return 'strong';
  return rssi >= FAIR_MIN_RSSI ? 'fair' : 'weak';
}

type Props = { ring: DiscoveredRing; pendingBleId?: string; onPress: () => void };

export function DiscoveredRingRow({ ring, pendingBleId, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const signal = getSignalStrength(ring.rssi);
  const isPending = pendingBleId === ring.bleId;
  return (
    <ListRow
      icon="ellipse-outline"
      iconColor={signal === 'strong' ? colors.accent : stageColors.light}
      title={ring.name}
      subtitle={t(`ring.pair.signal.${signal}`)}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon {...SIGNAL_ICONS[signal]} />
        )
      }
      isDisabled={pendingBleId !== undefined}
      onPress={isPending ? undefined : onPress}
    />
  );
}
