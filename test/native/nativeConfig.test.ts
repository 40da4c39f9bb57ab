import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import en from '../../src/locales/native/en.json';
import es from '../../src/locales/native/es.json';
import zh from '../../src/locales/native/zh.json';

// Introspection runs the config plugins. It omits what Gradle merges from the libraries' manifests.
const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
const { android, ios } = JSON.parse(output.toString())._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

describe('Android manifest', () => {
  it('declares exactly the permissions that the features need', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_HEIGHT',
      'health.READ_MENSTRUATION',
      'health.READ_WEIGHT',
      'health.WRITE_ACTIVE_CALORIES_BURNED',
      'health.WRITE_DISTANCE',
      'health.WRITE_EXERCISE',
      'health.WRITE_HEART_RATE',
      'health.WRITE_OXYGEN_SATURATION',
      'health.WRITE_RESTING_HEART_RATE',
      'health.WRITE_SLEEP',
      'health.WRITE_STEPS',
    ]);
  });

  it('has no second, version-limited copy of the location permissions', () => {
    expect(manifest['uses-permission-sdk-23']).toBeUndefined();
  });

  it('declares that scanning is not used for location', () => {
    const scanPermission = manifest['uses-permission'].find(({ $ }) =>
      $['android:name'].endsWith('BLUETOOTH_SCAN'),
    );

    expect(scanPermission.$['android:usesPermissionFlags']).toBe('neverForLocation');
  });

  it("gives Notifee's foreground service the connectedDevice type", () => {
    expect(
      application.service.map(({ $ }) => [$['android:name'], $['android:foregroundServiceType']]),
    ).toEqual([['app.notifee.core.ForegroundService', 'connectedDevice']]);
  });

  it('excludes the local store from backup and device transfer', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
    });
  });

  // A section without an include element covers every domain, including AsyncStorage's database.
  it.each([
    ['secure_store_backup_rules', 'full-backup-content'],
    ['secure_store_data_extraction_rules', 'cloud-backup'],
    ['secure_store_data_extraction_rules', 'device-transfer'],
  ])('includes only shared preferences in %s, section %s', (fileName, sectionName) => {
    const path = `node_modules/expo-secure-store/android/src/main/res/xml/${fileName}.xml`;
    const [, section] = readFileSync(path, 'utf8').split(`${sectionName}>`);

    expect(section.match(/<include domain="\w+"/g)).toEqual(['<include domain="sharedpref"']);
  });

  it('does not enable cleartext traffic', () => {
    expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
  });

  it('raises the AsyncStorage limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });
});

describe('iOS configuration', () => {
  it('declares exactly the background modes that the features need', () => {
    expect(ios.infoPlist.UIBackgroundModes.toSorted()).toEqual([
      'bluetooth-central',
      'location',
      'processing',
    ]);
  });

  it('describes exactly the permissions that the features and the development client need', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it.each([
    ['es', es],
    ['zh', zh],
  ])('translates each permission text into %s', (_locale, translations) => {
    expect(Object.keys(translations.ios)).toEqual(Object.keys(en.ios));
  });

  it('has the HealthKit entitlement and no other', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.healthkit': true });
  });

  it('excludes the local store from iCloud backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('requires TLS', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});
