/** @file Maps react-native-ble-plx errors to `BleTransportError`. */

import { BleError, BleErrorCode as LibraryErrorCode } from 'react-native-ble-plx';

import { BleTransportError, type BleErrorCode } from '../../BleTransport';

/** `CBError.peerRemovedPairingInformation`, which `BleIOSErrorCode` lacks. */
const IOS_BOND_LOST_CODE = 14;

const ERROR_CODES: Partial<Record<LibraryErrorCode, BleErrorCode>> = {
  [LibraryErrorCode.BluetoothUnsupported]: 'unsupported',
  [LibraryErrorCode.BluetoothUnauthorized]: 'permission-denied',
  [LibraryErrorCode.BluetoothPoweredOff]: 'powered-off',
  [LibraryErrorCode.LocationServicesDisabled]: 'location-off',
  [LibraryErrorCode.DeviceDisconnected]: 'disconnected',
  [LibraryErrorCode.DeviceNotConnected]: 'disconnected',
};

/** The library's message is dropped, because it contains the device's address. */
export function convertBleError(error: unknown, fallbackCode: BleErrorCode): BleTransportError {
  if (error instanceof BleTransportError) return error;
  if (!(error instanceof BleError))
    return new BleTransportError(fallbackCode, 'operation failed without an errorCode');
  const isBondLost = Number(error.iosErrorCode) === IOS_BOND_LOST_CODE;
  return new BleTransportError(
    isBondLost ? 'bond-lost' : (ERROR_CODES[error.errorCode] ?? fallbackCode),
    `operation failed with errorCode=${error.errorCode}`,
  );
}

export function convertRejection<Result>(
  operation: Promise<Result>,
  fallbackCode: BleErrorCode,
): Promise<Result> {
  return operation.catch((error) => Promise.reject(convertBleError(error, fallbackCode)));
}
