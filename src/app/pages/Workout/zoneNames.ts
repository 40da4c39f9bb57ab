/** @file The translation key of each heart rate zone's name, by zone index. */

export const ZONE_NAME_KEYS = [
  'workout.zones.names.warmUp',
  'workout.zones.names.easy',
  'workout.zones.names.aerobic',
  'workout.zones.names.threshold',
  'workout.zones.names.maximum',
] as const;
