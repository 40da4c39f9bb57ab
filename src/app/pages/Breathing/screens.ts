/** @file The stack screens of this feature, by route name. */

import { BreathingHistoryScreen } from './BreathingHistoryScreen';
import { BreathingScreen } from './BreathingScreen';
import { BreathingStudyScreen } from './BreathingStudyScreen';

export const breathingScreens = {
  Breathing: BreathingScreen,
  BreathingHistory: BreathingHistoryScreen,
  BreathingStudy: BreathingStudyScreen,
};
