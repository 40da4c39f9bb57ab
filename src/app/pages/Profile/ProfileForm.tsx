/** @file The profile screen's form, once the stored profile has loaded. */

import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { profileSchema, type UnitSystem } from '../../../domain/account/profile';
import {
  convertProfileForm,
  createProfileFormSchema,
  formatProfileForm,
  selectChangedFields,
  type ProfileFields,
} from '../../../domain/account/profileForm';
import { getProfileLimits } from '../../../domain/account/profileLimits';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showToast } from '../../components/Toast';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useUserServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { BodyCard, GoalsCard } from './ProfileCards';

const UNIT_SYSTEMS = profileSchema.shape.unitSystem.unwrap().options;

type Props = { initialFields: ProfileFields };

export function ProfileForm({ initialFields }: Props): ReactElement {
  const { t } = useTranslation();
  const { profile, platform } = useUserServices();
  const decimalSeparator = useFormatter().formatNumber(0, 1).charAt(1);
  const currentYear = Number(useToday().slice(0, 'YYYY'.length));
  const [savedFields, setSavedFields] = useState(initialFields);
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(createProfileFormSchema(currentYear)),
    defaultValues: formatProfileForm(savedFields, decimalSeparator),
  });
  const unitSystem = useWatch({ control, name: 'unitSystem' });
  const cardProps = { control, unitSystem, limits: getProfileLimits(unitSystem, currentYear) };

  const save = useMutation({
    mutationFn: (fields: ProfileFields) => profile.update(selectChangedFields(savedFields, fields)),
    onSuccess(_result, fields) {
      setSavedFields(fields);
      reset(formatProfileForm(fields, decimalSeparator));
      Keyboard.dismiss();
      platform.playHaptic('success');
      showToast('success', t('common.saved'));
    },
  });

  function selectUnitSystem(nextUnitSystem: UnitSystem): void {
    const values = convertProfileForm(getValues(), nextUnitSystem, decimalSeparator);
    reset(values, { keepDefaultValues: true });
  }

  return (
    <Screen
      title={t('more.rows.Profile')}
      footer={
        <Button
          label={t('common.save')}
          isBusy={save.isPending}
          onPress={() => void handleSubmit((fields) => save.mutate(fields))()}
        />
      }
    >
      <SegmentedControl
        label={t('profile.fields.unitSystem')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`profile.unitSystems.${value}`) }))}
        value={unitSystem}
        onChange={selectUnitSystem}
      />
      <BodyCard {...cardProps} />
      <GoalsCard {...cardProps} />
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} />
    </Screen>
  );
}
