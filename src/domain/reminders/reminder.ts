/** @file The content of a notification, independent of language, and the format of its id. */

import type { HeartRateAlert } from '../alerts/heartRateAlert';
import type { Dose } from '../medications/dose';
import type { LocalDate } from '../time/localDate';

export type ReminderContent =
  | { kind: 'dose'; dose: Pick<Dose, 'name' | 'amount' | 'time' | 'hasDoubleDoseRisk'> }
  | { kind: 'heartRate'; alert: HeartRateAlert }
  | { kind: 'battery'; emptyDate: LocalDate }
  /** `summary` is null unless the night has synced. */
  | { kind: 'morningBrief'; summary: string | null }
  | { kind: 'batteryNight' | 'move' | 'openApp' | 'sync' };

export type ReminderKind = ReminderContent['kind'];

export type Reminder = { id: string; content: ReminderContent; fireAt: number };

/** A reminder that was not delivered at `fireAt` is delivered late, until `expiresAt`. */
export type PlannedReminder = Reminder & { expiresAt: number };

const ID_SEPARATOR = '/';

/** The same occasion always has the same id, which is what limits it to one delivery. */
export function createReminderId(kind: ReminderKind, ...keys: (string | number)[]): string {
  return [kind, ...keys].join(ID_SEPARATOR);
}

/** The key of a dose reminder is the dose's id. */
export function parseReminderId(id: string): { kind: string; key: string } {
  const [kind = '', key = ''] = id.split(ID_SEPARATOR);
  return { kind, key };
}
