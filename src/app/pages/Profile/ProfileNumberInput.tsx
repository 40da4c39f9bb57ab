/** @file A number field of the profile form, with the keypad and error text of its limits. */

import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileFields, ProfileFormValues } from '../../../domain/account/profileForm';
import type { ProfileLimits, ProfileNumberField } from '../../../domain/account/profileLimits';
import type { IconName } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import { useFormatter } from '../../hooks/useFormatter';

export type ProfileControl = Control<ProfileFormValues, unknown, ProfileFields>;

type Props = {
  control: ProfileControl;
  limits: ProfileLimits;
  name: ProfileNumberField;
  icon: IconName;
  unit?: string;
};

export function ProfileNumberInput({ limits, name, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { min, max, isInteger } = limits[name];

  function formatLimit(limit: number): string {
    if (name === 'birthYear') return String(limit);
    return formatNumber(limit, Number.isInteger(limit) ? 0 : 1);
  }

  return (
    <TextField
      {...fieldProps}
      name={name}
      label={t(`profile.fields.${name}`)}
      inputMode={isInteger ? 'numeric' : 'decimal'}
      errorMessage={t(isInteger ? 'profile.errors.integer' : 'profile.errors.decimal', {
        min: formatLimit(min),
        max: formatLimit(max),
      })}
    />
  );
}
