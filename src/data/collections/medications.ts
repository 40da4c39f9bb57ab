/** @file What the phone stores about medications. None of it requires consent. */

import { z } from 'zod';

import {
  doseLogSchema,
  snoozeSchema,
  type DoseLog,
  type Snooze,
} from '../../domain/medications/dose';
import { medicationSchema, type Medication } from '../../domain/medications/medication';
import { timeZoneLogSchema, type TimeZoneLog } from '../../domain/medications/timeZoneLog';
import {
  getMonthShardKey,
  getSingleShardKey,
  type Collection,
  type ValueDefinition,
} from '../store/collection';

export const medicationCollection: Collection<Medication> = {
  name: 'medications',
  schema: medicationSchema,
  requiresConsent: false,
  getShardKey: getSingleShardKey,
};

export const doseLogCollection: Collection<DoseLog> = {
  name: 'doseLogs',
  schema: doseLogSchema,
  requiresConsent: false,
  getShardKey: getMonthShardKey,
};

/** Apart from the dose logs, so that a snooze never replaces a choice made on another phone. */
export const snoozesValue: ValueDefinition<Snooze[]> = {
  name: 'doseSnoozes',
  schema: z.array(snoozeSchema),
  requiresConsent: false,
};

export const timeZoneLogValue: ValueDefinition<TimeZoneLog> = {
  name: 'timeZoneLog',
  schema: timeZoneLogSchema,
  requiresConsent: false,
};

/** The ids of deleted medications whose dose logs are not all removed yet. */
export const deletedMedicationIdsValue: ValueDefinition<string[]> = {
  name: 'deletedMedicationIds',
  schema: z.array(z.string()),
  requiresConsent: false,
};
