/** @file The schema of the wearer's optional body data, units and daily goals. */

import { z } from 'zod';

export const profileSchema = z.object({
  id: z.literal('current'),
  birthYear: z.int().nullable(),
  sex: z.enum(['female', 'male', 'other']).nullable(),
  heightCm: z.number().nullable(),
  weightKg: z.number().nullable(),
  /** Null follows the phone's region. */
  unitSystem: z.enum(['metric', 'imperial']).nullable(),
  goals: z.object({
    steps: z.int(),
    distanceM: z.number(),
    activeKcal: z.int(),
    sleepMin: z.int(),
  }),
});

export type Profile = z.infer<typeof profileSchema>;
export type UnitSystem = NonNullable<Profile['unitSystem']>;

export const DEFAULT_PROFILE: Profile = {
  id: 'current',
  birthYear: null,
  sex: null,
  heightCm: null,
  weightKg: null,
  unitSystem: null,
  goals: { steps: 8000, distanceM: 6000, activeKcal: 400, sleepMin: 480 },
};
