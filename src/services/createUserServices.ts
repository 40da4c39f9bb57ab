/** @file Connects the services of one signed-in user. */

import { createProfileRepository } from '../data/repositories/profileRepository';
import { createSampleRepository } from '../data/repositories/sampleRepository';
import { createLocalStore } from '../data/store/localStore';
import { createConsentService, type ConsentService } from './consent/consentService';
import { createHistoryService, type HistoryService } from './history/historyService';
import { createOnboardingService, type OnboardingService } from './onboarding/onboardingService';
import type { AppContext, Lifecycle, SignedInUser, UserContext } from './UserContext';

export type UserServices = UserContext &
  Required<Lifecycle> & {
    consent: ConsentService;
    onboarding: OnboardingService;
    history: HistoryService;
  };

export function createUserServices(appContext: AppContext, user: SignedInUser): UserServices {
  const store = createLocalStore(user.id, appContext.platform);
  const context: UserContext = {
    ...appContext,
    user,
    store,
    samples: createSampleRepository(store),
    profile: createProfileRepository(store),
  };

  const consent = createConsentService(context);
  const onboarding = createOnboardingService(context);
  const history = createHistoryService(context);

  const lifecycles: Lifecycle[] = [consent, onboarding, history];

  return {
    ...context,
    consent,
    onboarding,
    history,

    async start() {
      for (const service of lifecycles) await service.start();
    },

    async dispose() {
      for (const service of lifecycles.toReversed()) await service.dispose?.();
    },
  };
}
