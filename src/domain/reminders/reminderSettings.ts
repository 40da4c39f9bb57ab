/** @file The account's reminder settings, and the form that edits their times and limits. */

import { z } from 'zod';

import { createTypedNumberSchema } from '../input/typedInput';
import { clockTimeSchema, weekdaysSchema } from './clockTime';

/** The two heart rate ranges do not overlap, so `hrLow` is always below `hrHigh`. */
export const REMINDER_LIMITS = {
  inactivityMin: { min: 20, max: 180, isInteger: true },
  hrHigh: { min: 80, max: 200, isInteger: true },
  hrLow: { min: 30, max: 70, isInteger: true },
};

export const reminderSettingsSchema = z.object({
  id: z.literal('current'),
  moveReminder: z.boolean(),
  workStart: clockTimeSchema,
  /** A time before `workStart` is on the next day. */
  workEnd: clockTimeSchema,
  workDays: weekdaysSchema,
  inactivityMin: z.int().positive(),
  hrAlerts: z.boolean(),
  hrHigh: z.int().positive(),
  hrLow: z.int().positive(),
  batteryReminder: z.boolean(),
  morningBrief: z.boolean(),
  briefTime: clockTimeSchema,
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
export type ReminderSwitch = 'moveReminder' | 'hrAlerts' | 'batteryReminder' | 'morningBrief';

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  id: 'current',
  moveReminder: false,
  workStart: '09:00',
  workEnd: '17:00',
  workDays: [1, 2, 3, 4, 5],
  inactivityMin: 50,
  hrAlerts: true,
  hrHigh: 120,
  hrLow: 40,
  batteryReminder: true,
  morningBrief: true,
  briefTime: '08:00',
};

export const reminderFormSchema = reminderSettingsSchema
  .pick({ workStart: true, workEnd: true, workDays: true, briefTime: true })
  .extend({
    inactivityMin: createTypedNumberSchema(REMINDER_LIMITS.inactivityMin),
    hrHigh: createTypedNumberSchema(REMINDER_LIMITS.hrHigh),
    hrLow: createTypedNumberSchema(REMINDER_LIMITS.hrLow),
  })
  .refine(({ workStart, workEnd }) => workStart !== workEnd, { path: ['workEnd'] });

export type ReminderFormValues = z.input<typeof reminderFormSchema>;
export type ReminderFields = z.output<typeof reminderFormSchema>;

export function formatReminderForm(fields: ReminderFields): ReminderFormValues {
  const { workStart, workEnd, workDays, briefTime, inactivityMin, hrHigh, hrLow } = fields;
  return {
    workStart,
    workEnd,
    workDays,
    briefTime,
    inactivityMin: String(inactivityMin),
    hrHigh: String(hrHigh),
    hrLow: String(hrLow),
  };
}
