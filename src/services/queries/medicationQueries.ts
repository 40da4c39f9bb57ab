/** @file The queries of the medication screens. */

import { medicationCollection } from '../../data/collections/medications';
import type { DateRange } from '../../domain/time/localDate';
import {
  DOSE_SOURCES,
  loadAdherence,
  loadMedications,
  loadTodayDoses,
} from '../medications/medicationReader';
import { defineQuery } from './storeQuery';

export const getAdherenceQuery = defineQuery(
  'adherence',
  DOSE_SOURCES,
  ({ store, platform }, dateRange: DateRange) => loadAdherence(store, platform.clock, dateRange),
);

export const getMedicationsQuery = defineQuery('medications', [medicationCollection], ({ store }) =>
  loadMedications(store),
);

export const getTodayDosesQuery = defineQuery('todayDoses', DOSE_SOURCES, ({ store, platform }) =>
  loadTodayDoses(store, platform.clock),
);
