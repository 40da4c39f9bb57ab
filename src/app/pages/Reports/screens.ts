/** @file The stack screens of this feature, by route name. */

import { PatternsScreen } from '../Patterns/PatternsScreen';
import { MedicationChangesScreen } from './MedicationChangesScreen';
import { MedicationComparisonScreen } from './MedicationComparisonScreen';
import { ProfessionalReportScreen } from './ProfessionalReportScreen';
import { WeeklyReportScreen } from './WeeklyReportScreen';

export const reportsScreens = {
  WeeklyReport: WeeklyReportScreen,
  Patterns: PatternsScreen,
  MedicationChanges: MedicationChangesScreen,
  MedicationComparison: MedicationComparisonScreen,
  ProfessionalReport: ProfessionalReportScreen,
};
