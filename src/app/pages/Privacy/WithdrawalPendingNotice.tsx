/** @file Shown until the server has deleted the account's health data after a withdrawal. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { colors } from '../../../config/tokens';
import { Notice } from '../../components/Notice';
import { useUserServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';

export function WithdrawalPendingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { consent } = useUserServices();
  const isOnline = useIsOnline();
  const isWithdrawalPending = useStore(consent.state, (state) => state.isWithdrawalPending);
  const retry = useMutation({ mutationFn: consent.refresh });
  if (!isWithdrawalPending) return null;

  const retryAction = {
    label: t('common.tryAgain'),
    isBusy: retry.isPending,
    onPress: retry.mutate,
  };
  return (
    <Notice
      icon="hourglass-outline"
      iconColor={colors.warning}
      title={t('storage.withdrawalPending.title')}
      message={t('storage.withdrawalPending.message')}
      action={isOnline ? retryAction : undefined}
    />
  );
}
