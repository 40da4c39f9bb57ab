/** @file The stack screens of this feature, by route name. */

import { AddMedicationScreen } from './AddMedicationScreen';
import { DoseHistoryScreen } from './DoseHistoryScreen';
import { EditMedicationScreen } from './EditMedicationScreen';
import { MedicationsScreen } from './MedicationsScreen';

export const medicationsScreens = {
  Medications: MedicationsScreen,
  AddMedication: AddMedicationScreen,
  EditMedication: EditMedicationScreen,
  DoseHistory: DoseHistoryScreen,
};
