/** @file Each `HealthStore` implementation, with one interface to the system behind it. */

import { createFakeHealthStore } from '../../../../../test/fakes/fakeHealthStore';
import { healthConnectStore } from '../healthConnectStore';
import { healthKitStore } from '../healthKitStore';
import * as healthConnect from './fakeHealthConnect';
import * as healthKit from './fakeHealthKit';

// The libraries' constants are real; only the functions that reach native code are replaced.
jest.mock('react-native', () => ({
  Linking: { openURL: jest.fn() },
  NativeModules: {},
  Platform: { OS: 'android', select: (options) => options.android ?? options.default },
}));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  ...jest.requireActual('./fakeHealthConnect').functions,
}));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit'),
  ...jest.requireActual('./fakeHealthKit').functions,
}));

export function createFakeDriver() {
  const store = createFakeHealthStore();
  const { state } = store;
  return {
    store,
    denyRequests: () => (state.grantsRequests = false),
    revokePermissions: () => (state.grantedTypes = []),
    removeProvider: () => (state.availability = 'unavailable'),
    startOutage: () => (state.isBusy = true),
    addWeight: (ts, value) => state.bodyMeasurements.weight.push({ ts, value }),
    addHeight: (ts, value) => state.bodyMeasurements.height.push({ ts, value }),
    addHeavyFlow: (date) => state.periodRecords.push({ from: date, to: date, flow: 'heavy' }),
    listStepCounts: () => store.listRecords('steps').map(({ value }) => value),
    listHeartRates: () =>
      store.listRecords('hr').flatMap(({ readings }) => readings.map(({ value }) => value)),
    listStageStarts: () =>
      store.listRecords('sleep').flatMap(({ stages }) => stages.map(({ start }) => start)),
    countWorkouts: () => store.listRecords('workouts').length,
  };
}

export function createHealthConnectDriver() {
  healthConnect.resetState();
  const { state } = healthConnect;
  const listRecords = (type) => state.records.filter(({ recordType }) => recordType === type);
  const addRecord = (recordType, time, fields) =>
    state.records.push({
      recordType,
      time: new Date(time).toISOString(),
      zoneOffset: null,
      ...fields,
    });
  return {
    store: healthConnectStore,
    state,
    addRecord,
    denyRequests: () => (state.grantsRequests = false),
    revokePermissions: () => (state.grantedPermissions = []),
    removeProvider: () => (state.sdkStatus = 1),
    startOutage: () => (state.isRateLimited = true),
    addWeight: (ts, inKilograms) => addRecord('Weight', ts, { weight: { inKilograms } }),
    addHeight: (ts, heightCm) => addRecord('Height', ts, { height: { inMeters: heightCm / 100 } }),
    addHeavyFlow: (date) => addRecord('MenstruationFlow', date, { flow: 3 }),
    listStepCounts: () => listRecords('Steps').map(({ count }) => count),
    listHeartRates: () =>
      listRecords('HeartRate').flatMap(({ samples }) =>
        samples.map((sample) => sample.beatsPerMinute),
      ),
    listStageStarts: () =>
      listRecords('SleepSession').flatMap(({ stages }) =>
        stages.map(({ startTime }) => Date.parse(startTime)),
      ),
    countWorkouts: () => listRecords('ExerciseSession').length,
  };
}

export function createHealthKitDriver() {
  healthKit.resetState();
  const { state } = healthKit;
  const listSamples = (type) => state.samples.filter(({ identifier }) => identifier === type);
  const listQuantities = (type) => listSamples(type).map(({ quantity }) => quantity);
  const addSample = (identifier, time, fields) =>
    state.samples.push({
      identifier,
      startDate: new Date(time),
      endDate: new Date(time),
      metadata: {},
      ...fields,
    });
  return {
    store: healthKitStore,
    state,
    addSample,
    denyRequests: () => (state.grantsRequests = false),
    revokePermissions() {
      for (const identifier of Object.keys(state.sharingGrants))
        state.sharingGrants[identifier] = false;
    },
    removeProvider: () => (state.isAvailable = false),
    startOutage: () => (state.isLocked = true),
    addWeight: (ts, quantity) => addSample('HKQuantityTypeIdentifierBodyMass', ts, { quantity }),
    addHeight: (ts, quantity) => addSample('HKQuantityTypeIdentifierHeight', ts, { quantity }),
    addHeavyFlow: (date) => addSample('HKCategoryTypeIdentifierMenstrualFlow', date, { value: 4 }),
    listStepCounts: () => listQuantities('HKQuantityTypeIdentifierStepCount'),
    listHeartRates: () => listQuantities('HKQuantityTypeIdentifierHeartRate'),
    listStageStarts: () =>
      listSamples('HKCategoryTypeIdentifierSleepAnalysis').map(({ startDate }) =>
        startDate.getTime(),
      ),
    countWorkouts: () => listSamples('HKWorkoutTypeIdentifier').length,
  };
}
