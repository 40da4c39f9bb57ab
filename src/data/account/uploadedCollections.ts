/** @file The registry of the collections that the account holds. Nothing else is ever uploaded. */

import { mergeMedicationEdits } from '../../domain/medications/medication';
import { heartRateAlertCollection } from '../collections/alerts';
import { breathingStudyCollection } from '../collections/breathingStudies';
import { dailySummaryCollection } from '../collections/dailySummaries';
import { syncSettingsCollection } from '../collections/healthStore';
import { insightCollection, insightReportCollection } from '../collections/insights';
import { doseLogCollection, medicationCollection } from '../collections/medications';
import { profileCollection } from '../collections/profile';
import { reminderSettingsCollection } from '../collections/reminders';
import { sleepCorrectionCollection } from '../collections/sleepCorrections';
import { sleepSessionCollection } from '../collections/sleepSessions';
import { spotCheckCollection } from '../collections/spotChecks';
import { customTagCollection, nightTagsCollection } from '../collections/tags';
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
  { collection: insightCollection, writer: 'server' },
  { collection: insightReportCollection, writer: 'user' },
  // The logs precede the medications, so that a new phone does not show a taken dose as due.
  { collection: doseLogCollection, writer: 'user', initialRecordCount: 30 },
  {
    collection: medicationCollection,
    writer: 'user',
    initialRecordCount: 30,
    mergeEdits: mergeMedicationEdits,
  },
  { collection: reminderSettingsCollection, writer: 'user', initialRecordCount: 1 },
  { collection: heartRateAlertCollection, writer: 'sync' },
  { collection: customTagCollection, writer: 'user' },
  { collection: nightTagsCollection, writer: 'user' },
  { collection: syncSettingsCollection, writer: 'user' },
];

export function findUploadedCollection(name: string): UploadedCollection | undefined {
  return UPLOADED_COLLECTIONS.find(({ collection }) => collection.name === name);
}
