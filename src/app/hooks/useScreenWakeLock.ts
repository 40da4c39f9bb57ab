/** @file Prevents the screen timeout, which would suspend the app, while a component is mounted. */

import { useKeepAwake } from 'expo-keep-awake';

export function useScreenWakeLock(): void {
  // Deactivation rejects on Android when the activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
