/** @file Stores whether this phone has offered pairing to the user. */

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ObservableState } from '../../types/observableState';
import type { Lifecycle, UserContext } from '../UserContext';

export type OnboardingService = Lifecycle & {
  state: ObservableState<{ isComplete: boolean }>;
  complete: () => Promise<void>;
};

export function createOnboardingService({ store }: Pick<UserContext, 'store'>): OnboardingService {
  const storedFlag = store.getValue({
    name: 'isOnboardingComplete',
    schema: z.boolean(),
    requiresConsent: false,
  });
  const state = createStore(() => ({ isComplete: false }));

  return {
    state,

    async start() {
      state.setState({ isComplete: (await storedFlag.read()) ?? false });
    },

    async complete() {
      state.setState({ isComplete: true });
      await storedFlag.write(true);
    },
  };
}
