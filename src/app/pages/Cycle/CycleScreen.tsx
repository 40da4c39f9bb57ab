/** @file Cycle tracking: the prediction, the calendar and past cycles. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useNow';
import { AccuracyCard } from './AccuracyCard';
import { CycleCalendar } from './CycleCalendar';
import { CycleHeadline } from './CycleHeadline';
import { DeleteCycleDataButton } from './DeleteCycleDataButton';
import { ImportButton } from './ImportButton';
import { RecentCycles } from './RecentCycles';
import { useCycleOverview } from './useCycleOverview';
import { useEntrySheet } from './useEntrySheet';

export function CycleScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useCycleOverview();
  const { sheet, openSheet } = useEntrySheet();
  const current = query.data?.current;
  const prediction = current?.status === 'outdated' ? undefined : current?.prediction;

  return (
    <Screen
      title={t('more.rows.Cycle')}
      sky="dusk"
      headerAction={<Pill isSmall icon="lock-closed" label={t('cycle.storedOnPhone')} />}
      footer={<Button label={t('cycle.logToday')} onPress={() => openSheet(today)} />}
    >
      <QueryContent query={query}>
        {(overview) => (
          <>
            <CycleHeadline overview={overview} />
            <CycleCalendar predictedRange={prediction?.range} onSelect={openSheet} />
            {prediction && <AccuracyCard statistics={overview.statistics} />}
            <RecentCycles cycles={overview.completedCycles} />
            <ImportButton />
            {overview.hasStoredData && <DeleteCycleDataButton />}
            <Text variant="caption" textAlign="center" paddingHorizontal={8}>
              {t('cycle.note')}
            </Text>
          </>
        )}
      </QueryContent>
      {sheet}
    </Screen>
  );
}
