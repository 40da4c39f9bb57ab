/** @file The stack screens of this feature, by route name. */

import { MetricScreen } from '../Metrics/MetricScreen';
import { RecoveryScreen } from './RecoveryScreen';

export const todayScreens = { Recovery: RecoveryScreen, Metric: MetricScreen };
