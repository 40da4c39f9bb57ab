/** @file Whether the paired ring can measure a metric. */

import type { RingCapabilities } from '../../../domain/ring/ring';
import { useRingState } from '../Ring/useRing';
import type { Metric } from './metricStyles';

const REQUIRED_CAPABILITIES: Partial<Record<Metric, keyof RingCapabilities>> = {
  hrv: 'hrv',
  spo2: 'spo2',
  stress: 'stress',
  temperature: 'temperature',
  temperatureDeviation: 'temperature',
};

/** True without a ring. */
export function useIsMetricSupported(metric: Metric): boolean {
  const capability = REQUIRED_CAPABILITIES[metric];
  return useRingState(({ ring }) => !ring || !capability || ring.capabilities[capability]);
}
