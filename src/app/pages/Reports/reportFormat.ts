/** @file Names, styles and formats the metrics of a report, for screens and for the PDF. */

import type { TFunction } from 'i18next';

import { stageColors } from '../../../config/tokens';
import type { UnitSystem } from '../../../domain/account/profile';
import type { ReportMetric } from '../../../domain/reports/period';
import type { DateRange } from '../../../domain/time/localDate';
import { MINUTES_PER_HOUR } from '../../../domain/time/units';
import type { Formatter } from '../../../services/language/formatter';
import type { ValueLimits } from '../../components/charts/chartGeometry';
import type { IconName } from '../../components/Icon';
import { getDisplayUnit } from '../Metrics/displayUnit';
import { METRIC_STYLES } from '../Metrics/metricStyles';

export type FormatContext = { t: TFunction; formatter: Formatter; unitSystem: UnitSystem };

export type ReportFormat = {
  name: string;
  icon: IconName;
  color: string;
  /** Empty for a score, a count or a duration. */
  unit: string;
  /** In the unit of the chart's axis. */
  limits: ValueLimits;
  /** Converts from the stored unit to the unit of the chart's axis. */
  convertValue: (storedValue: number) => number;
  formatValue: (storedValue: number) => string;
  formatTick: (axisValue: number) => string;
};

function countTickDecimals(axisValue: number): number {
  return Number.isInteger(axisValue) ? 0 : 1;
}

export function createReportFormat(
  metric: ReportMetric,
  { t, formatter, unitSystem }: FormatContext,
): ReportFormat {
  if (metric === 'timeAsleep') {
    return {
      name: t('reports.timeAsleep'),
      icon: 'time',
      color: stageColors.light,
      unit: '',
      limits: { minYSpan: 3 },
      convertValue: (minutes) => minutes / MINUTES_PER_HOUR,
      formatValue: formatter.formatDuration,
      formatTick: (hours) =>
        t('common.duration.hours', {
          hours: formatter.formatNumber(hours, countTickDecimals(hours)),
        }),
    };
  }

  const displayUnit = getDisplayUnit(metric, unitSystem, t);
  const { unit, fractionDigits, convertValue = (storedValue) => storedValue } = displayUnit;
  const formatDigits = displayUnit.isSigned ? formatter.formatSignedNumber : formatter.formatNumber;
  return {
    ...METRIC_STYLES[metric],
    name: t(`metrics.${metric}.name`),
    unit,
    convertValue,
    formatValue: (storedValue) => formatDigits(convertValue(storedValue), fractionDigits),
    formatTick: (axisValue) => formatDigits(axisValue, countTickDecimals(axisValue)),
  };
}

export function formatWithUnit(storedValue: number, { formatValue, unit }: ReportFormat): string {
  return `${formatValue(storedValue)} ${unit}`.trim();
}

export function formatDateRange(
  { from, to }: DateRange,
  style: 'monthDay' | 'full',
  { t, formatter: { formatDate } }: FormatContext,
): string {
  return t('reports.dateRange', { from: formatDate(from, style), to: formatDate(to, style) });
}
