/** @file What the phone stores about the ring. Only `ringCollection` is uploaded. */

import { z } from 'zod';

import { batteryReadingSchema, type BatteryReading } from '../../domain/ring/batteryLog';
import {
  pairingSchema,
  ringRecordSchema,
  type Pairing,
  type RingRecord,
} from '../../domain/ring/ring';
import { ringGapSchema, type RingGap } from '../../domain/ring/ringGap';
import { syncCheckpointSchema, type SyncCheckpoint } from '../../domain/ring/syncCheckpoint';
import { getSingleShardKey, type Collection, type ValueDefinition } from '../store/collection';

export const ringCollection: Collection<RingRecord> = {
  name: 'ring',
  schema: ringRecordSchema,
  requiresConsent: false,
  getShardKey: getSingleShardKey,
};

export const ringGapCollection: Collection<RingGap> = {
  name: 'ringGaps',
  schema: ringGapSchema,
  requiresConsent: true,
  getShardKey: getSingleShardKey,
};

export const pairingValue: ValueDefinition<Pairing> = {
  name: 'ringPairing',
  schema: pairingSchema,
  requiresConsent: false,
};

/** It requires consent so that it is deleted together with the history that it describes. */
export const syncCheckpointValue: ValueDefinition<SyncCheckpoint> = {
  name: 'ringSyncCheckpoint',
  schema: syncCheckpointSchema,
  requiresConsent: true,
};

export const batteryLogValue: ValueDefinition<BatteryReading[]> = {
  name: 'ringBatteryLog',
  schema: z.array(batteryReadingSchema),
  requiresConsent: false,
};
