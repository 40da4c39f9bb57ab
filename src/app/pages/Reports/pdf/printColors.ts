/** @file The PDF's chart colours. The app's own colours are too light for white paper. */

import type { ReportMetric } from '../../../../domain/reports/period';

const SLEEP_COLOR = '#4B47B8';

const METRIC_COLORS: Partial<Record<ReportMetric, string>> = {
  restingHr: '#C7395B',
  hrv: '#12806F',
  breathingRate: '#7A4CC2',
  spo2: '#1F6FB5',
  temperatureDeviation: '#B85C17',
  steps: '#8F6B00',
};

export function getPrintColor(metric: ReportMetric): string {
  return METRIC_COLORS[metric] ?? SLEEP_COLOR;
}
