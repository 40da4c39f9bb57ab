/** @file The queries of the reminder settings and heart rate alerts. */

import { reminderSettingsCollection } from '../../data/collections/reminders';
import { ALERT_SOURCES, loadAlerts, loadUnreadAlert } from '../alerts/alertReader';
import { loadReminderSettings } from '../reminders/reminderSettings';
import { defineQuery } from './storeQuery';

export const getReminderSettingsQuery = defineQuery(
  'reminderSettings',
  [reminderSettingsCollection],
  ({ store }) => loadReminderSettings(store),
);

export const getHeartRateAlertsQuery = defineQuery(
  'heartRateAlerts',
  ALERT_SOURCES,
  ({ store }, limit: number) => loadAlerts(store, limit),
);

export const getUnreadAlertQuery = defineQuery('unreadAlert', ALERT_SOURCES, ({ store }) =>
  loadUnreadAlert(store),
);
