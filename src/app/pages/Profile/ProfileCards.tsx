/** @file The body and daily goal sections of the profile form. */

import type { ReactElement } from 'react';
import { XStack, YStack } from '@tamagui/stacks';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { profileSchema, type UnitSystem } from '../../../domain/account/profile';
import type { ProfileLimits } from '../../../domain/account/profileLimits';
import { Card, CardHeader } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { ImperialHeightInput } from './ImperialHeightInput';
import { ProfileNumberInput, type ProfileControl } from './ProfileNumberInput';

const SEXES = profileSchema.shape.sex.unwrap().options;

type Props = { control: ProfileControl; limits: ProfileLimits; unitSystem: UnitSystem };

/** Pressing the selected option clears it. */
function SexPicker({ control }: Pick<Props, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'sex' }).field;
  return (
    <YStack role="group" aria-label={t('profile.fields.sex')} gap={2}>
      <Text variant="secondary">{t('profile.fields.sex')}</Text>
      <XStack flexWrap="wrap" columnGap={8}>
        {SEXES.map((sex) => (
          <Pill
            key={sex}
            label={t(`profile.sexes.${sex}`)}
            isSelected={sex === value}
            onPress={() => onChange(sex === value ? null : sex)}
          />
        ))}
      </XStack>
    </YStack>
  );
}

export function BodyCard({ unitSystem, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader icon="person" iconColor={colors.spo2} title={t('profile.body.title')} />
      <Text variant="secondary">{t('profile.body.description')}</Text>
      <ProfileNumberInput {...inputProps} name="birthYear" icon="calendar-outline" />
      {unitSystem === 'metric' ? (
        <ProfileNumberInput
          {...inputProps}
          name="height"
          icon="body-outline"
          unit={t('profile.units.cm')}
        />
      ) : (
        <ImperialHeightInput {...inputProps} />
      )}
      <ProfileNumberInput
        {...inputProps}
        name="weight"
        icon="scale-outline"
        unit={t(`profile.units.weight.${unitSystem}`)}
      />
      <SexPicker control={inputProps.control} />
    </Card>
  );
}

export function GoalsCard({ unitSystem, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader icon="flag" title={t('profile.goals.title')} />
      <Text variant="secondary">{t('profile.goals.description')}</Text>
      <ProfileNumberInput {...inputProps} name="steps" icon="footsteps-outline" />
      <ProfileNumberInput
        {...inputProps}
        name="distance"
        icon="navigate-outline"
        unit={t(`common.units.distance.${unitSystem}`)}
      />
      <ProfileNumberInput
        {...inputProps}
        name="activeKcal"
        icon="flame-outline"
        unit={t('common.units.kcal')}
      />
      <ProfileNumberInput
        {...inputProps}
        name="sleep"
        icon="moon-outline"
        unit={t('profile.units.hours')}
      />
    </Card>
  );
}
