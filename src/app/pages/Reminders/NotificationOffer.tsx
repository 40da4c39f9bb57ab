/** @file The one-time offer of notifications on Today, after the first sync. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useUserServices } from '../../context/ServicesContext';
import { useRingState } from '../Ring/useRing';
import { useReminderState, useRequestNotifications } from './useReminders';

export function NotificationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const hasSynced = useRingState(({ lastSyncAt }) => lastSyncAt !== null);
  const isAnswered = useReminderState(({ choice }) => choice !== null);
  const requestNotifications = useRequestNotifications();
  const decline = useMutation({ mutationFn: useUserServices().reminders.declineOffer });
  if (!hasSynced || isAnswered) return null;

  return (
    <Card style={{ gap: 4, paddingTop: 6 }}>
      <ListRow
        icon="notifications-outline"
        title={t('reminders.offer.title')}
        subtitle={t('reminders.offer.message')}
      />
      <XStack gap={12}>
        <Button
          isFlexible
          variant="secondary"
          label={t('common.notNow')}
          onPress={decline.mutate}
        />
        <Button
          isFlexible
          variant="secondary"
          label={t('reminders.offer.accept')}
          onPress={requestNotifications}
        />
      </XStack>
    </Card>
  );
}
