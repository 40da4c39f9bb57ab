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

export const consentDocumentSchema = consentSchema.extend({
  /** Set by the server while a withdrawal deletes data. The rules deny a new grant until then. */
  isDeletingData: z.boolean().default(false),
});

export type ConsentDocument = z.infer<typeof consentDocumentSchema>;

/** Naming the version keeps a delayed request from withdrawing a later grant. */
export const withdrawalRequestSchema = consentSchema.pick({ consentVersion: true }).partial();

export type WithdrawalRequest = z.infer<typeof withdrawalRequestSchema>;
