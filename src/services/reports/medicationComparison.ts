/** @file Loads the nights and doses before and after a medication start or dose change. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import type { LocalStore } from '../../data/store/localStore';
import { getAdherence, type Adherence } from '../../domain/medications/adherence';
import {
  getComparedRanges,
  listMedicationEvents,
  type MedicationEvent,
  type MedicationEventKey,
} from '../../domain/reports/medicationEvents';
import { comparePeriods, type PeriodComparison } from '../../domain/reports/period';
import {
  addDays,
  countDaysBetween,
  getUtcDate,
  type DateRange,
  type LocalDate,
} from '../../domain/time/localDate';
import { containsDate } from '../../domain/time/ranges';
import { getToday } from '../../utils/today';
import { DOSE_SOURCES, loadDoses, loadScheduleChanges } from '../medications/medicationReader';
import type { UserContext } from '../UserContext';

export const MEDICATION_COMPARISON_SOURCES = [...DOSE_SOURCES, dailySummaryCollection];

const COMPARED_METRICS = ['sleepScore', 'timeAsleep', 'restingHr', 'hrv'] as const;

export type MedicationComparison = {
  event: MedicationEvent;
  remainingDayCount: number;
  /** Another start, pause or change of any medication falls within the two periods. */
  hasOtherChanges: boolean;
  adherence: { before: Adherence; after: Adherence };
  comparisons: PeriodComparison[];
};

/** Newest first. */
export async function loadMedicationEvents(
  store: LocalStore,
  today: LocalDate,
): Promise<MedicationEvent[]> {
  const changes = await loadScheduleChanges(store, { from: getUtcDate(0), to: today });
  return listMedicationEvents(changes).reverse();
}

/** Null if the medication was deleted or has no event on `date`. */
export async function loadMedicationComparison(
  { store, platform: { clock } }: Pick<UserContext, 'store' | 'platform'>,
  { medicationId, date }: MedicationEventKey,
): Promise<MedicationComparison | null> {
  const doseRanges = getComparedRanges(date);
  // The sleep that ends on `date` precedes that day's dose.
  const nightRanges = getComparedRanges(addDays(date, 1));
  const doseDates = { from: doseRanges.before.from, to: doseRanges.after.to };
  const [changes, doses, summaries] = await Promise.all([
    loadScheduleChanges(store, doseDates),
    loadDoses(store, clock, doseDates),
    store
      .getRepository(dailySummaryCollection)
      .list({ from: nightRanges.before.from, to: nightRanges.after.to }),
  ]);

  const isRequestedEvent = (key: MedicationEventKey): boolean =>
    key.medicationId === medicationId && key.date === date;
  const event = listMedicationEvents(changes).find(isRequestedEvent);
  if (!event) return null;

  const ownDoses = doses.filter((dose) => dose.medicationId === medicationId);
  const getRangeAdherence = (range: DateRange): Adherence =>
    getAdherence(ownDoses.filter((dose) => containsDate(range, dose.date)));
  const today = getToday(clock);

  return {
    event,
    remainingDayCount: Math.max(0, countDaysBetween(today, nightRanges.after.to)),
    hasOtherChanges: !changes.every(isRequestedEvent),
    adherence: {
      before: getRangeAdherence(doseRanges.before),
      after: getRangeAdherence(doseRanges.after),
    },
    comparisons: COMPARED_METRICS.map((metric) => comparePeriods(summaries, metric, nightRanges)),
  };
}
