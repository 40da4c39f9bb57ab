/** @file `PushService` on Notifee. */

import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import { openSettings } from 'expo-linking';

import type { Clock } from '../../Clock';
import type { LogError } from '../../Platform';
import {
  DOSE_ACTIONS,
  NOTIFICATION_CHANNELS,
  type LocalNotification,
  type NotificationAccess,
  type NotificationChannel,
  type NotificationLabels,
  type PushService,
} from '../../PushService';
import { ANDROID_APPEARANCE, convertTextToHtml } from './androidAppearance';
import { subscribeToMessages } from './messages';

const DOSE_CATEGORY_ID = 'dose';
/** The importance of an existing channel cannot change. */
const HIGH_IMPORTANCE_CHANNELS: NotificationChannel[] = ['dose', 'heartRate'];
/** Notifee rejects a past timestamp, and iOS truncates a trigger to whole seconds. */
const MIN_TRIGGER_DELAY_MS = 2000;

function createIosNotification({
  id,
  title,
  body,
  hasDoseActions,
}: LocalNotification): Notification {
  const category = hasDoseActions ? { categoryId: DOSE_CATEGORY_ID } : {};
  return { id, title, body, ios: { sound: 'default', ...category } };
}

function createAndroidNotification(
  { id, channel, title, body, hasDoseActions }: LocalNotification,
  labels: NotificationLabels,
): Notification {
  return {
    id,
    title: convertTextToHtml(title),
    body: convertTextToHtml(body),
    android: {
      ...ANDROID_APPEARANCE,
      channelId: channel,
      visibility: AndroidVisibility.PRIVATE,
      style: { type: AndroidStyle.BIGTEXT, text: convertTextToHtml(body) },
      actions: (hasDoseActions ? DOSE_ACTIONS : []).map((action) => ({
        title: convertTextToHtml(labels.getActionTitle(action)),
        pressAction: { id: action },
      })),
    },
  };
}

function createChannels({ getChannelName }: NotificationLabels): Promise<void> {
  return notifee.createChannels(
    NOTIFICATION_CHANNELS.map((id) => ({
      id,
      name: getChannelName(id),
      sound: 'default',
      importance: HIGH_IMPORTANCE_CHANNELS.includes(id)
        ? AndroidImportance.HIGH
        : AndroidImportance.DEFAULT,
    })),
  );
}

function createCategories({ getActionTitle, hiddenDoseBody }: NotificationLabels): Promise<void> {
  return notifee.setNotificationCategories([
    {
      id: DOSE_CATEGORY_ID,
      hiddenPreviewsBodyPlaceholder: hiddenDoseBody,
      // With the scene life cycle, JavaScript may not start unless the action opens the app.
      actions: DOSE_ACTIONS.map((id) => ({ id, title: getActionTitle(id), foreground: true })),
    },
  ]);
}

async function readAllowsExactAlarms(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function getAccess(): Promise<NotificationAccess> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const channels = await notifee.getChannels();
  return {
    isAllowed: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    allowsExactAlarms: await readAllowsExactAlarms(),
    blockedChannels: NOTIFICATION_CHANNELS.filter((channel) =>
      channels.some(({ id, blocked }) => id === channel && blocked),
    ),
  };
}

/** Without the permission, Notifee drops an exact alarm and reports no error. */
async function createTrigger(timestamp: number): Promise<TimestampTrigger> {
  const type = (await readAllowsExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type } };
}

export function createNativePushService(clock: Clock, logError: LogError): PushService {
  const isAndroid = Platform.OS === 'android';
  let labels: NotificationLabels | null = null;

  return {
    getAccess,
    onMessage: (listener) => subscribeToMessages(listener, logError),
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),

    async register() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
    },

    async setLabels(nextLabels) {
      await (isAndroid ? createChannels(nextLabels) : createCategories(nextLabels));
      labels = nextLabels;
    },

    async schedule(localNotification) {
      if (!labels) throw new Error('schedule requires an earlier call to setLabels');
      const { fireAt } = localNotification;
      const trigger = await createTrigger(fireAt);
      const notification = isAndroid
        ? createAndroidNotification(localNotification, labels)
        : createIosNotification(localNotification);
      if (fireAt - clock.getNow() < MIN_TRIGGER_DELAY_MS)
        await notifee.displayNotification(notification);
      else await notifee.createTriggerNotification(notification, trigger);
    },

    async listDisplayedIds() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ id }) => id ?? []);
    },

    openSettings(page) {
      if (!isAndroid) return openSettings();
      return page === 'exactAlarms'
        ? notifee.openAlarmPermissionSettings()
        : notifee.openNotificationSettings();
    },
  };
}
