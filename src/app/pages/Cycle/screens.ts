/** @file The stack screens of this feature, by route name. */

import { CycleHistoryScreen } from './CycleHistoryScreen';
import { CycleScreen } from './CycleScreen';

export const cycleScreens = { Cycle: CycleScreen, CycleHistory: CycleHistoryScreen };
