/** @file The text, channel and target screen of each kind of reminder. No title holds a name or reading. */

import type { TFunction } from 'i18next';

import { SNOOZE_MIN } from '../../domain/medications/dose';
import { parseClockTime } from '../../domain/reminders/clockTime';
import type { Reminder, ReminderContent, ReminderKind } from '../../domain/reminders/reminder';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationLabels,
} from '../../platform/PushService';
import type { Formatter } from '../language/formatter';
import type { LanguageService } from '../language/languageService';
import type { NotificationTarget } from './ReminderService';

const ROUTING: Record<ReminderKind, { channel: NotificationChannel; target: NotificationTarget }> =
  {
    dose: { channel: 'dose', target: 'Medications' },
    openApp: { channel: 'dose', target: 'Medications' },
    heartRate: { channel: 'heartRate', target: 'Heart' },
    move: { channel: 'move', target: 'Activity' },
    battery: { channel: 'battery', target: 'Ring' },
    batteryNight: { channel: 'battery', target: 'Ring' },
    morningBrief: { channel: 'morningBrief', target: 'Today' },
    sync: { channel: 'sync', target: 'Ring' },
  };

/** Null for a notification that is not a reminder, such as that of a foreground service. */
export function findNotificationTarget(kind: string): NotificationTarget | null {
  return Object.entries(ROUTING).find(([routedKind]) => routedKind === kind)?.[1].target ?? null;
}

function formatBody(content: ReminderContent, t: TFunction, formatter: Formatter): string {
  switch (content.kind) {
    case 'dose': {
      const { name, amount, time, hasDoubleDoseRisk } = content.dose;
      const dueText = t('medications.status.pending', {
        time: formatter.formatMinuteOfDay(parseClockTime(time)),
      });
      const summary = [name, amount, dueText].filter(Boolean).join(' · ');
      return hasDoubleDoseRisk ? `${summary}\n${t('medications.doubleDoseWarning')}` : summary;
    }
    case 'heartRate':
      return t(`reminders.alerts.${content.alert.kind}.message`, {
        bpm: content.alert.meanBpm,
        threshold: content.alert.thresholdBpm,
      });
    case 'battery':
      return t('reminders.notifications.battery.body', {
        weekday: formatter.formatDate(content.emptyDate, 'weekday'),
      });
    case 'morningBrief':
      return content.summary ?? t('reminders.notifications.morningBrief.body');
    default:
      return t(`reminders.notifications.${content.kind}.body`);
  }
}

export function formatNotification(
  { id, content, fireAt }: Reminder,
  { i18n: { t }, state }: LanguageService,
): LocalNotification {
  return {
    id,
    fireAt,
    channel: ROUTING[content.kind].channel,
    title: t(`reminders.notifications.${content.kind}.title`),
    body: formatBody(content, t, state.getState().formatter),
    hasDoseActions: content.kind === 'dose',
  };
}

export function createNotificationLabels({ i18n: { t } }: LanguageService): NotificationLabels {
  return {
    getChannelName: (channel) => t(`reminders.channels.${channel}`),
    getActionTitle: (action) => t(`medications.actions.${action}`, { minutes: SNOOZE_MIN }),
    hiddenDoseBody: t('reminders.notifications.dose.title'),
  };
}
