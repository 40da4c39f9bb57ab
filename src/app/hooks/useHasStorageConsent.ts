/** @file Whether the wearer has agreed to store health data. */

import { useStore } from 'zustand';

import { useUserServices } from '../context/ServicesContext';

export function useHasStorageConsent(): boolean {
  const { consent } = useUserServices();
  return useStore(consent.state, (state) => state.consent?.storeHealthData === true);
}
