/** @file The queries of the breathing screens. */

import { breathingStudyCollection } from '../../data/collections/breathingStudies';
import type { PairedRing } from '../../domain/ring/ring';
import type { TimeRange } from '../../domain/time/timeZone';
import {
  BREATHING_SOURCES,
  loadBreathingOverview,
  loadMissingRateCause,
} from '../breathing/breathingOverview';
import { listStudies } from '../breathing/breathingReader';
import { defineQuery } from './storeQuery';

export const getMissingBreathingRateCauseQuery = defineQuery(
  'missingBreathingRateCause',
  BREATHING_SOURCES,
  ({ store }, ring: PairedRing | null, sleep: TimeRange) =>
    loadMissingRateCause(store, ring, sleep),
);

export const getBreathingStudiesQuery = defineQuery(
  'breathingStudies',
  [breathingStudyCollection],
  ({ store }, limit: number) => listStudies(store, limit),
);

export const getBreathingStudyQuery = defineQuery(
  'breathingStudy',
  [breathingStudyCollection],
  ({ store }, studyId: string) => store.getRepository(breathingStudyCollection).get(studyId),
);

export const getBreathingOverviewQuery = defineQuery(
  'breathingOverview',
  BREATHING_SOURCES,
  ({ store, platform }, ring: PairedRing | null) =>
    loadBreathingOverview(store, platform.clock, ring),
);
