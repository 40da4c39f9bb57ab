/** @file A fake of Notifee that runs the library's own validators and enforces the platforms' limits. */

import { Platform } from 'react-native';
import type { Module } from '@notifee/react-native/dist/types/Module';

// The validators read this React Native global.
globalThis.__DEV__ = true;

const TRIGGER_LIMITS = { android: 50, ios: 64 };

const requireLibraryFile = (path) => jest.requireActual(`@notifee/react-native/dist/${path}`);
const loadValidator = (name) => requireLibraryFile(`validators/validate${name}`).default;

export function createFakeNotifee() {
  const enums = Object.assign(
    {},
    ...['Notification', 'NotificationAndroid', 'Trigger'].map((name) =>
      requireLibraryFile(`types/${name}`),
    ),
  );
  const isAndroid = Platform.OS === 'android';
  const system = {
    // Android reports a denial before the first request.
    authorizationStatus: enums.AuthorizationStatus[isAndroid ? 'DENIED' : 'NOT_DETERMINED'],
    allowsExactAlarms: true,
    promptCount: 0,
    channels: new Map(),
    categories: [],
    triggers: new Map(),
    displayed: new Map(),
    initialNotification: null,
    openedSettings: [],
    serviceTask: null,
    createServiceTask: null,
    emitForegroundEvent: null,
    emitBackgroundEvent: null,
  };

  function validateNotification(input) {
    const notification = loadValidator('Notification')(input);
    if (isAndroid && !system.channels.has(notification.android.channelId))
      throw new Error(`channelId=${notification.android.channelId} does not exist`);
    return notification;
  }

  async function getNotificationSettings() {
    return {
      authorizationStatus: system.authorizationStatus,
      android: { alarm: Number(system.allowsExactAlarms) },
    };
  }

  async function createChannel(input) {
    const channel = loadValidator('AndroidChannel')(input);
    // Only the name of an existing channel can change.
    system.channels.set(channel.id, {
      ...channel,
      ...system.channels.get(channel.id),
      name: channel.name,
    });
    return channel.id;
  }

  const notifee: Partial<Module> = {
    getNotificationSettings,
    createChannel,
    createChannels: async (channels) => void (await Promise.all(channels.map(createChannel))),
    getChannels: async () => [...system.channels.values()],
    getTriggerNotificationIds: async () => [...system.triggers.keys()],
    getDisplayedNotifications: async () =>
      [...system.displayed].map(([id, notification]) => ({ id, notification })),
    getInitialNotification: async () => system.initialNotification,
    openNotificationSettings: async () => void system.openedSettings.push('notifications'),
    openAlarmPermissionSettings: async () => void system.openedSettings.push('alarms'),
    registerForegroundService: (createTask) => void (system.createServiceTask = createTask),
    onBackgroundEvent: (observer) => void (system.emitBackgroundEvent = observer),

    onForegroundEvent(observer) {
      system.emitForegroundEvent = observer;
      return () => (system.emitForegroundEvent = null);
    },

    async requestPermission() {
      system.promptCount += 1;
      system.authorizationStatus = enums.AuthorizationStatus.AUTHORIZED;
      return getNotificationSettings();
    },

    async setNotificationCategories(categories) {
      system.categories = categories.map((category) => loadValidator('IOSCategory')(category));
    },

    async displayNotification(input) {
      const notification = validateNotification(input);
      system.displayed.set(notification.id, notification);
      if (notification.android?.asForegroundService)
        system.serviceTask ??= system.createServiceTask(notification);
      return notification.id;
    },

    async createTriggerNotification(input, triggerInput) {
      const notification = validateNotification(input);
      const trigger = loadValidator('Trigger')(triggerInput);
      if (
        !system.triggers.has(notification.id) &&
        system.triggers.size >= TRIGGER_LIMITS[Platform.OS]
      )
        throw new Error(`id=${notification.id} exceeds the trigger limit`);
      const isExact = trigger.alarmManager?.type >= enums.AlarmType.SET_EXACT;
      const isDropped = isAndroid && isExact && !system.allowsExactAlarms;
      if (!isDropped) system.triggers.set(notification.id, { notification, trigger });
      return notification.id;
    },

    async cancelNotification(id) {
      system.triggers.delete(id);
      system.displayed.delete(id);
    },

    async cancelAllNotifications() {
      system.triggers.clear();
      system.displayed.clear();
    },

    async stopForegroundService() {
      system.serviceTask = null;
    },
  };

  return { __esModule: true, ...enums, default: notifee, system };
}
