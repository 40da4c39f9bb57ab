/** @file Computes every pending notification, within the platforms' trigger limit. */

import { least, sort } from 'd3-array';

import type { BatteryForecast } from '../battery/batteryForecast';
import { AUTO_SKIP_DELAY_MS, isDoseOpen, type Dose, type Snooze } from '../medications/dose';
import { MS_PER_DAY, MS_PER_HOUR } from '../time/units';
import { createReminderId, type PlannedReminder } from './reminder';
import type { ReminderSettings } from './reminderSettings';
import {
  planBatteryReminders,
  planMorningBriefs,
  planSyncReminder,
  type PlanTime,
  type SyncedNight,
} from './ringReminders';

/** Android allows 50 pending triggers and iOS 64. */
const TRIGGER_BUDGET = 48;
/** Doses within this interval precede every other reminder. Later ones compete by time. */
const DOSE_PRIORITY_MS = 48 * MS_PER_HOUR;
const HORIZON_DAY_COUNT = 21;
/** One week past the horizon, so that even a weekly medication has a dose beyond the plan. */
export const DOSE_LOOKAHEAD_DAY_COUNT = HORIZON_DAY_COUNT + 7;

export type PlanInput = PlanTime & {
  settings: ReminderSettings;
  doses: readonly Dose[];
  snoozes: readonly Snooze[];
  /** Null without a paired ring. */
  ring: {
    forecast: BatteryForecast;
    storesHistory: boolean;
    lastSyncAt: number | null;
    lastNight: SyncedNight | null;
  } | null;
  /** The `fireAt` of each reminder that the system accepted and no longer lists as pending, by id. */
  consumedTriggers: ReadonlyMap<string, number>;
};

function planDoseReminder(dose: Dose, snoozes: readonly Snooze[]): PlannedReminder {
  const { id, scheduledAt } = dose;
  const snooze = snoozes.find(({ doseId }) => doseId === id);
  const fireAt = snooze?.until ?? scheduledAt;
  return {
    id: snooze ? createReminderId('dose', id, snooze.until) : createReminderId('dose', id),
    content: { kind: 'dose', dose },
    fireAt,
    expiresAt: scheduledAt + AUTO_SKIP_DELAY_MS,
  };
}

function planRingReminders(input: PlanInput): PlannedReminder[] {
  const { ring, settings, timeZone } = input;
  if (!ring) return [];
  const reminders: PlannedReminder[] = [];
  if (settings.batteryReminder && ring.forecast.status === 'draining')
    reminders.push(...planBatteryReminders(ring.forecast, input));
  if (settings.morningBrief && ring.storesHistory)
    reminders.push(...planMorningBriefs(settings.briefTime, ring.lastNight, input));
  if (ring.storesHistory && ring.lastSyncAt !== null)
    reminders.push(planSyncReminder(ring.lastSyncAt, timeZone));
  return reminders;
}

/**
 * A consumed trigger was delivered if its time has passed, and lost otherwise. The replanned time
 * counts too, because iOS fires by the wall clock, which is earlier after eastward travel.
 */
function isDelivered({ id, fireAt }: PlannedReminder, input: PlanInput): boolean {
  const triggerAt = input.consumedTriggers.get(id);
  return triggerAt !== undefined && Math.min(triggerAt, fireAt) <= input.now;
}

function isDoseReminder({ content }: PlannedReminder): boolean {
  return content.kind === 'dose';
}

/** The first dose that does not fit is replaced by a request to open the app, which plans again. */
function applyBudget(candidates: PlannedReminder[], now: number): PlannedReminder[] {
  const hasPriority = (reminder: PlannedReminder): boolean =>
    isDoseReminder(reminder) && reminder.fireAt <= now + DOSE_PRIORITY_MS;
  const selected = candidates
    .filter(({ fireAt }) => fireAt <= now + HORIZON_DAY_COUNT * MS_PER_DAY)
    .sort((a, b) => Number(hasPriority(b)) - Number(hasPriority(a)) || a.fireAt - b.fireAt)
    .slice(0, TRIGGER_BUDGET - 1);
  const firstOmittedDose = least(
    candidates.filter((reminder) => isDoseReminder(reminder) && !selected.includes(reminder)),
    ({ fireAt }) => fireAt,
  );
  if (!firstOmittedDose) return selected;
  const id = createReminderId('openApp', firstOmittedDose.fireAt);
  return [...selected, { ...firstOmittedDose, id, content: { kind: 'openApp' } }];
}

/** Returns the reminders in time order. Those with `fireAt <= now` are overdue and need no trigger. */
export function planReminders(input: PlanInput): PlannedReminder[] {
  const { now, doses, snoozes } = input;
  const candidates = [
    ...doses.filter(isDoseOpen).map((dose) => planDoseReminder(dose, snoozes)),
    ...planRingReminders(input),
  ].filter(
    (reminder) =>
      Math.max(now, reminder.fireAt) < reminder.expiresAt && !isDelivered(reminder, input),
  );
  const overdue = candidates.filter(({ fireAt }) => fireAt <= now);
  const future = candidates.filter(({ fireAt }) => fireAt > now);
  return sort([...overdue, ...applyBudget(future, now)], ({ fireAt }) => fireAt);
}
