/** @file The feet and inches fields, which are validated as one height. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileLimits } from '../../../domain/account/profileLimits';
import { INCHES_PER_FOOT } from '../../../domain/units/conversion';
import { TextField } from '../../components/TextField';
import type { ProfileControl } from './ProfileNumberInput';

type Props = { control: ProfileControl; limits: ProfileLimits };

export function ImperialHeightInput({ control, limits }: Props): ReactElement {
  const { t } = useTranslation();
  const errorMessage = t('profile.errors.imperialHeight', {
    min: limits.height.min / INCHES_PER_FOOT,
    max: limits.height.max / INCHES_PER_FOOT,
  });
  const sharedProps = { control, errorMessage, icon: 'body-outline' } as const;

  return (
    <>
      <TextField
        {...sharedProps}
        name="heightFeet"
        label={t('profile.fields.heightFeet')}
        inputMode="numeric"
      />
      <TextField
        {...sharedProps}
        name="height"
        label={t('profile.fields.heightInches')}
        inputMode="decimal"
      />
    </>
  );
}
