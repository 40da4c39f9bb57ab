/** @file A fake of @kingstinct/react-native-healthkit that enforces the limits of HealthKit. */

import type * as Library from '@kingstinct/react-native-healthkit';

const UNITS = {
  HKQuantityTypeIdentifierStepCount: 'count',
  HKQuantityTypeIdentifierDistanceWalkingRunning: 'm',
  HKQuantityTypeIdentifierActiveEnergyBurned: 'kcal',
  HKQuantityTypeIdentifierHeartRate: 'count/min',
  HKQuantityTypeIdentifierRestingHeartRate: 'count/min',
  HKQuantityTypeIdentifierOxygenSaturation: '%',
  HKQuantityTypeIdentifierHeight: 'cm',
  HKQuantityTypeIdentifierBodyMass: 'kg',
};

function createState() {
  return {
    isAvailable: true,
    isLocked: false,
    grantsRequests: true,
    /** By identifier. A type that was never requested is absent. */
    sharingGrants: {},
    readingGrants: {},
    /** The types that were used before they were requested, which can crash the app. */
    unrequestedUses: [],
    requests: [],
    samples: [],
  };
}

export const state = createState();

export function resetState() {
  Object.assign(state, createState());
}

function createError(code) {
  return new Error(`Error Domain=com.apple.healthkit Code=${code} "(null)"`);
}

function assertAccess(grants, identifier) {
  if (!(identifier in grants)) {
    state.unrequestedUses.push(identifier);
    throw createError(5);
  }
  if (state.isLocked) throw createError(6);
}

function assertSharing(identifier) {
  assertAccess(state.sharingGrants, identifier);
  if (!state.sharingGrants[identifier]) throw createError(4);
}

async function saveSample(sample) {
  assertSharing(sample.identifier);
  // HealthKit raises an Objective-C exception here, which the library does not catch.
  if (sample.endDate < sample.startDate) throw new Error('crash: endDate precedes startDate');
  const { HKMetadataKeySyncIdentifier: syncId, HKMetadataKeySyncVersion: version } =
    sample.metadata;
  const stored =
    syncId &&
    state.samples.find(({ metadata }) => metadata?.HKMetadataKeySyncIdentifier === syncId);
  if (stored && !(version > stored.metadata.HKMetadataKeySyncVersion)) return stored;
  state.samples = [...state.samples.filter((each) => each !== stored), sample];
  return sample;
}

async function querySamples(identifier, { filter: { date }, ascending, limit, unit }) {
  assertAccess(state.readingGrants, identifier);
  if (unit !== UNITS[identifier]) throw createError(3);
  const samples = state.samples
    .filter((sample) => sample.identifier === identifier && state.readingGrants[identifier])
    .filter(({ startDate, endDate }) => endDate >= date.startDate && startDate < date.endDate)
    .sort((a, b) => (ascending ? a.startDate - b.startDate : b.startDate - a.startDate));
  return limit > 0 ? samples.slice(0, limit) : samples;
}

const enums = {
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
};

export const functions = {
  isHealthDataAvailable: () => state.isAvailable,

  authorizationStatusFor(identifier) {
    const { notDetermined, sharingAuthorized, sharingDenied } = enums.AuthorizationStatus;
    if (!(identifier in state.sharingGrants)) return notDetermined;
    return state.sharingGrants[identifier] ? sharingAuthorized : sharingDenied;
  },

  async getRequestStatusForAuthorization({ toRead = [] }) {
    const { unnecessary, shouldRequest } = enums.AuthorizationRequestStatus;
    return toRead.every((identifier) => identifier in state.readingGrants)
      ? unnecessary
      : shouldRequest;
  },

  /** Each type is asked once. The result does not tell whether access was granted. */
  async requestAuthorization({ toShare = [], toRead = [] }) {
    state.requests.push([
      ...toShare.map((each) => `write ${each}`),
      ...toRead.map((each) => `read ${each}`),
    ]);
    for (const identifier of toShare) state.sharingGrants[identifier] ??= state.grantsRequests;
    for (const identifier of toRead) state.readingGrants[identifier] ??= state.grantsRequests;
    return true;
  },

  async saveQuantitySample(identifier, unit, quantity, startDate, endDate, metadata = {}) {
    if (unit !== UNITS[identifier] || (unit === '%' && quantity > 1)) throw createError(3);
    return saveSample({ identifier, quantity, startDate, endDate, metadata });
  },

  saveCategorySample: (identifier, value, startDate, endDate, metadata = {}) =>
    saveSample({ identifier, value, startDate, endDate, metadata }),

  async saveWorkoutSample(activityType, quantities, startDate, endDate, totals, metadata = {}) {
    for (const quantity of quantities)
      await saveSample({ ...quantity, identifier: quantity.quantityType, metadata });
    return saveSample({
      identifier: 'HKWorkoutTypeIdentifier',
      activityType,
      totals,
      startDate,
      endDate,
      metadata,
    });
  },

  async deleteObjects(identifier, { metadata: { withMetadataKey, value } }) {
    assertSharing(identifier);
    const matches = state.samples.filter(
      (sample) => sample.identifier === identifier && sample.metadata[withMetadataKey] === value,
    );
    if (matches.length === 0) throw createError(11);
    state.samples = state.samples.filter((sample) => !matches.includes(sample));
    return matches.length;
  },

  queryQuantitySamples: querySamples,
  queryCategorySamples: querySamples,
} satisfies Partial<typeof Library>;
