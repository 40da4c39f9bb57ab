/** @file Deletes every cycle entry after a confirmation. */

import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveButton } from '../../components/DestructiveButton';
import { showToast } from '../../components/Toast';
import { useUserServices } from '../../context/ServicesContext';

export function DeleteCycleDataButton(): ReactElement {
  const { t } = useTranslation();
  const { cycle } = useUserServices();

  return (
    <DestructiveButton
      label={t('cycle.deletion.action')}
      confirmation={{
        title: t('cycle.deletion.title'),
        message: t('cycle.deletion.message'),
        confirmLabel: t('cycle.deletion.confirm'),
      }}
      runAction={() => cycle.deleteAllData()}
      onSuccess={() => showToast('success', t('cycle.deletion.done'))}
    />
  );
}
