/** @file The registry of the collections that the account holds. Nothing else is ever uploaded. */

import { breathingStudyCollection } from '../collections/breathingStudies';
import { dailySummaryCollection } from '../collections/dailySummaries';
import { profileCollection } from '../collections/profile';
import { sleepCorrectionCollection } from '../collections/sleepCorrections';
import { sleepSessionCollection } from '../collections/sleepSessions';
import { spotCheckCollection } from '../collections/spotChecks';
import { workoutCollection, workoutTrackCollection } from '../collections/workouts';
import type { UploadedCollection } from './uploadedCollection';
import { uploadedRing, uploadedSamples } from './uploadPolicies';

export const UPLOADED_COLLECTIONS: readonly UploadedCollection[] = [
  { collection: profileCollection, writer: 'user', initialRecordCount: 1 },
  { collection: dailySummaryCollection, writer: 'sync', initialRecordCount: 21 },
  { collection: sleepCorrectionCollection, writer: 'user', initialRecordCount: 5 },
  { collection: sleepSessionCollection, writer: 'sync', initialRecordCount: 10 },
  uploadedSamples,
  uploadedRing,
  { collection: spotCheckCollection, writer: 'user' },
  { collection: workoutTrackCollection, writer: 'user' },
  { collection: workoutCollection, writer: 'user' },
  { collection: breathingStudyCollection, writer: 'user' },
];

export function findUploadedCollection(name: string): UploadedCollection | undefined {
  return UPLOADED_COLLECTIONS.find(({ collection }) => collection.name === name);
}
