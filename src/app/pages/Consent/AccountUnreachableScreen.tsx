/** @file Shown when a phone without a stored consent cannot read the account's. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/screen/Screen';
import { useUserServices } from '../../context/ServicesContext';

export function AccountUnreachableScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth, consent } = useUserServices();
  const { mutate: signOut } = useMutation({ mutationFn: auth.signOut });

  return (
    <Screen
      isRoot
      hasBrandRing
      title={t('common.appName')}
      footer={
        <>
          <Button label={t('common.tryAgain')} onPress={() => void consent.refresh()} />
          <Button label={t('common.signOut')} variant="link" onPress={signOut} />
        </>
      }
    >
      <Headline title={t('common.needsConnection')} message={t('consent.accountUnreachable')} />
    </Screen>
  );
}
