/** @file The latest heart rate alert on Today, for a day or until it is dismissed. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { applyOpacity, colors } from '../../../../config/tokens';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useUserServices } from '../../../context/ServicesContext';
import { AlertRow } from './AlertRow';
import { useUnreadAlert } from './useUnreadAlert';

export function UnreadAlertCard(): ReactElement | null {
  const { t } = useTranslation();
  const dismissRequest = useMutation({ mutationFn: useUserServices().alerts.dismissAlert });
  const alert = useUnreadAlert();
  if (!alert) return null;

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
        onPress={() => dismissRequest.mutate(alert.id)}
      />
    </Card>
  );
}
