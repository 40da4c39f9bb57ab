/** @file Opens one react-native-ble-plx connection and exposes it as bytes. */

import { fromByteArray, toByteArray } from 'base64-js';
import { State, type BleManager, type Subscription } from 'react-native-ble-plx';

import { applyTimeout } from '../../../utils/timers';
import { BleTransportError, type BleConnection, type BleConnectOptions } from '../../BleTransport';
import { nativeClock } from '../nativeClock';
import { convertBleError, convertRejection } from './bleErrors';

const PREFERRED_MTU = 247;
const DISCOVERY_TIMEOUT_MS = 20_000;
const DISCONNECT_TIMEOUT_MS = 5000;
const CLIENT_CONFIGURATION_UUID = '00002902-0000-1000-8000-00805f9b34fb';

/**
 * It never rejects. If the link is already closed, the library reports an error or, on iOS, can
 * wait for a disconnect event that never arrives.
 */
async function closeLink(manager: BleManager, bleId: string): Promise<void> {
  const closing = manager.cancelDeviceConnection(bleId);
  await Promise.allSettled([applyTimeout(closing, nativeClock, DISCONNECT_TIMEOUT_MS)]);
}

async function cancelAttempt(manager: BleManager, bleId: string): Promise<void> {
  // On Android, `connectToDevice` makes this call first; an earlier cancellation would be lost.
  await Promise.allSettled([manager.isDeviceConnected(bleId)]);
  await closeLink(manager, bleId);
}

/** Rejects as soon as `signal` aborts. The operation itself is not cancelled. */
function runUnlessAborted<Result>(
  operation: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void =>
      reject(new BleTransportError('cancelled', 'signal.aborted is true'));
    if (signal?.aborted) return rejectAsCancelled();
    signal?.addEventListener('abort', rejectAsCancelled);
    operation()
      .finally(() => signal?.removeEventListener('abort', rejectAsCancelled))
      .then(resolve, reject);
  });
}

async function discoverServices(manager: BleManager, bleId: string): Promise<string[]> {
  // Every request fits the default MTU of 23, so a refusal only slows the replies.
  await Promise.allSettled([manager.requestMTUForDevice(bleId, PREFERRED_MTU)]);
  const device = await manager.discoverAllServicesAndCharacteristicsForDevice(bleId);
  return (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase());
}

function wrapConnection(manager: BleManager, bleId: string, serviceUuids: string[]): BleConnection {
  const disconnectListeners = new Set<() => void>();
  const subscriptions: Subscription[] = [
    manager.onDeviceDisconnected(bleId, handleClose),
    // Core Bluetooth reports no disconnect when the radio is switched off.
    manager.onStateChange((state) => state !== State.PoweredOn && handleClose()),
  ];
  let isOpen = true;

  function handleClose(): void {
    if (!isOpen) return;
    isOpen = false;
    subscriptions.forEach((subscription) => subscription.remove());
    disconnectListeners.forEach((listener) => listener());
  }

  async function closeConnection(): Promise<void> {
    if (isOpen) await closeLink(manager, bleId);
    handleClose();
  }

  return {
    serviceUuids,
    disconnect: closeConnection,

    async read({ serviceUuid, uuid }) {
      const reading = manager.readCharacteristicForDevice(bleId, serviceUuid, uuid);
      return toByteArray((await convertRejection(reading, 'operation-failed')).value ?? '');
    },

    async write({ serviceUuid, uuid }, bytes) {
      const writing = manager.writeCharacteristicWithResponseForDevice(
        bleId,
        serviceUuid,
        uuid,
        fromByteArray(bytes),
      );
      await convertRejection(writing, 'operation-failed');
    },

    async subscribe({ serviceUuid, uuid }, listener) {
      subscriptions.push(
        manager.monitorCharacteristicForDevice(
          bleId,
          serviceUuid,
          uuid,
          (error, characteristic) => {
            // An error ends the subscription, and only a new connection restores it.
            if (error) void closeConnection();
            else if (characteristic?.value) listener(toByteArray(characteristic.value));
          },
        ),
      );
      // The library does not report when notifications are enabled. This read is queued behind that write.
      await Promise.allSettled([
        manager.readDescriptorForDevice(bleId, serviceUuid, uuid, CLIENT_CONFIGURATION_UUID),
      ]);
    },

    onDisconnect(listener) {
      disconnectListeners.add(listener);
      return () => disconnectListeners.delete(listener);
    },
  };
}

export async function openBleConnection(
  manager: BleManager,
  bleId: string,
  { timeoutMs, signal }: BleConnectOptions,
): Promise<BleConnection> {
  try {
    // After state restoration the link is already open, but its services must be discovered again.
    const isConnected = await manager.isDeviceConnected(bleId).catch(() => false);
    const options = timeoutMs === undefined ? { autoConnect: true } : { timeout: timeoutMs };
    if (!isConnected) await runUnlessAborted(() => manager.connectToDevice(bleId, options), signal);
    const serviceUuids = await runUnlessAborted(
      () => applyTimeout(discoverServices(manager, bleId), nativeClock, DISCOVERY_TIMEOUT_MS),
      signal,
    );
    return wrapConnection(manager, bleId, serviceUuids);
  } catch (error) {
    await cancelAttempt(manager, bleId);
    throw convertBleError(error, 'connection-failed');
  }
}
