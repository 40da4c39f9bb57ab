/** @file Converts and formats a metric's values in the wearer's language and unit system. */

import { useTranslation } from 'react-i18next';

import type { FormattedQuantity } from '../../../services/language/formatter';
import type { ValueBand } from '../../components/charts/chartGeometry';
import { useFormatter } from '../../hooks/useFormatter';
import { useUnitSystem } from '../../hooks/useProfile';
import { getDisplayUnit } from './displayUnit';
import type { Metric } from './metricStyles';

export type MetricFormat = {
  /** Empty for a score or a count. */
  unit: string;
  /** Converts from the stored unit to the display unit. */
  convertValue: (storedValue: number) => number;
  formatValue: (storedValue: number | null) => string;
  formatWithUnit: (storedValue: number) => string;
  formatDisplayValue: (displayValue: number) => string;
  /** Only `high` has the unit. */
  formatBand: (storedBand: ValueBand) => { low: string; high: string };
  formatAverage: (storedValue: number) => FormattedQuantity;
  /** The lowest and the highest value, or null without values. */
  formatExtent: (storedValues: readonly number[]) => FormattedQuantity | null;
};

export function useMetricFormat(metric: Metric): MetricFormat {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatter();
  const {
    unit,
    fractionDigits,
    isSigned,
    convertValue = (storedValue) => storedValue,
  } = getDisplayUnit(metric, useUnitSystem(), t);
  const formatDigits = isSigned ? formatSignedNumber : formatNumber;
  const formatDisplayValue = (displayValue: number): string =>
    `${formatDigits(displayValue, fractionDigits)} ${unit}`.trim();
  const formatValue = (storedValue: number | null): string =>
    formatDigits(storedValue === null ? null : convertValue(storedValue), fractionDigits);
  const formatWithUnit = (storedValue: number): string =>
    formatDisplayValue(convertValue(storedValue));

  return {
    unit,
    convertValue,
    formatValue,
    formatDisplayValue,
    formatWithUnit,
    formatBand: ({ low, high }) => ({ low: formatValue(low), high: formatWithUnit(high) }),

    formatAverage: (storedValue) => ({
      value: formatValue(storedValue),
      unit: t('metrics.averageUnit', { unit }).trim(),
    }),

    formatExtent(storedValues) {
      if (storedValues.length === 0) return null;
      const lowest = formatValue(Math.min(...storedValues));
      const highest = formatValue(Math.max(...storedValues));
      return { value: lowest === highest ? lowest : `${lowest}–${highest}`, unit };
    },
  };
}
