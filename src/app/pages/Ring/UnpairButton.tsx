/** @file Unpairs the ring after a confirmation. */

import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveButton } from '../../components/DestructiveButton';
import { useUserServices } from '../../context/ServicesContext';

export function UnpairButton(): ReactElement {
  const { t } = useTranslation();
  const { ring } = useUserServices();
  return (
    <DestructiveButton
      label={t('ring.unpair.action')}
      confirmation={{
        title: t('ring.unpair.title'),
        message: t('ring.unpair.message'),
        confirmLabel: t('ring.unpair.confirm'),
      }}
      runAction={ring.unpair}
    />
  );
}
