/** @file Keeps this phone's pairing in storage and in memory. */

import { createStore } from 'zustand/vanilla';

import { pairingValue } from '../../data/collections/ring';
import type { LocalStore } from '../../data/store/localStore';
import type { Pairing } from '../../domain/ring/ring';
import { RingError } from '../../ring/RingError';
import type { ObservableState } from '../../types/observableState';

export type PairingStore = {
  state: ObservableState<{ pairing: Pairing | null }>;
  /** Throws while no ring is paired. */
  get: () => Pairing;
  load: () => Promise<void>;
  save: (pairing: Pairing) => Promise<void>;
  update: (changes: Partial<Pairing>) => Promise<void>;
  remove: () => Promise<void>;
};

export function createPairingStore(store: LocalStore): PairingStore {
  const storedPairing = store.getValue(pairingValue);
  const state = createStore<{ pairing: Pairing | null }>(() => ({ pairing: null }));

  function getPairing(): Pairing {
    const { pairing } = state.getState();
    if (!pairing) throw new RingError('disconnected', 'pairing must not be null');
    return pairing;
  }

  async function savePairing(pairing: Pairing): Promise<void> {
    await storedPairing.write(pairing);
    state.setState({ pairing });
  }

  return {
    state,
    get: getPairing,
    save: savePairing,
    update: (changes) => savePairing({ ...getPairing(), ...changes }),

    async load() {
      state.setState({ pairing: await storedPairing.read() });
    },

    async remove() {
      await storedPairing.remove();
      state.setState({ pairing: null });
    },
  };
}
