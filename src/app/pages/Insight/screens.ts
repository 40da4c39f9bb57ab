/** @file The stack screens of this feature, by route name. */

import { InsightScreen } from './InsightScreen';

export const insightScreens = { Insight: InsightScreen };
