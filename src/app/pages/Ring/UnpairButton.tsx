/** @file Unpairs the ring after a confirmation. */

import { useState, type ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useUserServices } from '../../context/ServicesContext';

export function UnpairButton(): ReactElement {
  const { t } = useTranslation();
  const { ring } = useUserServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useMutation({ mutationFn: ring.unpair, onSuccess: () => setIsConfirming(false) });
  return (
    <>
      <Button
        label={t('ring.unpair.action')}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={t('ring.unpair.title')}
        message={t('ring.unpair.message')}
        confirmLabel={t('ring.unpair.confirm')}
        isOpen={isConfirming}
        isBusy={request.isPending}
        onConfirm={() => request.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
