/** @file The GATT layout of the simulated rings, and how the models differ. */

import type { BleCharacteristic } from '../../src/platform/BleTransport';
import type { Channel } from './packets';

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

const COMMAND_SERVICE = '6e40fff0-b5a3-f393-e0a9-e50e24dcca9e';
const BULK_SERVICE = 'de5bf728-d711-4e47-af26-65e3012a5dc7';
const DEVICE_INFORMATION_SERVICE = expandUuid('180a');

export const WRITE_CHARACTERISTICS: Record<Channel, BleCharacteristic> = {
  command: { serviceUuid: COMMAND_SERVICE, uuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e' },
  bulk: { serviceUuid: BULK_SERVICE, uuid: 'de5bf72a-d711-4e47-af26-65e3012a5dc7' },
};

export const NOTIFY_CHARACTERISTICS: Record<Channel, BleCharacteristic> = {
  command: { serviceUuid: COMMAND_SERVICE, uuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e' },
  bulk: { serviceUuid: BULK_SERVICE, uuid: 'de5bf729-d711-4e47-af26-65e3012a5dc7' },
};

export const REVISION_CHARACTERISTICS: Record<'firmware' | 'hardware', BleCharacteristic> = {
  firmware: { serviceUuid: DEVICE_INFORMATION_SERVICE, uuid: expandUuid('2a26') },
  hardware: { serviceUuid: DEVICE_INFORMATION_SERVICE, uuid: expandUuid('2a27') },
};

export type RingModel = {
  name: string;
  firmware: string;
  hardware: string;
  serviceUuids: readonly string[];
  hasTemperature: boolean;
  hasHrv: boolean;
  hasNaps: boolean;
  hasPulseStream: boolean;
  workoutSampleIntervalSec: number;
};

const R09: RingModel = {
  name: 'R09_4F2A',
  firmware: 'RT09CR2_3.00.03_260929',
  hardware: 'RT09CR2_V3.0',
  serviceUuids: [COMMAND_SERVICE, BULK_SERVICE, DEVICE_INFORMATION_SERVICE],
  hasTemperature: true,
  hasHrv: true,
  hasNaps: true,
  hasPulseStream: true,
  workoutSampleIntervalSec: 4,
};

const R10: RingModel = {
  ...R09,
  name: 'COLMI R10_4F2A',
  firmware: 'RT03CR_1.00.02_260319',
  hardware: 'RT03CR_V1.0',
  hasNaps: false,
  hasPulseStream: false,
  workoutSampleIntervalSec: 1,
};

export const RING_MODELS = {
  R09,
  R10,
  R02: {
    ...R10,
    name: 'R02_4F2A',
    firmware: 'R02_3.00.06_240523',
    hardware: 'R02_V3.0',
    hasTemperature: false,
    hasHrv: false,
  },
  /** Sold under the same name, with the JRing protocol. */
  unsupported: { ...R09, serviceUuids: [expandUuid('56ff'), DEVICE_INFORMATION_SERVICE] },
} satisfies Record<string, RingModel>;

export type RingModelName = keyof typeof RING_MODELS;
