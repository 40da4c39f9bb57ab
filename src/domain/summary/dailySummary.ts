/** @file The schema of one local day's totals and vitals. A value that was not measured is null. */

import { z } from 'zod';

import { localDateSchema } from '../time/localDate';

export const dailySummarySchema = z.object({
  /** The local date. */
  id: localDateSchema,
  /** The offset at which the day starts. It never changes once stored. */
  utcOffsetMin: z.int(),
  steps: z.int().nullable(),
  distanceM: z.number().nullable(),
  activeKcal: z.number().nullable(),
  /** Mean over the day. */
  stress: z.int().nullable(),
  // The remaining values describe the main sleep that ended on this date.
  sleepScore: z.int().nullable(),
  asleepMin: z.number().nullable(),
  restingHr: z.number().nullable(),
  hrvAvg: z.number().nullable(),
  respAvg: z.number().nullable(),
  tempC: z.number().nullable(),
  tempDevC: z.number().nullable(),
});

export type DailySummary = z.infer<typeof dailySummarySchema>;
