/** @file A fake of react-native-ble-plx with one peripheral. It enforces the library's documented preconditions. */

import type * as Library from 'react-native-ble-plx';

export const State = Object.fromEntries(
  ['Unknown', 'Resetting', 'Unsupported', 'Unauthorized', 'PoweredOff', 'PoweredOn'].map((name) => [
    name,
    name,
  ]),
);
export const ScanMode = { LowPower: 0, LowLatency: 2 };
export const BleErrorCode = {
  OperationCancelled: 2,
  BluetoothUnsupported: 100,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  DeviceConnectionFailed: 200,
  DeviceDisconnected: 201,
  DeviceAlreadyConnected: 203,
  DeviceNotConnected: 205,
  DeviceMTUChangeFailed: 206,
  ServicesNotDiscovered: 303,
  CharacteristicWriteFailed: 401,
  CharacteristicNotifyChangeFailed: 403,
  LocationServicesDisabled: 601,
};

const DEFAULT_MTU_PAYLOAD_LENGTH = 20;

export class BleError extends Error {
  constructor(errorCode, platformCodes = {}) {
    super(`Device AA:BB failed with ${errorCode}`);
    Object.assign(this, {
      errorCode,
      iosErrorCode: null,
      androidErrorCode: null,
      ...platformCodes,
    });
  }
}

function createRadioState() {
  return {
    state: State.PoweredOn,
    managerOptions: [],
    connectOptions: [],
    scans: [],
    systemDevices: [],
    writes: [],
    connectError: null,
    isInRange: true,
    isConnected: false,
    isDiscovered: false,
    isNotifying: false,
    rejectPendingConnect: null,
    stateListeners: new Set(),
    disconnectListeners: new Set(),
    monitors: new Set(),
  };
}

export const fakeRadio = {
  ...createRadioState(),
  reset: () => Object.assign(fakeRadio, createRadioState()),

  setState(state) {
    fakeRadio.state = state;
    fakeRadio.stateListeners.forEach((listener) => listener(state));
  },

  sendNotification(value) {
    if (fakeRadio.isNotifying) fakeRadio.monitors.forEach((listener) => listener(null, { value }));
  },

  failMonitors(errorCode) {
    const listeners = [...fakeRadio.monitors];
    fakeRadio.monitors.clear();
    listeners.forEach((listener) => listener(new BleError(errorCode), null));
  },

  dropLink() {
    Object.assign(fakeRadio, { isConnected: false, isDiscovered: false, isNotifying: false });
    fakeRadio.failMonitors(BleErrorCode.DeviceDisconnected);
    fakeRadio.disconnectListeners.forEach((listener) => listener(null));
  },
};

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** GATT operations run in order, so a completed one implies that earlier subscriptions are active. */
function runGattOperation() {
  if (!fakeRadio.isConnected) throw new BleError(BleErrorCode.DeviceNotConnected);
  if (!fakeRadio.isDiscovered) throw new BleError(BleErrorCode.ServicesNotDiscovered);
  fakeRadio.isNotifying = fakeRadio.monitors.size > 0;
}

export class BleManager implements Partial<Library.BleManager> {
  constructor(options: Library.BleManagerOptions) {
    fakeRadio.managerOptions.push(options);
  }

  onStateChange(listener, emitCurrentState = false) {
    if (emitCurrentState) queueMicrotask(() => listener(fakeRadio.state));
    return addListener(fakeRadio.stateListeners, listener);
  }

  async startDeviceScan(serviceUuids, options: Library.ScanOptions, listener) {
    fakeRadio.scans.push({ serviceUuids, options, listener });
  }

  async connectedDevices() {
    return fakeRadio.systemDevices;
  }

  async isDeviceConnected() {
    return fakeRadio.isConnected;
  }

  async connectToDevice(_id, options: Library.ConnectionOptions) {
    fakeRadio.connectOptions.push(options);
    if (fakeRadio.isConnected) throw new BleError(BleErrorCode.DeviceAlreadyConnected);
    if (fakeRadio.connectError) throw fakeRadio.connectError;
    if (!fakeRadio.isInRange)
      await new Promise((_resolve, reject) => (fakeRadio.rejectPendingConnect = reject));
    fakeRadio.isConnected = true;
  }

  async cancelDeviceConnection() {
    if (!fakeRadio.isConnected && !fakeRadio.rejectPendingConnect)
      throw new BleError(BleErrorCode.DeviceNotConnected);
    fakeRadio.rejectPendingConnect?.(new BleError(BleErrorCode.OperationCancelled));
    fakeRadio.rejectPendingConnect = null;
    fakeRadio.dropLink();
  }

  onDeviceDisconnected(_id, listener) {
    return addListener(fakeRadio.disconnectListeners, listener);
  }

  async requestMTUForDevice() {
    throw new BleError(BleErrorCode.DeviceMTUChangeFailed);
  }

  async discoverAllServicesAndCharacteristicsForDevice() {
    if (!fakeRadio.isConnected) throw new BleError(BleErrorCode.DeviceNotConnected);
    fakeRadio.isDiscovered = true;
    return { serviceUUIDs: ['0000180A-0000-1000-8000-00805F9B34FB'] };
  }

  async readCharacteristicForDevice() {
    runGattOperation();
    return { value: 'UjA5' };
  }

  async readDescriptorForDevice() {
    runGattOperation();
  }

  async writeCharacteristicWithResponseForDevice(_id, _serviceUuid, _uuid, value: Library.Base64) {
    runGattOperation();
    if (atob(value).length > DEFAULT_MTU_PAYLOAD_LENGTH)
      throw new BleError(BleErrorCode.CharacteristicWriteFailed);
    fakeRadio.writes.push(value);
  }

  monitorCharacteristicForDevice(_id, _serviceUuid, _uuid, listener) {
    return addListener(fakeRadio.monitors, listener);
  }
}
