/** @file Android's Bluetooth permissions. iOS prompts when the manager is constructed. */

import { PermissionsAndroid, Platform, type Permission } from 'react-native';

import type { BleActivity } from '../../BleTransport';

const ANDROID_12_API_LEVEL = 31;

function listPermissions(activity: BleActivity): Permission[] {
  if (Platform.OS !== 'android') return [];
  if (Platform.Version >= ANDROID_12_API_LEVEL) {
    return ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
  }
  return activity === 'scan' ? ['android.permission.ACCESS_FINE_LOCATION'] : [];
}

export async function hasBlePermissions(activity: BleActivity): Promise<boolean> {
  const checks = listPermissions(activity).map((permission) =>
    PermissionsAndroid.check(permission),
  );
  return (await Promise.all(checks)).every(Boolean);
}

export async function requestBlePermissions(): Promise<void> {
  if (!(await hasBlePermissions('scan')))
    await PermissionsAndroid.requestMultiple(listPermissions('scan'));
}
