/** @file The queries of the reports, patterns and tags. */

import { medicationCollection } from '../../data/collections/medications';
import type { LocalDate } from '../../domain/time/localDate';
import { loadPatterns, loadTagChoices, PATTERN_SOURCES, TAG_SOURCES } from '../patterns/tagReader';
import {
  loadMedicationComparison,
  loadMedicationEvents,
  MEDICATION_COMPARISON_SOURCES,
} from '../reports/medicationComparison';
import { loadProfessionalReport, PROFESSIONAL_REPORT_SOURCES } from '../reports/professionalReport';
import { loadWeeklyReport, WEEKLY_REPORT_SOURCES } from '../reports/weeklyReport';
import { defineQuery } from './storeQuery';

export const getMedicationEventsQuery = defineQuery(
  'medicationEvents',
  [medicationCollection],
  ({ store }, today: LocalDate) => loadMedicationEvents(store, today),
);

export const getProfessionalReportQuery = defineQuery(
  'professionalReport',
  PROFESSIONAL_REPORT_SOURCES,
  loadProfessionalReport,
);

export const getWeeklyReportQuery = defineQuery(
  'weeklyReport',
  WEEKLY_REPORT_SOURCES,
  loadWeeklyReport,
);

export const getMedicationComparisonQuery = defineQuery(
  'medicationComparison',
  MEDICATION_COMPARISON_SOURCES,
  loadMedicationComparison,
);

export const getPatternsQuery = defineQuery(
  'patterns',
  PATTERN_SOURCES,
  ({ store }, today: LocalDate) => loadPatterns(store, today),
);

export const getTagChoicesQuery = defineQuery(
  'tagChoices',
  TAG_SOURCES,
  ({ store }, wakeDate: LocalDate) => loadTagChoices(store, wakeDate),
);
