/** @file A Zustand store as its readers see it. Components read it with Zustand's `useStore`. */

import type { StoreApi } from 'zustand/vanilla';

export type ObservableState<State> = Omit<StoreApi<State>, 'setState'>;
