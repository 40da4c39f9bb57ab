/** @file The latest completed cycles, with a link to all of them. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CompletedCycle } from '../../../domain/cycle/cycleHistory';
import { SectionTitle } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { CycleRow } from './CycleRow';

const VISIBLE_CYCLE_COUNT = 3;

type Props = { cycles: readonly CompletedCycle[] };

export function RecentCycles({ cycles }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (cycles.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('cycle.history.title')} />
      <ListGroup>
        {cycles.slice(0, VISIBLE_CYCLE_COUNT).map((cycle) => (
          <CycleRow key={cycle.startDate} cycle={cycle} />
        ))}
        {cycles.length > VISIBLE_CYCLE_COUNT && (
          <ListRow
            title={t('cycle.history.showAll')}
            onPress={() => navigation.navigate('CycleHistory')}
          />
        )}
      </ListGroup>
    </>
  );
}
