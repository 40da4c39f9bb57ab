/** @file Seeds the wearer login at its first sign-in on a phone. */

import { createStore } from 'zustand/vanilla';

import type { Services } from '../../src/services/createServices';
import type { ObservableState } from '../../src/types/observableState';
import type { DevControls } from '../createDevPlatform';
import { seedWearer, type SeedOptions } from './seedWearer';
import { TEST_LOGINS } from './testLogins';

export type WearerSeeder = {
  state: ObservableState<{ isSeeding: boolean }>;
  seedSignedInUser: (options?: SeedOptions) => Promise<void>;
};

/** A subaddress, as in `wearer+2@example.com`, gives a separate account the same history. */
function isWearerEmail(email: string | null): boolean {
  return email?.replace(/\+.*@/, '@') === TEST_LOGINS.wearer.email;
}

/** Seeding runs on the phone because the pairing and the cycle entries exist only there. */
export function startWearerSeeder(services: Services, controls: DevControls): WearerSeeder {
  const state = createStore(() => ({ isSeeding: false }));

  async function seedSignedInUser(options?: SeedOptions): Promise<void> {
    state.setState({ isSeeding: true });
    try {
      const userServices = await services.resolveSession();
      if (!userServices) throw new Error('seedSignedInUser requires a signed-in user');
      await seedWearer(userServices, controls, options);
    } finally {
      state.setState({ isSeeding: false });
    }
  }

  services.session.subscribe(({ userServices }, previous) => {
    const isWearerSignIn =
      userServices !== previous.userServices &&
      userServices !== null &&
      isWearerEmail(userServices.user.email);
    if (!isWearerSignIn || userServices.onboarding.state.getState().isComplete) return;
    seedSignedInUser().catch((error: unknown) => services.platform.logError('seed wearer', error));
  });

  return { state, seedSignedInUser };
}
