import { setImmediate as flushTasks } from 'node:timers/promises';
import { PermissionsAndroid, Platform } from 'react-native';

import { createNativeBleTransport } from '../bleTransport';
import { BleError, BleManager, fakeRadio } from './fakeBlePlx';

jest.mock('react-native-ble-plx', () => jest.requireActual('./fakeBlePlx'));
jest.mock('expo-localization', () => ({}));
jest.mock('react-native', () => ({
  Platform: {},
  PermissionsAndroid: { check: jest.fn(), requestMultiple: jest.fn() },
}));

const CHARACTERISTIC = { serviceUuid: 'service', uuid: 'characteristic' };

function simulateAndroid(apiLevel, { isGrantedOnRequest = true } = {}) {
  const grantedPermissions = [];
  Object.assign(Platform, { OS: 'android', Version: apiLevel });
  PermissionsAndroid.check.mockImplementation(async (permission) =>
    grantedPermissions.includes(permission),
  );
  PermissionsAndroid.requestMultiple.mockImplementation(async (permissions) => {
    if (isGrantedOnRequest) grantedPermissions.push(...permissions);
  });
}

function connectDevice(options = { timeoutMs: 10_000 }) {
  return createNativeBleTransport().connect('AA:BB', options);
}

beforeEach(() => {
  jest.resetAllMocks();
  fakeRadio.reset();
  Object.assign(Platform, { OS: 'ios', Version: '26.0' });
});

