/** @file Starts or resumes account deletion and confirms its completion. */

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/Toast';
import { useUserServices } from '../../context/ServicesContext';

export function useAccountDeletion(): { deleteAccount: () => void; isPending: boolean } {
  const { t } = useTranslation();
  const { accountDeletion } = useUserServices();
  const { mutate, isPending } = useMutation({
    mutationFn: accountDeletion.deleteAccount,
    onSuccess: () => showToast('success', t('privacy.deletion.done')),
    onError() {
      // Once the deletion has started, DeletionStatusScreen reports the failure.
      const hasStarted = accountDeletion.state.getState().status !== 'idle';
      if (!hasStarted) showToast('error', t('common.actionFailed'));
    },
    meta: { hasOwnErrorMessage: true },
  });
  return { deleteAccount: () => mutate(), isPending };
}
