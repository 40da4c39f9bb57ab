/** @file Signs out after a confirmation that warns about a pending upload or deletion. */

import { useState, type ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorText } from '../../components/ErrorText';
import { useUserServices } from '../../context/ServicesContext';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ActiveWorkoutWarning } from '../Workout/ActiveWorkoutWarning';

function useSignOutWarning(): string | null {
  const { t } = useTranslation();
  const { accountSync, accountDeletion, consent } = useUserServices();
  const pendingUploadCount = useStore(accountSync.state, (state) => state.pendingUploadCount);
  const isWithdrawalPending = useStore(consent.state, (state) => state.isWithdrawalPending);
  const isDeletionPending = useStore(accountDeletion.state, (state) => state.status !== 'idle');

  if (isWithdrawalPending || isDeletionPending) return t('storage.signOut.pendingDeletion');
  if (pendingUploadCount === 0) return null;
  return t('storage.signOut.pendingUpload', { count: pendingUploadCount });
}

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { auth, accountSync } = useUserServices();
  const isOnline = useIsOnline();
  const hasStorageConsent = useHasStorageConsent();
  const warning = useSignOutWarning();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({ mutationFn: auth.signOut });
  // A failed upload leaves the queue filled, which the warning reports.
  const upload = useMutation({
    mutationFn: accountSync.syncNow,
    onSettled: () => setIsConfirming(true),
    meta: { hasOwnErrorMessage: true },
  });

  function requestSignOut(): void {
    if (isOnline && accountSync.state.getState().pendingUploadCount > 0) upload.mutate();
    else setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('common.signOut')}
        isBusy={upload.isPending}
        onPress={requestSignOut}
      />
      <ConfirmSheet
        title={t('storage.signOut.title')}
        message={t('storage.signOut.message')}
        confirmLabel={t(warning ? 'storage.signOut.confirmAnyway' : 'common.signOut')}
        variant={warning ? 'destructive' : 'primary'}
        isOpen={isConfirming}
        isBusy={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setIsConfirming(false)}
      >
        {warning && <ErrorText message={warning} />}
        <ActiveWorkoutWarning outcome={hasStorageConsent ? 'interrupted' : 'discarded'} />
      </ConfirmSheet>
    </>
  );
}
