/** @file The account's health store settings, and this phone's permissions and export progress. */

import { z } from 'zod';

import { BODY_TYPES, EXPORT_TYPES, type ExportType } from '../../domain/healthStore/dataTypes';
import { exportLedgerSchema, type ExportLedger } from '../../domain/healthStore/exportLedger';
import { exportCursorSchema } from '../../domain/healthStore/exportPlan';
import {
  permissionStatesSchema,
  syncSettingsSchema,
  type PermissionStates,
  type SyncSettings,
} from '../../domain/healthStore/syncSettings';
import {
  getRecordShardKey,
  getSingleShardKey,
  type Collection,
  type ValueDefinition,
} from '../store/collection';

/** The time of the measurement that was last copied to the profile; null if the store had none. */
const bodyImportsSchema = z.partialRecord(z.enum(BODY_TYPES), z.number().nullable());
const exportCursorsSchema = z.partialRecord(z.enum(EXPORT_TYPES), exportCursorSchema);

export type BodyImports = z.infer<typeof bodyImportsSchema>;

export const syncSettingsCollection: Collection<SyncSettings> = {
  name: 'syncSettings',
  schema: syncSettingsSchema,
  requiresConsent: false,
  getShardKey: getSingleShardKey,
};

export const permissionStatesValue: ValueDefinition<PermissionStates> = {
  name: 'healthStorePermissions',
  schema: permissionStatesSchema,
  requiresConsent: false,
};

export const bodyImportsValue: ValueDefinition<BodyImports> = {
  name: 'healthStoreBodyImports',
  schema: bodyImportsSchema,
  requiresConsent: false,
};

export const exportCursorsValue: ValueDefinition<z.infer<typeof exportCursorsSchema>> = {
  name: 'healthExportCursors',
  schema: exportCursorsSchema,
  requiresConsent: true,
};

/** When every enabled type was last exported without a failure. */
export const lastExportTimeValue: ValueDefinition<number> = {
  name: 'healthExportTime',
  schema: z.number(),
  requiresConsent: true,
};

export function getLedgerCollection(type: ExportType): Collection<ExportLedger> {
  return {
    name: `healthExportLedger_${type}`,
    schema: exportLedgerSchema,
    requiresConsent: true,
    getShardKey: getRecordShardKey,
  };
}
