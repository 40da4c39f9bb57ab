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
  });
  return { deleteAccount: () => mutate(), isPending };
}
