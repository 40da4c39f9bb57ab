/** @file The form that adds or edits a medication. */

import { useEffect, type ReactElement, type ReactNode } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  MEDICATION_LIMITS,
  medicationFormSchema,
  type MedicationFields,
} from '../../../domain/medications/medication';
import { Button } from '../../components/Button';
import { Card, CardHeader } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { WeekdayPicker } from '../../components/Weekdays';
import { useUserServices } from '../../context/ServicesContext';
import { DoseTimesCard } from './DoseTimesCard';

type Props = {
  title: string;
  note: string;
  initialFields: MedicationFields;
  saveFields: (fields: MedicationFields) => Promise<void>;
  /** Closes the form without asking about unsaved changes. */
  isDiscarded?: boolean;
  children?: ReactNode;
};

export function MedicationForm({
  title,
  note,
  initialFields,
  saveFields,
  isDiscarded = false,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platform } = useUserServices();
  const {
    control,
    handleSubmit,
    setFocus,
    formState: { isDirty },
  } = useForm({
    mode: 'onChange',
    resolver: zodResolver(medicationFormSchema),
    defaultValues: initialFields,
  });
  const saveRequest = useMutation({
    mutationFn: saveFields,
    onSuccess: () => platform.playHaptic('success'),
  });
  const isFinished = saveRequest.isSuccess || isDiscarded;

  // Runs after the render that disables `UnsavedChangesGuard`.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const saveButton = (
    <Button
      label={t('common.save')}
      isBusy={saveRequest.isPending || saveRequest.isSuccess}
      onPress={() => void handleSubmit((fields) => saveRequest.mutate(fields))()}
    />
  );
  return (
    <Screen title={title} footer={saveButton}>
      <Card>
        <TextField
          control={control}
          name="name"
          icon="medical-outline"
          label={t('medications.form.name')}
          placeholder={t('medications.form.namePlaceholder')}
          errorMessage={t('medications.form.nameError', { max: MEDICATION_LIMITS.nameLength })}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('dose')}
        />
        <TextField
          control={control}
          name="dose"
          icon="flask-outline"
          label={t('medications.form.dose')}
          placeholder={t('medications.form.dosePlaceholder')}
          errorMessage={t('medications.form.doseError', { max: MEDICATION_LIMITS.doseLength })}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <DoseTimesCard control={control} />
      <Card>
        <CardHeader icon="calendar" title={t('medications.form.days')} />
        <Controller
          control={control}
          name="days"
          render={({ field, fieldState }) => (
            <WeekdayPicker
              label={t('medications.form.days')}
              days={field.value}
              isInvalid={fieldState.invalid}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <Text variant="secondary" paddingHorizontal={4}>
        {note}
      </Text>
      {children}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isFinished} />
    </Screen>
  );
}
