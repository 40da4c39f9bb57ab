/** @file The metric that each type of spot check measures. */

import type { SpotCheckType } from '../../../domain/spotCheck/spotCheck';
import type { Metric } from '../Metrics/metricStyles';

export const SPOT_CHECK_METRICS: Record<SpotCheckType, Metric> = { hr: 'heartRate', spo2: 'spo2' };
