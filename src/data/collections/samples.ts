/** @file The collection of samples, with one record per UTC day. */

import { sampleDaySchema, type SampleDay } from '../../domain/samples/sample';
import { mergeSampleDays } from '../../domain/samples/sampleDay';
import { getRecordShardKey, type Collection } from '../store/collection';

export const sampleCollection: Collection<SampleDay> = {
  name: 'samples',
  schema: sampleDaySchema,
  requiresConsent: true,
  getShardKey: getRecordShardKey,
  merge: mergeSampleDays,
};
