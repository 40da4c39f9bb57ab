/** @file The collection of breathing studies. */

import { breathingStudySchema, type BreathingStudy } from '../../domain/breathing/breathingStudy';
import { getRecordShardKey, type Collection } from '../store/collection';

export const breathingStudyCollection: Collection<BreathingStudy> = {
  name: 'breathingStudies',
  schema: breathingStudySchema,
  requiresConsent: true,
  getShardKey: getRecordShardKey,
};
