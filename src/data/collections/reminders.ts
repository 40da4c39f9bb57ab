/** @file The account's reminder settings, and this phone's notification state. */

import { z } from 'zod';

import {
  reminderSettingsSchema,
  type ReminderSettings,
} from '../../domain/reminders/reminderSettings';
import { getSingleShardKey, type Collection, type ValueDefinition } from '../store/collection';

/** `declined` answers the offer on Today; `requested` means that the system prompt was shown. */
const notificationChoiceSchema = z.enum(['declined', 'requested']);

export type NotificationChoice = z.infer<typeof notificationChoiceSchema>;

export const reminderSettingsCollection: Collection<ReminderSettings> = {
  name: 'reminderSettings',
  schema: reminderSettingsSchema,
  requiresConsent: false,
  getShardKey: getSingleShardKey,
};

export const notificationChoiceValue: ValueDefinition<NotificationChoice> = {
  name: 'notificationChoice',
  schema: notificationChoiceSchema,
  requiresConsent: false,
};

/** The `fireAt` of each notification that the system accepted, by id. */
export const triggerLogValue: ValueDefinition<Record<string, number>> = {
  name: 'triggerLog',
  schema: z.record(z.string(), z.number()),
  requiresConsent: false,
};

export const keepRingConnectedValue: ValueDefinition<boolean> = {
  name: 'keepRingConnected',
  schema: z.boolean(),
  requiresConsent: false,
};
