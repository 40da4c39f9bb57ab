/** @file Deletes every cycle entry after a confirmation. */

import { useState, type ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/Toast';
import { useUserServices } from '../../context/ServicesContext';

export function DeleteCycleDataButton(): ReactElement {
  const { t } = useTranslation();
  const { cycle } = useUserServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => cycle.deleteAllData(),
    onSuccess() {
      setIsConfirming(false);
      showToast('success', t('cycle.deletion.done'));
    },
  });

  return (
    <>
      <Button
        label={t('cycle.deletion.action')}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={t('cycle.deletion.title')}
        message={t('cycle.deletion.message')}
        confirmLabel={t('cycle.deletion.confirm')}
        isOpen={isConfirming}
        isBusy={deletion.isPending}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
