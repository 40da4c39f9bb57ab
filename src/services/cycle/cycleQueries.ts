/** @file The queries of the cycle screens. */

import { cycleEntryCollection, removedImportsValue } from '../../data/cycle/cycleRepository';
import type { LocalDate } from '../../domain/time/localDate';
import { defineQuery } from '../queries/storeQuery';
import { loadCycleOverview, loadMonthEntries } from './cycleReader';

export const getCycleOverviewQuery = defineQuery(
  'cycleOverview',
  [cycleEntryCollection, removedImportsValue],
  ({ store }, today: LocalDate, pageCount: number) => loadCycleOverview(store, today, pageCount),
);

export const getCycleMonthQuery = defineQuery(
  'cycleMonth',
  [cycleEntryCollection],
  ({ store }, monthStart: LocalDate) => loadMonthEntries(store, monthStart),
);
