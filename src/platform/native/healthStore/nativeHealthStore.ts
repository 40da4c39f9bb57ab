/**
 * @file Selects the health store of the operating system. Both libraries load on the other system:
 * HealthKit resolves to stubs on Android, and Health Connect throws on iOS only when it is called.
 */

import { Platform } from 'react-native';

import type { HealthStore } from '../../HealthStore';
import { healthConnectStore } from './healthConnectStore';
import { healthKitStore } from './healthKitStore';

export function getNativeHealthStore(): HealthStore {
  return Platform.OS === 'ios' ? healthKitStore : healthConnectStore;
}
