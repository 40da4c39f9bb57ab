/** @file A saved workout: its totals, route, heart rate, zones and splits. */

import { useState, type ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { WorkoutDetail } from '../../../domain/workout/trackCodec';
import { getActiveSec } from '../../../domain/workout/workout';
import { getWorkoutDetailQuery } from '../../../services/queries/activityQueries';
import { Headline } from '../../components/Headline';
import { Notice } from '../../components/Notice';
import { StatRow } from '../../components/Quantity';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { StorageOffNotice } from '../Ring/StorageOffNotice';
import { DistanceNotice } from './DistanceNotice';
import { DurationText } from './DurationText';
import { HeartRateChartCard } from './HeartRateChartCard';
import { RouteMap } from './map/RouteMap';
import { SplitsCard } from './SplitsCard';
import { SECONDS_PER_HOUR } from './stopwatch';
import { SummaryActions } from './SummaryActions';
import { useWorkoutFormat } from './useWorkoutFormat';
import { ZonesCard } from './ZonesCard';

/** Without a unit, "16:56" would read as a time of day. */
function SummaryDuration({ workout }: Pick<WorkoutDetail, 'workout'>): ReactElement {
  const { t } = useTranslation();
  const durationSec = Math.round(getActiveSec(workout));
  const unit = durationSec < SECONDS_PER_HOUR ? t('workout.units.minutes') : undefined;
  return <DurationText durationSec={durationSec} unit={unit} />;
}

function SummaryCards(detail: WorkoutDetail): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const { getMainStats } = useWorkoutFormat();
  const { workout, track } = detail;
  const times = [workout.start, workout.end].map((ts) => formatTime(ts, workout.utcOffsetMin));
  return (
    <>
      <Text variant="secondary" textAlign="center">
        {`${formatRelativeDate(workout.date)} · ${[...new Set(times)].join(' – ')}`}
      </Text>
      <StatRow stats={getMainStats(workout)} />
      <StorageOffNotice />
      {track.route.length > 0 && <RouteMap route={track.route} />}
      <DistanceNotice {...detail} />
      {workout.avgHr === null ? (
        <Notice
          icon="heart-outline"
          iconColor={colors.heartRate}
          title={t('workout.heartRate.empty.title')}
          message={t('workout.heartRate.empty.message')}
        />
      ) : (
        <>
          <HeartRateChartCard {...detail} />
          <ZonesCard workout={workout} />
        </>
      )}
      <SplitsCard {...detail} />
    </>
  );
}

type Props = StaticScreenProps<{ workoutId: string }>;

export function WorkoutSummaryScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useStoreQuery(getWorkoutDetailQuery(params.workoutId));
  // A workout that the wearer deletes here stays visible while the screen closes.
  const [deletedDetail, setDeletedDetail] = useState<WorkoutDetail>();
  const detail = query.data ?? deletedDetail;
  const workout = detail?.workout;

  return (
    <Screen
      sky="deepDay"
      title={workout ? t(`workout.types.${workout.type}`) : t('workout.title')}
      hasBrandRing={query.isSuccess && !detail}
      skyText={workout && <SummaryDuration workout={workout} />}
    >
      <QueryContent query={query}>
        {() =>
          detail ? (
            <>
              <SummaryCards {...detail} />
              <SummaryActions {...detail} onDeletionStart={() => setDeletedDetail(detail)} />
            </>
          ) : (
            <Headline
              title={t('workout.summary.missing.title')}
              message={t('workout.summary.missing.message')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
