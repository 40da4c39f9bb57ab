/** @file An in-memory `HealthStore`, with the state that tests and the development panel control. */

import { greatest } from 'd3-array';

import type { BodyType, ExportType, HealthDataType } from '../../src/domain/healthStore/dataTypes';
import type {
  ExportRecord,
  Measurement,
  PeriodRecord,
} from '../../src/domain/healthStore/healthRecord';
import { getPeriodDates } from '../../src/domain/healthStore/periodDates';
import { containsInstant } from '../../src/domain/time/ranges';
import {
  HealthStoreError,
  type HealthStore,
  type HealthStoreAvailability,
} from '../../src/platform/HealthStore';

/** It can be serialized as JSON. */
export type FakeHealthStoreState = {
  availability: HealthStoreAvailability;
  /** The wearer's answer to a permission dialog. */
  grantsRequests: boolean;
  /** Data operations fail with the code `temporary`. */
  isBusy: boolean;
  grantedTypes: HealthDataType[];
  /** One element per permission request, oldest first. */
  requestedTypes: HealthDataType[];
  /** What this app wrote, by client id. */
  exportedRecords: Record<string, { record: ExportRecord; version: number }>;
  /** What other apps wrote. */
  bodyMeasurements: Record<BodyType, Measurement[]>;
  periodRecords: PeriodRecord[];
  settingsOpenCount: number;
};

export type FakeHealthStore = HealthStore & {
  state: FakeHealthStoreState;
  /** In time order. */
  listRecords: (type: ExportType) => ExportRecord[];
};

export function createFakeHealthStore(
  initialState: Partial<FakeHealthStoreState> = {},
): FakeHealthStore {
  const state: FakeHealthStoreState = {
    availability: 'available',
    grantsRequests: true,
    isBusy: false,
    grantedTypes: [],
    requestedTypes: [],
    exportedRecords: {},
    bodyMeasurements: { height: [], weight: [] },
    periodRecords: [],
    settingsOpenCount: 0,
    ...initialState,
  };

  const getAvailability = (): Promise<HealthStoreAvailability> =>
    Promise.resolve(state.availability);

  async function assertAvailable(): Promise<void> {
    const availability = await getAvailability();
    if (availability !== 'available')
      throw new HealthStoreError('unavailable', `availability=${availability}`);
  }

  async function assertAccess(type: HealthDataType): Promise<void> {
    await assertAvailable();
    if (!state.grantedTypes.includes(type))
      throw new HealthStoreError('permission', `type=${type} is not granted`);
    if (state.isBusy) throw new HealthStoreError('temporary', 'state.isBusy is true');
  }

  return {
    kind: 'healthConnect',
    state,
    getAvailability,

    listRecords: (type) =>
      Object.values(state.exportedRecords)
        .map(({ record }) => record)
        .filter((record) => record.type === type)
        .sort((a, b) => a.start - b.start),

    async hasPermission(type) {
      await assertAvailable();
      return state.grantedTypes.includes(type);
    },

    async requestPermission(type) {
      await assertAvailable();
      state.requestedTypes.push(type);
      if (state.grantsRequests) state.grantedTypes = [...new Set([...state.grantedTypes, type])];
      return state.grantedTypes.includes(type);
    },

    async writeRecords(records, version) {
      for (const record of records) {
        await assertAccess(record.type);
        if (record.end < record.start)
          throw new HealthStoreError('invalid-record', 'record.end precedes record.start');
        const storedVersion = state.exportedRecords[record.clientId]?.version ?? -Infinity;
        if (version > storedVersion) state.exportedRecords[record.clientId] = { record, version };
      }
    },

    async deleteRecord(type, { clientId }) {
      await assertAccess(type);
      delete state.exportedRecords[clientId];
    },

    async readBodyMeasurement(type, range) {
      await assertAccess(type);
      const measurements = state.bodyMeasurements[type].filter(({ ts }) =>
        containsInstant(range, ts),
      );
      return greatest(measurements, ({ ts }) => ts) ?? null;
    },

    async readPeriodRecords(range, timeZone) {
      await assertAccess('period');
      const dates = getPeriodDates(range, timeZone);
      return state.periodRecords.filter(({ from, to }) => to >= dates.from && from <= dates.to);
    },

    openSettings() {
      state.settingsOpenCount += 1;
      return Promise.resolve();
    },
  };
}
