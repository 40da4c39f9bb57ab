/** @file The location parts of the live screen: the GPS status, and the map or the reason for its absence. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { MS_PER_SECOND } from '../../../domain/time/units';
import { MAX_FIX_INTERVAL_MS } from '../../../domain/workout/routeTracker';
import type { WorkoutType } from '../../../domain/workout/workout';
import type { LocationStatus } from '../../../services/workout/WorkoutRecorder';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { RouteMap } from './map/RouteMap';
import { useWorkoutState } from './useWorkoutState';

const GPS_COLORS = { good: colors.positive, searching: colors.warning, off: colors.textSecondary };

export function GpsPill(): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow(5 * MS_PER_SECOND);
  const signal = useWorkoutState(({ locationStatus, snapshot }) => {
    if (locationStatus === null) return null;
    if (locationStatus !== 'precise') return 'off';
    return now - (snapshot?.lastAccurateFix?.ts ?? 0) <= MAX_FIX_INTERVAL_MS ? 'good' : 'searching';
  });
  return (
    signal && (
      <Pill icon="navigate" iconColor={GPS_COLORS[signal]} label={t(`workout.gps.${signal}`)} />
    )
  );
}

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
      message={`${cause} ${effect}`}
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
