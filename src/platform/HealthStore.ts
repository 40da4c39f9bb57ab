/** @file The phone's health store: Apple Health or Health Connect. */

import type {
  BodyType,
  ExportType,
  HealthDataType,
  HealthStoreKind,
} from '../domain/healthStore/dataTypes';
import type {
  ExportRecord,
  Measurement,
  PeriodRecord,
  RecordReference,
} from '../domain/healthStore/healthRecord';
import type { TimeRange } from '../domain/time/timeZone';

export type HealthStoreAvailability = 'available' | 'updateRequired' | 'unavailable';

/** `temporary` includes a rate limit and a locked phone. */
export type HealthStoreErrorCode = 'permission' | 'invalid-record' | 'unavailable' | 'temporary';

export class HealthStoreError extends Error {
  readonly name = 'HealthStoreError';
  readonly code: HealthStoreErrorCode;

  constructor(code: HealthStoreErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function isHealthStoreError(error: unknown, code: HealthStoreErrorCode): boolean {
  return error instanceof HealthStoreError && error.code === code;
}

/** Only `requestPermission` shows a system dialog. Data operations reject with `HealthStoreError`. */
export type HealthStore = {
  kind: HealthStoreKind;
  getAvailability: () => Promise<HealthStoreAvailability>;
  /** Apple Health does not disclose a denied read: the result is true and reads find nothing. */
  hasPermission: (type: HealthDataType) => Promise<boolean>;
  /** Requests the permission of `type` alone. Resolves to the result of `hasPermission`. */
  requestPermission: (type: HealthDataType) => Promise<boolean>;
  /** A record replaces the one with its `clientId` if `version` is higher. It is not atomic. */
  writeRecords: (records: readonly ExportRecord[], version: number) => Promise<void>;
  /** Succeeds for a record that the store does not hold. */
  deleteRecord: (type: ExportType, record: RecordReference) => Promise<void>;
  /** The latest height (cm) or weight (kg) in the part of `range` that the store discloses. */
  readBodyMeasurement: (type: BodyType, range: TimeRange) => Promise<Measurement | null>;
  /** `timeZone` applies to a record that has no zone of its own. */
  readPeriodRecords: (range: TimeRange, timeZone: string) => Promise<PeriodRecord[]>;
  /** Opens the store's permission settings, or its download page while it needs an update. */
  openSettings: () => Promise<void>;
};
