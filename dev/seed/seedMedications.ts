/** @file Stores three supplements with a month of dose logs. */

import { doseLogCollection, medicationCollection } from '../../src/data/collections/medications';
import type { Dose, DoseLog } from '../../src/domain/medications/dose';
import { createMedication, editMedication } from '../../src/domain/medications/medication';
import { ALL_WEEKDAYS } from '../../src/domain/reminders/clockTime';
import { getLocalDate, getUtcOffsetMin } from '../../src/domain/time/timeZone';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/time/units';
import { loadDoses } from '../../src/services/medications/medicationReader';
import type { SeedContext } from './SeedContext';

const HISTORY_DAY_COUNT = 30;
const SKIPPED_DOSE_INTERVAL = 17;
const UNMARKED_DOSE_INTERVAL = 23;

const VITAMIN_D = { name: 'Vitamin D', dose: '1,000 IU', times: ['07:30'], days: ALL_WEEKDAYS };
const IRON = { name: 'Iron', dose: '14 mg', times: ['07:00'], days: [1, 3, 5] };
const MAGNESIUM = { name: 'Magnesium', dose: '200 mg', times: ['21:30'], days: ALL_WEEKDAYS };

function createDoseLog(
  { id, medicationId, scheduledAt }: Dose,
  index: number,
  now: number,
): DoseLog {
  const status = index % SKIPPED_DOSE_INTERVAL === SKIPPED_DOSE_INTERVAL - 1 ? 'skipped' : 'taken';
  const loggedAt = Math.min(now, scheduledAt + (2 + (index % 9)) * MS_PER_MINUTE);
  return { id, medicationId, scheduledAt, status, loggedAt };
}

export async function seedMedications({
  services,
  controls,
  range,
  timeZone,
}: SeedContext): Promise<void> {
  const { store } = services;
  const start = Math.max(range.start, range.end - HISTORY_DAY_COUNT * MS_PER_DAY);
  const startTime = { effectiveFrom: start, utcOffsetMin: getUtcOffsetMin(start, timeZone) };
  const changeTime = { ...startTime, effectiveFrom: (start + range.end) / 2 };
  await store
    .getRepository(medicationCollection)
    .put([
      createMedication('seed-1', VITAMIN_D, startTime),
      editMedication(createMedication('seed-2', IRON, startTime), { dose: '25 mg' }, changeTime),
      createMedication('seed-3', MAGNESIUM, startTime),
    ]);

  const doses = await loadDoses(store, controls.clock, {
    from: getLocalDate(start, timeZone),
    to: getLocalDate(range.end, timeZone),
  });
  const logs = doses
    .filter(
      ({ status }, index) => status !== 'upcoming' && (index + 1) % UNMARKED_DOSE_INTERVAL !== 0,
    )
    .map((dose, index) => createDoseLog(dose, index, range.end));
  await store.getRepository(doseLogCollection).put(logs);
}
