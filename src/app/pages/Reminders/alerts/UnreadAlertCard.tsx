/** @file The latest heart rate alert on Today, for a day or until it is dismissed. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { applyOpacity, colors } from '../../../../config/tokens';
import { MS_PER_DAY } from '../../../../domain/time/units';
import { ALERT_SOURCES, loadUnreadAlert } from '../../../../services/alerts/alertReader';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useUserServices } from '../../../context/ServicesContext';
import { useNow } from '../../../hooks/useNow';
import { useStoreQuery } from '../../../hooks/useStoreQuery';
import { AlertRow } from './AlertRow';

export function UnreadAlertCard(): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const dismissal = useMutation({ mutationFn: useUserServices().alerts.dismissAlert });
  const { data: alert } = useStoreQuery({
    key: ['unreadAlert'],
    sources: ALERT_SOURCES,
    load: ({ store }) => loadUnreadAlert(store),
  });
  if (!alert || now - alert.end > MS_PER_DAY) return null;

  return (
    <Card style={{ gap: 4, paddingTop: 4, borderColor: applyOpacity(colors.heartRate, 0.6) }}>
      <AlertRow alert={alert} />
      <Text variant="secondary" color={colors.text}>
        {t(`reminders.alerts.${alert.kind}.message`, {
          bpm: alert.meanBpm,
          threshold: alert.thresholdBpm,
        })}
      </Text>
      <Text variant="secondary" marginBottom={8}>
        {t('reminders.alerts.advice')}
      </Text>
      <Button
        variant="secondary"
        label={t('reminders.alerts.dismiss')}
        onPress={() => dismissal.mutate(alert.id)}
      />
    </Card>
  );
}
