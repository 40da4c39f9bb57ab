/** @file The native configuration of both phone builds. */

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { ios as usageDescriptions } from './src/locales/native/en.json';

const APPLICATION_ID = 'app.dawnring';
const BACKGROUND_COLOR = '#1C1A42';
const NOTIFICATION_ICON_PATH = './assets/notification-icon.png';

const HEALTH_CONNECT_PERMISSIONS = [
  'WRITE_STEPS',
  'WRITE_DISTANCE',
  'WRITE_ACTIVE_CALORIES_BURNED',
  'WRITE_HEART_RATE',
  'WRITE_RESTING_HEART_RATE',
  'WRITE_OXYGEN_SATURATION',
  'WRITE_SLEEP',
  'WRITE_EXERCISE',
  'READ_HEIGHT',
  'READ_WEIGHT',
  'READ_MENSTRUATION',
  'READ_HEALTH_DATA_HISTORY',
].map((name) => `android.permission.health.${name}`);

/** What an account can hold. `OtherDataTypes` covers the profile, ring details and settings. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'Health',
  'Fitness',
  'PreciseLocation',
  'OtherUserContent',
  'OtherDataTypes',
].map((name) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
}));

/**
 * Notifee and WorkManager construct these classes by reflection. Since Android Gradle Plugin 9, R8
 * removes a default constructor that no rule names, and the libraries' own rules do not name it.
 */
const PROGUARD_RULES = [
  '-keep class * extends androidx.room.RoomDatabase { <init>(); }',
  '-keep class org.greenrobot.eventbus.android.AndroidComponentsImpl { <init>(); }',
].join('\n');

const config: ExpoConfig = {
  name: 'Dawnring',
  slug: 'dawnring',
  scheme: 'dawnring',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: {
    en: './src/locales/native/en.json',
    es: './src/locales/native/es.json',
    'zh-Hans': './src/locales/native/zh.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: true,
      // Only a development build uses the local network, for Metro and the emulators.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES,
    },
  },
  android: {
    package: APPLICATION_ID,
    // Auto Backup would upload the local store, which holds cycle data.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: [
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      ...HEALTH_CONNECT_PERMISSIONS,
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Modifications run in reverse order, so these two see what the libraries' plugins add.
    './plugins/withoutBackgroundFetch',
    './plugins/withSingleLocationPermission',
    ['./plugins/withAsyncStorageSize', { sizeMb: 1024 }],
    ['./plugins/withNotifications', { iconPath: NOTIFICATION_ICON_PATH }],
    [
      'expo-build-properties',
      {
        android: {
          minSdkVersion: 26,
          // Notifee ships its core library in a local Maven repository. The path is relative to android/app.
          extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
          extraProguardRules: PROGUARD_RULES,
        },
      },
    ],
    [
      'react-native-ble-plx',
      {
        isBackgroundEnabled: true,
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission: usageDescriptions.NSBluetoothAlwaysUsageDescription,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: usageDescriptions.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        androidForegroundServiceIcon: NOTIFICATION_ICON_PATH,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: usageDescriptions.NSHealthShareUsageDescription,
        NSHealthUpdateUsageDescription: usageDescriptions.NSHealthUpdateUsageDescription,
        background: false,
      },
    ],
    'react-native-health-connect',
    ['./plugins/withHealthConnectRationale', { url: 'dawnring://privacy-policy' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    'expo-background-task',
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
