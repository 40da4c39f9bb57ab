/** @file Whether the calling screen is focused while the app is in the foreground. */

import { use, useMemo } from 'react';
import { NavigationContext } from '@react-navigation/native';

import type { Unsubscribe } from '../../types/subscription';
import { useServices } from '../context/ServicesContext';

type ScreenVisibility = {
  isVisible: () => boolean;
  onVisible: (listener: () => void) => Unsubscribe;
};

/** Unlike `useIsFocused`, it causes no render, so switching tabs does not redraw their charts. */
export function useScreenVisibility(): ScreenVisibility {
  const { appState } = useServices().platform;
  // Undefined outside a screen.
  const navigation = use(NavigationContext);

  return useMemo(() => {
    const isVisible = (): boolean =>
      appState.getState().isForeground && (navigation?.isFocused() ?? true);

    function onVisible(listener: () => void): Unsubscribe {
      function handleChange(): void {
        if (isVisible()) listener();
      }
      const subscriptions = [
        appState.subscribe(handleChange),
        navigation?.addListener('focus', handleChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    }

    return { isVisible, onVisible };
  }, [appState, navigation]);
}
