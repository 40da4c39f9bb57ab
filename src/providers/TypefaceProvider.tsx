/** @file Renders its children once Inter has loaded, or has failed to load. */

import type { ReactNode } from 'react';
import { useFonts } from 'expo-font';

import { fontAssets } from '../config/fonts';

type Props = { children: ReactNode };

export function TypefaceProvider({ children }: Props): ReactNode {
  const [isLoaded, error] = useFonts(fontAssets);
  return isLoaded || error ? children : null;
}
