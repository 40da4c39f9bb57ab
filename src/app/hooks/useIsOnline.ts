/** @file Whether the phone has a network connection. */

import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';

export function useIsOnline(): boolean {
  return useStore(useServices().platform.connectivity, (state) => state.isOnline);
}
