/** @file The latest heart rate alerts on Heart, with a link to their limits. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../../config/tokens';
import { SectionTitle } from '../../../components/Headline';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { useToday } from '../../../hooks/useNow';
import { useReminderSettings } from '../useReminders';
import { AlertRow } from './AlertRow';
import { useAlerts } from './useAlerts';

const RECENT_ALERT_COUNT = 3;

function AlertLimitsRow({ hasAlerts }: { hasAlerts: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useReminderSettings().data;
  if (!settings) return null;

  const enabledTitle = t(hasAlerts ? 'reminders.alerts.limitsTitle' : 'reminders.alerts.none');
  return (
    <ListRow
      icon={settings.hrAlerts ? 'notifications-outline' : 'notifications-off-outline'}
      iconColor={colors.textSecondary}
      title={settings.hrAlerts ? enabledTitle : t('reminders.alerts.off')}
      subtitle={
        settings.hrAlerts ? t('reminders.alerts.limits', settings) : t('reminders.alerts.offHint')
      }
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}

export function RecentAlerts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const alertsQuery = useAlerts(RECENT_ALERT_COUNT);
  return (
    <>
      <SectionTitle title={t('reminders.channels.heartRate')} />
      {/* The key renders the relative dates again after midnight. */}
      <QueryContent key={today} query={alertsQuery}>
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
