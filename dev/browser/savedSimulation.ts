/** @file Keeps the simulated clock, ring, notifications and health store across page reloads. */

import type { FakeHealthStoreState } from '../../test/fakes/fakeHealthStore';
import type { DevControls } from '../createDevPlatform';
import type { FakePushState } from '../FakePushService';
import type { RingState } from '../simulator/firmware/ringState';

type SavedSimulation = {
  clockOffsetMs: number;
  timeZone: string;
  pushState: FakePushState;
  ringState: RingState;
  healthStoreState: FakeHealthStoreState;
};

const STORAGE_KEY = 'dev/simulation';

let isSavingEnabled = true;

export function loadSimulation(): SavedSimulation | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as SavedSimulation | null;
}

export function saveSimulationOnPageHide({
  clock,
  push,
  simulator,
  healthStore,
}: DevControls): void {
  addEventListener('pagehide', () => {
    if (!isSavingEnabled) return;
    const simulation: SavedSimulation = {
      clockOffsetMs: clock.getNow() - Date.now(),
      timeZone: clock.getTimeZone(),
      ringState: simulator.ring.getState(),
      healthStoreState: healthStore.state,
      pushState: push.getState(),
    };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(simulation));
  });
}

/** Erases the phone's storage, its auth session and the simulation. The emulators keep their data. */
export function resetSimulation(): void {
  isSavingEnabled = false;
  localStorage.clear();
  location.reload();
}
