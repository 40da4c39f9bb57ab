/** @file The schema of the sync's progress: one cursor per log. */

import { z } from 'zod';

import { localDateSchema } from '../time/localDate';
import { RING_LOG_TYPES } from './ringLog';

const cursorSchema = z.object({
  /** Everything that the ring had logged by this instant is imported. */
  syncedUntil: z.number(),
  /** Later ring dates that an interrupted sync imported in full. */
  finishedDates: z.array(localDateSchema),
});

/** A checkpoint applies to one pairing under one consent. */
export const syncCheckpointSchema = z.object({
  pairingId: z.string(),
  /** Null without storage consent. */
  consentVersion: z.int().nullable(),
  /** Samples before this instant, and sleeps that ended by then, are discarded. */
  historyStartAt: z.number(),
  isImportChoicePending: z.boolean(),
  cursors: z.partialRecord(z.enum(RING_LOG_TYPES), cursorSchema),
});

export type SyncCursor = z.infer<typeof cursorSchema>;
export type SyncCheckpoint = z.infer<typeof syncCheckpointSchema>;
