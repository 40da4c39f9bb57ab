/** @file The ring's battery, connection and last sync on Today. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components/ListRow';
import { useBatteryText } from '../Battery/useBatteryForecast';
import { formatRingStatus, getBatteryIcon, getRingColor } from './ringStatus';
import { useLastSyncText } from './useLastSyncText';
import { useRingState } from './useRing';

export function RingStatusCard(): ReactElement | null {
  const { t } = useTranslation();
  const batteryText = useBatteryText();
  const navigation = useNavigation();
  const state = useRingState((ringState) => ringState);
  const time = useLastSyncText();
  const { ring, battery, syncProgress } = state;
  if (!ring) return null;

  const status = formatRingStatus(state, t);
  return (
    <ListGroup>
      <ListRow
        icon={getBatteryIcon(battery)}
        iconColor={getRingColor(state)}
        title={batteryText ?? ring.name}
        subtitle={
          time && !syncProgress ? `${status} · ${t('ring.sync.syncedAgo', { time })}` : status
        }
        onPress={() => navigation.navigate('Ring')}
      />
    </ListGroup>
  );
}
