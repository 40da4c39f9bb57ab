/** @file Applies the health store toggles, follows permission changes, and imports body data. */

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { permissionStatesValue, syncSettingsCollection } from '../../data/collections/healthStore';
import {
  BODY_TYPES,
  HEALTH_DATA_TYPES,
  type HealthDataType,
} from '../../domain/healthStore/dataTypes';
import {
  DEFAULT_SYNC_SETTINGS,
  getTypeStatus,
  type PermissionStates,
  type SyncSettings,
} from '../../domain/healthStore/syncSettings';
import type { HealthStoreAvailability } from '../../platform/HealthStore';
import type { ObservableState } from '../../types/observableState';
import type { Unsubscribe } from '../../types/subscription';
import { createCoalescingTask } from '../../utils/coalescingTask';
import type { Lifecycle, UserContext } from '../UserContext';
import { importBodyMeasurement } from './bodyImport';
import { listActiveTypes, loadSyncConfiguration } from './syncConfiguration';

/** `availability` is null until the first check. */
type HealthStoreState = { availability: HealthStoreAvailability | null };

export type HealthStoreService = Required<Lifecycle> & {
  state: ObservableState<HealthStoreState>;
  /** The master toggle. It requests no permission, and keeps the choice of types. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
  /** Requests the permission of `type`. If the master toggle is off, it turns on for `type` alone. */
  enableType: (type: HealthDataType) => Promise<void>;
  disableType: (type: HealthDataType) => Promise<void>;
  /** Reads the availability, the permissions, and the enabled body data. It never rejects. */
  refresh: () => Promise<void>;
};

export function createHealthStoreService(
  context: Pick<UserContext, 'platform' | 'store' | 'profile'>,
): HealthStoreService {
  const { platform, store } = context;
  const { healthStore, appState } = platform;
  const state = createStore<HealthStoreState>(() => ({ availability: null }));
  const permissionStates = store.getValue(permissionStatesValue);
  const configurationMutex = new Mutex();
  const logRefreshError = (error: unknown): void => platform.logError('read health store', error);
  const refreshTask = createCoalescingTask(refreshState, logRefreshError);
  let unsubscribe: Unsubscribe | undefined;

  function updateSettings(
    getChanges: (stored: SyncSettings) => Partial<SyncSettings>,
  ): Promise<void> {
    return store
      .getRepository(syncSettingsCollection)
      .update(DEFAULT_SYNC_SETTINGS.id, (stored) => {
        const settings = stored ?? DEFAULT_SYNC_SETTINGS;
        return { ...settings, ...getChanges(settings) };
      });
  }

  async function saveTypeChoice(type: HealthDataType, isEnabled: boolean): Promise<void> {
    if (type === 'period') return;
    await updateSettings(({ types }) => ({ types: { ...types, [type]: isEnabled } }));
  }

  function savePermissions(changes: PermissionStates): Promise<void> {
    return permissionStates.update((stored) => ({ ...stored, ...changes }));
  }

  async function refreshPermissions(): Promise<void> {
    const configuration = await loadSyncConfiguration(store);
    for (const type of HEALTH_DATA_TYPES) {
      const status = getTypeStatus(configuration, type);
      if (status === 'off' || status === 'unrequested') continue;
      const isGranted = await healthStore.hasPermission(type);
      if (isGranted === (status === 'granted')) continue;
      await savePermissions({ [type]: isGranted ? 'granted' : 'revoked' });
    }
  }

  async function refreshState(): Promise<void> {
    const availability = await healthStore.getAvailability();
    state.setState({ availability });
    if (availability !== 'available') return;
    await configurationMutex.runExclusive(refreshPermissions);
    // Health Connect rejects a read in the background, and HealthKit while the phone is locked.
    if (!appState.getState().isForeground) return;
    for (const type of await listActiveTypes(store, BODY_TYPES)) {
      await importBodyMeasurement(context, type).catch(logRefreshError);
    }
  }

  return {
    state,
    refresh: refreshTask.run,

    async setEnabled(enabled) {
      await configurationMutex.runExclusive(() => updateSettings(() => ({ enabled })));
      await refreshTask.run();
    },

    async enableType(type) {
      const isGranted = await healthStore.requestPermission(type);
      await configurationMutex.runExclusive(async () => {
        if (!(await loadSyncConfiguration(store)).settings.enabled) {
          await permissionStates.write({});
          await updateSettings(() => ({ enabled: true, types: {} }));
        }
        await savePermissions({ [type]: isGranted ? 'granted' : 'denied' });
        await saveTypeChoice(type, true);
      });
      await refreshTask.run();
    },

    disableType: (type) =>
      configurationMutex.runExclusive(async () => {
        await saveTypeChoice(type, false);
        await savePermissions({ [type]: null });
      }),

    start() {
      unsubscribe = appState.subscribe(({ isForeground }) => {
        if (isForeground) void refreshTask.run();
      });
      void refreshTask.run();
      return Promise.resolve();
    },

    dispose() {
      unsubscribe?.();
      return refreshTask.dispose();
    },
  };
}
