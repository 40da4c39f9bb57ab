/** @file The medication starts and dose changes that have a before-and-after view. */

import { groups } from 'd3-array';

import type { ScheduleChange } from '../medications/scheduleChanges';
import { addDays, getTrailingRange, type DateRange, type LocalDate } from '../time/localDate';

export const COMPARED_DAY_COUNT = 14;

export type MedicationEventKey = Pick<ScheduleChange, 'medicationId' | 'date'>;

export type MedicationEvent = MedicationEventKey & {
  name: string;
  dose: string;
  /** Null for a start. */
  previousDose: string | null;
};

function mergeSameDayChanges(changes: readonly ScheduleChange[]): MedicationEvent | null {
  const [first, last] = [changes[0], changes.at(-1)];
  if (!first || !last) return null;
  const { medicationId, date, name, schedule } = last;
  const previousDose = first.previousSchedule?.dose ?? null;
  if (previousDose === schedule.dose) return null;
  return { medicationId, date, name, dose: schedule.dose, previousDose };
}

/** One day's edits of a medication count as one event. `changes` must be in time order. */
export function listMedicationEvents(changes: readonly ScheduleChange[]): MedicationEvent[] {
  return groups(changes, ({ medicationId, date }) => `${date}_${medicationId}`).flatMap(
    ([, sameDayChanges]) => mergeSameDayChanges(sameDayChanges) ?? [],
  );
}

export function getComparedRanges(firstDateAfter: LocalDate): {
  before: DateRange;
  after: DateRange;
} {
  return {
    before: getTrailingRange(addDays(firstDateAfter, -1), COMPARED_DAY_COUNT),
    after: { from: firstDateAfter, to: addDays(firstDateAfter, COMPARED_DAY_COUNT - 1) },
  };
}
