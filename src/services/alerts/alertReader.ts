/** @file Reads past heart rate alerts. */

import { dismissedAlertIdValue, heartRateAlertCollection } from '../../data/collections/alerts';
import type { LocalStore } from '../../data/store/localStore';
import type { HeartRateAlert } from '../../domain/alerts/heartRateAlert';

/** What the functions of this module read. */
export const ALERT_SOURCES = [heartRateAlertCollection, dismissedAlertIdValue];

export type AlertPage = { alerts: HeartRateAlert[]; hasMore: boolean };

/** Returns the latest `limit` alerts, newest first. */
export async function loadAlerts(store: LocalStore, limit: number): Promise<AlertPage> {
  const alerts = await store
    .getRepository(heartRateAlertCollection)
    .list({ order: 'descending', limit: limit + 1 });
  return { alerts: alerts.slice(0, limit), hasMore: alerts.length > limit };
}

/** The latest alert, unless the wearer has dismissed it. */
export async function loadUnreadAlert(store: LocalStore): Promise<HeartRateAlert | null> {
  const [latest] = (await loadAlerts(store, 1)).alerts;
  const dismissedId = await store.getValue(dismissedAlertIdValue).read();
  return latest && latest.id !== dismissedId ? latest : null;
}
