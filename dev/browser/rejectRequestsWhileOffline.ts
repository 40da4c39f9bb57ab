/** @file Makes requests to the Firebase emulators fail while the simulated phone is offline. */

import { emulators } from '../../firebase.json';
import type { Platform } from '../../src/platform/Platform';

const EMULATOR_PORTS = [emulators.auth.port, emulators.firestore.port, emulators.functions.port];

export function rejectRequestsWhileOffline(connectivity: Platform['connectivity']): void {
  const sendRequest = window.fetch.bind(window);
  window.fetch = (input, init) => {
    const { port } = new URL(input instanceof Request ? input.url : input, location.href);
    if (connectivity.getState().isOnline || !EMULATOR_PORTS.includes(Number(port))) {
      return sendRequest(input, init);
    }
    return Promise.reject(new TypeError('Network request failed'));
  };
}
