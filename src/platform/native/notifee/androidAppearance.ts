/** @file The Android options that every notification shares. */

import type { NotificationAndroid } from '@notifee/react-native';

import { colors } from '../../../config/tokens';

export const ANDROID_APPEARANCE: NotificationAndroid = {
  // plugins/withNotifications.js creates this drawable.
  smallIcon: 'notification_icon',
  color: colors.accentDeep,
  pressAction: { id: 'default', launchActivity: 'default' },
};

/** Android parses a notification's title, body and action titles as HTML. */
export function convertTextToHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}
