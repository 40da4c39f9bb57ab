/** @file Composes the providers that do not depend on the signed-in user. */

import type { ReactElement, ReactNode } from 'react';
import { TamaguiProvider } from '@tamagui/core';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '../app/context/ServicesContext';
import { designSystem } from '../config/tamagui';
import { colors } from '../config/tokens';
import type { Services } from '../services/createServices';
import { TypefaceProvider } from './TypefaceProvider';

type Props = { services: Services; children: ReactNode };

export function RootProvider({ services, children }: Props): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={services.language.i18n}>
          <TamaguiProvider config={designSystem} defaultTheme="dark">
            <SafeAreaProvider>
              <TypefaceProvider>{children}</TypefaceProvider>
            </SafeAreaProvider>
          </TamaguiProvider>
        </I18nextProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
