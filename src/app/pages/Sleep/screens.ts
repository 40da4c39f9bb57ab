/** @file The stack screens of this feature, by route name. */

import { EditSleepScreen } from './EditSleepScreen';

export const sleepScreens = { EditSleep: EditSleepScreen };
