/** @file Explains why notifications cannot arrive, or can arrive late, and offers the remedy. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { NotificationChannel } from '../../../platform/PushService';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { useReminderState, useRequestNotifications } from './useReminders';

type Props = {
  /** The channels that the screen's features use. */
  channels: readonly NotificationChannel[];
};

export function NotificationAccessNotice({ channels }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { choice, access } = useReminderState((state) => state);
  const requestNotifications = useRequestNotifications();
  const settingsRequest = useMutation({ mutationFn: useServices().platform.push.openSettings });
  const blockedChannels = channels.filter((channel) => access?.blockedChannels.includes(channel));

  function getAccessProblem(): 'denied' | 'blocked' | 'inexact' | null {
    if (!access) return null;
    if (!access.isAllowed) return 'denied';
    if (blockedChannels.length > 0) return 'blocked';
    return access.allowsExactAlarms ? null : 'inexact';
  }

  if (choice !== 'requested') {
    return (
      <Notice
        icon="notifications-outline"
        title={t('reminders.access.off.title')}
        message={t('reminders.access.off.message')}
        action={{ label: t('reminders.access.off.action'), onPress: requestNotifications }}
      />
    );
  }

  const problem = getAccessProblem();
  if (!problem) return null;
  const channelNames = blockedChannels.map((channel) => t(`reminders.channels.${channel}`));
  return (
    <Notice
      icon={problem === 'inexact' ? 'alarm-outline' : 'notifications-off-outline'}
      iconColor={colors.warning}
      title={t(`reminders.access.${problem}.title`)}
      message={t(`reminders.access.${problem}.message`, {
        channels: channelNames.join(t('common.listSeparator')),
      })}
      action={{
        label: t('common.openSettings'),
        onPress: () =>
          settingsRequest.mutate(problem === 'inexact' ? 'exactAlarms' : 'notifications'),
      }}
    />
  );
}
