/** @file Turns synced heart rates into alerts: with a notification if current, and listed if past. */

import {
  alertCooldownStartValue,
  alertScanCursorValue,
  heartRateAlertCollection,
} from '../../data/collections/alerts';
import { createWorkoutRepository } from '../../data/repositories/workoutRepository';
import {
  createHeartRateAlert,
  EPISODE_DURATION_MS,
  isInRestingHour,
  listEpisodes,
  RESTING_STEP_LIMIT,
  selectAlertEpisodes,
  type Episode,
} from '../../domain/alerts/heartRateAlert';
import type { ReminderSettings } from '../../domain/reminders/reminderSettings';
import { RING_RETENTION_DAYS } from '../../domain/ring/ring';
import { getUtcDate } from '../../domain/time/localDate';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../domain/time/units';
import type { AlertContext } from './AlertContext';

/** Covers the ring's measurement and the sync that follows it. */
const SYNC_LATENCY_MS = 2 * MS_PER_MINUTE;
/** An episode that started within this interval is current. */
const MAX_EPISODE_AGE_MS = EPISODE_DURATION_MS + SYNC_LATENCY_MS;

async function selectNewEpisodes(
  { platform, store }: AlertContext,
  episodes: readonly Episode[],
): Promise<Episode[]> {
  const [first] = episodes;
  if (!first) return [];
  const now = platform.clock.getNow();
  const [workouts, alerts, cooldownStart] = await Promise.all([
    createWorkoutRepository(store, platform.clock).listOverlapping({
      start: first.start,
      end: now,
    }),
    store
      .getRepository(heartRateAlertCollection)
      .list({ from: getUtcDate(first.start - MS_PER_DAY) }),
    store.getValue(alertCooldownStartValue).read(),
  ]);
  // A time in the future means that the phone's clock was set back, and starts no cooldown.
  const alertTimes = [...alerts.map(({ end }) => end), cooldownStart ?? Infinity].filter(
    (ts) => ts <= now,
  );
  return selectAlertEpisodes(episodes, { workouts, alertTimes });
}

export async function checkCurrentHeartRate(
  context: AlertContext,
  settings: ReminderSettings,
): Promise<void> {
  const { platform, store, samples, steps, reminders } = context;
  const now = platform.clock.getNow();
  const { hr } = await samples.list(
    ['hr'],
    { start: now - MAX_EPISODE_AGE_MS, end: now + 1 },
    'ring',
  );
  const [episode] = await selectNewEpisodes(context, listEpisodes(hr, settings).slice(-1));
  if (!episode) return;
  const restStart = Math.min(episode.start, now - EPISODE_DURATION_MS);
  if (!(await steps.hasFewerStepsSince(RESTING_STEP_LIMIT, restStart))) return;

  const alert = createHeartRateAlert(episode, platform.clock.getTimeZone());
  await store.getRepository(heartRateAlertCollection).put([alert]);
  await store.getValue(alertCooldownStartValue).write(now);
  await reminders.notify({ kind: 'heartRate', alert });
}

/** Requires that both the heart rate log and the steps log have just synced. */
export async function scanSyncedHeartRates(
  context: AlertContext,
  settings: ReminderSettings,
): Promise<void> {
  const { platform, store, samples } = context;
  const now = platform.clock.getNow();
  const timeZone = platform.clock.getTimeZone();
  const cursor = Math.min((await store.getValue(alertScanCursorValue).read()) ?? 0, now);
  const scanStart = Math.max(cursor - MAX_EPISODE_AGE_MS, now - RING_RETENTION_DAYS * MS_PER_DAY);
  const range = { start: scanStart - MS_PER_DAY, end: now + 1 };
  const { hr, steps } = await samples.list(['hr', 'steps'], range, 'ring');
  const historyStart = hr[0]?.ts ?? now;
  const restingEpisodes = listEpisodes(hr, settings)
    .filter(({ start }) => start >= scanStart && start + EPISODE_DURATION_MS <= now)
    .filter((episode) => isInRestingHour(episode, steps, { historyStart, timeZone }));
  const episodes = await selectNewEpisodes(context, restingEpisodes);
  await store
    .getRepository(heartRateAlertCollection)
    .put(episodes.map((episode) => createHeartRateAlert(episode, timeZone)));
}
