/** @file What the system can run without a screen: the periodic sync and notification presses. */

import type { Platform } from '../../platform/Platform';
import type { Unsubscribe } from '../../types/subscription';
import type { UserServices } from '../createUserServices';

/** It uses the same ring service as the screens, whose scheduler runs one sync at a time. */
async function runBackgroundSync({
  ring,
  alerts,
  reminders,
  accountSync,
  healthExport,
}: UserServices): Promise<void> {
  // The triggers are replenished at once, because the system can end the task before a sync does.
  await Promise.all([reminders.replan(), ring.sync()]);
  await alerts.waitUntilIdle();
  await accountSync.syncDueChanges();
  await reminders.replan();
  await healthExport.exportNow();
}

/** It must be called while the entry file loads, because a background launch mounts no component. */
export function registerBackgroundHandlers(
  { push, backgroundTask }: Platform,
  resolveSession: () => Promise<UserServices | null>,
): Unsubscribe {
  const subscriptions = [
    push.onMessage(async (message) => {
      const services = await resolveSession();
      await services?.reminders.handleMessage(message);
    }),
    backgroundTask.onRun(async () => {
      const services = await resolveSession();
      if (services) await runBackgroundSync(services);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Ends everything that the system would continue for a user who has signed out. It never rejects. */
export async function stopBackgroundActivity(platform: Platform): Promise<void> {
  const { push, foregroundService, backgroundTask, location, logError } = platform;
  await Promise.all([
    push.cancelAll(),
    foregroundService?.stop(),
    backgroundTask.unregister(),
    location.stopUpdates(),
  ]).catch((error) => logError('stop background activity', error));
}
