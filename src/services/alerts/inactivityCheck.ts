/** @file Sends a reminder to move when the wearer is awake, wears the ring and has been inactive. */

import { moveCooldownStartValue } from '../../data/collections/alerts';
import { createWorkoutRepository } from '../../data/repositories/workoutRepository';
import {
  BED_REST_LIMIT,
  INACTIVE_STEP_LIMIT,
  isProbablyAsleep,
  isWithinWorkHours,
  isWornThroughout,
} from '../../domain/alerts/moveReminder';
import type { ReminderSettings } from '../../domain/reminders/reminderSettings';
import { getTrailingRange } from '../../domain/time/localDate';
import { getLocalDate, type TimeRange } from '../../domain/time/timeZone';
import { MS_PER_MINUTE } from '../../domain/time/units';
import { readSleeps } from '../sleep/sleepReader';
import type { AlertContext } from './AlertContext';

const RECENT_SLEEP_DAY_COUNT = 7;

/** A low step count means inactivity only for a worn ring, outside sleep and workouts. */
async function isStepCountMeaningful(
  { platform, store, samples, ring, steps }: AlertContext,
  range: TimeRange,
): Promise<boolean> {
  if (ring.state.getState().battery?.isCharging) return false;
  const recentStepCount = steps.estimateStepsSince(range.end - BED_REST_LIMIT.durationMs);
  if (recentStepCount < BED_REST_LIMIT.stepCount) return false;
  const today = getLocalDate(range.end, platform.clock.getTimeZone());
  const [{ hr }, sleeps, workouts] = await Promise.all([
    samples.list(['hr'], { ...range, end: range.end + 1 }, 'ring'),
    readSleeps(store, getTrailingRange(today, RECENT_SLEEP_DAY_COUNT)),
    createWorkoutRepository(store, platform.clock).listOverlapping(range),
  ]);
  return (
    workouts.length === 0 && isWornThroughout(range, hr) && !isProbablyAsleep(range, hr, sleeps)
  );
}

export async function checkInactivity(
  context: AlertContext,
  settings: ReminderSettings,
): Promise<void> {
  const { platform, store, steps, reminders } = context;
  const now = platform.clock.getNow();
  if (!isWithinWorkHours(settings, now, platform.clock.getTimeZone())) return;

  const range = { start: now - settings.inactivityMin * MS_PER_MINUTE, end: now };
  const storedCooldownStart = store.getValue(moveCooldownStartValue);
  const cooldownStart = (await storedCooldownStart.read()) ?? -Infinity;
  if (cooldownStart > range.start && cooldownStart <= now) return;
  if (!(await isStepCountMeaningful(context, range))) return;
  if (!(await steps.hasFewerStepsSince(INACTIVE_STEP_LIMIT, range.start))) return;

  await storedCooldownStart.write(now);
  await reminders.notify({ kind: 'move' });
}
