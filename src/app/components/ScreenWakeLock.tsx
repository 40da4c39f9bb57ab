/** @file Prevents the screen timeout, which would suspend the app, while it is mounted. */

import { useKeepAwake } from 'expo-keep-awake';

export function ScreenWakeLock(): null {
  // Deactivation rejects on Android when the activity is destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
