/** @file `HealthStore` on Apple's HealthKit. */

import { Linking } from 'react-native';
import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  CategoryValueMenstrualFlow,
  deleteObjects,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  requestAuthorization,
  type FilterForSamples,
} from '@kingstinct/react-native-healthkit';

import {
  isExportType,
  type ExportType,
  type HealthDataType,
} from '../../../domain/healthStore/dataTypes';
import type { ExportRecord, PeriodRecord } from '../../../domain/healthStore/healthRecord';
import { getPeriodDates } from '../../../domain/healthStore/periodDates';
import type { TimeRange } from '../../../domain/time/timeZone';
import { HealthStoreError, type HealthStore, type HealthStoreErrorCode } from '../../HealthStore';
import { CLIENT_ID_KEY, saveSamples, TYPE_IDENTIFIERS } from './healthKitSamples';

const HEALTH_APP_URL = 'x-apple-health://';
const NO_QUERY_LIMIT = 0;
const BODY_UNITS = { height: 'cm', weight: 'kg' } as const;

/** The values of `HKError.Code`. */
const NATIVE_ERRORS = {
  healthDataUnavailable: 1,
  healthDataRestricted: 2,
  invalidArgument: 3,
  authorizationDenied: 4,
  authorizationNotDetermined: 5,
  noData: 11,
};

const ERROR_CODES: Record<number, HealthStoreErrorCode> = {
  [NATIVE_ERRORS.healthDataUnavailable]: 'unavailable',
  [NATIVE_ERRORS.healthDataRestricted]: 'unavailable',
  [NATIVE_ERRORS.invalidArgument]: 'invalid-record',
  [NATIVE_ERRORS.authorizationDenied]: 'permission',
  [NATIVE_ERRORS.authorizationNotDetermined]: 'permission',
};

const FLOWS: Record<number, PeriodRecord['flow']> = {
  [CategoryValueMenstrualFlow.light]: 'light',
  [CategoryValueMenstrualFlow.medium]: 'medium',
  [CategoryValueMenstrualFlow.heavy]: 'heavy',
  [CategoryValueMenstrualFlow.none]: 'none',
};

/** An `NSError` reaches JavaScript only as its description. Returns NaN for any other error. */
function parseNativeErrorCode(error: unknown): number {
  return Number(/com\.apple\.healthkit Code=(\d+)/.exec(String(error))?.[1]);
}

async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  if (!isHealthDataAvailable()) {
    throw new HealthStoreError('unavailable', 'isHealthDataAvailable returned false');
  }
  try {
    return await operation();
  } catch (cause) {
    const code = parseNativeErrorCode(cause);
    const message = `HealthKit failed with code=${code}`;
    throw new HealthStoreError(ERROR_CODES[code] ?? 'temporary', message, { cause });
  }
}

function hasPermission(type: HealthDataType): Promise<boolean> {
  const identifier = TYPE_IDENTIFIERS[type];
  return runOperation(async () => {
    if (isExportType(type)) {
      return authorizationStatusFor(identifier) === AuthorizationStatus.sharingAuthorized;
    }
    const requestStatus = await getRequestStatusForAuthorization({ toRead: [identifier] });
    return requestStatus === AuthorizationRequestStatus.unnecessary;
  });
}

/** Using a type before its authorization was requested can crash the app. */
async function runWithPermission<Result>(
  type: HealthDataType,
  operation: () => Promise<Result>,
): Promise<Result> {
  if (await hasPermission(type)) return runOperation(operation);
  throw new HealthStoreError('permission', `type=${type} is not authorized`);
}

/** HealthKit raises an exception for an inverted range, and the library does not catch it. */
function assertValidRanges(record: ExportRecord): void {
  const ranges: TimeRange[] = record.type === 'sleep' ? record.stages : [record];
  if (ranges.every(({ start, end }) => start <= end)) return;
  throw new HealthStoreError('invalid-record', `end precedes start in type=${record.type}`);
}

async function deleteSamples(type: ExportType, clientId: string): Promise<void> {
  try {
    const metadata = { withMetadataKey: CLIENT_ID_KEY, value: clientId };
    await deleteObjects(TYPE_IDENTIFIERS[type], { metadata });
  } catch (error) {
    if (parseNativeErrorCode(error) !== NATIVE_ERRORS.noData) throw error;
  }
}

function createDateFilter({ start, end }: TimeRange): FilterForSamples {
  return { date: { startDate: new Date(start), endDate: new Date(end) } };
}

export const healthKitStore: HealthStore = {
  kind: 'appleHealth',
  getAvailability: () => Promise.resolve(isHealthDataAvailable() ? 'available' : 'unavailable'),
  hasPermission,

  async requestPermission(type) {
    const request = isExportType(type)
      ? { toShare: [TYPE_IDENTIFIERS[type]] }
      : { toRead: [TYPE_IDENTIFIERS[type]] };
    await runOperation(() => requestAuthorization(request));
    return hasPermission(type);
  },

  async writeRecords(records, version) {
    for (const record of records) {
      assertValidRanges(record);
      await runWithPermission(record.type, async () => {
        // A revised sleep can lack stages that were saved before. An hour only gains heart rates.
        if (record.type === 'sleep') await deleteSamples(record.type, record.clientId);
        await saveSamples(record, version);
      });
    }
  },

  deleteRecord: (type, { clientId }) =>
    runWithPermission(type, () => deleteSamples(type, clientId)),

  readBodyMeasurement: (type, range) =>
    runWithPermission(type, async () => {
      const [sample] = await queryQuantitySamples(TYPE_IDENTIFIERS[type], {
        filter: createDateFilter(range),
        unit: BODY_UNITS[type],
        ascending: false,
        limit: 1,
      });
      return sample ? { ts: sample.startDate.getTime(), value: sample.quantity } : null;
    }),

  readPeriodRecords: (range, timeZone) =>
    runWithPermission('period', async () => {
      const samples = await queryCategorySamples(TYPE_IDENTIFIERS.period, {
        filter: createDateFilter(range),
        ascending: true,
        limit: NO_QUERY_LIMIT,
      });
      return samples.map(({ startDate, endDate, value, metadata }) => {
        const sampleRange = { start: startDate.getTime(), end: endDate.getTime() };
        const dates = getPeriodDates(sampleRange, metadata.HKTimeZone ?? timeZone);
        return { ...dates, flow: FLOWS[value] ?? 'unspecified' };
      });
    }),

  async openSettings() {
    await Linking.openURL(HEALTH_APP_URL);
  },
};
