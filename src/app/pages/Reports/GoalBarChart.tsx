/** @file Charts the later period of a comparison as daily bars against a goal. */

import type { ReactElement } from 'react';

import type { PeriodComparison } from '../../../domain/reports/period';
import { addDays, listDates } from '../../../domain/time/localDate';
import { MISSING_VALUE } from '../../../services/language/formatter';
import { getDateTicks } from '../../components/charts/axisTicks';
import { BarChart } from '../../components/charts/BarChart';
import { createReportFormat } from './reportFormat';
import { useFormatContext } from './useFormatContext';

type Props = { comparison: PeriodComparison; goal: number; summary: string };

export function GoalBarChart({ comparison, goal, summary }: Props): ReactElement {
  const { range, values } = comparison.after;
  const context = useFormatContext();
  const format = createReportFormat(comparison.metric, context);
  const storedValues = listDates(range).map(
    (date) => values.find((value) => value.date === date)?.value ?? null,
  );

  function formatBar(index: number): string {
    const date = context.formatter.formatDate(addDays(range.from, index), 'monthDay');
    const value = storedValues[index] ?? null;
    return `${date} · ${value === null ? MISSING_VALUE : format.formatValue(value)}`;
  }

  return (
    <BarChart
      summary={summary}
      values={storedValues.map((value) => (value === null ? null : format.convertValue(value)))}
      goal={format.convertValue(goal)}
      color={format.color}
      xTicks={getDateTicks(range, context.formatter)}
      formatAxisValue={format.formatTick}
      formatBar={(_, index) => formatBar(index)}
    />
  );
}
