/** @file The battery forecast and history on the ring screen. */

import type { ReactElement } from 'react';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { BatteryForecast } from '../../../domain/battery/batteryForecast';
import { getTimeLeft } from '../../../domain/battery/batteryOutlook';
import { getLocalDate } from '../../../domain/time/timeZone';
import { Card, CardHeader } from '../../components/Card';
import { QueryContent } from '../../components/QueryContent';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow, useTimeZone } from '../../hooks/useNow';
import { BatteryChart } from './BatteryChart';
import { useBatteryOverview } from './useBatteryForecast';

const HOURS_PER_DAY = 24;

function useForecastDescription(forecast: BatteryForecast): { title: string; detail: string } {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatter();
  const now = useNow();
  const timeZone = useTimeZone();
  if (forecast.status !== 'draining') {
    const { status } = forecast;
    return {
      title: t(`battery.forecast.${status}`),
      detail: t(`battery.forecast.${status}Detail`),
    };
  }

  const { unit, count } = getTimeLeft(forecast.emptyAt, now);
  if (count === 0)
    return { title: t('battery.forecast.empty'), detail: t('battery.forecast.emptyDetail') };
  const emptyDate = getLocalDate(forecast.emptyAt, timeZone);
  return {
    title: t(`battery.forecast.${unit}`, { count }),
    detail: t('battery.forecast.detail', {
      weekday: formatDate(emptyDate, 'weekday'),
      date: formatDate(emptyDate, 'monthDay'),
      rate: formatPercent(forecast.drainPercentPerHour * HOURS_PER_DAY),
    }),
  };
}

function ForecastDescription({ forecast }: { forecast: BatteryForecast }): ReactElement {
  const { title, detail } = useForecastDescription(forecast);
  return (
    <YStack gap={2}>
      <Text variant={forecast.status === 'draining' ? 'value' : 'section'}>{title}</Text>
      <Text variant="secondary">{detail}</Text>
    </YStack>
  );
}

export function BatteryForecastCard(): ReactElement {
  const { t } = useTranslation();
  const overviewQuery = useBatteryOverview();
  return (
    <QueryContent query={overviewQuery}>
      {({ forecast, readings }) => (
        <Card>
          <CardHeader
            icon="battery-half"
            iconColor={colors.positive}
            title={t('battery.forecast.title')}
          />
          <ForecastDescription forecast={forecast} />
          <BatteryChart readings={readings} />
        </Card>
      )}
    </QueryContent>
  );
}
