/** @file Settings → Health store sync. Opening it requests no permission. */

import { useEffect, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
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
  const navigation = useNavigation();
  const { healthStore } = useUserServices();
  const { availability } = useStore(healthStore.state);
  const storeName = useHealthStoreName();
  const openHealthStore = useOpenHealthStore();
  const query = useStoreQuery(getHealthStoreSyncQuery());

  useEffect(() => void healthStore.refresh(), [healthStore]);

  const title = t('more.rows.HealthStoreSync');
  if (availability === 'unavailable' || availability === 'updateRequired') {
    return (
      <Screen title={title} hasBrandRing>
        <Headline
          title={t(`healthStore.${availability}.title`, { store: storeName })}
          message={t(`healthStore.${availability}.message`)}
        />
        {availability === 'updateRequired' ? (
          <Button label={t('healthStore.updateRequired.action')} onPress={openHealthStore} />
        ) : (
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('privacy.export.title')}
            onPress={() => navigation.navigate('DataExport')}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={title}>
      <QueryContent query={query}>{(overview) => <SyncToggles overview={overview} />}</QueryContent>
    </Screen>
  );
}
