/** @file `BackgroundTask` on expo-task-manager and expo-background-task. */

import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../BackgroundTask';
import type { LogError } from '../Platform';

const TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MIN = 60;

/** Defines the task, so it must be called while the entry file loads. */
export function createNativeBackgroundTask(logError: LogError): BackgroundTask {
  let runListener: (() => Promise<void>) | null = null;

  defineTask(TASK_NAME, async () => {
    try {
      await runListener?.();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError('run background task', error);
      return BackgroundTaskResult.Failed;
    }
  });

  return {
    onRun(listener) {
      runListener = listener;
      return () => (runListener = null);
    },
    register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }),
    unregister: () => unregisterTaskAsync(TASK_NAME),
  };
}
