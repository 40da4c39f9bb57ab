/** @file Every past spot check, newest first. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { ListScreen } from '../../components/screen/ListScreen';
import { NoSpotChecksNotice } from './RecentSpotChecks';
import { SpotCheckRow } from './SpotCheckRow';
import { useSpotChecks } from './useHeartReadings';

const PAGE_SIZE = 40;

export function SpotCheckHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const spotChecksQuery = useSpotChecks(limit);
  const { spotChecks = [], hasMore = false } = spotChecksQuery.data ?? {};
  return (
    <ListScreen
      title={t('heart.history.title')}
      sky="dusk"
      items={spotChecks}
      getItemKey={({ id }) => id}
      renderItem={(spotCheck) => (
        <ListGroup>
          <SpotCheckRow spotCheck={spotCheck} />
        </ListGroup>
      )}
      onEndReached={hasMore ? () => setLimit(spotChecks.length + PAGE_SIZE) : undefined}
    >
      {spotChecks.length === 0 && (
        <QueryContent query={spotChecksQuery}>{() => <NoSpotChecksNotice />}</QueryContent>
      )}
    </ListScreen>
  );
}
