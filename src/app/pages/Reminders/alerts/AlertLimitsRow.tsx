/** @file A row that states the heart rate alert limits and opens their settings. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../../config/tokens';
import { ListRow } from '../../../components/ListRow';
import { useReminderSettings } from '../useReminders';

export function AlertLimitsRow({ hasAlerts }: { hasAlerts: boolean }): ReactElement | null {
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
