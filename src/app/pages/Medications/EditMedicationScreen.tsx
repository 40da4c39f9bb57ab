/** @file Edits, pauses or deletes a medication. */

import { useState, type ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { Medication } from '../../../domain/medications/medication';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Headline } from '../../components/Headline';
import { ListGroup } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { ToggleRow } from '../../components/ToggleRow';
import { useUserServices } from '../../context/ServicesContext';
import { MedicationForm } from './MedicationForm';
import { useMedications } from './useMedications';

function MedicationEditor({ id, name, dose, times, days, active }: Medication): ReactElement {
  const { t } = useTranslation();
  const { medications } = useUserServices();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const pause = useMutation({
    mutationFn: (isPaused: boolean) => medications.edit(id, { active: !isPaused }),
  });
  const deletion = useMutation({
    mutationFn: () => medications.remove(id),
    onSuccess: () => setIsConfirmingDeletion(false),
  });

  return (
    <MedicationForm
      title={t('medications.form.editTitle')}
      note={t('medications.form.editNote')}
      initialFields={{ name, dose, times, days }}
      saveFields={(fields) => medications.edit(id, fields)}
      isDiscarded={deletion.isSuccess}
    >
      <ListGroup>
        <ToggleRow
          icon="pause"
          iconColor={colors.textSecondary}
          title={t('medications.form.pause')}
          subtitle={t('medications.form.pauseHint')}
          value={!active}
          onChange={pause.mutate}
        />
      </ListGroup>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('medications.deletion.action')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <ConfirmSheet
        title={t('medications.deletion.title')}
        message={t('medications.deletion.message')}
        confirmLabel={t('common.delete')}
        isOpen={isConfirmingDeletion}
        isBusy={deletion.isPending}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </MedicationForm>
  );
}

export function EditMedicationScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const medicationsQuery = useMedications();
  const storedMedication = medicationsQuery.data?.find(({ id }) => id === route.params.id);
  // The editor keeps the last stored version, so that it can close itself after a deletion.
  const [medication, setMedication] = useState(storedMedication);
  if (storedMedication && storedMedication !== medication) setMedication(storedMedication);
  if (medication) return <MedicationEditor {...medication} />;

  return (
    <Screen title={t('medications.form.editTitle')}>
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
