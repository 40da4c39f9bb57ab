/** @file The ring service's observable state, which follows the pairing and the connection. */

import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RingConnection } from '../../ring/ringConnection';
import type { PairingStore } from './pairingStore';
import type { RingState } from './RingService';

export function createRingState(
  pairingStore: PairingStore,
  connection: RingConnection,
): StoreApi<RingState> {
  const state = createStore<RingState>(() => ({
    connection: 'unpaired',
    connectionProblem: null,
    ring: null,
    battery: null,
    lastSyncAt: null,
    syncProgress: null,
    failedLogTypes: [],
    disabledLogTypes: [],
    isImportChoicePending: false,
    isPairedElsewhere: false,
  }));

  function updateState(): void {
    const { pairing } = pairingStore.state.getState();
    const { status, problem } = connection.state.getState();
    const previousRing = state.getState().ring;
    const ring = pairing && {
      name: pairing.name,
      firmware: pairing.firmware,
      capabilities: pairing.capabilities,
    };
    state.setState({
      connection: pairing ? status : 'unpaired',
      connectionProblem: pairing ? problem : null,
      ring: isEqual(ring, previousRing) ? previousRing : ring,
      lastSyncAt: pairing?.lastSyncAt ?? null,
    });
  }

  pairingStore.state.subscribe(updateState);
  connection.state.subscribe(updateState);
  return state;
}
