/** @file Connects the services of one signed-in user. */

import { createUploadLog, type UploadLog } from '../data/account/uploadLog';
import { createProfileRepository } from '../data/repositories/profileRepository';
import { createSampleRepository } from '../data/repositories/sampleRepository';
import { createLocalStore } from '../data/store/localStore';
import {
  createAccountDeletionService,
  type AccountDeletionService,
} from './accountDeletion/accountDeletionService';
import type { AccountSyncService } from './accountSync/AccountSyncService';
import { createAccountSyncService } from './accountSync/createAccountSyncService';
import { createAlertService, type AlertService } from './alerts/alertService';
import type { SignedInUser } from './auth/signedInUser';
import { createBackgroundService, type BackgroundService } from './background/backgroundService';
import { createBasemapService, type BasemapService } from './basemap/basemapService';
import { createBreathingService, type BreathingService } from './breathing/breathingService';
import { createConsentService, type ConsentService } from './consent/consentService';
import { createCycleService, type CycleService } from './cycle/cycleService';
import { createDataExportService, type DataExportService } from './dataExport/dataExportService';
import {
  createHealthExportService,
  type HealthExportService,
} from './healthExport/healthExportService';
import {
  createHealthStoreService,
  type HealthStoreService,
} from './healthStore/healthStoreService';
import { createHistoryService, type HistoryService } from './history/historyService';
import { createInsightService, type InsightService } from './insight/insightService';
import { createMedicationService, type MedicationService } from './medications/medicationService';
import { createOnboardingService, type OnboardingService } from './onboarding/onboardingService';
import { createReminderService } from './reminders/createReminderService';
import type { ReminderService } from './reminders/ReminderService';
import { createRingService } from './ring/createRingService';
import type { RingService } from './ring/RingService';
import type { AppContext, Lifecycle, UserContext } from './UserContext';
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
    medications: MedicationService;
    reminders: ReminderService;
    alerts: AlertService;
    background: BackgroundService;
    insight: InsightService;
    healthStore: HealthStoreService;
    healthExport: HealthExportService;
    cycle: CycleService;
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

  const consent = createConsentService(context, {
    async waitForHealthWrites(): Promise<void> {
      await breathing.stopRecording();
      await history.waitUntilIdle();
      await alerts.waitUntilIdle();
    },
  });
  const onboarding = createOnboardingService(context);
  const history = createHistoryService(context);
  const accountSync = createAccountSyncService(context, { consent });
  const uploadLog = createUploadLog(store, context.platform);
  const dataExport = createDataExportService(context, { accountSync });
  const ring = createRingService(context, { consent, history });
  const workout = createWorkoutRecorder(context, { ring });
  const medications = createMedicationService(context);
  const reminders = createReminderService(context, { consent, medications, ring });
  const alerts = createAlertService(context, { ring, workout, reminders });
  const background = createBackgroundService(context, { ring, workout });
  const breathing = createBreathingService(context, { consent, ring, history });
  const basemap = createBasemapService(context);
  const insight = createInsightService(context, { consent, accountSync, uploadLog });
  const healthStore = createHealthStoreService(context);
  const healthExport = createHealthExportService(context, { ring, healthStore });
  const cycle = createCycleService(context, { healthStore });
  const accountDeletion = createAccountDeletionService(context, {
    consent,
    accountSync,
    cleanupCallbacks: [workout.dispose, reminders.shutDown, background.shutDown, ring.unpair],
  });

  // In start order.
  const statefulServices = {
    consent,
    accountSync,
    onboarding,
    history,
    dataExport,
    ring,
    breathing,
    workout,
    medications,
    reminders,
    alerts,
    background,
    healthStore,
    healthExport,
    cycle,
    accountDeletion,
  };
  const lifecycles = Object.values<Lifecycle>(statefulServices);

  return {
    ...context,
    ...statefulServices,
    uploadLog,
    basemap,
    insight,

    async start() {
      for (const service of lifecycles) await service.start();
    },

    async dispose() {
      for (const service of lifecycles.toReversed()) await service.dispose?.();
      await store.close();
    },
  };
}
