/** @file One user's data on the phone. This is the client's single consent gate. */

import { Mutex } from 'async-mutex';
import { EventEmitter } from 'eventemitter3';

import type { Platform } from '../../platform/Platform';
import type { Unsubscribe } from '../../types/subscription';
import type { Collection, StoredRecord, ValueDefinition } from './collection';
import { createJsonStore, type JsonStore } from './jsonStore';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { createRepository, type Repository, type StorageAccess } from './repository';

export type StoredValue<Value> = {
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
};

/** `name` is that of the changed collection or value, or null when any of them may have changed. */
type ChangeListener = (name: string | null) => void;

export type LocalStore = {
  getRepository: <Row extends StoredRecord>(collection: Collection<Row>) => Repository<Row>;
  getValue: <Value>(definition: ValueDefinition<Value>) => StoredValue<Value>;
  /** Selects disk or memory for the data that requires consent. It is memory at first. */
  setHealthStorageEnabled: (isEnabled: boolean) => Promise<void>;
  /** Deletes the data that requires consent, from disk and from memory. */
  deleteHealthData: () => Promise<void>;
  onChange: (listener: ChangeListener) => Unsubscribe;
};

export function createLocalStore(
  userId: string,
  { keyValueStore, logError }: Pick<Platform, 'keyValueStore' | 'logError'>,
): LocalStore {
  const generalStore = createJsonStore(keyValueStore, `user/${userId}/general/`, logError);
  const healthDiskStore = createJsonStore(keyValueStore, `user/${userId}/health/`, logError);
  const healthMemoryStore = createJsonStore(createMemoryKeyValueStore(), '', logError);
  const writeMutex = new Mutex();
  const events = new EventEmitter<{ change: ChangeListener }>();
  let healthStore = healthMemoryStore;

  function getAccess({ name, requiresConsent }: ValueDefinition<unknown>): StorageAccess {
    return {
      getJsonStore: (): JsonStore => (requiresConsent ? healthStore : generalStore),
      async runWrite(operation) {
        if (await writeMutex.runExclusive(operation)) events.emit('change', name);
      },
    };
  }

  return {
    getRepository: (collection) => createRepository(collection, getAccess(collection)),

    getValue(definition) {
      const { name, schema } = definition;
      const { getJsonStore, runWrite } = getAccess(definition);
      const runChange = (operation: () => Promise<void>): Promise<void> =>
        runWrite(() => operation().then(() => true));
      return {
        read: () => getJsonStore().read(name, schema),
        write: (value) => runChange(() => getJsonStore().write(name, schema.parse(value))),
        remove: () => runChange(() => getJsonStore().remove(name)),
      };
    },

    setHealthStorageEnabled: (isEnabled) =>
      writeMutex.runExclusive(() => {
        const nextStore = isEnabled ? healthDiskStore : healthMemoryStore;
        if (nextStore === healthStore) return;
        healthStore = nextStore;
        events.emit('change', null);
      }),

    deleteHealthData: () =>
      writeMutex.runExclusive(async () => {
        await healthDiskStore.clear();
        await healthMemoryStore.clear();
        events.emit('change', null);
      }),

    onChange(listener) {
      events.on('change', listener);
      return () => events.off('change', listener);
    },
  };
}
