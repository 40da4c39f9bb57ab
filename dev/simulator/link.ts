/** @file One open Bluetooth link between the phone and the simulated ring. */

import {
  BleTransportError,
  type BleCharacteristic,
  type BleConnection,
} from '../../src/platform/BleTransport';
import type { Clock } from '../../src/platform/Clock';
import type { Unsubscribe } from '../../src/types/subscription';
import type { Channel, Packet } from './packets';
import {
  NOTIFY_CHARACTERISTICS,
  REVISION_CHARACTERISTICS,
  WRITE_CHARACTERISTICS,
  type RingModel,
} from './ringModels';

export type Link = {
  /** The phone's side. The other members are the ring's side. */
  connection: BleConnection;
  sendPacket: (packet: Packet) => void;
  /** Closing the link cancels the timer. */
  setTimer: Clock['setTimer'];
  close: () => void;
};

type LinkOptions = {
  clock: Clock;
  model: RingModel;
  packetLatencyMs: number;
  onWrite: (packet: Packet) => void;
};

export function createLink({ clock, model, packetLatencyMs, onWrite }: LinkOptions): Link {
  const subscribers = new Map<Channel, (bytes: Uint8Array) => void>();
  const closeListeners = new Set<() => void>();
  const outgoingPackets: Packet[] = [];
  let isOpen = true;
  let isOperationInFlight = false;

  function addCloseListener(listener: () => void): Unsubscribe {
    closeListeners.add(listener);
    return () => closeListeners.delete(listener);
  }

  function closeLink(): void {
    if (!isOpen) return;
    isOpen = false;
    closeListeners.forEach((listener) => listener());
  }

  function setTimer(callback: () => void, delayMs: number): Unsubscribe {
    const cancelClockTimer = clock.setTimer(() => {
      closeListeners.delete(cancelTimer);
      callback();
    }, delayMs);
    function cancelTimer(): void {
      closeListeners.delete(cancelTimer);
      cancelClockTimer();
    }
    closeListeners.add(cancelTimer);
    return cancelTimer;
  }

  /** Resolves after `packetLatencyMs`, or earlier if the link closes. */
  function waitForTransmission(): Promise<void> {
    if (packetLatencyMs === 0 || !isOpen) return Promise.resolve();
    return new Promise((resolve) => {
      const removeCloseListener = addCloseListener(resolve);
      setTimer(() => {
        removeCloseListener();
        resolve();
      }, packetLatencyMs);
    });
  }

  async function deliverPackets(): Promise<void> {
    while (outgoingPackets.length > 0) {
      await waitForTransmission();
      const packetCount = packetLatencyMs === 0 ? outgoingPackets.length : 1;
      for (const { channel, bytes } of outgoingPackets.slice(0, packetCount)) {
        if (isOpen) subscribers.get(channel)?.(bytes);
      }
      outgoingPackets.splice(0, packetCount);
    }
  }

  /** Runs one GATT operation and returns the key of `characteristic` in `candidates`. */
  async function runOperation<Key extends string>(
    { serviceUuid, uuid }: BleCharacteristic,
    candidates: Record<Key, BleCharacteristic>,
  ): Promise<Key> {
    if (isOpen && isOperationInFlight) {
      throw new BleTransportError('operation-failed', `concurrent GATT operation on uuid=${uuid}`);
    }
    isOperationInFlight = true;
    await waitForTransmission();
    isOperationInFlight = false;
    if (!isOpen) throw new BleTransportError('disconnected', `link is closed for uuid=${uuid}`);
    for (const key in candidates) {
      const isMatch = candidates[key].uuid === uuid && candidates[key].serviceUuid === serviceUuid;
      if (isMatch && model.serviceUuids.includes(serviceUuid)) return key;
    }
    throw new BleTransportError('operation-failed', `uuid=${uuid} does not support the operation`);
  }

  return {
    connection: {
      serviceUuids: model.serviceUuids,
      async read(characteristic) {
        const revision = await runOperation(characteristic, REVISION_CHARACTERISTICS);
        return Uint8Array.from(model[revision], (character) => character.charCodeAt(0));
      },
      async write(characteristic, bytes) {
        const channel = await runOperation(characteristic, WRITE_CHARACTERISTICS);
        if (isOpen) onWrite({ channel, bytes });
      },
      async subscribe(characteristic, listener) {
        subscribers.set(await runOperation(characteristic, NOTIFY_CHARACTERISTICS), listener);
      },
      onDisconnect: addCloseListener,
      disconnect: () => Promise.resolve(closeLink()),
    },
    sendPacket(packet) {
      outgoingPackets.push(packet);
      if (outgoingPackets.length === 1) void deliverPackets();
    },
    setTimer,
    close: closeLink,
  };
}
