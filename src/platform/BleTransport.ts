/** @file The Bluetooth radio, at the level of bytes and characteristics. */

import type { Unsubscribe } from '../types/subscription';

export type BleAvailability =
  'ready' | 'permission-denied' | 'powered-off' | 'location-off' | 'unsupported';

/** On Android 11 and earlier, only a scan needs a permission. */
export type BleActivity = 'scan' | 'connect';

export type BleErrorCode =
  | Exclude<BleAvailability, 'ready'>
  | 'scan-failed'
  | 'connection-failed'
  | 'bond-lost'
  | 'disconnected'
  | 'cancelled'
  | 'operation-failed';

export class BleTransportError extends Error {
  readonly name = 'BleTransportError';
  readonly code: BleErrorCode;

  constructor(code: BleErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export type BleAdvertisement = { bleId: string; name: string | null; rssi: number | null };

/** Both UUIDs are lowercase and 128 bits long. */
export type BleCharacteristic = { serviceUuid: string; uuid: string };

/** An open link whose services are discovered. Callers keep one operation in flight. */
export type BleConnection = {
  serviceUuids: readonly string[];
  read: (characteristic: BleCharacteristic) => Promise<Uint8Array>;
  write: (characteristic: BleCharacteristic, bytes: Uint8Array) => Promise<void>;
  /** The subscription lasts until the link closes. */
  subscribe: (
    characteristic: BleCharacteristic,
    listener: (bytes: Uint8Array) => void,
  ) => Promise<void>;
  /** `listener` runs once when the link closes, whichever side closed it. */
  onDisconnect: (listener: () => void) => Unsubscribe;
  disconnect: () => Promise<void>;
};

export type BleConnectOptions = {
  /** Without `timeoutMs`, the attempt stays pending until the device is in range. */
  timeoutMs?: number;
  signal?: AbortSignal;
};

/** Every failure is a `BleTransportError`. */
export type BleTransport = {
  /** Shows the system permission prompt if it is needed. */
  requestAccess: () => Promise<BleAvailability>;
  /** Never prompts on Android. On iOS, call it only after `requestAccess` or with a paired ring. */
  getAvailability: (activity: BleActivity) => Promise<BleAvailability>;
  onAvailabilityChange: (listener: (availability: BleAvailability) => void) => Unsubscribe;
  startScan: (
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: BleTransportError) => void,
  ) => Promise<void>;
  stopScan: () => Promise<void>;
  connect: (bleId: string, options: BleConnectOptions) => Promise<BleConnection>;
};
