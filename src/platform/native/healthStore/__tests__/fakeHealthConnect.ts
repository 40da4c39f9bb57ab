/** @file A fake of react-native-health-connect that enforces the limits of Health Connect. */

import type * as Library from 'react-native-health-connect';

const MAX_BATCH_SIZE = 1000;
const DEFAULT_PAGE_SIZE = 1000;
const HISTORY_PERMISSION = 'read ReadHealthDataHistory';

function createState() {
  return {
    sdkStatus: 3,
    isInitialized: false,
    grantsRequests: true,
    grantsHistory: true,
    isRateLimited: false,
    /** 30 days before the first grant. */
    earliestReadableTime: '2026-12-09T00:00:00.000Z',
    grantedPermissions: [],
    requests: [],
    records: [],
  };
}

export const state = createState();

export function resetState() {
  Object.assign(state, createState());
}

function createError(code) {
  return Object.assign(new Error(`code=${code}`), { code });
}

function formatPermission({ accessType, recordType }) {
  return `${accessType} ${recordType.replace('MenstruationPeriod', 'MenstruationFlow')}`;
}

function listGrantedPermissions() {
  return state.grantedPermissions
    .filter((permission) => permission !== HISTORY_PERMISSION)
    .map((permission) => permission.split(' '))
    .map(([accessType, recordType]) => ({ accessType, recordType }));
}

function assertInitialized() {
  if (!state.isInitialized) throw createError('CLIENT_NOT_INITIALIZED');
}

function assertAccess(accessType, recordType) {
  assertInitialized();
  const permission = formatPermission({ accessType, recordType });
  if (!state.grantedPermissions.includes(permission)) throw createError('PERMISSION_ERROR');
  if (state.isRateLimited) throw createError('UNDERLYING_ERROR');
}

function isValidRecord({ time, startTime, endTime, count = 1, samples = [], stages = [] }) {
  return (
    (time !== undefined || startTime < endTime) &&
    count >= 1 &&
    samples.every((sample) => sample.time >= startTime && sample.time <= endTime) &&
    stages.every((stage) => stage.startTime >= startTime && stage.endTime <= endTime)
  );
}

const getTime = (record) => record.time ?? record.startTime;

function listInRange(recordType, { startTime, endTime }) {
  if (startTime >= endTime) throw createError('ARGUMENT_VALIDATION_ERROR');
  return state.records
    .filter((record) => record.recordType === recordType)
    .filter((record) => getTime(record) >= startTime && getTime(record) < endTime)
    .sort((a, b) => getTime(a).localeCompare(getTime(b)));
}

function findByClientId(recordType, clientRecordId) {
  return state.records.find(
    (record) =>
      record.recordType === recordType && record.metadata?.clientRecordId === clientRecordId,
  );
}

function removeRecords(records) {
  state.records = state.records.filter((record) => !records.includes(record));
}

async function upsertRecords(records) {
  assertAccess('write', records[0].recordType);
  if (records.length > MAX_BATCH_SIZE) throw createError('UNDERLYING_ERROR');
  if (!records.every(isValidRecord)) throw createError('ARGUMENT_VALIDATION_ERROR');
  for (const record of records) {
    const { clientRecordId, clientRecordVersion = 0 } = record.metadata ?? {};
    const stored = clientRecordId && findByClientId(record.recordType, clientRecordId);
    if (stored && clientRecordVersion <= (stored.metadata.clientRecordVersion ?? 0)) continue;
    removeRecords([stored]);
    state.records.push(record);
  }
  return [];
}

export const functions = {
  getSdkStatus: async () => state.sdkStatus,

  async initialize() {
    if (state.sdkStatus !== 3) throw createError('SERVICE_UNAVAILABLE');
    state.isInitialized = true;
    return true;
  },

  async getGrantedPermissions() {
    assertInitialized();
    return listGrantedPermissions();
  },

  async requestPermission(permissions) {
    assertInitialized();
    const requested = permissions.map(formatPermission);
    state.requests.push(requested);
    const grantable = requested.filter(
      (each) => each !== HISTORY_PERMISSION || state.grantsHistory,
    );
    if (state.grantsRequests) state.grantedPermissions.push(...grantable);
    return listGrantedPermissions();
  },

  insertRecords(records) {
    const typeCount = new Set(records.map(({ recordType }) => recordType)).size;
    if (typeCount !== 1) throw new Error(`records must have one type, received ${typeCount}`);
    return upsertRecords(records);
  },

  async readRecords(
    recordType,
    { timeRangeFilter, ascendingOrder = true, pageSize = DEFAULT_PAGE_SIZE, pageToken = '0' },
  ) {
    assertAccess('read', recordType);
    if (timeRangeFilter.startTime < state.earliestReadableTime)
      assertAccess('read', 'ReadHealthDataHistory');
    const records = listInRange(recordType, timeRangeFilter);
    if (!ascendingOrder) records.reverse();
    const endIndex = Number(pageToken) + pageSize;
    return {
      records: records.slice(Number(pageToken), endIndex),
      pageToken: endIndex < records.length ? String(endIndex) : '',
    };
  },

  async deleteRecordsByUuids(recordType, _recordIds, clientRecordIds) {
    assertAccess('write', recordType);
    const records = clientRecordIds.map((id) => findByClientId(recordType, id));
    if (records.includes(undefined)) throw createError('UNDERLYING_ERROR');
    removeRecords(records);
  },

  async deleteRecordsByTimeRange(recordType, timeRangeFilter) {
    assertAccess('write', recordType);
    removeRecords(listInRange(recordType, timeRangeFilter));
  },

  openHealthConnectSettings: jest.fn(),
} satisfies Partial<typeof Library>;
