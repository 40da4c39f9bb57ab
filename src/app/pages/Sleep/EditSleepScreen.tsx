/** @file Loads the sleep that the wearer wants to correct. */

import type { ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { loadEditableSleep } from '../../../services/sleep/editableSleep';
import { Headline } from '../../components/Headline';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { useUserServices } from '../../context/ServicesContext';
import { EditSleepForm } from './EditSleepForm';

type Props = StaticScreenProps<{ sleepSessionId: string }>;

export function EditSleepScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useUserServices();
  const { sleepSessionId } = route.params;
  // Read once per visit, so that neither a sync nor the form's own write replaces the form.
  const query = useQuery({
    queryKey: ['editableSleep', sleepSessionId],
    queryFn: () => loadEditableSleep(store, sleepSessionId),
    gcTime: 0,
  });

  if (query.data) return <EditSleepForm {...query.data} />;
  return (
    <Screen sky="night" title={t('sleep.edit.title')}>
      <QueryContent query={query}>
        {() => <Headline title={t('sleep.edit.deleted')} />}
      </QueryContent>
    </Screen>
  );
}
