/** @file The one-time offer of notifications on Today, after the first sync. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { useUserServices } from '../../context/ServicesContext';
import { useRequestNotifications } from './useReminders';

export function NotificationOffer(): ReactElement {
  const { t } = useTranslation();
  const requestNotifications = useRequestNotifications();
  const declineRequest = useMutation({ mutationFn: useUserServices().reminders.declineOffer });

  return (
    <Notice
      icon="notifications-outline"
      title={t('reminders.offer.title')}
      message={t('reminders.offer.message')}
    >
      <ButtonRow>
        <Button variant="secondary" label={t('common.notNow')} onPress={declineRequest.mutate} />
        <Button
          variant="secondary"
          label={t('reminders.offer.accept')}
          onPress={requestNotifications}
        />
      </ButtonRow>
    </Notice>
  );
}
