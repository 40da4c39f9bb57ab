/** @file The trends of time asleep and of the sleep score. */

import { useState, type ReactElement } from 'react';
import { mean } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { stageColors } from '../../../config/tokens';
import { addDays } from '../../../domain/time/localDate';
import { MINUTES_PER_HOUR } from '../../../domain/time/units';
import { getSleepTrendQuery } from '../../../services/queries/sleepQueries';
import type { SleepTrend } from '../../../services/sleep/sleepHistory';
import { Card, CardHeader } from '../../components/Card';
import { getDateTicks } from '../../components/charts/axisTicks';
import { BarChart } from '../../components/charts/BarChart';
import { TrendRangeControl } from '../../components/charts/TrendRangeControl';
import { SectionTitle } from '../../components/Headline';
import { Notice } from '../../components/Notice';
import { Quantity } from '../../components/Quantity';
import { QueryContent } from '../../components/QueryContent';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { MetricTrendCard } from '../Metrics/MetricTrendCard';

const DEFAULT_DAY_COUNT = 7;

function DurationTrendCard({ range, goalMin, asleepMinutes }: SleepTrend): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate, formatDuration } = formatter;
  const average = formatDuration(mean(asleepMinutes) ?? null);

  return (
    <Card>
      <CardHeader
        icon="time"
        iconColor={stageColors.light}
        title={t('sleep.trends.duration')}
        trailing={<Quantity value={average} unit={t('sleep.trends.average')} />}
      />
      <BarChart
        summary={t('sleep.trends.durationSummary', { average, goal: formatDuration(goalMin) })}
        values={asleepMinutes.map((asleepMin) =>
          asleepMin === null ? null : asleepMin / MINUTES_PER_HOUR,
        )}
        goal={goalMin / MINUTES_PER_HOUR}
        color={stageColors.light}
        xTicks={getDateTicks(range, formatter)}
        formatAxisValue={(hours) => t('common.duration.hours', { hours })}
        formatBar={(_hours, index) =>
          `${formatDate(addDays(range.from, index), 'monthDay')} · ${formatDuration(asleepMinutes[index] ?? null)}`
        }
      />
    </Card>
  );
}

export function SleepTrends(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const query = useStoreQuery(getSleepTrendQuery(today, dayCount));

  return (
    <>
      <SectionTitle title={t('sleep.trends.title')} />
      <TrendRangeControl dayCount={dayCount} onChange={setDayCount} />
      <QueryContent query={query}>
        {(trend) =>
          trend.asleepMinutes.every((asleepMin) => asleepMin === null) ? (
            <Notice
              icon="moon"
              iconColor={stageColors.light}
              title={t('sleep.trends.emptyTitle')}
              message={t('sleep.trends.emptyMessage')}
            />
          ) : (
            <>
              <DurationTrendCard {...trend} />
              <MetricTrendCard metric="sleepScore" dayCount={dayCount} />
            </>
          )
        }
      </QueryContent>
    </>
  );
}
