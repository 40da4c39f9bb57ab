/** @file A saved workout: its totals, route, heart rate, zones and splits. */

import type { ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { workoutCollection, workoutTrackCollection } from '../../../data/collections/workouts';
import { createWorkoutRepository } from '../../../data/repositories/workoutRepository';
import type { WorkoutDetail } from '../../../domain/workout/trackCodec';
import { getActiveSec, type Workout } from '../../../domain/workout/workout';
import { Notice } from '../../components/Notice';
import { StatRow } from '../../components/Quantity';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { StorageOffNotice } from '../Ring/StorageOffNotice';
import { DurationHero } from './DurationHero';
import { HeartRateChartCard } from './HeartRateChartCard';
import { RouteMap } from './map/RouteMap';
import { SplitsCard } from './SplitsCard';
import { SummaryActions } from './SummaryActions';
import { useWorkoutFormat } from './useWorkoutFormat';
import { WORKOUT_ICONS } from './workoutIcons';
import { ZonesCard } from './ZonesCard';

function SummaryHero({ workout }: { workout: Workout }): ReactElement {
  const { formatRelativeDate, formatTime } = useFormatter();
  const label = `${formatRelativeDate(workout.date)} · ${formatTime(workout.start, workout.utcOffsetMin)}`;
  return (
    <DurationHero
      durationSec={getActiveSec(workout)}
      icon={WORKOUT_ICONS[workout.type].icon}
      caption={label}
    />
  );
}

function SummaryCards(detail: WorkoutDetail): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { getMainStats } = useWorkoutFormat();
  const { workout, track } = detail;
  return (
    <>
      <StatRow stats={getMainStats(workout)} />
      <StorageOffNotice />
      {track.route.length > 0 && <RouteMap route={track.route} />}
      {workout.distanceSource === 'steps' && (
        <Notice
          icon="footsteps"
          title={t('workout.summary.stepCount', { steps: formatNumber(workout.steps) })}
          message={t('workout.summary.noRoute')}
        />
      )}
      {workout.avgHr === null ? (
        <Notice
          icon="heart-outline"
          iconColor={colors.heartRate}
          title={t('workout.heartRate.title')}
          message={t('workout.heartRate.empty')}
        />
      ) : (
        <>
          <HeartRateChartCard {...detail} />
          <ZonesCard workout={workout} />
        </>
      )}
      <SplitsCard {...detail} />
      <SummaryActions {...detail} />
    </>
  );
}

type Props = StaticScreenProps<{ workoutId: string }>;

export function WorkoutSummaryScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useStoreQuery({
    key: ['workoutDetail', params.workoutId],
    sources: [workoutCollection, workoutTrackCollection],
    load: ({ store }) => createWorkoutRepository(store).getDetail(params.workoutId),
  });
  const workout = query.data?.workout;

  return (
    <Screen
      sky="day"
      title={workout ? t(`workout.types.${workout.type}`) : t('workout.title')}
      hero={workout && <SummaryHero workout={workout} />}
    >
      <QueryContent query={query}>
        {(detail) =>
          detail ? (
            <SummaryCards {...detail} />
          ) : (
            <Notice
              icon="trash-outline"
              title={t('workout.summary.missing.title')}
              message={t('workout.summary.missing.message')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
