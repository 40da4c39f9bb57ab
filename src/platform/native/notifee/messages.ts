/** @file Converts Notifee's foreground, background and launch events to notification messages. */

import { Platform } from 'react-native';
import notifee, { EventType, type Event } from '@notifee/react-native';

import type { Unsubscribe } from '../../../types/subscription';
import type { LogError } from '../../Platform';
import { DOSE_ACTIONS, type NotificationMessage } from '../../PushService';

function convertEvent({ type, detail }: Event): NotificationMessage | null {
  const notificationId = detail.notification?.id;
  if (notificationId === undefined) return null;
  if (type === EventType.PRESS) return { notificationId, action: null, opensApp: true };

  const action = DOSE_ACTIONS.find((id) => id === detail.pressAction?.id);
  if (type !== EventType.ACTION_PRESS || !action) return null;
  return { notificationId, action, opensApp: Platform.OS === 'ios' };
}

/** It must be called while the entry file loads, because a background launch mounts no component. */
export function subscribeToMessages(
  listener: (message: NotificationMessage) => Promise<void>,
  logError: LogError,
): Unsubscribe {
  let isSubscribed = true;

  async function handleEvent(event: Event): Promise<void> {
    const message = convertEvent(event);
    if (!message || !isSubscribed) return;
    await listener(message).catch((error) => logError('handle notification press', error));
  }

  async function handleLaunchPress(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (initial) await handleEvent({ type: EventType.PRESS, detail: initial });
  }

  notifee.onBackgroundEvent(handleEvent);
  const unsubscribe = notifee.onForegroundEvent((event) => void handleEvent(event));
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android')
    handleLaunchPress().catch((error) => logError('read initial notification', error));

  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}
