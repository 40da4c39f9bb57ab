/** @file How the ring stays connected while the app is not on screen, and when it last synced. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { colors } from '../../../config/tokens';
import { SectionTitle } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useUserServices } from '../../context/ServicesContext';
import { useLastSyncText } from '../Ring/useLastSyncText';
import { KeepConnectedRow } from './KeepConnectedRow';

export function BackgroundSection(): ReactElement {
  const { t } = useTranslation();
  const { background, platform } = useUserServices();
  const { keepsRingConnected } = useStore(background.state);
  const lastSyncText = useLastSyncText();
  const openBatterySettings = useMutation({
    mutationFn: platform.foregroundService?.openBatterySettings,
  });

  return (
    <>
      <SectionTitle title={t('reminders.connection.section')} />
      <ListGroup>
        <KeepConnectedRow
          fallback={
            <ListRow
              icon="bluetooth"
              iconColor={colors.spo2}
              title={t('reminders.connection.automaticTitle')}
              subtitle={t('reminders.connection.automaticMessage')}
            />
          }
        />
        {keepsRingConnected && (
          <ListRow
            icon="flash-outline"
            iconColor={colors.warning}
            title={t('reminders.connection.batteryTitle')}
            subtitle={t('reminders.connection.batteryMessage')}
            onPress={openBatterySettings.mutate}
          />
        )}
        {lastSyncText !== null && (
          <ListRow
            icon="sync"
            iconColor={colors.hrv}
            title={t('reminders.connection.lastSync')}
            subtitle={lastSyncText}
          />
        )}
      </ListGroup>
    </>
  );
}
