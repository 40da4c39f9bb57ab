/** @file The reminders that depend on the ring: battery, morning brief and overdue sync. */

import type { DrainForecast } from '../battery/batteryForecast';
import { addDays, listDates, type LocalDate } from '../time/localDate';
import { getInstant, getLocalDate } from '../time/timeZone';
import { MINUTES_PER_HOUR, MS_PER_HOUR } from '../time/units';
import { parseClockTime, type ClockTime } from './clockTime';
import { createReminderId, type PlannedReminder } from './reminder';
import { deferToWakingHours, getNextMorning } from './wakingHours';

const BATTERY_REMINDER_MINUTE = 9 * MINUTES_PER_HOUR;
const EVENING_WARNING_MINUTE = 20 * MINUTES_PER_HOUR;
const EVENING_WARNING_VALIDITY_MS = 3 * MS_PER_HOUR;
/** Android delivers an inexact alarm up to this much later. */
const DEFAULT_VALIDITY_MS = MS_PER_HOUR;
const PLANNED_BRIEF_COUNT = 7;
const SYNC_OVERDUE_MS = 48 * MS_PER_HOUR;
/** A sleep that resumes within this interval is the same sleep. */
const SLEEP_RESUMPTION_MS = MS_PER_HOUR;

export type PlanTime = { now: number; timeZone: string };

export type SyncedNight = { date: LocalDate; end: number; syncedAt: number; summary: string };

export function planBatteryReminders(
  { emptyAt, chargedAt }: DrainForecast,
  { now, timeZone }: PlanTime,
): PlannedReminder[] {
  const emptyDate = getLocalDate(emptyAt, timeZone);
  const dayBeforeAt = getInstant(addDays(emptyDate, -1), BATTERY_REMINDER_MINUTE, timeZone);
  const eveningDate = addDays(getLocalDate(getNextMorning(emptyAt, timeZone), timeZone), -1);
  const eveningAt = getInstant(eveningDate, EVENING_WARNING_MINUTE, timeZone);
  return [
    {
      id: createReminderId('battery', chargedAt),
      content: { kind: 'battery', emptyDate },
      fireAt: deferToWakingHours(Math.max(dayBeforeAt, now), timeZone),
      expiresAt: Math.min(emptyAt, eveningAt),
    },
    {
      id: createReminderId('batteryNight', eveningDate),
      content: { kind: 'batteryNight' },
      fireAt: eveningAt,
      expiresAt: eveningAt + EVENING_WARNING_VALIDITY_MS,
    },
  ];
}

/** A sync during a short waking, hours before the brief, has seen only a part of the night. */
function isNightComplete({ end, syncedAt }: SyncedNight, briefAt: number): boolean {
  return syncedAt - end >= SLEEP_RESUMPTION_MS || briefAt - syncedAt <= SLEEP_RESUMPTION_MS;
}

export function planMorningBriefs(
  briefTime: ClockTime,
  night: SyncedNight | null,
  { now, timeZone }: PlanTime,
): PlannedReminder[] {
  const today = getLocalDate(now, timeZone);
  return listDates({ from: today, to: addDays(today, PLANNED_BRIEF_COUNT - 1) }).map((date) => {
    const fireAt = getInstant(date, parseClockTime(briefTime), timeZone);
    const summary = night?.date === date && isNightComplete(night, fireAt) ? night.summary : null;
    return {
      id: createReminderId('morningBrief', date),
      content: { kind: 'morningBrief', summary },
      fireAt,
      expiresAt: fireAt + DEFAULT_VALIDITY_MS,
    };
  });
}

export function planSyncReminder(lastSyncAt: number, timeZone: string): PlannedReminder {
  const fireAt = deferToWakingHours(lastSyncAt + SYNC_OVERDUE_MS, timeZone);
  return {
    id: createReminderId('sync', lastSyncAt),
    content: { kind: 'sync' },
    fireAt,
    expiresAt: fireAt + DEFAULT_VALIDITY_MS,
  };
}
