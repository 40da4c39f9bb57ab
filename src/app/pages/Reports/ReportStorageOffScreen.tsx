/** @file Replaces a report while no history is stored. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Headline } from '../../components/Headline';
import { Screen } from '../../components/screen/Screen';
import { StorageOffNotice } from '../Ring/StorageOffNotice';

export function ReportStorageOffScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title} hasBrandRing>
      <Headline title={t('reports.storageOff.title')} message={t('reports.storageOff.message')} />
      <StorageOffNotice />
    </Screen>
  );
}
