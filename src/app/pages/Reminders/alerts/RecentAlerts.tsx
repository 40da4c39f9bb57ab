/** @file The latest heart rate alerts on Heart, with a link to their limits. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../../config/tokens';
import { SectionTitle } from '../../../components/Headline';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { AlertLimitsRow } from './AlertLimitsRow';
import { AlertRow } from './AlertRow';
import { useAlerts } from './useAlerts';

const RECENT_ALERT_COUNT = 3;

export function RecentAlerts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alertsQuery = useAlerts(RECENT_ALERT_COUNT);
  return (
    <>
      <SectionTitle title={t('reminders.channels.heartRate')} />
      <QueryContent query={alertsQuery}>
        {({ alerts, hasMore }) => (
          <ListGroup>
            {alerts.map((alert) => (
              <AlertRow key={alert.id} alert={alert} />
            ))}
            {hasMore && (
              <ListRow
                icon="list"
                iconColor={colors.textSecondary}
                title={t('reminders.alerts.seeAll')}
                onPress={() => navigation.navigate('AlertHistory')}
              />
            )}
            <AlertLimitsRow hasAlerts={alerts.length > 0} />
          </ListGroup>
        )}
      </QueryContent>
    </>
  );
}
