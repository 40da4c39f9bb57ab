/** @file The collection of the wearer's corrections to recorded sleeps. */

import { sleepCorrectionSchema, type SleepCorrection } from '../../domain/sleep/sleepCorrection';
import { getMonthShardKey, type Collection } from '../store/collection';

export const sleepCorrectionCollection: Collection<SleepCorrection> = {
  name: 'sleepCorrections',
  schema: sleepCorrectionSchema,
  requiresConsent: true,
  getShardKey: getMonthShardKey,
};
