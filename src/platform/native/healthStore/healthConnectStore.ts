/** @file `HealthStore` on Android's Health Connect. */

import { Linking } from 'react-native';
import { group } from 'd3-array';
import {
  deleteRecordsByTimeRange,
  deleteRecordsByUuids,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type Permission,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import {
  isExportType,
  type BodyType,
  type HealthDataType,
} from '../../../domain/healthStore/dataTypes';
import type { Measurement } from '../../../domain/healthStore/healthRecord';
import type { TimeRange } from '../../../domain/time/timeZone';
import { MS_PER_DAY } from '../../../domain/time/units';
import {
  HealthStoreError,
  type HealthStore,
  type HealthStoreAvailability,
  type HealthStoreErrorCode,
} from '../../HealthStore';
import {
  decodeFlowRecord,
  decodePeriodRecord,
  encodeRecord,
  formatInterval,
  RECORD_TYPES,
} from './healthConnectRecords';

const MAX_RECORDS_PER_INSERT = 1000;
/** What an app can read without the history permission. */
const DEFAULT_READ_LIMIT_MS = 30 * MS_PER_DAY;
const HISTORY_PERMISSION = { accessType: 'read', recordType: 'ReadHealthDataHistory' } as const;
const PROVIDER_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const ERROR_CODES: Record<string, HealthStoreErrorCode> = {
  PERMISSION_ERROR: 'permission',
  ARGUMENT_VALIDATION_ERROR: 'invalid-record',
  SDK_VERSION_ERROR: 'unavailable',
};

function getNativeErrorCode(error: unknown): string {
  return error instanceof Object && 'code' in error ? String(error.code) : 'UNKNOWN_ERROR';
}

async function getAvailability(): Promise<HealthStoreAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unavailable' : 'updateRequired';
}

/** The provider can be updated or removed while the app runs, so each operation checks it. */
async function runWithClient<Result>(operation: () => Promise<Result>): Promise<Result> {
  const availability = await getAvailability();
  if (availability !== 'available') {
    throw new HealthStoreError('unavailable', `Health Connect has availability=${availability}`);
  }
  try {
    await initialize();
    return await operation();
  } catch (cause) {
    const code = getNativeErrorCode(cause);
    const message = `Health Connect failed with code=${code}`;
    throw new HealthStoreError(ERROR_CODES[code] ?? 'temporary', message, { cause });
  }
}

function getPermission(type: HealthDataType): Permission {
  return { accessType: isExportType(type) ? 'write' : 'read', recordType: RECORD_TYPES[type] };
}

async function isGranted({ accessType, recordType }: Permission): Promise<boolean> {
  return (await getGrantedPermissions()).some(
    (granted) => granted.accessType === accessType && granted.recordType === recordType,
  );
}

/** The library never reports the history permission, so only a failed read shows its absence. */
async function readPermittedRange<Result>(
  range: TimeRange,
  readRange: (range: TimeRange) => Promise<Result>,
): Promise<Result> {
  try {
    return await runWithClient(() => readRange(range));
  } catch {
    const start = Math.max(range.start, range.end - DEFAULT_READ_LIMIT_MS);
    return runWithClient(() => readRange({ start, end: range.end }));
  }
}

async function readAllPages<Type extends RecordType>(
  recordType: Type,
  range: TimeRange,
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = { operator: 'between', ...formatInterval(range) } as const;
  let page = await readRecords(recordType, { timeRangeFilter });
  const records = [...page.records];
  while (page.pageToken) {
    page = await readRecords(recordType, { timeRangeFilter, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

async function readLatestMeasurement(
  type: BodyType,
  range: TimeRange,
): Promise<Measurement | null> {
  const options = {
    timeRangeFilter: { operator: 'between', ...formatInterval(range) },
    ascendingOrder: false,
    pageSize: 1,
  } as const;
  if (type === 'height') {
    const [record] = (await readRecords('Height', options)).records;
    return record ? { ts: Date.parse(record.time), value: record.height.inMeters * 100 } : null;
  }
  const [record] = (await readRecords('Weight', options)).records;
  return record ? { ts: Date.parse(record.time), value: record.weight.inKilograms } : null;
}

export const healthConnectStore: HealthStore = {
  kind: 'healthConnect',
  getAvailability,

  hasPermission: (type) => runWithClient(() => isGranted(getPermission(type))),

  requestPermission: (type) =>
    runWithClient(async () => {
      const permission = getPermission(type);
      await requestPermission(type === 'period' ? [permission, HISTORY_PERMISSION] : [permission]);
      return isGranted(permission);
    }),

  writeRecords: (records, version) =>
    runWithClient(async () => {
      for (const typeRecords of group(records, ({ type }) => type).values()) {
        for (let index = 0; index < typeRecords.length; index += MAX_RECORDS_PER_INSERT) {
          const chunk = typeRecords.slice(index, index + MAX_RECORDS_PER_INSERT);
          await insertRecords(chunk.map((record) => encodeRecord(record, version)));
        }
      }
    }),

  deleteRecord: (type, { clientId, start, end }) =>
    runWithClient(async () => {
      try {
        await deleteRecordsByUuids(RECORD_TYPES[type], [], [clientId]);
      } catch (error) {
        if (getNativeErrorCode(error) !== 'UNDERLYING_ERROR') throw error;
        // An unknown id can fail with the same code as a rate limit. Deletion by time succeeds
        // without a match, and affects only this app's records.
        const interval = formatInterval({ start, end: Math.max(end, start + 1) });
        await deleteRecordsByTimeRange(RECORD_TYPES[type], { operator: 'between', ...interval });
      }
    }),

  readBodyMeasurement: (type, range) =>
    readPermittedRange(range, (permittedRange) => readLatestMeasurement(type, permittedRange)),

  readPeriodRecords: (range, timeZone) =>
    readPermittedRange(range, async (permittedRange) => {
      const periods = await readAllPages('MenstruationPeriod', permittedRange);
      const flows = await readAllPages('MenstruationFlow', permittedRange);
      return [
        ...periods.map((record) => decodePeriodRecord(record, timeZone)),
        ...flows.map((record) => decodeFlowRecord(record, timeZone)),
      ];
    }),

  async openSettings() {
    if ((await getAvailability()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(PROVIDER_URL);
  },
};
