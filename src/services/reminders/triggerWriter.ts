/** @file Applies a plan to the system's triggers, and logs them so that each is delivered once. */

import isEqual from 'fast-deep-equal';

import { triggerLogValue } from '../../data/collections/reminders';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../domain/time/units';
import type { LocalNotification } from '../../platform/PushService';
import type { ReminderContext } from './ReminderService';

/** Longer than any reminder can stay due. */
const LOG_RETENTION_MS = 14 * MS_PER_DAY;
/** For this long after its time, a pending trigger may be in delivery and is left to the system. */
const DELIVERY_GRACE_MS = MS_PER_MINUTE;

type TriggerTimes = Map<string, number>;

type TriggerSnapshot = {
  pendingIds: ReadonlySet<string>;
  loggedTriggers: TriggerTimes;
  /** The logged triggers that are no longer pending. */
  consumedTriggers: TriggerTimes;
};

export type TriggerWriter = {
  readSnapshot: () => Promise<TriggerSnapshot>;
  applyPlan: (plan: readonly LocalNotification[], snapshot: TriggerSnapshot) => Promise<void>;
  /** Makes the next `applyPlan` recreate every trigger. Android can list one whose alarm is lost. */
  invalidate: () => void;
};

export function createTriggerWriter({ platform, store }: ReminderContext): TriggerWriter {
  const { push, clock, logError } = platform;
  const storedLog = store.getValue(triggerLogValue);
  let scheduledById = new Map<string, LocalNotification>();

  /** A full disk must not stop reminders, so a failure is only logged. */
  async function writeLog(triggers: TriggerTimes): Promise<void> {
    const oldestTs = clock.getNow() - LOG_RETENTION_MS;
    const log = Object.fromEntries([...triggers].filter(([, fireAt]) => fireAt > oldestTs));
    if (isEqual(log, (await storedLog.read()) ?? {})) return;
    await storedLog.write(log).catch((error) => logError('write trigger log', error));
  }

  function needsScheduling(notification: LocalNotification, snapshot: TriggerSnapshot): boolean {
    const { id, fireAt } = notification;
    if (!snapshot.pendingIds.has(id)) return true;
    const now = clock.getNow();
    const overdueMs = now - (snapshot.loggedTriggers.get(id) ?? fireAt);
    if (overdueMs >= 0) return overdueMs >= DELIVERY_GRACE_MS;
    return !isEqual(notification, scheduledById.get(id));
  }

  return {
    invalidate: () => scheduledById.clear(),

    async readSnapshot() {
      const pendingIds = new Set(await push.listPendingIds());
      const entries = Object.entries((await storedLog.read()) ?? {});
      return {
        pendingIds,
        loggedTriggers: new Map(entries),
        consumedTriggers: new Map(entries.filter(([id]) => !pendingIds.has(id))),
      };
    },

    async applyPlan(plan, snapshot) {
      const changed = plan.filter((notification) => needsScheduling(notification, snapshot));
      const overdueIds = changed
        .filter(({ fireAt }) => fireAt <= clock.getNow())
        .map(({ id }) => id);
      const plannedById = new Map(plan.map((notification) => [notification.id, notification]));
      const obsoleteIds = [...snapshot.pendingIds].filter(
        (id) => !plannedById.has(id) || overdueIds.includes(id),
      );

      // A trigger is in the log only while the system has it or has delivered it. If the process
      // ends between two steps, a reminder can therefore repeat but is never lost.
      const triggers = new Map(snapshot.loggedTriggers);
      obsoleteIds.forEach((id) => triggers.delete(id));
      await writeLog(triggers);
      for (const id of obsoleteIds) await push.cancel(id);

      scheduledById = plannedById;
      for (const notification of changed) {
        try {
          await push.schedule(notification);
          triggers.set(notification.id, notification.fireAt);
        } catch (error) {
          scheduledById.delete(notification.id);
          logError('schedule notification', error);
        }
      }
      await writeLog(triggers);
    },
  };
}
