/** @file Reads what the health store screen shows. */

import {
  bodyImportsValue,
  lastExportTimeValue,
  type BodyImports,
} from '../../data/collections/healthStore';
import type { LocalStore } from '../../data/store/localStore';
import type { SyncConfiguration } from '../../domain/healthStore/syncSettings';
import { loadSyncConfiguration, SYNC_CONFIGURATION_SOURCES } from './syncConfiguration';

export const SYNC_OVERVIEW_SOURCES = [
  ...SYNC_CONFIGURATION_SOURCES,
  bodyImportsValue,
  lastExportTimeValue,
];

export type SyncOverview = SyncConfiguration & {
  bodyImports: BodyImports;
  lastExportTs: number | null;
};

export async function loadSyncOverview(store: LocalStore): Promise<SyncOverview> {
  const [configuration, bodyImports, lastExportTs] = await Promise.all([
    loadSyncConfiguration(store),
    store.getValue(bodyImportsValue).read(),
    store.getValue(lastExportTimeValue).read(),
  ]);
  return { ...configuration, bodyImports: bodyImports ?? {}, lastExportTs };
}
