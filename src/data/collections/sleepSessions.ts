/** @file The collection of sleeps. */

import { sleepSessionSchema, type SleepSession } from '../../domain/sleep/sleepSession';
import { getMonthShardKey, type Collection } from '../store/collection';

export const sleepSessionCollection: Collection<SleepSession> = {
  name: 'sleepSessions',
  schema: sleepSessionSchema,
  requiresConsent: true,
  getShardKey: getMonthShardKey,
};
