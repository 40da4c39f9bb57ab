/** @file Edits the wearer's body data, units and daily goals. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { useProfile, useUnitSystem } from '../../hooks/useProfile';
import { ProfileForm } from './ProfileForm';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const unitSystem = useUnitSystem();

  if (profileQuery.data)
    return <ProfileForm initialFields={{ ...profileQuery.data, unitSystem }} />;
  return (
    <Screen title={t('more.rows.Profile')}>
      <QueryContent query={profileQuery}>{() => null}</QueryContent>
    </Screen>
  );
}
