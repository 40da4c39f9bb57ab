/** @file Every device capability that the app uses. An entry point supplies the implementations. */

import type { ComponentType } from 'react';

import type { ObservableState } from '../types/observableState';
import type { BackgroundTask } from './BackgroundTask';
import type { BleTransport } from './BleTransport';
import type { Clock } from './Clock';
import type { DeviceLocale } from './DeviceLocale';
import type { FileSharing } from './FileSharing';
import type { FirebaseSettings } from './FirebaseSettings';
import type { ForegroundService } from './ForegroundService';
import type { HealthStore } from './HealthStore';
import type { KeyValueStore } from './KeyValueStore';
import type { LocationTracking } from './LocationTracking';
import type { PushService } from './PushService';
import type { TimePickerProps } from './TimePicker';

export type HapticKind = 'selection' | 'success' | 'error';

/** Records `operation` with the error's name and code. Messages can hold health data and are omitted. */
export type LogError = (operation: string, error: unknown) => void;

export type Platform = {
  firebase: FirebaseSettings;
  clock: Clock;
  keyValueStore: KeyValueStore;
  bleTransport: BleTransport;
  connectivity: ObservableState<{ isOnline: boolean }>;
  appState: ObservableState<{ isForeground: boolean }>;
  location: LocationTracking;
  /** The bytes of assets/basemap.zip. */
  readBasemap: () => Promise<Uint8Array>;
  push: PushService;
  backgroundTask: BackgroundTask;
  /** Null on iOS, where Bluetooth events wake the app. */
  foregroundService: ForegroundService | null;
  healthStore: HealthStore;
  fileSharing: FileSharing;
  TimePicker: ComponentType<TimePickerProps>;
  getDeviceLocale: () => DeviceLocale;
  createId: () => string;
  playHaptic: (kind: HapticKind) => void;
  openSystemSettings: () => void;
  logError: LogError;
};
