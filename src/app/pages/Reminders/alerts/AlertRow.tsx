/** @file One heart rate alert with its time and mean heart rate. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../../config/tokens';
import type { HeartRateAlert } from '../../../../domain/alerts/heartRateAlert';
import { getDateAtOffset } from '../../../../domain/time/localDate';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRelativeDate } from '../../../hooks/useRelativeDate';

export function AlertRow({ alert }: { alert: HeartRateAlert }): ReactElement {
  const { kind, end, utcOffsetMin, meanBpm } = alert;
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const details = [
    `${formatNumber(meanBpm)} ${t('common.units.bpm')}`,
    formatRelativeDate(getDateAtOffset(end, utcOffsetMin)),
    formatTime(end, utcOffsetMin),
  ];
  return (
    <View accessible>
      <ListRow
        icon={kind === 'high' ? 'arrow-up' : 'arrow-down'}
        iconColor={kind === 'high' ? colors.heartRate : colors.spo2}
        title={t(`reminders.alerts.${kind}.title`)}
        subtitle={details.join(' · ')}
      />
    </View>
  );
}
