/** @file Adds a medication, and asks for the notification permission with the first one. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  NEW_MEDICATION_FIELDS,
  type MedicationFields,
} from '../../../domain/medications/medication';
import { useUserServices } from '../../context/ServicesContext';
import { useRequestNotifications } from '../Reminders/useReminders';
import { MedicationForm } from './MedicationForm';

export function AddMedicationScreen(): ReactElement {
  const { t } = useTranslation();
  const { medications } = useUserServices();
  const requestNotifications = useRequestNotifications();

  async function addMedication(fields: MedicationFields): Promise<void> {
    await medications.add(fields);
    requestNotifications();
  }

  return (
    <MedicationForm
      title={t('medications.addMedication')}
      note={t('medications.form.addNote')}
      initialFields={NEW_MEDICATION_FIELDS}
      saveFields={addMedication}
    />
  );
}
