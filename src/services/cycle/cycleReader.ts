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
import { RECENT_CYCLE_COUNT } from '../../domain/cycle/prediction';
import type { DateRange, LocalDate } from '../../domain/time/localDate';

const CYCLES_PER_PAGE = RECENT_CYCLE_COUNT;
const ESTIMATED_ENTRIES_PER_CYCLE = 6;
/** Covers the cycles of a prediction even for a wearer who logs every day. */
const MAX_ENTRIES_PER_PAGE = 500;

export type CycleOverview = {
  /** Also true while only the dates of removed imports are stored. */
  hasStoredData: boolean;
  current: CurrentCycle | null;
  /** Newest first. */
  completedCycles: CompletedCycle[];
  statistics: CycleStatistics | null;
  hasOlderEntries: boolean;
};

type RecentPeriods = { periods: DateRange[]; hasEntries: boolean; isTruncated: boolean };

/** Doubles the number of entries read until they hold `periodCount` periods or reach `maxEntryCount`. */
async function readRecentPeriods(
  store: LocalStore,
  today: LocalDate,
  periodCount: number,
  maxEntryCount: number,
): Promise<RecentPeriods> {
  const repository = store.getRepository(cycleEntryCollection);
  let limit = periodCount * ESTIMATED_ENTRIES_PER_CYCLE;
  while (true) {
    const entries = await repository.list({ order: 'descending', limit });
    const isTruncated = entries.length === limit;
    // An entry can follow `today` after westward travel.
    const pastEntries = entries.filter(({ id }) => id <= today);
    // The limit can cut off the first days of the oldest period.
    const periods = listPeriods(pastEntries)
      .slice(isTruncated ? 1 : 0)
      .slice(-periodCount);
    if (!isTruncated || periods.length === periodCount || limit >= maxEntryCount)
      return { periods, hasEntries: entries.length > 0, isTruncated };
    limit = Math.min(2 * limit, maxEntryCount);
  }
}

export async function loadCycleOverview(
  store: LocalStore,
  today: LocalDate,
  pageCount = 1,
): Promise<CycleOverview> {
  const cycleCount = pageCount * CYCLES_PER_PAGE;
  // The oldest listed cycle is compared with a prediction from the cycles before it.
  const periodCount = cycleCount + RECENT_CYCLE_COUNT + 1;
  const { periods, hasEntries, isTruncated } = await readRecentPeriods(
    store,
    today,
    periodCount,
    pageCount * MAX_ENTRIES_PER_PAGE,
  );
  const cycles = listCompletedCycles(periods);
  const completedCycles = periods.length === periodCount ? cycles.slice(0, cycleCount) : cycles;
  const removedImports = await store.getValue(removedImportsValue).read();
  return {
    hasStoredData: hasEntries || removedImports !== null,
    current: getCurrentCycle(periods, today),
    completedCycles,
    statistics: getCycleStatistics(completedCycles),
    hasOlderEntries: isTruncated || cycles.length > completedCycles.length,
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
