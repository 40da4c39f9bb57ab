/** @file Reads medications, doses, adherence and schedule history, for screens and reports. */

import { sort } from 'd3-array';

import {
  doseLogCollection,
  medicationCollection,
  timeZoneLogValue,
} from '../../data/collections/medications';
import type { LocalStore } from '../../data/store/localStore';
import { getAdherence, type Adherence } from '../../domain/medications/adherence';
import { isDoseCurrent, type Dose } from '../../domain/medications/dose';
import { listDoses } from '../../domain/medications/doseSchedule';
import { includeNeighborDates } from '../../domain/medications/doseSpacing';
import { getCreationTime, type Medication } from '../../domain/medications/medication';
import { listScheduleChanges, type ScheduleChange } from '../../domain/medications/scheduleChanges';
import { appendTimeZone } from '../../domain/medications/timeZoneLog';
import { addDays, type DateRange } from '../../domain/time/localDate';
import { containsDate } from '../../domain/time/ranges';
import { getLocalDate } from '../../domain/time/timeZone';
import type { Clock } from '../../platform/Clock';

/** What the functions of this module read. */
export const DOSE_SOURCES = [medicationCollection, doseLogCollection, timeZoneLogValue];

/** After travel across the date line, a pending dose can be this many dates away from today. */
export const PENDING_DOSE_DAY_COUNT = 2;

export type AdherenceReport = {
  total: Adherence;
  /** The medications that have a settled dose in the range. */
  medications: { medication: Medication; adherence: Adherence }[];
  doses: Dose[];
};

/** In the order of their creation. */
export async function loadMedications(store: LocalStore): Promise<Medication[]> {
  return sort(await store.getRepository(medicationCollection).list(), getCreationTime);
}

export async function loadDoses(
  store: LocalStore,
  clock: Clock,
  dateRange: DateRange,
): Promise<Dose[]> {
  const { from, to } = includeNeighborDates(dateRange);
  const [medications, logs, storedZones] = await Promise.all([
    loadMedications(store),
    store.getRepository(doseLogCollection).list({ from, to: addDays(to, 1) }),
    store.getValue(timeZoneLogValue).read(),
  ]);
  const now = clock.getNow();
  const timeZoneLog = appendTimeZone(storedZones, clock.getTimeZone(), now);
  return listDoses(medications, dateRange, { logs, timeZoneLog, now });
}

/** Today's doses and the current ones of other dates. The current doses are first. */
export async function loadTodayDoses(store: LocalStore, clock: Clock): Promise<Dose[]> {
  const now = clock.getNow();
  const today = getLocalDate(now, clock.getTimeZone());
  const doses = await loadDoses(store, clock, {
    from: addDays(today, -PENDING_DOSE_DAY_COUNT),
    to: addDays(today, PENDING_DOSE_DAY_COUNT),
  });
  return [
    ...doses.filter((dose) => isDoseCurrent(dose, now)),
    ...doses.filter((dose) => dose.date === today && !isDoseCurrent(dose, now)),
  ];
}

export async function summarizeDoses(store: LocalStore, doses: Dose[]): Promise<AdherenceReport> {
  const medications = (await loadMedications(store))
    .map((medication) => ({
      medication,
      adherence: getAdherence(doses.filter(({ medicationId }) => medicationId === medication.id)),
    }))
    .filter(({ adherence }) => adherence.settledCount > 0);
  return { total: getAdherence(doses), medications, doses };
}

export async function loadAdherence(
  store: LocalStore,
  clock: Clock,
  dateRange: DateRange,
): Promise<AdherenceReport> {
  return summarizeDoses(store, await loadDoses(store, clock, dateRange));
}

/** The starts, pauses and changes within `dateRange`, oldest first. */
export async function loadScheduleChanges(
  store: LocalStore,
  dateRange: DateRange,
): Promise<ScheduleChange[]> {
  const changes = (await loadMedications(store))
    .flatMap(listScheduleChanges)
    .filter(({ date }) => containsDate(dateRange, date));
  return sort(changes, ({ schedule }) => schedule.effectiveFrom);
}
