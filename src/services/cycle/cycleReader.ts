/** @file Reads what the cycle screens show. */

import { cycleEntryCollection, removedImportsValue } from '../../data/cycle/cycleRepository';
import type { LocalStore } from '../../data/store/localStore';
import { getCurrentCycle, type CurrentCycle } from '../../domain/cycle/currentCycle';
import type { CycleEntry } from '../../domain/cycle/cycleEntry';
import {
  getCycleStatistics,
  listCompletedCycles,
  type CompletedCycle,
  type CycleStatistics,
} from '../../domain/cycle/cycleHistory';
import { listPeriods } from '../../domain/cycle/periods';
import type { LocalDate } from '../../domain/time/localDate';

/** Covers the cycles of a prediction even for a wearer who logs every day. */
const ENTRIES_PER_PAGE = 500;

export const CYCLE_OVERVIEW_SOURCES = [cycleEntryCollection, removedImportsValue];

export type CycleOverview = {
  /** Also true while only the dates of removed imports are stored. */
  hasStoredData: boolean;
  current: CurrentCycle | null;
  /** Newest first. */
  completedCycles: CompletedCycle[];
  statistics: CycleStatistics | null;
  hasOlderEntries: boolean;
};

export async function loadCycleOverview(
  store: LocalStore,
  today: LocalDate,
  pageCount = 1,
): Promise<CycleOverview> {
  const limit = pageCount * ENTRIES_PER_PAGE;
  const entries = await store
    .getRepository(cycleEntryCollection)
    .list({ order: 'descending', limit });
  const hasOlderEntries = entries.length === limit;
  // An entry can follow `today` after westward travel.
  const pastEntries = entries.filter(({ id }) => id <= today);
  // The limit can cut off the first days of the oldest period.
  const periods = listPeriods(pastEntries).slice(hasOlderEntries ? 1 : 0);
  const completedCycles = listCompletedCycles(periods);
  const removedImports = await store.getValue(removedImportsValue).read();
  return {
    hasStoredData: entries.length > 0 || removedImports !== null,
    current: getCurrentCycle(periods, today),
    completedCycles,
    statistics: getCycleStatistics(completedCycles),
    hasOlderEntries,
  };
}

/** `date` is any date of the month. */
export function loadMonthEntries(store: LocalStore, date: LocalDate): Promise<CycleEntry[]> {
  const month = date.slice(0, 'YYYY-MM'.length);
  return store.getRepository(cycleEntryCollection).list({ from: month, to: month });
}

export function loadEntry(store: LocalStore, date: LocalDate): Promise<CycleEntry | null> {
  return store.getRepository(cycleEntryCollection).get(date);
}
