/** @file Reads and edits the reminder settings. */

import { reminderSettingsCollection } from '../../data/collections/reminders';
import type { LocalStore } from '../../data/store/localStore';
import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderSettings,
} from '../../domain/reminders/reminderSettings';

const { id } = DEFAULT_REMINDER_SETTINGS;

export async function loadReminderSettings(store: LocalStore): Promise<ReminderSettings> {
  return (
    (await store.getRepository(reminderSettingsCollection).get(id)) ?? DEFAULT_REMINDER_SETTINGS
  );
}

export function updateReminderSettings(
  store: LocalStore,
  changes: Partial<Omit<ReminderSettings, 'id'>>,
): Promise<void> {
  return store
    .getRepository(reminderSettingsCollection)
    .update(id, (stored) => ({ ...(stored ?? DEFAULT_REMINDER_SETTINGS), ...changes }));
}
