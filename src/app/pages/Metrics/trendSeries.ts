/** @file Converts a trend to the props that its chart and its sparkline share. */

import type { ComponentProps } from 'react';

import type { MetricTrend } from '../../../domain/trends/metricTrend';
import type { ValueBand } from '../../components/charts/chartGeometry';
import type { Sparkline } from '../../components/charts/Sparkline';
import { METRIC_STYLES } from './metricStyles';
import type { MetricFormat } from './useMetricFormat';

export function convertBand({ low, high }: ValueBand, { convertValue }: MetricFormat): ValueBand {
  return { low: convertValue(low), high: convertValue(high) };
}

export function getTrendSeries(
  { metric, range, values, baseline }: MetricTrend,
  format: MetricFormat,
): ComponentProps<typeof Sparkline> {
  const { color, limits } = METRIC_STYLES[metric];
  return {
    ...limits,
    color,
    range,
    values: values.map(({ date, value }) => ({ date, value: format.convertValue(value) })),
    band: baseline && convertBand(baseline, format),
  };
}
