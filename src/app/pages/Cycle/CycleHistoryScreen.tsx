/** @file Every completed cycle, newest first. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Headline } from '../../components/Headline';
import { ListGroup } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { ListScreen } from '../../components/screen/ListScreen';
import { CycleRow } from './CycleRow';
import { useCycleOverview } from './useCycleOverview';

export function CycleHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [pageCount, setPageCount] = useState(1);
  const query = useCycleOverview(pageCount);
  // From the first page, so that the length agrees with the Cycle screen.
  const statistics = useCycleOverview().data?.statistics;

  function loadNextPage(): void {
    if (query.data?.hasOlderEntries && !query.isFetching) setPageCount(pageCount + 1);
  }

  return (
    <ListScreen
      title={t('cycle.history.title')}
      sky="dusk"
      items={query.data?.completedCycles ?? []}
      getItemKey={({ startDate }) => startDate}
      renderItem={(cycle) => (
        <ListGroup>
          <CycleRow cycle={cycle} />
        </ListGroup>
      )}
      onEndReached={loadNextPage}
    >
      <QueryContent query={query}>
        {() =>
          statistics && (
            <Headline
              title={t('cycle.history.usualLength', { dayCount: statistics.medianLengthDays })}
            />
          )
        }
      </QueryContent>
    </ListScreen>
  );
}
