/** @file Connects the services of one signed-in user. */

import { createUploadLog, type UploadLog } from '../data/account/uploadLog';
import { createProfileRepository } from '../data/repositories/profileRepository';
import { createSampleRepository } from '../data/repositories/sampleRepository';
import { createLocalStore } from '../data/store/localStore';
import {
  createAccountDeletionService,
  type AccountDeletionService,
} from './accountDeletion/accountDeletionService';
import type { AccountSyncService } from './accountSync/AccountSync';
import { createAccountSyncService } from './accountSync/accountSyncService';
import { createBasemapService, type BasemapService } from './basemap/basemapService';
import { createBreathingService, type BreathingService } from './breathing/breathingService';
import { createConsentService, type ConsentService } from './consent/consentService';
import { createDataExportService, type DataExportService } from './dataExport/dataExportService';
import { createHistoryService, type HistoryService } from './history/historyService';
import { createOnboardingService, type OnboardingService } from './onboarding/onboardingService';
import { createRingService } from './ring/createRingService';
import type { RingService } from './ring/RingService';
import type { AppContext, Lifecycle, SignedInUser, UserContext } from './UserContext';
import { createWorkoutRecorder } from './workout/createWorkoutRecorder';
import type { WorkoutRecorder } from './workout/WorkoutRecorder';

export type UserServices = UserContext &
  Required<Lifecycle> & {
    consent: ConsentService;
    onboarding: OnboardingService;
    history: HistoryService;
    accountSync: AccountSyncService;
    uploadLog: UploadLog;
    dataExport: DataExportService;
    ring: RingService;
    accountDeletion: AccountDeletionService;
    breathing: BreathingService;
    workout: WorkoutRecorder;
    basemap: BasemapService;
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
  const accountSync = createAccountSyncService(context, { consent });
  const uploadLog = createUploadLog(store, context.platform);
  const dataExport = createDataExportService(context, { accountSync });
  const ring = createRingService(context, { consent, history });
  const accountDeletion = createAccountDeletionService(context, {
    consent,
    accountSync,
    cleanupCallbacks: [ring.unpair],
  });
  const breathing = createBreathingService(context, { consent, ring, history });
  const workout = createWorkoutRecorder(context, { ring });
  const basemap = createBasemapService(context);

  const lifecycles: Lifecycle[] = [
    consent,
    accountSync,
    onboarding,
    history,
    dataExport,
    ring,
    breathing,
    workout,
    accountDeletion,
  ];

  return {
    ...context,
    consent,
    onboarding,
    history,
    accountSync,
    uploadLog,
    dataExport,
    ring,
    accountDeletion,
    breathing,
    workout,
    basemap,

    async start() {
      for (const service of lifecycles) await service.start();
    },

    async dispose() {
      for (const service of lifecycles.toReversed()) await service.dispose?.();
      await store.close();
    },
  };
}
