/** @file Every past heart rate alert, newest first. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../../components/Headline';
import { ListGroup } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { ListScreen } from '../../../components/screen/ListScreen';
import { Text } from '../../../components/Text';
import { AlertLimitsRow } from './AlertLimitsRow';
import { AlertRow } from './AlertRow';
import { useAlerts } from './useAlerts';

const PAGE_SIZE = 40;

export function AlertHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const alertsQuery = useAlerts(limit);
  const { alerts = [], hasMore = false } = alertsQuery.data ?? {};

  return (
    <ListScreen
      title={t('reminders.channels.heartRate')}
      sky="dusk"
      items={alerts}
      getItemKey={({ id }) => id}
      renderItem={(alert) => (
        <ListGroup>
          <AlertRow alert={alert} />
        </ListGroup>
      )}
      onEndReached={hasMore ? () => setLimit(alerts.length + PAGE_SIZE) : undefined}
    >
      <QueryContent query={alertsQuery}>
        {() => (
          <>
            <ListGroup>
              <AlertLimitsRow hasAlerts={alerts.length > 0} />
            </ListGroup>
            {alerts.length > 0 && (
              <>
                <SectionTitle title={t('reminders.alerts.past')} />
                <Text variant="secondary" marginTop={-8}>
                  {t('reminders.alerts.advice')}
                </Text>
              </>
            )}
          </>
        )}
      </QueryContent>
    </ListScreen>
  );
}
