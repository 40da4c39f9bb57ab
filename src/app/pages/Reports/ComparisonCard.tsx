/** @file One metric in two periods: the averages, their change and a chart. */

import type { ReactElement } from 'react';
import { YStack } from '@tamagui/stacks';

import { colors, radii } from '../../../config/tokens';
import type { Period, PeriodComparison } from '../../../domain/reports/period';
import { MISSING_VALUE } from '../../../services/language/formatter';
import { Card, CardHeader } from '../../components/Card';
import type { Stat } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../hooks/useHasLargeText';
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

/** It has no colour, because a metric's red or green would read as a verdict. */
function ChangeBadge({ text }: { text: string }): ReactElement {
  return (
    <YStack
      paddingHorizontal={8}
      paddingVertical={2}
      borderRadius={radii.round}
      backgroundColor={colors.inset}
    >
      <Text variant="label">{text}</Text>
    </YStack>
  );
}

export function ComparisonCard({ comparison, labels, goal }: Props): ReactElement {
  const { metric, before, after, change } = comparison;
  const context = useFormatContext();
  const { t } = context;
  const hasLargeText = useHasLargeText();
  const format = createReportFormat(metric, context);
  const header = { title: format.name, icon: format.icon, iconColor: format.color };

  if (before.values.length + after.values.length === 0) {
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
    return average === null ? t('reports.comparison.noAverage') : formatWithUnit(average, format);
  }

  function formatChange(value: number): string {
    if (value === 0) return t('reports.comparison.noChange');
    return `${value > 0 ? '+' : '−'}${formatWithUnit(Math.abs(value), format)}`;
  }

  const badge = change !== null && <ChangeBadge text={formatChange(change)} />;
  const summary = t('reports.comparison.chartSummary', {
    name: format.name,
    beforeLabel: labels.before,
    before: describeAverage(before),
    afterLabel: labels.after,
    after: describeAverage(after),
  });

  return (
    <Card>
      <CardHeader
        {...header}
        trailing={hasLargeText ? badge : null}
        accessory={hasLargeText ? null : badge}
      />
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
