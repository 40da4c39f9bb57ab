/** @file The rows of the ring screen: find ring, last sync and firmware. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { ListGroup, ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toast';
import { useUserServices } from '../../context/ServicesContext';
import { useLastSyncText } from './useLastSyncText';

type Props = { firmware: string; isConnected: boolean };

export function FirmwareRow({ firmware }: Pick<Props, 'firmware'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="hardware-chip-outline"
      iconColor={colors.stress}
      title={t('ring.firmware')}
      // Spaces let the version wrap between its parts.
      subtitle={firmware.replaceAll('_', ' ')}
    />
  );
}

export function RingDetails({ firmware, isConnected }: Props): ReactElement {
  const { t } = useTranslation();
  const { ring } = useUserServices();
  const lastSyncText = useLastSyncText();
  const findRequest = useMutation({
    mutationFn: ring.findRing,
    onSuccess: () => showToast('success', t('ring.find.started')),
  });
  return (
    <ListGroup>
      <ListRow
        icon="flashlight-outline"
        iconColor={colors.positive}
        title={t('ring.find.title')}
        subtitle={t('ring.find.message')}
        trailing={null}
        isDisabled={!isConnected || findRequest.isPending}
        onPress={() => findRequest.mutate()}
      />
      <ListRow
        icon="time-outline"
        iconColor={colors.spo2}
        title={t('ring.sync.last')}
        subtitle={lastSyncText ?? t('ring.sync.never')}
      />
      <FirmwareRow firmware={firmware} />
    </ListGroup>
  );
}
