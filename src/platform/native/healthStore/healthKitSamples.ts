/** @file Saves records as HealthKit samples, one sample per call. */

import {
  CategoryValueSleepAnalysis,
  saveCategorySample,
  saveQuantitySample,
  saveWorkoutSample,
  WorkoutActivityType,
  type ObjectTypeIdentifier,
} from '@kingstinct/react-native-healthkit';

import type { HealthDataType } from '../../../domain/healthStore/dataTypes';
import type { ExportRecord } from '../../../domain/healthStore/healthRecord';

export const TYPE_IDENTIFIERS = {
  steps: 'HKQuantityTypeIdentifierStepCount',
  distance: 'HKQuantityTypeIdentifierDistanceWalkingRunning',
  calories: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  hr: 'HKQuantityTypeIdentifierHeartRate',
  restingHr: 'HKQuantityTypeIdentifierRestingHeartRate',
  spo2: 'HKQuantityTypeIdentifierOxygenSaturation',
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  workouts: 'HKWorkoutTypeIdentifier',
  height: 'HKQuantityTypeIdentifierHeight',
  weight: 'HKQuantityTypeIdentifierBodyMass',
  period: 'HKCategoryTypeIdentifierMenstrualFlow',
} as const satisfies Record<HealthDataType, ObjectTypeIdentifier>;

/** The metadata key under which every sample of a record holds the record's `clientId`. */
export const CLIENT_ID_KEY = 'DawnringClientId';

const UNITS = {
  steps: 'count',
  distance: 'm',
  calories: 'kcal',
  restingHr: 'count/min',
  spo2: '%',
} as const;

const SLEEP_STAGES = {
  awake: CategoryValueSleepAnalysis.awake,
  light: CategoryValueSleepAnalysis.asleepCore,
  deep: CategoryValueSleepAnalysis.asleepDeep,
  rem: CategoryValueSleepAnalysis.asleepREM,
};

const ACTIVITY_TYPES = {
  run: WorkoutActivityType.running,
  walk: WorkoutActivityType.walking,
  cycle: WorkoutActivityType.cycling,
  strength: WorkoutActivityType.traditionalStrengthTraining,
  other: WorkoutActivityType.other,
};

export async function saveSamples(record: ExportRecord, version: number): Promise<void> {
  const { clientId } = record;
  const startDate = new Date(record.start);
  const endDate = new Date(record.end);

  // The library's types also offer `HKSyncIdentifier`, by which HealthKit does not deduplicate.
  const createMetadata = (syncIdentifier = clientId): Record<string, string | number> => ({
    HKMetadataKeySyncIdentifier: syncIdentifier,
    HKMetadataKeySyncVersion: version,
    [CLIENT_ID_KEY]: clientId,
  });

  switch (record.type) {
    case 'hr':
      for (const { ts, value } of record.readings) {
        const date = new Date(ts);
        const metadata = createMetadata(`${clientId}/${ts}`);
        await saveQuantitySample(TYPE_IDENTIFIERS.hr, 'count/min', value, date, date, metadata);
      }
      return;
    case 'sleep':
      for (const { stage, start, end } of record.stages) {
        await saveCategorySample(
          TYPE_IDENTIFIERS.sleep,
          SLEEP_STAGES[stage],
          new Date(start),
          new Date(end),
          createMetadata(`${clientId}/${start}`),
        );
      }
      return;
    case 'workouts': {
      // Attached quantities would inherit the workout's sync identifier, so only totals are passed.
      const totals = record.distanceM === null ? {} : { distance: record.distanceM };
      const activityType = ACTIVITY_TYPES[record.workoutType];
      await saveWorkoutSample(activityType, [], startDate, endDate, totals, createMetadata());
      return;
    }
    default:
      await saveQuantitySample(
        TYPE_IDENTIFIERS[record.type],
        UNITS[record.type],
        // HealthKit's percent unit is a fraction.
        record.type === 'spo2' ? record.value / 100 : record.value,
        startDate,
        endDate,
        createMetadata(),
      );
  }
}
