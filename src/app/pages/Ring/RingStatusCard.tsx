/** @file The ring's battery, connection and last sync on Today. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '../../components/ListRow';
import { useBatteryText } from '../Battery/useBatteryForecast';
import { getBatteryIcon, getRingColor } from './ringStatus';
import { useRingState } from './useRing';
import { useSyncStatusText } from './useSyncStatusText';

export function RingStatusCard(): ReactElement | null {
  const batteryText = useBatteryText();
  const navigation = useNavigation();
  const state = useRingState((ringState) => ringState);
  const statusText = useSyncStatusText();
  const { ring, battery } = state;
  if (!ring) return null;

  return (
    <ListGroup>
      <ListRow
        icon={getBatteryIcon(battery)}
        iconColor={getRingColor(state)}
        title={batteryText ?? ring.name}
        subtitle={statusText}
        onPress={() => navigation.navigate('Ring')}
      />
    </ListGroup>
  );
}
