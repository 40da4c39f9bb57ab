/** @file Edits, pauses or deletes a medication. */

import { useState, type ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { Medication } from '../../../domain/medications/medication';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Headline } from '../../components/Headline';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { ToggleCard } from '../../components/ToggleCard';
import { useUserServices } from '../../context/ServicesContext';
import { MedicationForm } from './MedicationForm';
import { useMedications } from './useMedications';

type EditorProps = { medication: Medication; onDeletionStart: () => void };

function MedicationEditor({ medication, onDeletionStart }: EditorProps): ReactElement {
  const { id, name, dose, times, days, active } = medication;
  const { t } = useTranslation();
  const { medications } = useUserServices();
  const [isDeleted, setIsDeleted] = useState(false);
  const pauseRequest = useMutation({
    mutationFn: (isPaused: boolean) => medications.edit(id, { active: !isPaused }),
  });

  function deleteMedication(): Promise<void> {
    onDeletionStart();
    return medications.remove(id);
  }

  return (
    <MedicationForm
      title={t('medications.form.editTitle')}
      note={t('medications.form.editNote')}
      initialFields={{ name, dose, times, days }}
      saveFields={(fields) => medications.edit(id, fields)}
      isDiscarded={isDeleted}
    >
      <ToggleCard
        icon="pause"
        iconColor={colors.textSecondary}
        title={t('medications.form.pause')}
        subtitle={t('medications.form.pauseHint')}
        value={!active}
        onChange={pauseRequest.mutate}
      />
      <DestructiveButton
        label={t('medications.deletion.action')}
        confirmation={{
          title: t('medications.deletion.title'),
          message: t('medications.deletion.message'),
          confirmLabel: t('common.delete'),
        }}
        runAction={deleteMedication}
        onSuccess={() => setIsDeleted(true)}
      />
    </MedicationForm>
  );
}

export function EditMedicationScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const medicationsQuery = useMedications();
  // A medication that the wearer deletes here stays visible while the screen closes.
  const [deletedMedication, setDeletedMedication] = useState<Medication>();
  const medication =
    medicationsQuery.data?.find(({ id }) => id === route.params.id) ?? deletedMedication;
  if (medication) {
    return (
      <MedicationEditor
        medication={medication}
        onDeletionStart={() => setDeletedMedication(medication)}
      />
    );
  }

  return (
    <Screen title={t('medications.form.editTitle')} hasBrandRing={medicationsQuery.isSuccess}>
      <QueryContent query={medicationsQuery}>
        {() => (
          <Headline
            title={t('medications.missing.title')}
            message={t('medications.missing.message')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
