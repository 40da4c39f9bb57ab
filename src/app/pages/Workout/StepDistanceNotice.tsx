/** @file Says when all or part of a saved workout's distance is estimated from steps. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkoutDetail } from '../../../domain/workout/trackCodec';
import { Notice } from '../../components/Notice';
import { useFormatter } from '../../hooks/useFormatter';
import { useUnitSystem } from '../../hooks/useProfile';

/** About the smallest distance that two decimals of a mile can show. */
const MIN_REPORTED_DISTANCE_M = 20;

export function StepDistanceNotice({ workout, track }: WorkoutDetail): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormatter();
  const unitSystem = useUnitSystem();
  if (workout.distanceSource === 'steps') {
    return (
      <Notice
        icon="footsteps"
        title={t('workout.summary.stepCount', { steps: formatNumber(workout.steps) })}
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
