/** @file The live workout's map, or the reason for its absence. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { WorkoutType } from '../../../domain/workout/workout';
import type { LocationStatus } from '../../../services/workout/WorkoutRecorder';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { RouteMap } from './map/RouteMap';
import { useWorkoutState } from './useWorkoutState';

type NoticeProps = { type: WorkoutType; status: Exclude<LocationStatus, 'precise'> };

function NoLocationNotice({ type, status }: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices();
  const cause = t(`workout.location.${status === 'undetermined' ? 'denied' : status}`);
  const effect = t(
    type === 'cycle' ? 'workout.location.noDistance' : 'workout.location.stepDistance',
  );
  return (
    <Notice
      icon="location-outline"
      iconColor={colors.warning}
      title={t('workout.location.title')}
      message={t('workout.location.message', { cause, effect })}
      action={{ label: t('common.openSettings'), onPress: platform.openSystemSettings }}
    />
  );
}

export function LiveRoute({ type }: { type: WorkoutType }): ReactElement | null {
  const { t } = useTranslation();
  const status = useWorkoutState(({ locationStatus }) => locationStatus);
  const route = useWorkoutState(({ snapshot }) => snapshot?.routePreview);
  const position = useWorkoutState(({ snapshot }) => snapshot?.lastAccurateFix);

  if (status !== null && status !== 'precise')
    return <NoLocationNotice type={type} status={status} />;
  if (route && position) return <RouteMap route={route} currentPosition={position} />;
  if (status === null) return null;
  return (
    <Notice
      icon="navigate"
      title={t('workout.gps.searching')}
      message={t('workout.location.searching')}
    />
  );
}
