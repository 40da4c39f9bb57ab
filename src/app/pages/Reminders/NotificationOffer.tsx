/** @file The one-time offer of notifications on Today, after the first sync. */

import type { ReactElement } from 'react';
import { XStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useUserServices } from '../../context/ServicesContext';
import { useRequestNotifications } from './useReminders';

export function NotificationOffer(): ReactElement {
  const { t } = useTranslation();
  const requestNotifications = useRequestNotifications();
  const decline = useMutation({ mutationFn: useUserServices().reminders.declineOffer });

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
