/** @file The icon, colour and chart scale of each metric. */

import { colors, stageColors } from '../../../config/tokens';
import type { ValueLimits } from '../../components/charts/chartGeometry';
import type { IconName } from '../../components/Icon';

type MetricStyle = { icon: IconName; color: string; limits: ValueLimits };

/** `limits` are in display units. */
export const METRIC_STYLES = {
  recovery: { icon: 'sunny', color: colors.accent, limits: { minYSpan: 20, maxY: 100 } },
  sleepScore: { icon: 'moon', color: stageColors.light, limits: { minYSpan: 20, maxY: 100 } },
  sleepStages: { icon: 'layers', color: stageColors.light, limits: { minYSpan: 1 } },
  overnightHr: { icon: 'heart', color: colors.heartRate, limits: { minYSpan: 12 } },
  heartRate: { icon: 'heart', color: colors.heartRate, limits: { minYSpan: 30 } },
  restingHr: { icon: 'bed', color: colors.heartRate, limits: { minYSpan: 10 } },
  hrv: { icon: 'pulse', color: colors.hrv, limits: { minYSpan: 16 } },
  spo2: { icon: 'water', color: colors.spo2, limits: { minYSpan: 6, maxY: 100 } },
  breathingRate: { icon: 'cloud', color: colors.breathing, limits: { minYSpan: 3 } },
  temperature: { icon: 'thermometer', color: colors.temperature, limits: { minYSpan: 1 } },
  temperatureDeviation: { icon: 'thermometer', color: colors.temperature, limits: { minYSpan: 1 } },
  stress: { icon: 'leaf', color: colors.stress, limits: { minYSpan: 20, maxY: 100 } },
  steps: { icon: 'footsteps', color: colors.accent, limits: { minYSpan: 2000 } },
  distance: { icon: 'navigate', color: colors.hrv, limits: { minYSpan: 2 } },
  calories: { icon: 'flame', color: colors.heartRate, limits: { minYSpan: 100 } },
} satisfies Record<string, MetricStyle>;

export type Metric = keyof typeof METRIC_STYLES;
