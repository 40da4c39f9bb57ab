/** @file Reads which types this phone exchanges with the health store. */

import { permissionStatesValue, syncSettingsCollection } from '../../data/collections/healthStore';
import type { LocalStore } from '../../data/store/localStore';
import type { HealthDataType } from '../../domain/healthStore/dataTypes';
import {
  DEFAULT_SYNC_SETTINGS,
  getTypeStatus,
  type SyncConfiguration,
} from '../../domain/healthStore/syncSettings';

/** What the functions of this module read. */
export const SYNC_CONFIGURATION_SOURCES = [syncSettingsCollection, permissionStatesValue];

export async function loadSyncConfiguration(store: LocalStore): Promise<SyncConfiguration> {
  const [settings, permissions] = await Promise.all([
    store.getRepository(syncSettingsCollection).get(DEFAULT_SYNC_SETTINGS.id),
    store.getValue(permissionStatesValue).read(),
  ]);
  return { settings: settings ?? DEFAULT_SYNC_SETTINGS, permissions: permissions ?? {} };
}

export async function listActiveTypes<Type extends HealthDataType>(
  store: LocalStore,
  types: readonly Type[],
): Promise<Type[]> {
  const configuration = await loadSyncConfiguration(store);
  return types.filter((type) => getTypeStatus(configuration, type) === 'granted');
}

export async function isTypeActive(store: LocalStore, type: HealthDataType): Promise<boolean> {
  return getTypeStatus(await loadSyncConfiguration(store), type) === 'granted';
}
