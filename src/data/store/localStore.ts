/** @file One user's data on the phone. This is the client's single consent gate. */

import { Mutex } from 'async-mutex';
import { EventEmitter } from 'eventemitter3';

import type { Platform } from '../../platform/Platform';
import type { Unsubscribe } from '../../types/subscription';
import { createCachedJsonStore } from './cachedJsonStore';
import type { Collection, StoredRecord, ValueDefinition } from './collection';
import { createJsonStore, type JsonStore } from './jsonStore';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { StoreClosedError, type Replica, type StoreObserver } from './replica';
import { createRepository, type Repository, type StorageAccess } from './repository';
import { createMonitoredSetItem } from './storageFull';
import { createTable } from './table';

export type StoredValue<Value> = {
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  /** Reads and replaces the value with no other write in between. */
  update: (getNext: (stored: Value | null) => Value) => Promise<void>;
  remove: () => Promise<void>;
};

/**
 * `name` is that of the changed collection or value, or null when any of them may have changed.
 * `shardKey` is defined for a collection.
 */
type ChangeListener = (name: string | null, shardKey?: string) => void;

export type LocalStore = {
  getRepository: <Row extends StoredRecord>(collection: Collection<Row>) => Repository<Row>;
  getValue: <Value>(definition: ValueDefinition<Value>) => StoredValue<Value>;
  /** Deletes a collection or value that is never uploaded, with its quarantined copies. */
  erase: (definition: ValueDefinition<unknown>) => Promise<void>;
  onChange: (listener: ChangeListener) => Unsubscribe;
  /** Selects disk or memory for the data that requires consent. It is memory at first. */
  setHealthStorageEnabled: (isEnabled: boolean) => Promise<void>;
  /** Deletes the data that requires consent, from disk and from memory. */
  deleteHealthData: () => Promise<void>;
  /** Deletes every key of the user. Later writes stay in memory. */
  deleteAllData: () => Promise<void>;
  /** Waits for the pending writes. Later writes reject with `StoreClosedError`. */
  close: () => Promise<void>;
  /** Null while health storage is disabled, so that nothing can be uploaded. */
  getReplica: () => Replica | null;
  setObserver: (observer: StoreObserver) => void;
};

export function createLocalStore(
  userId: string,
  { keyValueStore, logError }: Pick<Platform, 'keyValueStore' | 'logError'>,
): LocalStore {
  const writeMutex = new Mutex();
  const events = new EventEmitter<{ change: ChangeListener }>();
  let status: 'open' | 'deleted' | 'closed' = 'open';
  let replica: Replica | null = null;
  let observer: StoreObserver | null = null;

  const setItem = createMonitoredSetItem(keyValueStore, (isStorageFull) =>
    observer?.onStorageFullChange(isStorageFull),
  );
  const healthDiskStore = createCachedJsonStore(createDiskStore('health/', () => replica !== null));
  let generalStore = createCachedJsonStore(createDiskStore('general/', () => status === 'open'));
  let healthStore = createMemoryStore();

  /** `isWritable` stops a read in flight from quarantining a value after its deletion. */
  function createDiskStore(area: string, isWritable: () => boolean): JsonStore {
    return createJsonStore(
      {
        getItem: (key) => keyValueStore.getItem(key),
        setItem: (key, value) => (isWritable() ? setItem(key, value) : Promise.resolve()),
        removeItem: (key) => keyValueStore.removeItem(key),
        multiRemove: (keys) => keyValueStore.multiRemove(keys),
        getAllKeys: () => keyValueStore.getAllKeys(),
      },
      `user/${userId}/${area}`,
      logError,
    );
  }

  function createMemoryStore(): JsonStore {
    return createJsonStore(createMemoryKeyValueStore(), '', logError);
  }

  function createReplica(): Replica {
    const generalDiskStore = generalStore;
    const createdReplica: Replica = {
      jsonStore: healthDiskStore,
      getTable: (collection) =>
        createTable(collection, collection.requiresConsent ? healthDiskStore : generalDiskStore),
      assertOpen() {
        if (replica !== createdReplica) throw new StoreClosedError('the replica is closed');
      },
      runExclusive: (operation) =>
        writeMutex.runExclusive(() => {
          createdReplica.assertOpen();
          return operation();
        }),
      emitChange: (name, shardKey) => void events.emit('change', name, shardKey),
    };
    return createdReplica;
  }

  function getAccess({ name, requiresConsent }: ValueDefinition<unknown>): StorageAccess {
    return {
      getJsonStore: () => (requiresConsent ? healthStore : generalStore),
      getObserver: () => observer,
      async runWrite(operation, shardKey) {
        const hasChanged = await writeMutex.runExclusive(() => {
          if (status === 'closed') throw new StoreClosedError(`name=${name} written after close`);
          return operation();
        });
        if (hasChanged) events.emit('change', name, shardKey);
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
        update: (getNext) =>
          runChange(async () => {
            const next = getNext(await getJsonStore().read(name, schema));
            await getJsonStore().write(name, schema.parse(next));
          }),
        remove: () => runChange(() => getJsonStore().remove(name)),
      };
    },

    erase(definition) {
      const { getJsonStore, runWrite } = getAccess(definition);
      return runWrite(async () => {
        await getJsonStore().removeTree(definition.name);
        return true;
      });
    },

    onChange(listener) {
      events.on('change', listener);
      return () => events.off('change', listener);
    },

    setHealthStorageEnabled: (isEnabled) =>
      writeMutex.runExclusive(() => {
        if (status !== 'open' || isEnabled === (replica !== null)) return;
        replica = isEnabled ? createReplica() : null;
        healthStore = isEnabled ? healthDiskStore : createMemoryStore();
        events.emit('change', null);
      }),

    deleteHealthData: () =>
      writeMutex.runExclusive(async () => {
        if (status === 'closed') throw new StoreClosedError('deleteHealthData called after close');
        if (replica) replica = createReplica();
        else healthStore = createMemoryStore();
        await healthDiskStore.clear();
        events.emit('change', null);
      }),

    deleteAllData: () =>
      writeMutex.runExclusive(async () => {
        if (status === 'open') status = 'deleted';
        replica = null;
        generalStore = createMemoryStore();
        healthStore = createMemoryStore();
        await healthDiskStore.clear();
        await createDiskStore('', () => false).clear();
        events.emit('change', null);
      }),

    close: () =>
      writeMutex.runExclusive(() => {
        status = 'closed';
        replica = null;
      }),

    getReplica: () => replica,

    setObserver(nextObserver) {
      observer = nextObserver;
    },
  };
}
