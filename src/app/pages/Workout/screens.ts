/** @file The stack screens of this feature, by route name. */

import { LiveWorkoutScreen } from './LiveWorkoutScreen';
import { WorkoutSummaryScreen } from './WorkoutSummaryScreen';

export const workoutScreens = {
  LiveWorkout: LiveWorkoutScreen,
  WorkoutSummary: WorkoutSummaryScreen,
};
