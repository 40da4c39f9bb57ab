/** @file The schema of what the wearer logged on one date. */

import { z } from 'zod';

import { HEALTH_STORE_KINDS } from '../healthStore/dataTypes';
import { localDateSchema } from '../time/localDate';

export const SELECTABLE_FLOWS = ['none', 'light', 'medium', 'heavy'] as const;

export const SYMPTOMS = [
  'cramps',
  'headache',
  'bloating',
  'tenderBreasts',
  'backPain',
  'fatigue',
  'moodChanges',
  'nausea',
  'acne',
  'spotting',
] as const;

export const cycleEntrySchema = z.object({
  /** The local date. */
  id: localDateSchema,
  /** `unspecified` is an imported period day whose record has no flow. */
  flow: z.enum([...SELECTABLE_FLOWS, 'unspecified']),
  symptoms: z.array(z.string()),
  importedFrom: z.enum(HEALTH_STORE_KINDS).nullable(),
});

export type CycleEntry = z.infer<typeof cycleEntrySchema>;
export type Flow = CycleEntry['flow'];
