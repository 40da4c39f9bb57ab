/** @file `BleTransport` on react-native-ble-plx. */

import { BleManager, ScanMode, State, type Device } from 'react-native-ble-plx';

import {
  BleTransportError,
  type BleActivity,
  type BleAdvertisement,
  type BleAvailability,
  type BleTransport,
} from '../BleTransport';
import { openBleConnection } from './ble/bleConnection';
import { convertBleError, convertRejection } from './ble/bleErrors';
import { hasBlePermissions, requestBlePermissions } from './ble/blePermissions';
import { nativeClock } from './nativeClock';

/** Android refuses more scan starts than this within the window. */
const SCAN_RATE_LIMIT = { startCount: 5, windowMs: 30_000 };
const DEVICE_INFORMATION_SERVICE_UUID = '0000180a-0000-1000-8000-00805f9b34fb';

/** `Unknown` and `Resetting` are transient, so they have no entry. */
const AVAILABILITIES: Partial<Record<State, BleAvailability>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'powered-off',
  [State.Unauthorized]: 'permission-denied',
  [State.Unsupported]: 'unsupported',
};

function createAdvertisement({ id, localName, name, rssi }: Device): BleAdvertisement {
  return { bleId: id, name: localName ?? name, rssi };
}

export function createNativeBleTransport(): BleTransport {
  let manager: BleManager | undefined;
  let scanStartTimes: number[] = [];

  /** Constructing the manager shows the iOS permission prompt, so it waits for the first use. */
  function getManager(): BleManager {
    manager ??= new BleManager({
      restoreStateIdentifier: 'dawnring-central',
      // Restoration is enabled only with this callback. `connect` adopts a restored link.
      restoreStateFunction: () => undefined,
    });
    return manager;
  }

  function readRadioAvailability(): Promise<BleAvailability> {
    return new Promise((resolve) => {
      const subscription = getManager().onStateChange((state) => {
        const availability = AVAILABILITIES[state];
        if (!availability) return;
        subscription.remove();
        resolve(availability);
      }, true);
    });
  }

  async function getAvailability(activity: BleActivity): Promise<BleAvailability> {
    return (await hasBlePermissions(activity)) ? readRadioAvailability() : 'permission-denied';
  }

  function recordScanStart(): void {
    const { startCount, windowMs } = SCAN_RATE_LIMIT;
    const now = nativeClock.getNow();
    scanStartTimes = scanStartTimes.filter((ts) => ts <= now && now - ts < windowMs);
    if (scanStartTimes.length >= startCount) {
      throw new BleTransportError(
        'scan-failed',
        `scans are limited to startCount=${startCount} per windowMs=${windowMs}`,
      );
    }
    scanStartTimes.push(now);
  }

  return {
    getAvailability,

    async requestAccess() {
      await requestBlePermissions();
      return getAvailability('scan');
    },

    onAvailabilityChange(listener) {
      const subscription = getManager().onStateChange((state) => {
        const availability = AVAILABILITIES[state];
        if (availability) listener(availability);
      });
      return () => subscription.remove();
    },

    async startScan(onAdvertisement, onError) {
      recordScanStart();
      const starting = getManager().startDeviceScan(
        null,
        { scanMode: ScanMode.LowLatency },
        (error, device) => {
          if (error) onError(convertBleError(error, 'scan-failed'));
          else if (device) onAdvertisement(createAdvertisement(device));
        },
      );
      await convertRejection(starting, 'scan-failed');
      // A device that iOS has connected for another app no longer advertises.
      const listing = getManager().connectedDevices([DEVICE_INFORMATION_SERVICE_UUID]);
      for (const device of await convertRejection(listing, 'scan-failed')) {
        onAdvertisement(createAdvertisement(device));
      }
    },

    stopScan: () => convertRejection(getManager().stopDeviceScan(), 'operation-failed'),

    async connect(bleId, options) {
      const availability = await getAvailability('connect');
      if (availability !== 'ready') {
        throw new BleTransportError(
          availability,
          `availability must be ready, received ${availability}`,
        );
      }
      return openBleConnection(getManager(), bleId, options);
    },
  };
}
