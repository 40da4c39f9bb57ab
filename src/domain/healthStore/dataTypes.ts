/** @file The health stores, and the types of data that the app exchanges with them. */

export const HEALTH_STORE_KINDS = ['appleHealth', 'healthConnect'] as const;

/** HRV is absent because both stores require a named statistic, and the ring's is unknown. */
export const EXPORT_TYPES = [
  'steps',
  'distance',
  'calories',
  'hr',
  'restingHr',
  'spo2',
  'sleep',
  'workouts',
] as const;
export const BODY_TYPES = ['height', 'weight'] as const;
export const IMPORT_TYPES = [...BODY_TYPES, 'period'] as const;
export const HEALTH_DATA_TYPES = [...EXPORT_TYPES, ...IMPORT_TYPES] as const;

export type HealthStoreKind = (typeof HEALTH_STORE_KINDS)[number];
export type ExportType = (typeof EXPORT_TYPES)[number];
export type BodyType = (typeof BODY_TYPES)[number];
export type HealthDataType = (typeof HEALTH_DATA_TYPES)[number];

export function isExportType(type: HealthDataType): type is ExportType {
  return EXPORT_TYPES.some((exportType) => exportType === type);
}
