/** @file Every completed cycle, newest first. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { ListScreen } from '../../components/screen/ListScreen';
import { CycleRow } from './CycleRow';
import { useCycleOverview } from './useCycleOverview';

export function CycleHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [pageCount, setPageCount] = useState(1);
  const query = useCycleOverview(pageCount);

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
      {!query.isSuccess && <QueryContent query={query}>{() => null}</QueryContent>}
    </ListScreen>
  );
}
