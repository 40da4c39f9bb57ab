/** @file The switch of Android's foreground service. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { colors } from '../../../config/tokens';
import { ToggleRow } from '../../components/ToggleRow';
import { useUserServices } from '../../context/ServicesContext';

type Props = { /** Shown on a platform without a foreground service. */ fallback: ReactElement };

export function KeepConnectedRow({ fallback }: Props): ReactElement {
  const { t } = useTranslation();
  const { background, platform } = useUserServices();
  const { keepsRingConnected } = useStore(background.state);
  const toggle = useMutation({ mutationFn: background.setKeepsRingConnected });
  if (!platform.foregroundService) return fallback;

  return (
    <ToggleRow
      icon="bluetooth"
      iconColor={colors.spo2}
      title={t('reminders.connection.title')}
      subtitle={t('reminders.connection.message')}
      value={keepsRingConnected}
      onChange={toggle.mutate}
    />
  );
}
