/** @file Imports period records once, and explains an import that found none or was not possible. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { useUserServices } from '../../context/ServicesContext';
import { ImportNotice } from './ImportNotice';

export function ImportButton(): ReactElement {
  const { t } = useTranslation();
  const { cycle } = useUserServices();
  const periodImport = useMutation({
    mutationFn: () => cycle.importPeriods(),
    onSuccess(result) {
      if (result.status === 'imported') {
        showToast('success', t('cycle.import.imported', { count: result.dayCount }));
      } else if (result.status === 'upToDate') {
        showToast('success', t('cycle.import.upToDate'));
      }
    },
  });
  const status = periodImport.data?.status;

  return (
    <>
      {status && status !== 'imported' && status !== 'upToDate' && <ImportNotice status={status} />}
      <Button
        label={t('cycle.import.action')}
        variant="secondary"
        isBusy={periodImport.isPending}
        onPress={periodImport.mutate}
      />
    </>
  );
}
