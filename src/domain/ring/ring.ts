/** @file The schemas of a paired ring: this phone's pairing, and its record in the account. */

import { z } from 'zod';

import { clockPeriodSchema } from './ringClock';

/** The ring's buffer holds today and the six days before it. */
export const RING_RETENTION_DAYS = 7;

const connectionStateSchema = z.enum(['unpaired', 'connecting', 'connected', 'disconnected']);

const capabilitiesSchema = z.object({
  temperature: z.boolean(),
  spo2: z.boolean(),
  bulkSleep: z.boolean(),
  stress: z.boolean(),
  hrv: z.boolean(),
});

/** Never uploaded. It is the only source of a `bleId` to connect to. */
export const pairingSchema = z.object({
  id: z.string(),
  bleId: z.string(),
  name: z.string(),
  firmware: z.string(),
  capabilities: capabilitiesSchema,
  pairedAt: z.number(),
  /** Newest first. */
  clockPeriods: z.tuple([clockPeriodSchema], clockPeriodSchema),
  settingsVerifiedAt: z.number().nullable(),
  lastSyncAt: z.number().nullable(),
});

/** One record per pairing, so that two phones never write the same document. */
export const ringRecordSchema = z.object({
  id: z.string(),
  /** Valid only on the phone that paired. */
  bleId: z.string(),
  name: z.string(),
  firmware: z.string(),
  batteryPct: z.int().nullable(),
  /** Every log is imported up to this instant. */
  lastSyncAt: z.number().nullable(),
  state: connectionStateSchema,
  pairedAt: z.number(),
  historyStartAt: z.number(),
  /** The offset of the ring's wall clock. */
  utcOffsetMin: z.int(),
  /** The consent under which the history up to `lastSyncAt` was stored; null if it was not stored. */
  syncConsentVersion: z.int().nullable(),
});

export type RingConnectionState = z.infer<typeof connectionStateSchema>;
export type RingCapabilities = z.infer<typeof capabilitiesSchema>;
export type Pairing = z.infer<typeof pairingSchema>;
export type RingRecord = z.infer<typeof ringRecordSchema>;
export type PairedRing = Pick<Pairing, 'name' | 'firmware' | 'capabilities'>;

export function isR09({ name, firmware }: Pick<PairedRing, 'name' | 'firmware'>): boolean {
  return firmware.startsWith('RT09') || name.startsWith('R09_') || name === 'COLMI Ring 2';
}
