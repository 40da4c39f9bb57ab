/** @file Offers pairing once, after consent. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';
import { Screen } from '../../components/screen/Screen';
import { useUserServices } from '../../context/ServicesContext';

export function FirstPairingScreen(): ReactElement {
  const { t } = useTranslation();
  const { onboarding } = useUserServices();
  return (
    <Screen
      isRoot
      hasBrandRing
      sky="night"
      title={t('common.appName')}
      headerAction={<Pill label={t('common.notNow')} onPress={() => void onboarding.complete()} />}
    />
  );
}
