/** @file The breathing settings and checkpoints, which stay on this phone. */

import { z } from 'zod';

import {
  nightRecordingSchema,
  rateRecordingSchema,
  type NightRecording,
  type RateRecording,
} from '../../domain/breathing/nightRecording';
import { streamProbeSchema, type StreamProbe } from '../../domain/breathing/streamSupport';
import type { ValueDefinition } from '../store/collection';

export const breathingSettingsValue: ValueDefinition<{ isRateEnabled: boolean }> = {
  name: 'breathingSettings',
  schema: z.object({ isRateEnabled: z.boolean() }),
  requiresConsent: false,
};

export const streamProbeValue: ValueDefinition<StreamProbe> = {
  name: 'pulseStreamProbe',
  schema: streamProbeSchema,
  requiresConsent: false,
};

export const nightRecordingsValue: ValueDefinition<NightRecording[]> = {
  name: 'breathingNightRecordings',
  schema: z.array(nightRecordingSchema),
  requiresConsent: true,
};

export const rateRecordingsValue: ValueDefinition<RateRecording[]> = {
  name: 'breathingRateRecordings',
  schema: z.array(rateRecordingSchema),
  requiresConsent: true,
};
