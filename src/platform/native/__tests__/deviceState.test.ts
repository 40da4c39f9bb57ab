import { AppState } from 'react-native';
import NetInfo from '@react-native-community/netinfo';

import { observeAppState, observeConnectivity } from '../deviceState';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitNetworkState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
}

function emitAppStatus(status) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(status);
}

describe('observeConnectivity', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('maps isConnected=%s to isOnline=%s', (isConnected, expected) => {
    const connectivity = observeConnectivity();

    emitNetworkState({ isConnected: !expected });
    emitNetworkState({ isConnected });

    expect(connectivity.getState().isOnline).toBe(expected);
  });

  it('disables the reachability probe', () => {
    observeConnectivity();

    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });
});

describe('observeAppState', () => {
  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('maps the initial status %s to isForeground=%s', (status, expected) => {
    AppState.currentState = status;

    expect(observeAppState().getState().isForeground).toBe(expected);
  });

  it('notifies once per change between foreground and background', () => {
    AppState.currentState = 'active';
    const changes = [];
    observeAppState().subscribe(({ isForeground }) => changes.push(isForeground));

    ['inactive', 'background', 'inactive', 'active'].forEach(emitAppStatus);

    expect(changes).toEqual([false, true]);
  });
});
