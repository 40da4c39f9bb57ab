/** @file Selects the group of screens that the user can reach. */

import { use, useCallback, useSyncExternalStore } from 'react';

import type { UserServices } from '../../services/createUserServices';
import { UserServicesContext } from '../context/ServicesContext';

type AppStage = 'signedOut' | 'deletion' | 'consent' | 'pairing' | 'main';

function getAppStage(services: UserServices | null): AppStage {
  if (!services) return 'signedOut';
  if (services.accountDeletion.state.getState().status !== 'idle') return 'deletion';
  if (!services.consent.state.getState().consent) return 'consent';
  return services.onboarding.state.getState().isComplete ? 'main' : 'pairing';
}

export function useAppStage(): AppStage {
  const services = use(UserServicesContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        services?.accountDeletion.state.subscribe(listener),
        services?.consent.state.subscribe(listener),
        services?.onboarding.state.subscribe(listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    [services],
  );
  return useSyncExternalStore(subscribe, () => getAppStage(services));
}

export const useIsSignedOut = (): boolean => useAppStage() === 'signedOut';
export const useIsDeletionStage = (): boolean => useAppStage() === 'deletion';
export const useIsConsentStage = (): boolean => useAppStage() === 'consent';
export const useIsPairingStage = (): boolean => useAppStage() === 'pairing';
export const useIsMainStage = (): boolean => useAppStage() === 'main';
