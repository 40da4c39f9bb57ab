/** @file The schema of the wearer's consent. */

import { z } from 'zod';

export const consentSchema = z.object({
  storeHealthData: z.boolean(),
  aiInsights: z.boolean(),
  /** Incremented by each withdrawal, which invalidates the writes queued before it. */
  consentVersion: z.int().nonnegative(),
});

export type Consent = z.infer<typeof consentSchema>;
export type ConsentChoice = Pick<Consent, 'storeHealthData' | 'aiInsights'>;
