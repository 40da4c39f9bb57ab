/** @file The ring's battery, connection and last sync on Today. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { formatRingStatus, getBatteryIcon, getRingColor } from './ringStatus';
import { useLastSyncText } from './useLastSyncText';
import { useRingState } from './useRing';

type Props = { /** Replaces the battery percentage. */ title?: string };

export function RingStatusCard({ title }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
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
        title={
          title ??
          (battery
            ? t('ring.batteryLevel', { percent: formatPercent(battery.percent) })
            : ring.name)
        }
        subtitle={
          time && !syncProgress ? `${status} · ${t('ring.sync.syncedAgo', { time })}` : status
        }
        onPress={() => navigation.navigate('Ring')}
      />
    </ListGroup>
  );
}
