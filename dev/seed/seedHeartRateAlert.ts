/** @file Stores one past heart rate alert, with the readings that caused it. */

import { heartRateAlertCollection } from '../../src/data/collections/alerts';
import { createHeartRateAlert, listEpisodes } from '../../src/domain/alerts/heartRateAlert';
import { DEFAULT_REMINDER_SETTINGS } from '../../src/domain/reminders/reminderSettings';
import type { Sample } from '../../src/domain/samples/sample';
import { addDays } from '../../src/domain/time/localDate';
import { getInstant, getLocalDate } from '../../src/domain/time/timeZone';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/time/units';
import type { SeedContext } from './SeedContext';

const ALERT_AGE_DAY_COUNT = 3;
const EPISODE_START_MINUTE = 15 * MINUTES_PER_HOUR;

export async function seedHeartRateAlert({
  services,
  range,
  timeZone,
}: SeedContext): Promise<void> {
  const date = addDays(getLocalDate(range.end, timeZone), -ALERT_AGE_DAY_COUNT);
  const start = getInstant(date, EPISODE_START_MINUTE, timeZone);
  if (start < range.start) return;

  const samples = [124, 130].map((value, index): Sample => ({
    type: 'hr',
    source: 'ring',
    ts: start + index * 5 * MS_PER_MINUTE,
    value,
  }));
  await services.history.importRingHistory({ samples, sleepRecords: [] });
  const alerts = listEpisodes(samples, DEFAULT_REMINDER_SETTINGS).map((episode) =>
    createHeartRateAlert(episode, timeZone),
  );
  await services.store.getRepository(heartRateAlertCollection).put(alerts);
}
