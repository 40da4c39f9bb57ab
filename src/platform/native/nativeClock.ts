/** @file The system clock. The zone comes from expo-localization, because Hermes caches its own. */

import { getCalendars } from 'expo-localization';

import type { Clock } from '../Clock';

export const nativeClock: Clock = {
  // eslint-disable-next-line no-restricted-properties -- This is the one reader of the system time.
  getNow: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  setTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
  scheduleIdleTask: (callback) => void requestIdleCallback(() => callback()),
};
