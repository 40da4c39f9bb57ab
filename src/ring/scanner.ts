/** @file Scans for rings by name. Their advertisement does not list the command service. */

import { createStore } from 'zustand/vanilla';

import type { BleAdvertisement, BleAvailability } from '../platform/BleTransport';
import type { Platform } from '../platform/Platform';
import type { ObservableState } from '../types/observableState';
import type { Unsubscribe } from '../types/subscription';
import { getConnectionProblem, type ConnectionProblem } from './connectionProblem';

const SCAN_DURATION_MS = 20_000;
/** It includes rings of other protocols, so that choosing one explains that it is unsupported. */
const RING_NAME_PATTERN = /^(R\d{2}(?!\d)|COLMI R)|smart[ _]?ring/i;

export type DiscoveredRing = { bleId: string; name: string; rssi: number | null };

export type ScanState = {
  status: 'scanning' | 'finished' | 'scan-failed' | ConnectionProblem;
  /** In order of discovery, so that a row does not move while it is being pressed. */
  rings: DiscoveredRing[];
};

export type RingScanner = {
  state: ObservableState<ScanState>;
  /** Requests the permission and scans. It reports a failure through `state`. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
};

export function createRingScanner({
  bleTransport,
  appState,
  clock,
  logError,
}: Pick<Platform, 'bleTransport' | 'appState' | 'clock' | 'logError'>): RingScanner {
  const state = createStore<ScanState>(() => ({ status: 'scanning', rings: [] }));
  let subscriptions: Unsubscribe[] = [];
  let controller = new AbortController();
  let isRadioScanning = false;

  function addAdvertisement({ bleId, name, rssi }: BleAdvertisement): void {
    if (name === null || !RING_NAME_PATTERN.test(name)) return;
    const ringsById = new Map(state.getState().rings.map((ring) => [ring.bleId, ring]));
    state.setState({ rings: [...ringsById.set(bleId, { bleId, name, rssi }).values()] });
  }

  async function stopScan(): Promise<void> {
    controller.abort();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    if (!isRadioScanning) return;
    isRadioScanning = false;
    state.setState({ status: 'finished' });
    await bleTransport.stopScan().catch((error) => logError('stop scan', error));
  }

  function finishScan(status: ScanState['status']): void {
    void stopScan();
    state.setState({ status });
    if (status !== 'finished' && status !== 'scan-failed') restartWhenAvailable();
  }

  /** A permission granted in the system settings raises no event, so the foreground is checked too. */
  function restartWhenAvailable(): void {
    controller = new AbortController();
    const { signal } = controller;
    const handleAvailability = (availability: BleAvailability): void => {
      if (signal.aborted) return;
      if (availability === 'ready') void startScan();
      else state.setState({ status: availability });
    };
    subscriptions.push(
      bleTransport.onAvailabilityChange(handleAvailability),
      appState.subscribe(({ isForeground }) => {
        if (!isForeground) return;
        bleTransport
          .getAvailability('scan')
          .then(handleAvailability, (error) => logError('read Bluetooth availability', error));
      }),
    );
  }

  async function startScan(): Promise<void> {
    const stopping = stopScan();
    controller = new AbortController();
    const { signal } = controller;
    const reportFailure = (error: unknown): void => {
      if (!signal.aborted) finishScan(getConnectionProblem(error) ?? 'scan-failed');
    };
    state.setState({ status: 'scanning', rings: [] });
    try {
      await stopping;
      const availability = await bleTransport.requestAccess();
      if (signal.aborted) return;
      if (availability !== 'ready') return finishScan(availability);
      subscriptions.push(clock.setTimer(() => finishScan('finished'), SCAN_DURATION_MS));
      isRadioScanning = true;
      await bleTransport.startScan(addAdvertisement, reportFailure);
    } catch (error) {
      reportFailure(error);
    }
  }

  return { state, start: startScan, stop: stopScan };
}
