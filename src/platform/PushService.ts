/** @file Local notifications. No push vendor or server is involved. */

import type { Unsubscribe } from '../types/subscription';

/** Android stores these ids with the user's choices for them, so they are permanent. */
export const NOTIFICATION_CHANNELS = [
  'dose',
  'heartRate',
  'move',
  'battery',
  'morningBrief',
  'sync',
] as const;

export const DOSE_ACTIONS = ['taken', 'skip', 'snooze'] as const;

export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];
export type DoseAction = (typeof DOSE_ACTIONS)[number];

/** `title` and `body` are plain text. */
export type LocalNotification = {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  fireAt: number;
  hasDoseActions: boolean;
};

/** A press on a notification. `action` is null for a press on its body. */
export type NotificationMessage = {
  notificationId: string;
  action: DoseAction | null;
  opensApp: boolean;
};

export type NotificationAccess = {
  /** Also false before the first request, which Android does not distinguish from a denial. */
  isAllowed: boolean;
  /** Without exact alarms, Android can deliver a trigger an hour late. */
  allowsExactAlarms: boolean;
  blockedChannels: NotificationChannel[];
};

export type NotificationLabels = {
  getChannelName: (channel: NotificationChannel) => string;
  getActionTitle: (action: DoseAction) => string;
  /** Replaces the body of a dose notification while iOS hides previews. */
  hiddenDoseBody: string;
};

export type NotificationSettingsPage = 'notifications' | 'exactAlarms';

export type PushService = {
  /** Shows the system's permission prompt if it is needed. No other function prompts. */
  register: () => Promise<void>;
  /** Supports one listener. A background launch lasts until its promise settles. */
  onMessage: (listener: (message: NotificationMessage) => Promise<void>) => Unsubscribe;
  /** Replaces a trigger with the same id. If `fireAt` has passed, it displays at once. */
  schedule: (notification: LocalNotification) => Promise<void>;
  /** Creates or renames the channels and actions. It must precede the first `schedule`. */
  setLabels: (labels: NotificationLabels) => Promise<void>;
  getAccess: () => Promise<NotificationAccess>;
  listPendingIds: () => Promise<string[]>;
  listDisplayedIds: () => Promise<string[]>;
  /** Removes the notification, whether it is pending or displayed. */
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  openSettings: (page: NotificationSettingsPage) => Promise<void>;
};
