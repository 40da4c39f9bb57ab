/** @file Describes a medication start or dose change. */

import type { MedicationEvent } from '../../../domain/reports/medicationEvents';
import { MISSING_VALUE } from '../../../services/language/formatter';
import type { FormatContext } from './reportFormat';

export function describeMedicationEvent(
  { date, dose, previousDose }: MedicationEvent,
  { t, formatter }: FormatContext,
): string {
  const isStart = previousDose === null;
  const dateText = t(isStart ? 'reports.medication.started' : 'reports.medication.doseChanged', {
    date: formatter.formatDate(date, 'full'),
  });
  const doseText = isStart ? dose : `${previousDose || MISSING_VALUE} → ${dose || MISSING_VALUE}`;
  return `${doseText}\n${dateText}`.trim();
}
