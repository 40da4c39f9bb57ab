/** @file Registers the periodic sync, and runs Android's foreground service while the ring needs it. */

import { createStore } from 'zustand/vanilla';

import { keepRingConnectedValue } from '../../data/collections/reminders';
import type { ObservableState } from '../../types/observableState';
import type { Unsubscribe } from '../../types/subscription';
import { createCoalescingTask } from '../../utils/coalescingTask';
import type { RingService } from '../ring/RingService';
import type { Lifecycle, UserContext } from '../UserContext';
import { isWorkoutActive, type WorkoutRecorder } from '../workout/WorkoutRecorder';

export type BackgroundService = Required<Lifecycle> & {
  state: ObservableState<{ keepsRingConnected: boolean }>;
  setKeepsRingConnected: (keepsRingConnected: boolean) => Promise<void>;
  /** Disposes the service, stops the foreground service and unregisters the periodic sync. */
  shutDown: () => Promise<void>;
};

type Dependencies = { ring: Pick<RingService, 'state'>; workout: Pick<WorkoutRecorder, 'state'> };

export function createBackgroundService(
  { platform, store, language }: Pick<UserContext, 'platform' | 'store' | 'language'>,
  { ring, workout }: Dependencies,
): BackgroundService {
  const { foregroundService, backgroundTask, appState, logError } = platform;
  const storedSetting = store.getValue(keepRingConnectedValue);
  const state = createStore(() => ({ keepsRingConnected: false }));
  const serviceUpdate = createCoalescingTask(updateForegroundService, (error) =>
    logError('update foreground service', error),
  );
  let subscriptions: Unsubscribe[] = [];

  /** Android 14 ends an app that starts a `connectedDevice` service without the Bluetooth permission. */
  async function isServiceNeeded(): Promise<boolean> {
    const isRequested =
      state.getState().keepsRingConnected || isWorkoutActive(workout.state.getState());
    if (!isRequested || !ring.state.getState().ring) return false;
    return (await platform.bleTransport.getAvailability('connect')) !== 'permission-denied';
  }

  async function updateForegroundService(): Promise<void> {
    if (!foregroundService) return;
    if (!(await isServiceNeeded())) return foregroundService.stop();
    // Android refuses a start from the background, and does not restart a service that it ended.
    if (!appState.getState().isForeground) return;
    const { t } = language.i18n;
    const reason = isWorkoutActive(workout.state.getState()) ? 'workout' : 'connection';
    await foregroundService.start({
      channelName: t('reminders.channels.connection'),
      title: t(`reminders.service.${reason}.title`),
      body: t(`reminders.service.${reason}.body`),
    });
  }

  function subscribeToChanges(): Unsubscribe[] {
    const requestUpdate = (): void => void serviceUpdate.run();
    return [
      appState.subscribe(requestUpdate),
      language.state.subscribe(requestUpdate),
      workout.state.subscribe((next, previous) => {
        if (isWorkoutActive(next) !== isWorkoutActive(previous)) requestUpdate();
      }),
      ring.state.subscribe((next, previous) => {
        if (next.ring !== previous.ring || next.connectionProblem !== previous.connectionProblem)
          requestUpdate();
      }),
    ];
  }

  function disposeService(): Promise<void> {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    return serviceUpdate.dispose();
  }

  return {
    state,
    dispose: disposeService,

    async setKeepsRingConnected(keepsRingConnected) {
      await storedSetting.write(keepsRingConnected);
      state.setState({ keepsRingConnected });
      await serviceUpdate.run();
    },

    async start() {
      state.setState({ keepsRingConnected: (await storedSetting.read()) ?? false });
      subscriptions = subscribeToChanges();
      void serviceUpdate.run();
      backgroundTask.register().catch((error) => logError('register background task', error));
    },

    async shutDown() {
      await disposeService();
      await Promise.all([foregroundService?.stop(), backgroundTask.unregister()]);
    },
  };
}
