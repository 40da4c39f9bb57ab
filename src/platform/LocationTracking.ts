/** @file GPS fixes during a workout, including while the screen is locked. */

import type { LocationFix } from '../domain/workout/route';
import type { Unsubscribe } from '../types/subscription';

/** `disabled` means that the phone's location services are off. */
export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'disabled' | 'undetermined';

/** The text of the Android foreground service's notification. */
export type TrackingNotification = { title: string; body: string };

export type LocationTracking = {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system prompt for the foreground permission. */
  requestAccess: () => Promise<LocationAccess>;
  /** Rejects on Android unless the app is in the foreground. */
  startUpdates: (notification: TrackingNotification) => Promise<void>;
  /** Also stops updates that an earlier process started. */
  stopUpdates: () => Promise<void>;
  /** A batch can be late, unordered, and repeat earlier fixes. */
  onFixes: (listener: (fixes: LocationFix[]) => void) => Unsubscribe;
};
