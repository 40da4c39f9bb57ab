/** @file A saved workout: its totals, route, heart rate, zones and splits. */

import type { ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { WorkoutDetail } from '../../../domain/workout/trackCodec';
import { getActiveSec } from '../../../domain/workout/workout';
import { getWorkoutDetailQuery } from '../../../services/queries/activityQueries';
import { Notice } from '../../components/Notice';
import { StatRow } from '../../components/Quantity';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { StorageOffNotice } from '../Ring/StorageOffNotice';
import { DurationText } from './DurationText';
import { HeartRateChartCard } from './HeartRateChartCard';
import { RouteMap } from './map/RouteMap';
import { SplitsCard } from './SplitsCard';
import { StepDistanceNotice } from './StepDistanceNotice';
import { SummaryActions } from './SummaryActions';
import { useWorkoutFormat } from './useWorkoutFormat';
import { ZonesCard } from './ZonesCard';

function SummaryCards(detail: WorkoutDetail): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const { getMainStats } = useWorkoutFormat();
  const { workout, track } = detail;
  return (
    <>
      <Text variant="secondary" textAlign="center">
        {`${formatRelativeDate(workout.date)} · ${formatTime(workout.start, workout.utcOffsetMin)}`}
      </Text>
      <StatRow stats={getMainStats(workout)} />
      <StorageOffNotice />
      {track.route.length > 0 && <RouteMap route={track.route} />}
      <StepDistanceNotice {...detail} />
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
  const query = useStoreQuery(getWorkoutDetailQuery(params.workoutId));
  const workout = query.data?.workout;

  return (
    <Screen
      sky="deepDay"
      title={workout ? t(`workout.types.${workout.type}`) : t('workout.title')}
      skyText={workout && <DurationText durationSec={getActiveSec(workout)} />}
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
