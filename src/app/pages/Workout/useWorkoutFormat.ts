/** @file Formats a workout's figures in the wearer's language and unit system. */

import { useTranslation } from 'react-i18next';

import { MS_PER_HOUR, MS_PER_SECOND } from '../../../domain/time/units';
import { METERS_PER_DISTANCE_UNIT } from '../../../domain/units/conversion';
import { MIN_PACE_DISTANCE_M } from '../../../domain/workout/splits';
import {
  getActiveSec,
  isOutdoorType,
  type Workout,
  type WorkoutType,
} from '../../../domain/workout/workout';
import { MISSING_VALUE, type FormattedQuantity } from '../../../services/language/formatter';
import type { Stat } from '../../components/Quantity';
import { useFormatter } from '../../hooks/useFormatter';
import { useUnitSystem } from '../../hooks/useProfile';
import { formatStopwatch } from './stopwatch';

type WorkoutFormat = {
  /** The speed of a ride, or the pace of any other type. */
  formatRate: (type: WorkoutType, distanceM: number | null, activeSec: number) => FormattedQuantity;
  /** The distance or, without one, the calories. */
  formatAmount: (workout: Workout) => FormattedQuantity | null;
  getMainStats: (workout: Workout) => Stat[];
  getHeartRateStats: (workout: Workout) => Stat[];
};

export function useWorkoutFormat(): WorkoutFormat {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormatter();
  const unitSystem = useUnitSystem();

  const formatCalories = (calories: number | null): FormattedQuantity => ({
    value: formatNumber(calories),
    unit: t('common.units.kcal'),
  });

  const formatRate: WorkoutFormat['formatRate'] = (type, distanceM, activeSec) => {
    const unit = t(`workout.units.${type === 'cycle' ? 'speed' : 'pace'}.${unitSystem}`);
    if (distanceM === null || distanceM < MIN_PACE_DISTANCE_M || activeSec <= 0)
      return { value: MISSING_VALUE, unit };
    const secPerUnit = (activeSec * METERS_PER_DISTANCE_UNIT[unitSystem]) / distanceM;
    const unitsPerHour = MS_PER_HOUR / MS_PER_SECOND / secPerUnit;
    return {
      value: type === 'cycle' ? formatNumber(unitsPerHour, 1) : formatStopwatch(secPerUnit),
      unit,
    };
  };

  function getHeartRateStats(workout: Workout): Stat[] {
    return (['avgHr', 'maxHr'] as const).map((field) => ({
      label: t(`workout.stats.${field}`),
      value: formatNumber(workout[field]),
      unit: t('common.units.bpm'),
    }));
  }

  return {
    formatRate,
    getHeartRateStats,

    formatAmount({ distanceM, calories }) {
      if (distanceM !== null) return formatDistance(distanceM, unitSystem, 2);
      return calories === null ? null : formatCalories(calories);
    },

    getMainStats(workout) {
      const { type, distanceM, distanceSource } = workout;
      const calories = { label: t('workout.stats.calories'), ...formatCalories(workout.calories) };
      if (!isOutdoorType(type)) return [...getHeartRateStats(workout), calories];
      return [
        {
          label: t(
            distanceSource === 'steps' ? 'workout.stats.stepDistance' : 'workout.stats.distance',
          ),
          ...formatDistance(distanceM, unitSystem, 2),
        },
        {
          label: t(type === 'cycle' ? 'workout.stats.speed' : 'workout.stats.pace'),
          ...formatRate(type, distanceM, getActiveSec(workout)),
        },
        calories,
      ];
    },
  };
}
