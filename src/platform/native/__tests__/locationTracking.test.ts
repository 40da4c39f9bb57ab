import type { LocationTaskOptions } from 'expo-location';

import { createLocationTracking } from '../locationTracking';

const NOTIFICATION = { title: 'Workout in progress', body: 'Recording' };

let mockPhone;

jest.mock('expo-task-manager', () => ({
  defineTask: (name, executor) => mockPhone.executors.set(name, executor),
}));

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' },
  getForegroundPermissionsAsync: async () => mockPhone.permission,
  requestForegroundPermissionsAsync: async () => (mockPhone.permission = mockPhone.promptAnswer),
  hasServicesEnabledAsync: async () => mockPhone.areServicesEnabled,
  async hasStartedLocationUpdatesAsync(name: string) {
    return mockPhone.tasks.has(name);
  },
  // As in the Android module, a start without a service needs the background permission.
  async startLocationUpdatesAsync(name: string, options: LocationTaskOptions) {
    if (mockPhone.permission.status !== 'granted' || !options.foregroundService)
      throw new Error('Not authorized to use background location services');
    mockPhone.tasks.set(name, options);
  },
  async stopLocationUpdatesAsync(name: string) {
    if (!mockPhone.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
  },
}));

beforeEach(() => {
  mockPhone = {
    permission: { status: 'granted' },
    areServicesEnabled: true,
    executors: new Map(),
    tasks: new Map(),
  };
});

function runStartedTask(body) {
  const [taskName] = mockPhone.tasks.keys();
  return mockPhone.executors.get(taskName)(body);
}

it.each([
  [{ status: 'undetermined' }, 'undetermined'],
  [{ status: 'denied' }, 'denied'],
  [{ status: 'granted', ios: { scope: 'whenInUse', accuracy: 'full' } }, 'precise'],
  [{ status: 'granted', ios: { scope: 'whenInUse', accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'granted', android: { accuracy: 'fine' } }, 'precise'],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
])('maps the answer %j to %s', async (promptAnswer, expectedAccess) => {
  mockPhone.promptAnswer = promptAnswer;

  expect(await createLocationTracking(jest.fn()).requestAccess()).toBe(expectedAccess);
});

it('reports disabled location services', async () => {
  mockPhone.areServicesEnabled = false;

  expect(await createLocationTracking(jest.fn()).getAccess()).toBe('disabled');
});

it('starts navigation-grade updates that continue while the screen is locked', async () => {
  await createLocationTracking(jest.fn()).startUpdates(NOTIFICATION);

  expect([...mockPhone.tasks.values()]).toMatchObject([
    {
      accuracy: 6,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'Workout in progress' },
    },
  ]);
});

it('delivers the locations of the task as fixes', async () => {
  const tracking = createLocationTracking(jest.fn());
  const listener = jest.fn();
  tracking.onFixes(listener);
  await tracking.startUpdates(NOTIFICATION);

  const location = {
    timestamp: 1000.4,
    coords: { latitude: 41.4, longitude: 2.2, accuracy: null },
  };
  await runStartedTask({ data: { locations: [location] }, error: null });

  expect(listener).toHaveBeenCalledWith([{ ts: 1000, lat: 41.4, lon: 2.2, accuracyM: null }]);
});

it('logs a task error', async () => {
  const logError = jest.fn();
  await createLocationTracking(logError).startUpdates(NOTIFICATION);

  await runStartedTask({ data: null, error: { code: 0, message: 'location unknown' } });

  expect(logError).toHaveBeenCalledWith('receive location', {
    code: 0,
    message: 'location unknown',
  });
});

it('stops the task of an earlier process', async () => {
  await createLocationTracking(jest.fn()).startUpdates(NOTIFICATION);

  await createLocationTracking(jest.fn()).stopUpdates();

  expect(mockPhone.tasks.size).toBe(0);
});

it('ignores a stop without a running task', async () => {
  await expect(createLocationTracking(jest.fn()).stopUpdates()).resolves.toBeUndefined();
});
