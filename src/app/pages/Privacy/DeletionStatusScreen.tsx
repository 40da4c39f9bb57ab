/** @file Replaces the app from the start of account deletion until the server has finished it. */

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { colors } from '../../../config/tokens';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/screen/Screen';
import { useUserServices } from '../../context/ServicesContext';
import { SignOutButton } from './SignOutButton';
import { useAccountDeletion } from './useAccountDeletion';

export function DeletionStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { status } = useStore(useUserServices().accountDeletion.state);
  const { deleteAccount } = useAccountDeletion();
  const isInterrupted = status === 'pending';
  const textKey = isInterrupted ? 'pending' : 'running';

  const footer = isInterrupted && (
    <>
      <Button label={t('common.tryAgain')} onPress={deleteAccount} />
      <SignOutButton />
    </>
  );

  return (
    <Screen isRoot hasBrandRing sky="dusk" title={t('common.appName')} footer={footer}>
      <Headline {...t(`privacy.deletion.${textKey}`, { returnObjects: true })} />
      {!isInterrupted && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      )}
    </Screen>
  );
}
