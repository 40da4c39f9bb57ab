/** @file The stack screens of this feature, by route name. */

export const workoutScreens = {};