describe('access', () => {
  it('constructs no manager before the first use, which would prompt on iOS', () => {
    createNativeBleTransport();

    expect(fakeRadio.managerOptions).toEqual([]);
  });

  it('passes both options that iOS state restoration requires', async () => {
    await createNativeBleTransport().requestAccess();

    expect(fakeRadio.managerOptions).toEqual([
      { restoreStateIdentifier: 'dawnring-central', restoreStateFunction: expect.any(Function) },
    ]);
  });

  it.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('requests the permissions of Android API level %i', async (apiLevel, expectedPermissions) => {
    simulateAndroid(apiLevel);

    expect(await createNativeBleTransport().requestAccess()).toBe('ready');
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  it('reports a denied Android permission', async () => {
    simulateAndroid(34, { isGrantedOnRequest: false });

    expect(await createNativeBleTransport().requestAccess()).toBe('permission-denied');
  });

  it('does not prompt when it connects without the permission', async () => {
    simulateAndroid(34);

    await expect(connectDevice()).rejects.toMatchObject({ code: 'permission-denied' });
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  it.each([
    ['scan', 'permission-denied'],
    ['connect', 'ready'],
  ])(
    'reports activity=%s as %s on Android 11 without the location permission',
    async (activity, expectedAvailability) => {
      simulateAndroid(30);

      expect(await createNativeBleTransport().getAvailability(activity)).toBe(expectedAvailability);
    },
  );

  it('connects on Android 11 without the location permission', async () => {
    simulateAndroid(30);

    await connectDevice();

    expect(fakeRadio.isConnected).toBe(true);
  });

  it.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'powered-off'],
    ['Unauthorized', 'permission-denied'],
    ['Unsupported', 'unsupported'],
  ])('waits through the Unknown state and maps %s to %s', async (state, expectedAvailability) => {
    fakeRadio.state = 'Unknown';
    const availability = createNativeBleTransport().requestAccess();
    await flushTasks();

    fakeRadio.setState(state);

    expect(await availability).toBe(expectedAvailability);
  });
});

describe('scan', () => {
  it('uses low latency and no service filter', async () => {
    await createNativeBleTransport().startScan(jest.fn(), jest.fn());

    expect(fakeRadio.scans).toMatchObject([{ serviceUuids: null, options: { scanMode: 2 } }]);
  });

  it('reports system connections as well as advertisements', async () => {
    const onAdvertisement = jest.fn();
    fakeRadio.systemDevices = [{ id: 'A', name: 'R09_0001', localName: null, rssi: null }];

    await createNativeBleTransport().startScan(onAdvertisement, jest.fn());
    fakeRadio.scans[0].listener(null, { id: 'B', name: null, localName: 'R09_0002', rssi: -60 });

    expect(onAdvertisement.mock.calls.flat()).toEqual([
      { bleId: 'A', name: 'R09_0001', rssi: null },
      { bleId: 'B', name: 'R09_0002', rssi: -60 },
    ]);
  });

  it('maps error 601 to location-off', async () => {
    const onError = jest.fn();
    await createNativeBleTransport().startScan(jest.fn(), onError);

    fakeRadio.scans[0].listener(new BleError(601), null);

    expect(onError.mock.calls).toMatchObject([[{ code: 'location-off' }]]);
  });

  it('refuses a sixth start within 30 seconds', async () => {
    const transport = createNativeBleTransport();
    for (let count = 0; count < 5; count += 1) await transport.startScan(jest.fn(), jest.fn());

    await expect(transport.startScan(jest.fn(), jest.fn())).rejects.toMatchObject({
      code: 'scan-failed',
    });
    expect(fakeRadio.scans).toHaveLength(5);
  });
});

describe('connect', () => {
  it.each([
    [{ timeoutMs: 10_000 }, { timeout: 10_000 }],
    [{}, { autoConnect: true }],
  ])('maps %j to the native options %j', async (options, expectedOptions) => {
    await connectDevice(options);

    expect(fakeRadio.connectOptions).toEqual([expectedOptions]);
  });

  it('adopts a restored link and discovers its services again', async () => {
    fakeRadio.isConnected = true;

    expect((await connectDevice()).serviceUuids).toEqual(['0000180a-0000-1000-8000-00805f9b34fb']);
  });

  it('cancels the native attempt when the signal aborts', async () => {
    const controller = new AbortController();
    fakeRadio.isInRange = false;
    const connecting = connectDevice({ signal: controller.signal });
    await flushTasks();

    controller.abort();

    await expect(connecting).rejects.toMatchObject({ code: 'cancelled' });
    expect(fakeRadio.rejectPendingConnect).toBeNull();
  });

  it.each([
    ['iOS code 14', new BleError(200, { iosErrorCode: 14 }), 'bond-lost'],
    ['GATT status 133', new BleError(201, { androidErrorCode: 133 }), 'disconnected'],
    ['the native timeout', new BleError(2), 'connection-failed'],
  ])('maps %s', async (_name, error, expectedCode) => {
    fakeRadio.connectError = error;

    await expect(connectDevice()).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('a cancellation that never settles', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
    jest
      .spyOn(BleManager.prototype, 'cancelDeviceConnection')
      .mockReturnValue(new Promise(() => undefined));
  });

  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  it('does not block the failure of a connection attempt', async () => {
    const onError = jest.fn();
    fakeRadio.connectError = new BleError(2);

    connectDevice().catch(onError);
    await jest.runAllTimersAsync();

    expect(onError.mock.calls).toMatchObject([[{ code: 'connection-failed' }]]);
  });

  it('does not block a disconnect', async () => {
    const onDisconnected = jest.fn();

    void connectDevice()
      .then((connection) => connection.disconnect())
      .then(onDisconnected);
    await jest.runAllTimersAsync();

    expect(onDisconnected).toHaveBeenCalledTimes(1);
  });
});

describe('connection', () => {
  it('writes bytes as base64', async () => {
    await (await connectDevice()).write(CHARACTERISTIC, Uint8Array.of(0xbc, 0x27, 0xff));

    expect(fakeRadio.writes).toEqual(['vCf/']);
  });

  it('reads base64 as bytes', async () => {
    expect(await (await connectDevice()).read(CHARACTERISTIC)).toEqual(
      Uint8Array.of(0x52, 0x30, 0x39),
    );
  });

  it('resolves a subscription only when notifications are enabled', async () => {
    const listener = jest.fn();
    await (await connectDevice()).subscribe(CHARACTERISTIC, listener);

    fakeRadio.sendNotification('AwQ=');

    expect(listener).toHaveBeenCalledWith(Uint8Array.of(3, 4));
  });

  it.each([
    ['the link drops', () => fakeRadio.dropLink()],
    ['the radio is switched off', () => fakeRadio.setState('PoweredOff')],
    ['a subscription fails', () => fakeRadio.failMonitors(403)],
    ['the app disconnects', (connection) => connection.disconnect()],
  ])('reports one disconnect when %s', async (_name, closeLink) => {
    const listener = jest.fn();
    const connection = await connectDevice();
    await connection.subscribe(CHARACTERISTIC, jest.fn());
    connection.onDisconnect(listener);

    await closeLink(connection);
    await flushTasks();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not cancel the reconnect that follows a dropped link', async () => {
    const connection = await connectDevice();
    await connection.subscribe(CHARACTERISTIC, jest.fn());
    connection.onDisconnect(() => (fakeRadio.isConnected = true));

    fakeRadio.dropLink();
    await flushTasks();

    expect(fakeRadio.isConnected).toBe(true);
  });
});
