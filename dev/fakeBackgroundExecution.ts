/** @file Stand-ins for the periodic background task and Android's foreground service. */

import type { BackgroundTask } from '../src/platform/BackgroundTask';
import type { ForegroundService, ServiceNotification } from '../src/platform/ForegroundService';
import type { Platform } from '../src/platform/Platform';

export type FakeBackgroundTask = BackgroundTask & {
  isRegistered: () => boolean;
  /** Runs the task as the system would. It has no effect unless the task is registered. */
  run: () => Promise<void>;
};

export type FakeForegroundService = ForegroundService & {
  /** Null while the service is stopped. */
  getNotification: () => ServiceNotification | null;
};

export function createFakeBackgroundTask(): FakeBackgroundTask {
  let isRegistered = false;
  let runListener: (() => Promise<void>) | null = null;

  function setRegistered(value: boolean): Promise<void> {
    isRegistered = value;
    return Promise.resolve();
  }

  return {
    isRegistered: () => isRegistered,
    register: () => setRegistered(true),
    unregister: () => setRegistered(false),
    onRun(listener) {
      runListener = listener;
      return () => (runListener = null);
    },
    async run() {
      if (isRegistered) await runListener?.();
    },
  };
}

export function createFakeForegroundService(appState: Platform['appState']): FakeForegroundService {
  let notification: ServiceNotification | null = null;

  return {
    getNotification: () => notification,
    start(nextNotification) {
      if (!appState.getState().isForeground)
        return Promise.reject(new Error('start requires isForeground=true'));
      notification = nextNotification;
      return Promise.resolve();
    },
    stop() {
      notification = null;
      return Promise.resolve();
    },
    openBatterySettings: () => Promise.resolve(),
  };
}
