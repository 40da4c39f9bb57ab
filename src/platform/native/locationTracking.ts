/** @file Location updates through an expo-location task. `watchPositionAsync` would stop at screen lock. */

import { EventEmitter } from 'eventemitter3';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { colors } from '../../config/tokens';
import type { LocationFix } from '../../domain/workout/route';
import type { LocationAccess, LocationTracking } from '../LocationTracking';
import type { LogError } from '../Platform';

const TASK_NAME = 'workout-location';
const UPDATE_INTERVAL_MS = 1000;

function convertLocation({ timestamp, coords }: Location.LocationObject): LocationFix {
  return {
    ts: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
  };
}

async function resolveAccess({
  status,
  ios,
  android,
}: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  // iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  if (status === Location.PermissionStatus.DENIED) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

/** Defines the task, so it must be called synchronously at module scope of the entry file. */
export function createLocationTracking(logError: LogError): LocationTracking {
  const events = new EventEmitter<{ fixes: [LocationFix[]] }>();

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, ({ data, error }) => {
    if (error) logError('receive location', error);
    else events.emit('fixes', data.locations.map(convertLocation));
    return Promise.resolve();
  });

  return {
    getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),

    startUpdates: ({ title, body }) =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.BestForNavigation,
        activityType: Location.ActivityType.Fitness,
        timeInterval: UPDATE_INTERVAL_MS,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        // With a foreground service, Android does not require the background permission.
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: colors.background,
        },
      }),

    async stopUpdates() {
      // Stopping a task that is not registered throws.
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
        await Location.stopLocationUpdatesAsync(TASK_NAME);
    },

    onFixes(listener) {
      events.on('fixes', listener);
      return () => events.off('fixes', listener);
    },
  };
}
