/** @file `ForegroundService` on Notifee. */

import { Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';

import type { ForegroundService } from '../../ForegroundService';
import { ANDROID_APPEARANCE, convertTextToHtml } from './androidAppearance';

const CHANNEL_ID = 'connection';
const NOTIFICATION_ID = 'connection';

/** Returns null on iOS. It registers the service's task, so it must be called while the entry file loads. */
export function createNativeForegroundService(): ForegroundService | null {
  if (Platform.OS !== 'android') return null;
  let isStarted = false;
  let finishTask: (() => void) | undefined;

  // Android runs JavaScript timers in the background only while a headless task is unfinished.
  notifee.registerForegroundService(() =>
    isStarted ? new Promise((resolve) => (finishTask = resolve)) : Promise.resolve(),
  );

  return {
    async start({ channelName, title, body }) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.LOW,
        badge: false,
      });
      isStarted = true;
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title: convertTextToHtml(title),
        body: convertTextToHtml(body),
        android: {
          ...ANDROID_APPEARANCE,
          channelId: CHANNEL_ID,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
          ],
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
        },
      });
    },

    async stop() {
      // The service ends with its process, so only this instance can have started it.
      if (!isStarted) return;
      await notifee.stopForegroundService();
      isStarted = false;
      finishTask?.();
    },

    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
