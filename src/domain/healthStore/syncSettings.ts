/** @file The wearer's health store choices, this phone's permissions, and the toggles that result. */

import { z } from 'zod';

import { BODY_TYPES, EXPORT_TYPES, HEALTH_DATA_TYPES, type HealthDataType } from './dataTypes';

/** This record is uploaded, so it omits `period`, which would reveal that the wearer tracks a cycle. */
export const syncSettingsSchema = z.object({
  id: z.literal('current'),
  enabled: z.boolean(),
  /** An absent type is off. */
  types: z.partialRecord(z.enum([...EXPORT_TYPES, ...BODY_TYPES]), z.boolean()),
});

/** The permission of each type that the wearer turned on with this phone. */
export const permissionStatesSchema = z.partialRecord(
  z.enum(HEALTH_DATA_TYPES),
  z.enum(['granted', 'denied', 'revoked']).nullable(),
);

export type SyncSettings = z.infer<typeof syncSettingsSchema>;
export type PermissionStates = z.infer<typeof permissionStatesSchema>;

/** Only `granted` syncs. `unrequested` is a type that was turned on with another phone. */
export type TypeStatus = 'off' | 'granted' | 'denied' | 'revoked' | 'unrequested';

export type SyncConfiguration = { settings: SyncSettings; permissions: PermissionStates };

export const DEFAULT_SYNC_SETTINGS: SyncSettings = { id: 'current', enabled: false, types: {} };

export function getTypeStatus(
  { settings, permissions }: SyncConfiguration,
  type: HealthDataType,
): TypeStatus {
  if (!settings.enabled) return 'off';
  if (type === 'period') return permissions.period ?? 'off';
  return settings.types[type] ? (permissions[type] ?? 'unrequested') : 'off';
}
