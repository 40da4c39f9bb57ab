/** @file A medication with the history of its schedule, and the form that edits it. */

import { sort } from 'd3-array';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { normalizeWhiteSpace, VISIBLE_CHARACTER_PATTERN } from '../input/typedInput';
import {
  ALL_WEEKDAYS,
  clockTimeSchema,
  formatClockTime,
  weekdaysSchema,
  type ClockTime,
} from '../reminders/clockTime';
import { MINUTES_PER_HOUR } from '../time/units';

export const MEDICATION_LIMITS = { nameLength: 80, doseLength: 60, timeCount: 12 };
/** Keeps the record below Firestore's document size limit. */
const MAX_PREVIOUS_SCHEDULE_COUNT = 2000;

const timesSchema = z.array(clockTimeSchema).min(1).max(MEDICATION_LIMITS.timeCount);

const scheduleSchema = z.object({
  /** Free text, such as "25 mg". It may be empty. */
  dose: z.string().max(MEDICATION_LIMITS.doseLength),
  /** In ascending order. */
  times: timesSchema,
  days: weekdaysSchema,
  active: z.boolean(),
  /** The schedule applies to the doses after this instant, until the next schedule's. */
  effectiveFrom: z.number(),
  utcOffsetMin: z.int(),
});

export const medicationSchema = scheduleSchema.extend({
  id: z.string(),
  name: z.string().min(1).max(MEDICATION_LIMITS.nameLength),
  /** Oldest first. */
  previousSchedules: z.array(scheduleSchema),
});

export type Schedule = z.infer<typeof scheduleSchema>;
export type Medication = z.infer<typeof medicationSchema>;
export type EditTime = Pick<Schedule, 'effectiveFrom' | 'utcOffsetMin'>;

// NFKC normalization is not applied, because it would turn the dose "1½" into "11⁄2".
const typedTextSchema = z.string().transform(normalizeWhiteSpace);

export const medicationFormSchema = z.object({
  name: typedTextSchema
    .pipe(medicationSchema.shape.name)
    .pipe(z.string().regex(VISIBLE_CHARACTER_PATTERN)),
  dose: typedTextSchema.pipe(scheduleSchema.shape.dose),
  times: timesSchema
    .refine((times) => new Set(times).size === times.length)
    .transform((times) => sort(times)),
  days: weekdaysSchema,
});

export type MedicationFields = z.infer<typeof medicationFormSchema>;
export type MedicationChanges = Partial<MedicationFields & Pick<Schedule, 'active'>>;

export const NEW_MEDICATION_FIELDS: MedicationFields = {
  name: '',
  dose: '',
  times: ['08:00'],
  days: ALL_WEEKDAYS,
};

/** The initial value of an added time: a common hour that `times` does not hold yet. */
export function suggestNextTime(times: readonly ClockTime[]): ClockTime {
  const candidates = [8, 20, 14, 22, 12, 18, 10, 16, 6, 0, 2].map((hour) =>
    formatClockTime(hour * MINUTES_PER_HOUR),
  );
  return candidates.find((time) => !times.includes(time)) ?? '04:00';
}

function getCurrentSchedule({ id, name, previousSchedules, ...schedule }: Medication): Schedule {
  return schedule;
}

/** Oldest first. */
export function listSchedules(medication: Medication): Schedule[] {
  return [...medication.previousSchedules, getCurrentSchedule(medication)];
}

export function getCreationTime(medication: Medication): number {
  return (medication.previousSchedules[0] ?? medication).effectiveFrom;
}

export function createMedication(id: string, fields: MedicationFields, time: EditTime): Medication {
  return { id, ...fields, ...time, active: true, previousSchedules: [] };
}

/** A change to anything but the name starts a new schedule, so that past doses stay as they were. */
export function editMedication(
  medication: Medication,
  changes: MedicationChanges,
  { effectiveFrom, utcOffsetMin }: EditTime,
): Medication {
  const edited = { ...medication, ...changes };
  if (isEqual(getCurrentSchedule(edited), getCurrentSchedule(medication))) return edited;
  return {
    ...edited,
    // Keeps the schedules ordered after the phone's clock was set back.
    effectiveFrom: Math.max(effectiveFrom, medication.effectiveFrom + 1),
    utcOffsetMin,
    previousSchedules: listSchedules(medication).slice(-MAX_PREVIOUS_SCHEDULE_COUNT),
  };
}

/** The later edit wins, and the history keeps the schedules that either phone followed before it. */
export function mergeMedicationEdits(earlier: Medication, later: Medication): Medication {
  const schedulesByStart = new Map(
    [...listSchedules(earlier), ...later.previousSchedules]
      .filter(({ effectiveFrom }) => effectiveFrom < later.effectiveFrom)
      .map((schedule) => [schedule.effectiveFrom, schedule]),
  );
  const schedules = sort(schedulesByStart.values(), ({ effectiveFrom }) => effectiveFrom);
  return { ...later, previousSchedules: schedules.slice(-MAX_PREVIOUS_SCHEDULE_COUNT) };
}
