/** @file Today's steps, with one bar per hour. */

import type { ReactElement } from 'react';
import { maxIndex } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { getDayRange } from '../../../domain/time/timeZone';
import { MS_PER_HOUR } from '../../../domain/time/units';
import { getHourlyStepsQuery } from '../../../services/queries/activityQueries';
import { Card, CardHeader } from '../../components/Card';
import { getDayTicks } from '../../components/charts/axisTicks';
import { BarChart } from '../../components/charts/BarChart';
import { QueryContent } from '../../components/QueryContent';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useTimeZone, useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function HourlyStepsCard(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatNumber, formatTime } = formatter;
  const today = useToday();
  const timeZone = useTimeZone();
  const day = getDayRange(today, timeZone);
  const query = useStoreQuery(getHourlyStepsQuery(day));
  const formatHourStart = (index: number): string => formatTime(day.start + index * MS_PER_HOUR);

  return (
    <QueryContent query={query}>
      {(hourlySteps) => {
        const peakIndex = maxIndex(hourlySteps);
        const peakSteps = hourlySteps[peakIndex];
        const peak = peakSteps
          ? { time: formatHourStart(peakIndex), steps: formatNumber(peakSteps) }
          : null;
        return (
          <Card>
            <CardHeader
              title={t('activity.hourly.title')}
              icon="time"
              trailing={peak && <Text variant="secondary">{t('activity.hourly.peak', peak)}</Text>}
            />
            <BarChart
              summary={peak ? t('activity.hourly.summary', peak) : t('activity.hourly.empty')}
              values={hourlySteps}
              xTicks={getDayTicks(today, timeZone, formatter)}
              color={colors.accent}
              height={88}
              formatAxisValue={(steps) => formatNumber(steps)}
              formatBar={(steps, index) => `${formatHourStart(index)} · ${formatNumber(steps)}`}
              emptyMessage={t('activity.hourly.empty')}
            />
          </Card>
        );
      }}
    </QueryContent>
  );
}
