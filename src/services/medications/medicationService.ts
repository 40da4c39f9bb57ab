/** @file Edits medications and records the wearer's choices about doses. */

import {
  deletedMedicationIdsValue,
  doseLogCollection,
  medicationCollection,
  snoozesValue,
  timeZoneLogValue,
} from '../../data/collections/medications';
import {
  AUTO_SKIP_DELAY_MS,
  getDoseDate,
  SNOOZE_MIN,
  type DoseChoice,
} from '../../domain/medications/dose';
import {
  createMedication,
  editMedication,
  type EditTime,
  type MedicationChanges,
  type MedicationFields,
} from '../../domain/medications/medication';
import { appendTimeZone } from '../../domain/medications/timeZoneLog';
import { getUtcOffsetMin } from '../../domain/time/timeZone';
import { MS_PER_MINUTE } from '../../domain/time/units';
import { createCoalescingTask } from '../../utils/coalescingTask';
import type { Lifecycle, UserContext } from '../UserContext';
import { loadDoses } from './medicationReader';

export type MedicationService = Required<Lifecycle> & {
  /** Returns the id of the new medication. */
  add: (fields: MedicationFields) => Promise<string>;
  edit: (id: string, changes: MedicationChanges) => Promise<void>;
  /** Its dose logs are removed afterwards, also across a restart. */
  remove: (id: string) => Promise<void>;
  /** Idempotent. `pending` undoes a choice. It has no effect on a dose that no longer exists. */
  markDose: (doseId: string, choice: DoseChoice) => Promise<void>;
  snoozeDose: (doseId: string) => Promise<void>;
  /** Stores a change of the phone's time zone. Later doses follow the new zone. */
  recordTimeZone: () => Promise<void>;
};

export function createMedicationService({
  platform,
  store,
}: Pick<UserContext, 'platform' | 'store'>): MedicationService {
  const { clock, logError } = platform;
  const medications = store.getRepository(medicationCollection);
  const doseLogs = store.getRepository(doseLogCollection);
  const deletedIds = store.getValue(deletedMedicationIdsValue);
  const timeZoneLog = store.getValue(timeZoneLogValue);
  const logRemoval = createCoalescingTask(removeOrphanedLogs, (error) =>
    logError('remove dose logs', error),
  );
  let isDisposed = false;

  async function removeOrphanedLogs(): Promise<void> {
    for (const deletedId of (await deletedIds.read()) ?? []) {
      // The medication still exists if its removal failed after the id was stored.
      const logs = (await medications.get(deletedId)) ? [] : await doseLogs.list();
      for (const { id } of logs.filter(({ medicationId }) => medicationId === deletedId)) {
        if (isDisposed) return;
        await doseLogs.remove(id);
      }
      await deletedIds.update((ids) => (ids ?? []).filter((id) => id !== deletedId));
    }
  }

  async function recordTimeZone(): Promise<void> {
    const timeZone = clock.getTimeZone();
    if ((await timeZoneLog.read())?.timeZone === timeZone) return;
    await timeZoneLog.update((log) => appendTimeZone(log, timeZone, clock.getNow()));
  }

  function getEditTime(): EditTime {
    const now = clock.getNow();
    return { effectiveFrom: now, utcOffsetMin: getUtcOffsetMin(now, clock.getTimeZone()) };
  }

  return {
    recordTimeZone,

    async add(fields) {
      await recordTimeZone();
      const medication = createMedication(platform.createId(), fields, getEditTime());
      await medications.put([medication]);
      return medication.id;
    },

    edit: (id, changes) =>
      medications.update(id, (stored) => {
        if (!stored) throw new Error(`medication id=${id} does not exist`);
        return editMedication(stored, changes, getEditTime());
      }),

    async remove(id) {
      await deletedIds.update((ids) => [...(ids ?? []), id]);
      await medications.remove(id);
      void logRemoval.run();
    },

    async markDose(doseId, status) {
      const date = getDoseDate(doseId);
      const doses = await loadDoses(store, clock, { from: date, to: date });
      const dose = doses.find(({ id }) => id === doseId);
      if (!dose || dose.status === status) return;
      const { id, medicationId, scheduledAt } = dose;
      const loggedAt = status === 'pending' ? null : clock.getNow();
      await doseLogs.put([{ id, medicationId, scheduledAt, status, loggedAt }]);
    },

    snoozeDose(doseId) {
      const now = clock.getNow();
      return store
        .getValue(snoozesValue)
        .update((snoozes) => [
          ...(snoozes ?? []).filter(
            (snooze) => snooze.doseId !== doseId && snooze.until > now - AUTO_SKIP_DELAY_MS,
          ),
          { doseId, until: now + SNOOZE_MIN * MS_PER_MINUTE },
        ]);
    },

    start() {
      void logRemoval.run();
      return Promise.resolve();
    },

    dispose() {
      isDisposed = true;
      return logRemoval.dispose();
    },
  };
}
