/** @file One metric in two periods: the averages, their change and a chart. */

import type { ReactElement } from 'react';

import type { Period, PeriodComparison } from '../../../domain/reports/period';
import { MISSING_VALUE } from '../../../services/language/formatter';
import { Card, CardHeader } from '../../components/Card';
import type { Stat } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { ComparisonChart } from './ComparisonChart';
import { GoalBarChart } from './GoalBarChart';
import { PeriodFigures } from './PeriodFigures';
import { createReportFormat, formatWithUnit } from './reportFormat';
import { useFormatContext } from './useFormatContext';

type Props = {
  comparison: PeriodComparison;
  labels: { before: string; after: string };
  /** In the stored unit. With a goal, the chart shows the later period as bars. */
  goal?: number;
};

export function ComparisonCard({ comparison, labels, goal }: Props): ReactElement {
  const { metric, before, after, change } = comparison;
  const context = useFormatContext();
  const { t } = context;
  const format = createReportFormat(metric, context);
  const header = { title: format.name, icon: format.icon, iconColor: format.color };

  if (before.average === null && after.average === null) {
    return (
      <Card>
        <CardHeader
          {...header}
          trailing={<Text variant="secondary">{t('common.noReadings')}</Text>}
        />
      </Card>
    );
  }

  function getAverageStat({ average }: Period, label: string): Stat {
    if (average === null) return { label, value: MISSING_VALUE };
    return { label, value: format.formatValue(average), unit: format.unit };
  }

  function describeAverage({ average }: Period): string {
    return average === null ? t('common.noReadings') : formatWithUnit(average, format);
  }

  function formatChange(value: number): string {
    if (value === 0) return t('reports.comparison.noChange');
    return `${value > 0 ? '+' : '−'}${formatWithUnit(Math.abs(value), format)}`;
  }

  const changeText = change !== null && (
    <Text variant="label" color={format.color}>
      {formatChange(change)}
    </Text>
  );
  const summary = t('reports.comparison.chartSummary', {
    name: format.name,
    beforeLabel: labels.before,
    before: describeAverage(before),
    afterLabel: labels.after,
    after: describeAverage(after),
  });

  return (
    <Card>
      <CardHeader {...header} trailing={changeText} />
      <PeriodFigures
        before={getAverageStat(before, labels.before)}
        after={getAverageStat(after, labels.after)}
      />
      {goal === undefined ? (
        <ComparisonChart comparison={comparison} summary={summary} />
      ) : (
        <GoalBarChart comparison={comparison} summary={summary} goal={goal} />
      )}
    </Card>
  );
}
