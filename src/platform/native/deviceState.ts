/** @file Observes the network connection and whether the app is in the foreground. */

import { AppState } from 'react-native';
import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Platform } from '../Platform';

export function observeConnectivity(): Platform['connectivity'] {
  const connectivity = createStore(() => ({ isOnline: true }));
  // NetInfo's reachability probe would poll a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    connectivity.setState({ isOnline: isConnected !== false }),
  );
  return connectivity;
}

/** iOS reports `inactive` under a system prompt or the app switcher, which counts as foreground. */
export function observeAppState(): Platform['appState'] {
  const appState = createStore(() => ({ isForeground: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', (status) => {
    const isForeground = status !== 'background';
    if (isForeground !== appState.getState().isForeground) appState.setState({ isForeground });
  });
  return appState;
}
