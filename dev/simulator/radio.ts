/** @file The phone's simulated Bluetooth radio: availability, scanning, connecting and link faults. */

import { createStore } from 'zustand/vanilla';

import {
  BleTransportError,
  type BleAdvertisement,
  type BleAvailability,
  type BleConnection,
  type BleConnectOptions,
  type BleErrorCode,
  type BleTransport,
} from '../../src/platform/BleTransport';
import type { Clock } from '../../src/platform/Clock';
import type { Unsubscribe } from '../../src/types/subscription';
import { createLink, type Link } from './link';
import type { Packet } from './packets';
import type { RingModel } from './ringModels';

/** Receives the ring's replies to `request`, already fragmented, and returns the packets to send. */
type PacketInterceptor = (request: Packet, replies: Packet[]) => Packet[];

export type RadioControls = {
  /** Every write that reached the ring, oldest first. */
  writes: (Packet & { ts: number })[];
  getAvailability: () => BleAvailability;
  setAvailability: (availability: BleAvailability) => void;
  getAccessRequestCount: () => number;
  isInRange: () => boolean;
  setInRange: (isInRange: boolean) => void;
  /** Adds another device to scans. It accepts no connection. */
  addAdvertisement: (advertisement: BleAdvertisement) => void;
  isConnected: () => boolean;
  dropLink: () => void;
  failNextConnections: (attemptCount: number, code?: BleErrorCode) => void;
  getConnectionAttemptCount: () => number;
  setInterceptor: (interceptor: PacketInterceptor | null) => void;
  /** Sends an unsolicited packet. It is lost if no link is open. */
  emitPacket: (packet: Packet) => void;
};

type RadioOptions = {
  clock: Clock;
  bleId: string;
  model: RingModel;
  packetLatencyMs: number;
  /** Starts the firmware's side of `link` and returns its request handler. */
  acceptLink: (link: Link) => (request: Packet) => Packet[];
};

type RadioState = { availability: BleAvailability; isInRange: boolean; link: Link | null };

const RSSI_DBM = -54;

export function createRadio(options: RadioOptions): {
  transport: BleTransport;
  radio: RadioControls;
} {
  const { clock, bleId, model } = options;
  const state = createStore<RadioState>(() => ({
    availability: 'ready',
    isInRange: true,
    link: null,
  }));
  const writes: RadioControls['writes'] = [];
  const otherAdvertisements: BleAdvertisement[] = [];
  let interceptor: PacketInterceptor | null = null;
  let cancelScan: Unsubscribe | undefined;
  let accessRequestCount = 0;
  let connectionAttemptCount = 0;
  let pendingFailureCodes: BleErrorCode[] = [];

  const getAvailability = (): BleAvailability => state.getState().availability;
  const isAdvertising = (): boolean => state.getState().isInRange && !state.getState().link;
  const dropLink = (): void => state.getState().link?.close();

  function openLink(): BleConnection {
    const link = createLink({
      ...options,
      onWrite(request) {
        writes.push({ ...request, ts: clock.getNow() });
        const replies = handleRequest(request);
        (interceptor?.(request, replies) ?? replies).forEach(link.sendPacket);
      },
    });
    const handleRequest = options.acceptLink(link);
    link.connection.onDisconnect(() => state.setState({ link: null }));
    state.setState({ link });
    return link.connection;
  }

  function connectDevice(
    targetBleId: string,
    { timeoutMs, signal }: BleConnectOptions,
  ): Promise<BleConnection> {
    connectionAttemptCount += 1;
    return new Promise((resolve, reject) => {
      const unsubscribe = state.subscribe(attemptConnection);
      const cancelTimeout =
        timeoutMs === undefined
          ? undefined
          : clock.setTimer(() => failAttempt('connection-failed'), timeoutMs);

      function stopWaiting(): void {
        unsubscribe();
        cancelTimeout?.();
        signal?.removeEventListener('abort', attemptConnection);
      }

      function failAttempt(code: BleErrorCode): void {
        stopWaiting();
        reject(new BleTransportError(code, `connection to bleId=${targetBleId} failed: ${code}`));
      }

      function attemptConnection(): void {
        const availability = getAvailability();
        if (signal?.aborted) return failAttempt('cancelled');
        if (availability !== 'ready') return failAttempt(availability);
        if (targetBleId !== bleId || !isAdvertising()) return;
        const failureCode = pendingFailureCodes.pop();
        if (failureCode) return failAttempt(failureCode);
        stopWaiting();
        resolve(openLink());
      }

      signal?.addEventListener('abort', attemptConnection);
      attemptConnection();
    });
  }

  return {
    transport: {
      requestAccess() {
        accessRequestCount += 1;
        return Promise.resolve(getAvailability());
      },
      getAvailability: () => Promise.resolve(getAvailability()),
      onAvailabilityChange: (listener) =>
        state.subscribe(({ availability }, previous) => {
          if (availability !== previous.availability) listener(availability);
        }),
      startScan(onAdvertisement, onError) {
        function reportScanResult(): void {
          const availability = getAvailability();
          if (availability !== 'ready') {
            cancelScan?.();
            onError(new BleTransportError(availability, `scan failed: ${availability}`));
            return;
          }
          if (isAdvertising()) onAdvertisement({ bleId, name: model.name, rssi: RSSI_DBM });
          otherAdvertisements.forEach((advertisement) => onAdvertisement(advertisement));
        }
        cancelScan?.();
        cancelScan = state.subscribe(reportScanResult);
        return Promise.resolve().then(reportScanResult);
      },
      stopScan: () => Promise.resolve(cancelScan?.()),
      connect: connectDevice,
    },
    radio: {
      writes,
      getAvailability,
      setAvailability(availability) {
        state.setState({ availability });
        // Android needs location for scanning only.
        if (availability !== 'ready' && availability !== 'location-off') dropLink();
      },
      getAccessRequestCount: () => accessRequestCount,
      isInRange: () => state.getState().isInRange,
      setInRange(isInRange) {
        state.setState({ isInRange });
        if (!isInRange) dropLink();
      },
      addAdvertisement(advertisement) {
        otherAdvertisements.push(advertisement);
      },
      isConnected: () => state.getState().link !== null,
      dropLink,
      failNextConnections(attemptCount, code = 'connection-failed') {
        pendingFailureCodes = Array.from({ length: attemptCount }, () => code);
      },
      getConnectionAttemptCount: () => connectionAttemptCount,
      setInterceptor(nextInterceptor) {
        interceptor = nextInterceptor;
      },
      emitPacket: (packet) => state.getState().link?.sendPacket(packet),
    },
  };
}
