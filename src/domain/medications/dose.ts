/** @file A dose, which is derived from a schedule, and the wearer's stored choices about it. */

import { z } from 'zod';

import type { ClockTime } from '../reminders/clockTime';
import type { LocalDate } from '../time/localDate';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';

export const AUTO_SKIP_DELAY_MS = 12 * MS_PER_HOUR;
export const SNOOZE_MIN = 10;
const CONFIRMATION_MS = 2 * MS_PER_MINUTE;

export const doseLogSchema = z.object({
  /** The id of the dose. */
  id: z.string(),
  medicationId: z.string(),
  scheduledAt: z.number(),
  /** `pending` is an undone choice. The record stays, because a deletion would be final. */
  status: z.enum(['pending', 'taken', 'skipped']),
  loggedAt: z.number().nullable(),
});

export const snoozeSchema = z.object({ doseId: z.string(), until: z.number() });

export type DoseLog = z.infer<typeof doseLogSchema>;
export type DoseChoice = DoseLog['status'];
export type Snooze = z.infer<typeof snoozeSchema>;
/** `superseded` means that a clock change moved the dose next to the following one. */
export type DoseStatus = DoseChoice | 'upcoming' | 'autoSkipped' | 'superseded';

export type Dose = Omit<DoseLog, 'status'> & {
  status: DoseStatus;
  name: string;
  /** The `dose` text of the schedule that applied. */
  amount: string;
  date: LocalDate;
  time: ClockTime;
  /** Whether it is open and unusually close to another dose of its medication. */
  hasDoubleDoseRisk: boolean;
};

/** The id holds the wall clock and no instant, so a change of time zone cannot duplicate a dose. */
export function createDoseId(date: LocalDate, time: ClockTime, medicationId: string): string {
  return `${date}T${time}_${medicationId}`;
}

export function getDoseDate(doseId: string): LocalDate {
  return doseId.slice(0, 'YYYY-MM-DD'.length);
}

export function getDoseStatus(choice: DoseChoice, scheduledAt: number, now: number): DoseStatus {
  if (choice !== 'pending') return choice;
  if (now < scheduledAt) return 'upcoming';
  return now < scheduledAt + AUTO_SKIP_DELAY_MS ? 'pending' : 'autoSkipped';
}

export function isDoseOpen({ status }: Dose): boolean {
  return status === 'upcoming' || status === 'pending';
}

/** Null unless the dose is taken. A later correction does not record the intake time. */
export function getIntakeTime({ status, scheduledAt, loggedAt }: Dose): number | null {
  const isTimely = loggedAt !== null && loggedAt < scheduledAt + AUTO_SKIP_DELAY_MS;
  return status === 'taken' && isTimely ? loggedAt : null;
}

/** A due dose stays current briefly after it is marked, so that a double tap cannot mark the next one. */
export function isDoseCurrent({ status, scheduledAt, loggedAt }: Dose, now: number): boolean {
  if (loggedAt === null) return status === 'pending';
  const wasPending = getDoseStatus('pending', scheduledAt, loggedAt) === 'pending';
  return wasPending && now - loggedAt < CONFIRMATION_MS;
}
