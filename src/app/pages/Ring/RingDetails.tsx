/** @file The rows of the ring screen: find ring and firmware. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Icon } from '../../components/Icon';
import { ListGroup, ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toast';
import { useUserServices } from '../../context/ServicesContext';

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
        trailing={<Icon name="play-circle" color={colors.text} size={28} />}
        isDisabled={!isConnected || findRequest.isPending}
        onPress={() => findRequest.mutate()}
      />
      <FirmwareRow firmware={firmware} />
    </ListGroup>
  );
}
