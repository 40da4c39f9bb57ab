/** @file The nights before and after a medication start or dose change. It claims no cause. */

import type { ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';

import { colors } from '../../../config/tokens';
import type { Adherence } from '../../../domain/medications/adherence';
import {
  COMPARED_DAY_COUNT,
  type MedicationEventKey,
} from '../../../domain/reports/medicationEvents';
import { getMedicationComparisonQuery } from '../../../services/queries/reportQueries';
import type { MedicationComparison } from '../../../services/reports/medicationComparison';
import { Card, CardHeader } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { Notice } from '../../components/Notice';
import type { Stat } from '../../components/Quantity';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { StorageOffNotice } from '../Ring/StorageOffNotice';
import { ComparisonCard } from './ComparisonCard';
import { ComparisonNote } from './ComparisonNote';
import { describeMedicationEvent } from './medicationEventText';
import { PeriodFigures } from './PeriodFigures';
import { useFormatContext } from './useFormatContext';

type Props = StaticScreenProps<MedicationEventKey>;

function ComparisonContent({
  event,
  remainingDayCount,
  hasOtherChanges,
  adherence,
  comparisons,
}: MedicationComparison): ReactElement {
  const context = useFormatContext();
  const { t, formatter } = context;
  const labels = {
    before: t('reports.medication.before', { dayCount: COMPARED_DAY_COUNT }),
    after: t('reports.medication.after', { dayCount: COMPARED_DAY_COUNT }),
  };

  function getAdherenceStat(
    { takenPercent, takenCount, settledCount }: Adherence,
    label: string,
  ): Stat {
    if (takenPercent === null) return { label, value: t('reports.medication.noDoses') };
    const unit = t('reports.medication.doseCount', { takenCount, settledCount });
    return { label, value: formatter.formatPercent(takenPercent), unit };
  }

  return (
    <>
      <Headline title={event.name} message={describeMedicationEvent(event, context)} />
      <StorageOffNotice />
      <Notice
        icon="information-circle-outline"
        iconColor={colors.spo2}
        title={t('reports.medication.caution.title')}
        message={t(`reports.medication.caution.${hasOtherChanges ? 'otherChanges' : 'message'}`)}
      />
      {remainingDayCount > 0 && (
        <Notice
          icon="hourglass-outline"
          title={t('reports.medication.collecting', { count: remainingDayCount })}
          message={t('reports.medication.collectingMessage')}
        />
      )}
      <Card>
        <CardHeader title={t('reports.medication.adherence')} icon="medical" />
        <PeriodFigures
          before={getAdherenceStat(adherence.before, labels.before)}
          after={getAdherenceStat(adherence.after, labels.after)}
        />
      </Card>
      <ComparisonNote comparisons={comparisons} />
      {comparisons.map((comparison) => (
        <ComparisonCard key={comparison.metric} comparison={comparison} labels={labels} />
      ))}
    </>
  );
}

export function MedicationComparisonScreen({ route }: Props): ReactElement {
  const { t } = useFormatContext();
  const query = useStoreQuery(getMedicationComparisonQuery(route.params), [useToday()]);
  return (
    <Screen title={t('reports.medication.title')} hasBrandRing={query.data === null}>
      <QueryContent query={query}>
        {(comparison) =>
          comparison ? (
            <ComparisonContent {...comparison} />
          ) : (
            <Headline
              title={t('reports.medication.missing.title')}
              message={t('reports.medication.missing.message')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
