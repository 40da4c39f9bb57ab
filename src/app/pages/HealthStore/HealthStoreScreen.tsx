/** @file Settings → Health store sync. Opening it requests no permission. */

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getHealthStoreSyncQuery } from '../../../services/queries/accountQueries';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { useUserServices } from '../../context/ServicesContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { SyncToggles } from './SyncToggles';
import { useHealthStoreName, useOpenHealthStore } from './useHealthStore';

export function HealthStoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { healthStore } = useUserServices();
  const { availability } = useStore(healthStore.state);
  const storeName = useHealthStoreName();
  const openHealthStore = useOpenHealthStore();
  const query = useStoreQuery(getHealthStoreSyncQuery());

  useEffect(() => void healthStore.refresh(), [healthStore]);

  const title = t('more.rows.HealthStoreSync');
  if (availability === 'unavailable' || availability === 'updateRequired') {
    const updateButton = (
      <Button label={t('healthStore.updateRequired.action')} onPress={openHealthStore} />
    );
    return (
      <Screen
        key={availability}
        title={title}
        hasBrandRing
        footer={availability === 'updateRequired' && updateButton}
      >
        <Headline
          title={t(`healthStore.${availability}.title`, { store: storeName })}
          message={t(`healthStore.${availability}.message`)}
        />
      </Screen>
    );
  }

  return (
    <Screen title={title}>
      <QueryContent query={query}>{(overview) => <SyncToggles overview={overview} />}</QueryContent>
    </Screen>
  );
}
