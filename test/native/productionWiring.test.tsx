import { setTimeout } from 'node:timers/promises';

import { EMULATOR_HOST, FIREBASE_OPTIONS } from '../../dev/firebaseProject';
import { createMemoryKeyValueStore } from '../../src/data/store/memoryKeyValueStore';
import { onboardUser } from '../support/phone';

const PRIVACY_POLICY_URL = 'dawnring://privacy-policy';
/** The services continue to start after the first screen has rendered. */
const STARTUP_TASKS_MS = 500;

// The phone's storage outlasts a process, so it is outside the module registry.
let mockAsyncStorage;
let mockKeychain;

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => mockAsyncStorage);
jest.mock('expo-secure-store', () => ({
  getItemAsync: mockKeychain.getItem,
  setItemAsync: mockKeychain.setItem,
  deleteItemAsync: mockKeychain.removeItem,
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'Europe/Madrid' }],
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn().mockResolvedValue(undefined),
  unregisterTaskAsync: jest.fn().mockResolvedValue(undefined),
}));
jest.mock('expo-location', () => ({
  hasStartedLocationUpdatesAsync: async () => false,
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-ble-plx', () =>
  jest.requireActual('../../src/platform/native/__tests__/fakeBlePlx'),
);
jest.mock('@notifee/react-native', () =>
  jest.requireActual('../../src/platform/native/notifee/__tests__/fakeNotifee').createFakeNotifee(),
);
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/src/constants'),
  ...jest.requireActual('../../src/platform/native/healthStore/__tests__/fakeHealthConnect')
    .functions,
  requestPermission: jest.fn(),
}));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  ...jest.requireActual('../../src/platform/native/healthStore/__tests__/fakeHealthKit').functions,
  requestAuthorization: jest.fn(),
}));

let runningApp = null;

/** Evaluates the entry file in a new module registry, as a new process does. */
function startProcess() {
  jest.resetModules();
  jest.requireActual('../../index');
  const testingLibrary = jest.requireActual('@testing-library/react-native/pure');
  testingLibrary.configure({ asyncUtilTimeout: 20_000 });
  const [Root] = jest.requireMock('expo').registerRootComponent.mock.lastCall;
  const { Linking, PermissionsAndroid } = jest.requireActual('react-native');
  jest.spyOn(PermissionsAndroid, 'requestMultiple');
  runningApp = {
    testingLibrary,
    Linking,
    services: Root().props.services,
    renderRoot: () => testingLibrary.render(<Root />),
  };
  return runningApp;
}

async function endProcess() {
  await runningApp?.testingLibrary.cleanup();
  await runningApp?.services.dispose();
  runningApp = null;
}

/** The session comes from the keychain, where an earlier process has stored it. */
async function startSignedInProcess() {
  await onboardUser(startProcess().services);
  await endProcess();
  return startProcess();
}

function listRequestedPermissions() {
  const countCalls = (mockFunction) => mockFunction.mock.calls.length;
  const requestCounts = {
    // iOS shows its Bluetooth prompt when the manager is constructed.
    bluetoothManager: jest.requireMock('react-native-ble-plx').fakeRadio.managerOptions.length,
    androidBluetooth: countCalls(
      jest.requireActual('react-native').PermissionsAndroid.requestMultiple,
    ),
    location: countCalls(jest.requireMock('expo-location').requestForegroundPermissionsAsync),
    notifications: jest.requireMock('@notifee/react-native').system.promptCount,
    healthConnect: countCalls(jest.requireMock('react-native-health-connect').requestPermission),
    healthKit: countCalls(
      jest.requireMock('@kingstinct/react-native-healthkit').requestAuthorization,
    ),
  };
  return Object.keys(requestCounts).filter((name) => requestCounts[name] > 0);
}

beforeEach(() => {
  mockAsyncStorage = createMemoryKeyValueStore();
  mockKeychain = createMemoryKeyValueStore();
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: FIREBASE_OPTIONS.apiKey,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: FIREBASE_OPTIONS.projectId,
    EXPO_PUBLIC_FIREBASE_EMULATOR_HOST: EMULATOR_HOST,
  });
});

afterEach(async () => {
  await endProcess();
  jest.restoreAllMocks();
});

describe.each([
  ['signed-out', startProcess, 'Create an account'],
  ['signed-in', startSignedInProcess, 'Pair your ring'],
])('a %s launch', (_state, startApp, firstScreenText) => {
  async function openFirstScreen() {
    const app = await startApp();
    const screen = await app.renderRoot();
    await screen.findAllByText(firstScreenText);
    await app.testingLibrary.act(() => setTimeout(STARTUP_TASKS_MS));
  }

  it('requests no permission', async () => {
    await openFirstScreen();

    expect(listRequestedPermissions()).toEqual([]);
  });

  it('logs no failure', async () => {
    const warnSpy = jest.spyOn(console, 'warn');

    await openFirstScreen();

    expect(warnSpy).not.toHaveBeenCalled();
  });
});

it('requests only the notification permission when the wearer turns notifications on', async () => {
  const { userServices } = await onboardUser(startProcess().services);

  await userServices.reminders.requestPermission();

  expect(listRequestedPermissions()).toEqual(['notifications']);
});

it('registers the background handlers while the entry file loads', () => {
  startProcess();

  const taskNames = jest
    .requireMock('expo-task-manager')
    .defineTask.mock.calls.map(([name]) => name);
  expect(taskNames.toSorted()).toEqual(['background-sync', 'workout-location']);
  expect(jest.requireMock('@notifee/react-native').system.emitBackgroundEvent).not.toBeNull();
});

describe('the privacy policy link', () => {
  it('opens the policy when it launches the app signed out', async () => {
    const app = startProcess();
    app.Linking.getInitialURL.mockResolvedValue(PRIVACY_POLICY_URL);

    const screen = await app.renderRoot();

    expect(await screen.findAllByRole('heading', { name: 'Privacy policy' })).toHaveLength(1);
  });

  it('opens the policy in a running, signed-in app', async () => {
    const app = await startSignedInProcess();
    const screen = await app.renderRoot();
    await screen.findAllByText('Pair your ring');
    const [, handleUrl] = app.Linking.addEventListener.mock.lastCall;

    await app.testingLibrary.act(() => handleUrl({ url: PRIVACY_POLICY_URL }));

    expect(await screen.findAllByRole('heading', { name: 'Privacy policy' })).toHaveLength(1);
  });
});

describe('a render error', () => {
  /** The navigator reads the launch URL while it renders. */
  async function renderWithError() {
    const app = startProcess();
    app.Linking.getInitialURL.mockImplementation(() => {
      throw new TypeError('heartRate=130');
    });
    const screen = await app.renderRoot();
    return {
      ...app,
      screen,
      retryButton: await screen.findByRole('button', { name: 'Try again' }),
    };
  }

  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(console, 'error').mockImplementation();
  });

  it('shows the recovery screen', async () => {
    const { screen } = await renderWithError();

    expect(screen.getAllByText('Something went wrong')).toHaveLength(1);
  });

  it('ends with Try again once its cause is gone', async () => {
    const { screen, retryButton, Linking, testingLibrary } = await renderWithError();
    Linking.getInitialURL.mockResolvedValue(null);

    await testingLibrary.fireEvent.press(retryButton);

    expect(await screen.findAllByText('Create an account')).toHaveLength(1);
  });
});
