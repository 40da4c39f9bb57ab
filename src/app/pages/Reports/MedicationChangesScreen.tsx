/** @file Lists the medication starts and dose changes that can be compared. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { COMPARED_DAY_COUNT, type MedicationEvent } from '../../../domain/reports/medicationEvents';
import { getMedicationEventsQuery } from '../../../services/queries/reportQueries';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { ListScreen } from '../../components/screen/ListScreen';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { describeMedicationEvent } from './medicationEventText';
import { ReportStorageOffScreen } from './ReportStorageOffScreen';
import { useFormatContext } from './useFormatContext';

export function MedicationChangesScreen(): ReactElement {
  const context = useFormatContext();
  const { t } = context;
  const navigation = useNavigation();
  const hasConsent = useHasStorageConsent();
  const today = useToday();
  const query = useStoreQuery(getMedicationEventsQuery(today));
  const isEmpty = query.data?.length === 0;

  function renderEvent(event: MedicationEvent): ReactElement {
    const { medicationId, date } = event;
    return (
      <ListGroup>
        <ListRow
          icon={event.previousDose === null ? 'medical-outline' : 'swap-horizontal'}
          title={event.name}
          subtitle={describeMedicationEvent(event, context)}
          onPress={() => navigation.navigate('MedicationComparison', { medicationId, date })}
        />
      </ListGroup>
    );
  }

  function renderHeadline(): ReactElement {
    return isEmpty ? (
      <Headline
        title={t('reports.medication.listEmpty.title')}
        message={t('reports.medication.listEmpty.message')}
      />
    ) : (
      <Headline
        title={t('reports.medication.listHeadline')}
        message={t('reports.medication.listIntro', { dayCount: COMPARED_DAY_COUNT })}
      />
    );
  }

  const title = t('reports.medication.listTitle');
  if (!hasConsent) return <ReportStorageOffScreen title={title} />;

  return (
    <ListScreen
      title={title}
      hasBrandRing={isEmpty}
      items={query.data ?? []}
      getItemKey={({ medicationId, date }) => `${date}_${medicationId}`}
      renderItem={renderEvent}
    >
      <QueryContent query={query}>{renderHeadline}</QueryContent>
      {isEmpty && (
        <Button
          label={t('reports.medication.listEmpty.action')}
          onPress={() => navigation.navigate('Medications')}
        />
      )}
    </ListScreen>
  );
}
