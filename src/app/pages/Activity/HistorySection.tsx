/** @file Daily steps against the goal over 7, 30 or 90 days, with the period's totals. */

import { useState, type ReactElement } from 'react';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { summarizeActivity, type DayTotals } from '../../../domain/activity/activityTotals';
import { addDays, getTrailingRange, type DateRange } from '../../../domain/time/localDate';
import { getDayTotalsQuery } from '../../../services/queries/activityQueries';
import { Card } from '../../components/Card';
import { getDateTicks } from '../../components/charts/axisTicks';
import { BarChart } from '../../components/charts/BarChart';
import { TrendRangeControl } from '../../components/charts/TrendRangeControl';
import { SectionTitle } from '../../components/Headline';
import { Divider } from '../../components/ListRow';
import { StatRow } from '../../components/Quantity';
import { QueryContent } from '../../components/QueryContent';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useUnitSystem } from '../../hooks/useProfile';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { getChartSummary } from '../Metrics/chartSummary';
import { MetricCardHeader } from '../Metrics/MetricCardHeader';
import { useMetricFormat } from '../Metrics/useMetricFormat';
import { useTodayActivity } from '../Today/useTodayActivity';

const DEFAULT_DAY_COUNT = 7;

type HistoryCardProps = { days: readonly DayTotals[]; range: DateRange };

function HistoryCard({ days, range }: HistoryCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate, formatDistance, formatNumber } = formatter;
  const unitSystem = useUnitSystem();
  const stepsFormat = useMetricFormat('steps');
  const today = useTodayActivity();
  const { dailySteps, totals, averageSteps } = summarizeActivity(
    today ? [...days, { ...today.totals, id: today.totals.date }] : days,
    range,
  );
  const goal = today?.goals.steps;
  const measuredSteps = dailySteps.filter((steps) => steps !== null);
  const stats = [
    { label: t('activity.history.totalSteps'), value: formatNumber(totals.steps) },
    { label: t('activity.history.totalDistance'), ...formatDistance(totals.distanceM, unitSystem) },
    { label: t('activity.history.totalCalories'), value: formatNumber(totals.activeKcal) },
  ];

  return (
    <Card>
      <MetricCardHeader
        metric="steps"
        trendMetric="steps"
        figure={
          averageSteps === null
            ? null
            : { value: formatNumber(averageSteps), unit: t('activity.history.perDay') }
        }
      />
      <BarChart
        summary={getChartSummary('steps', measuredSteps, stepsFormat, t)}
        values={dailySteps}
        xTicks={getDateTicks(range, formatter)}
        color={colors.accent}
        goal={goal}
        formatAxisValue={(steps) => formatNumber(steps)}
        formatBar={(steps, index) =>
          `${formatDate(addDays(range.from, index), 'monthDay')} · ${formatNumber(steps)}`
        }
      />
      {goal !== undefined && measuredSteps.length > 1 && (
        <>
          <YStack gap={2}>
            <Text variant="label">
              {t('activity.history.goalDays', {
                reached: measuredSteps.filter((steps) => steps >= goal).length,
                measured: measuredSteps.length,
              })}
            </Text>
            <Text variant="caption">{t('activity.history.averageNote')}</Text>
          </YStack>
          <Divider />
          <StatRow stats={stats} />
        </>
      )}
    </Card>
  );
}

export function HistorySection(): ReactElement {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const range = getTrailingRange(useToday(), dayCount);
  const query = useStoreQuery(getDayTotalsQuery(range));
  return (
    <>
      <SectionTitle title={t('activity.history.title')} />
      <TrendRangeControl dayCount={dayCount} onChange={setDayCount} />
      <QueryContent query={query}>{(history) => <HistoryCard {...history} />}</QueryContent>
    </>
  );
}
