/** @file Says when a saved workout's distance is missing, or wholly or partly estimated from steps. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { WorkoutDetail } from '../../../domain/workout/trackCodec';
import { isOutdoorType } from '../../../domain/workout/workout';
import { Notice } from '../../components/Notice';
import { useFormatter } from '../../hooks/useFormatter';
import { useUnitSystem } from '../../hooks/useProfile';

/** About the smallest distance that two decimals of a mile can show. */
const MIN_REPORTED_DISTANCE_M = 20;

export function DistanceNotice({ workout, track }: WorkoutDetail): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormatter();
  const unitSystem = useUnitSystem();
  if (isOutdoorType(workout.type) && workout.distanceM === null) {
    return (
      <Notice
        icon="location"
        iconColor={colors.warning}
        title={t('workout.summary.noDistance.title')}
        message={t(`workout.summary.noDistance.${workout.type === 'cycle' ? 'cycle' : 'foot'}`)}
      />
    );
  }
  if (workout.distanceSource === 'steps') {
    return (
      <Notice
        icon="footsteps"
        title={t('workout.summary.stepCount', {
          count: workout.steps ?? 0,
          steps: formatNumber(workout.steps),
        })}
        message={t('workout.summary.noRoute')}
      />
    );
  }

  const routeEnd = track.route.at(-1);
  const estimatedM = routeEnd ? (workout.distanceM ?? 0) - routeEnd.distanceM : 0;
  if (estimatedM < MIN_REPORTED_DISTANCE_M) return null;
  const { value, unit } = formatDistance(estimatedM, unitSystem, 2);
  return (
    <Notice
      icon="footsteps"
      title={t('workout.summary.signalGap.title', { distance: `${value} ${unit}` })}
      message={t('workout.summary.signalGap.message')}
    />
  );
}
