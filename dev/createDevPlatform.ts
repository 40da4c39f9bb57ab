/** @file A platform of stand-ins, with the controls that drive them. It also runs on Node. */

import { inMemoryPersistence, type Persistence } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import { createMemoryKeyValueStore } from '../src/data/store/memoryKeyValueStore';
import type { DeviceLocale } from '../src/platform/DeviceLocale';
import type { SharedFile } from '../src/platform/FileSharing';
import type { KeyValueStore } from '../src/platform/KeyValueStore';
import type { HapticKind, Platform } from '../src/platform/Platform';
import { concatenateBytes } from '../src/utils/bytes';
import { createFakeHealthStore, type FakeHealthStore } from '../test/fakes/fakeHealthStore';
import type { ControllableClock } from './clock/virtualClock';
import {
  createFakeBackgroundTask,
  createFakeForegroundService,
  type FakeBackgroundTask,
  type FakeForegroundService,
} from './fakeBackgroundExecution';
import { createFakePushService, type FakePushService } from './FakePushService';
import { EMULATOR_HOST, FIREBASE_OPTIONS } from './firebaseProject';
import { createLocationSimulator, type LocationSimulator } from './location/locationSimulator';
import { createRingSimulator, type RingSimulator } from './simulator/ringSimulator';

const DEFAULT_DEVICE_LOCALE: DeviceLocale = {
  languageTags: ['en-US'],
  uses24HourClock: true,
  firstWeekday: 0,
  unitSystem: 'metric',
};

export type DevControls = {
  clock: ControllableClock;
  simulator: RingSimulator;
  location: LocationSimulator;
  push: FakePushService;
  backgroundTask: FakeBackgroundTask;
  foregroundService: FakeForegroundService;
  healthStore: FakeHealthStore;
  setOnline: (isOnline: boolean) => void;
  setForeground: (isForeground: boolean) => void;
  /** What the app asked of the platform, oldest first. */
  calls: {
    haptics: HapticKind[];
    sharedFiles: SharedFile[];
    loggedErrors: { operation: string; error: unknown }[];
    systemSettingsOpenCount: number;
  };
};

export type DevPlatformOptions = {
  clock: ControllableClock;
  simulator?: RingSimulator;
  push?: FakePushService;
  healthStore?: FakeHealthStore;
  keyValueStore?: KeyValueStore;
  authPersistence?: Persistence;
  /** Unique by default, so that several phones can run in one process. */
  appName?: string;
  deviceLocale?: DeviceLocale;
  readBasemap?: Platform['readBasemap'];
};

function createRandomId(): string {
  return Math.random().toString(36).slice(2);
}

export function createDevPlatform({
  clock,
  simulator = createRingSimulator({ clock }),
  push = createFakePushService(clock),
  healthStore = createFakeHealthStore(),
  keyValueStore = createMemoryKeyValueStore(),
  authPersistence = inMemoryPersistence,
  appName = createRandomId(),
  deviceLocale = DEFAULT_DEVICE_LOCALE,
  readBasemap = () => Promise.reject(new Error('options.readBasemap is required to show a map')),
}: DevPlatformOptions): { platform: Platform; controls: DevControls } {
  const connectivity = createStore(() => ({ isOnline: true }));
  const appState = createStore(() => ({ isForeground: true }));
  const location = createLocationSimulator(clock);
  const backgroundTask = createFakeBackgroundTask();
  const foregroundService = createFakeForegroundService(appState);
  const calls: DevControls['calls'] = {
    haptics: [],
    sharedFiles: [],
    loggedErrors: [],
    systemSettingsOpenCount: 0,
  };

  function shareFile(file: SharedFile): Promise<void> {
    calls.sharedFiles.push(file);
    return Promise.resolve();
  }

  return {
    platform: {
      firebase: {
        options: FIREBASE_OPTIONS,
        appName,
        authPersistence,
        emulatorHost: EMULATOR_HOST,
      },
      clock,
      keyValueStore,
      bleTransport: simulator.transport,
      connectivity,
      appState,
      location: location.tracking,
      readBasemap,
      push,
      backgroundTask,
      foregroundService,
      healthStore,
      fileSharing: {
        shareFile,
        async shareStreamedFile({ writeContent, ...metadata }) {
          const chunks: Uint8Array[] = [];
          await writeContent((chunk) => Promise.resolve(void chunks.push(chunk)));
          await shareFile({ ...metadata, content: concatenateBytes(chunks) });
        },
        sharePdf: ({ name, html }) => shareFile({ name, mimeType: 'text/html', content: html }),
        deleteSharedFiles() {
          calls.sharedFiles = [];
          return Promise.resolve();
        },
      },
      // Entry points that render screens replace this with StepperTimePicker, which imports React Native.
      TimePicker: () => null,
      getDeviceLocale: () => deviceLocale,
      createId: createRandomId,
      playHaptic: (kind) => calls.haptics.push(kind),
      openSystemSettings: () => (calls.systemSettingsOpenCount += 1),
      logError: (operation, error) => calls.loggedErrors.push({ operation, error }),
    },
    controls: {
      clock,
      simulator,
      location,
      push,
      backgroundTask,
      foregroundService,
      healthStore,
      setOnline: (isOnline) => connectivity.setState({ isOnline }),
      setForeground: (isForeground) => appState.setState({ isForeground }),
      calls,
    },
  };
}
