/** @file The icon and colour of each workout type. */

import { colors } from '../../../config/tokens';
import type { WorkoutType } from '../../../domain/workout/workout';
import type { IconName } from '../../components/Icon';

export const WORKOUT_ICONS: Record<WorkoutType, { icon: IconName; iconColor: string }> = {
  run: { icon: 'walk', iconColor: colors.accent },
  walk: { icon: 'footsteps', iconColor: colors.spo2 },
  cycle: { icon: 'bicycle', iconColor: colors.hrv },
  strength: { icon: 'barbell', iconColor: colors.heartRate },
  other: { icon: 'fitness', iconColor: colors.breathing },
};
