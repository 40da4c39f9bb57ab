/** @file The phone's platform. Creating it requests no permission. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getReactNativePersistence } from 'firebase/auth';

import { parseFirebaseEnvironment } from '../firebaseEnvironment';
import type { HapticKind, Platform } from '../Platform';
import { createNativeBackgroundTask } from './backgroundTask';
import { createNativeBleTransport } from './bleTransport';
import { getDeviceLocale } from './deviceLocale';
import { observeAppState, observeConnectivity } from './deviceState';
import { nativeFileSharing } from './fileSharing';
import { getNativeHealthStore } from './healthStore/nativeHealthStore';
import { createLocationTracking } from './locationTracking';
import { logError } from './logError';
import { nativeClock } from './nativeClock';
import { NativeTimePicker } from './NativeTimePicker';
import { createNativeForegroundService } from './notifee/foregroundService';
import { createNativePushService } from './notifee/pushService';
import { readBasemap } from './readBasemap';
import { createSecureAuthStorage } from './secureAuthStorage';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function createNativePlatform(): Platform {
  // Expo inlines a variable only where it is read as `process.env.NAME`.
  const environment = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_EMULATOR_HOST: process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_HOST,
  };

  return {
    firebase: {
      ...parseFirebaseEnvironment(environment, !__DEV__),
      appName: 'dawnring',
      authPersistence: getReactNativePersistence(createSecureAuthStorage(AsyncStorage, randomUUID)),
    },
    clock: nativeClock,
    keyValueStore: AsyncStorage,
    bleTransport: createNativeBleTransport(),
    connectivity: observeConnectivity(),
    appState: observeAppState(),
    location: createLocationTracking(logError),
    readBasemap,
    push: createNativePushService(nativeClock, logError),
    backgroundTask: createNativeBackgroundTask(logError),
    foregroundService: createNativeForegroundService(),
    healthStore: getNativeHealthStore(),
    fileSharing: nativeFileSharing,
    TimePicker: NativeTimePicker,
    getDeviceLocale,
    createId: randomUUID,
    playHaptic: (kind) =>
      void HAPTIC_PLAYERS[kind]().catch((error) => logError('play haptic', error)),
    openSystemSettings: () =>
      void openSettings().catch((error) => logError('open settings', error)),
    logError,
  };
}
