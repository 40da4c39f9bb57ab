/** @file How the ring stays connected while the app is not on screen, and when it last synced. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { colors } from '../../../config/tokens';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { ToggleCard } from '../../components/ToggleCard';
import { useUserServices } from '../../context/ServicesContext';
import { useLastSyncText } from '../Ring/useLastSyncText';

/** The switch of Android's foreground service, or the advice for a platform without one. */
function ConnectionCard(): ReactElement {
  const { t } = useTranslation();
  const { background, platform } = useUserServices();
  const { keepsRingConnected } = useStore(background.state);
  const toggleRequest = useMutation({ mutationFn: background.setKeepsRingConnected });
  const settingsRequest = useMutation({
    mutationFn: platform.foregroundService?.openBatterySettings,
  });
  if (!platform.foregroundService) {
    return (
      <Notice
        icon="bluetooth"
        iconColor={colors.spo2}
        title={t('reminders.connection.automaticTitle')}
        message={t('reminders.connection.automaticMessage')}
      />
    );
  }

  return (
    <ToggleCard
      icon="bluetooth"
      iconColor={colors.spo2}
      title={t('reminders.connection.title')}
      subtitle={t('reminders.connection.message')}
      value={keepsRingConnected}
      onChange={toggleRequest.mutate}
    >
      {keepsRingConnected && (
        <>
          <Text variant="secondary">{t('reminders.connection.batteryMessage')}</Text>
          <Button
            variant="secondary"
            label={t('reminders.connection.batterySettings')}
            onPress={settingsRequest.mutate}
          />
        </>
      )}
    </ToggleCard>
  );
}

export function BackgroundSection(): ReactElement {
  const { t } = useTranslation();
  const lastSyncText = useLastSyncText();
  return (
    <>
      <SectionTitle title={t('reminders.connection.section')} />
      <ConnectionCard />
      {lastSyncText !== null && (
        <ListGroup>
          <ListRow
            icon="sync"
            iconColor={colors.hrv}
            title={t('reminders.connection.lastSync')}
            subtitle={lastSyncText}
          />
        </ListGroup>
      )}
    </>
  );
}
