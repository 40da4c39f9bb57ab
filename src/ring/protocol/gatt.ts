/** @file The ring's GATT characteristics. */

import type { BleCharacteristic } from '../../platform/BleTransport';
import type { RingChannel } from './request';

const COMMAND_SERVICE_UUID = '6e40fff0-b5a3-f393-e0a9-e50e24dcca9e';
const BULK_SERVICE_UUID = 'de5bf728-d711-4e47-af26-65e3012a5dc7';

export const REQUIRED_SERVICE_UUIDS = [COMMAND_SERVICE_UUID, BULK_SERVICE_UUID];

export const CHANNELS: Record<RingChannel, Record<'write' | 'notify', BleCharacteristic>> = {
  command: {
    write: { serviceUuid: COMMAND_SERVICE_UUID, uuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e' },
    notify: { serviceUuid: COMMAND_SERVICE_UUID, uuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e' },
  },
  bulk: {
    write: { serviceUuid: BULK_SERVICE_UUID, uuid: 'de5bf72a-d711-4e47-af26-65e3012a5dc7' },
    notify: { serviceUuid: BULK_SERVICE_UUID, uuid: 'de5bf729-d711-4e47-af26-65e3012a5dc7' },
  },
};

export const FIRMWARE_REVISION: BleCharacteristic = {
  serviceUuid: '0000180a-0000-1000-8000-00805f9b34fb',
  uuid: '00002a26-0000-1000-8000-00805f9b34fb',
};

/** Keeps the printable ASCII characters, which drops any zero padding. */
export function decodeDeviceText(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.filter((byte) => byte >= 0x20 && byte < 0x7f));
}
