/** @file The Activity tab: today's totals, their history and the list of workouts. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../components/Headline';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { ListScreen } from '../../components/screen/ListScreen';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { NoRingScreen } from '../Ring/NoRingScreen';
import { RingNotices } from '../Ring/RingNotices';
import { RingStatusPill } from '../Ring/RingStatusPill';
import { useIsRingPaired, useRingRefresh } from '../Ring/useRing';
import { useIsHistoryEmpty } from '../Today/useIsHistoryEmpty';
import { useWorkoutState } from '../Workout/useWorkoutState';
import { WorkoutOverview } from '../Workout/WorkoutOverview';
import { GoalBars } from './GoalBars';
import { HistorySection } from './HistorySection';
import { HourlyStepsCard } from './HourlyStepsCard';
import { StartWorkoutButton } from './StartWorkoutButton';
import { StepsDial } from './StepsDial';
import { StepsHeadline } from './StepsHeadline';
import { useRecentWorkouts } from './useRecentWorkouts';

function NoWorkoutsNotice(): ReactElement {
  const { t } = useTranslation();
  const textKey = useWorkoutState(({ status }) => (status === 'idle' ? 'empty' : 'unsaved'));
  return (
    <Notice
      icon="stopwatch"
      title={t(`activity.workouts.${textKey}.title`)}
      message={t(`activity.workouts.${textKey}.message`)}
    />
  );
}

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPaired = useIsRingPaired();
  const isHistoryEmpty = useIsHistoryEmpty();
  const hasStorageConsent = useHasStorageConsent();
  const refresh = useRingRefresh();
  const { query, loadNextPage } = useRecentWorkouts();
  const workouts = query.data ?? [];
  const title = t('common.tabs.activity');

  if (!isPaired && isHistoryEmpty && workouts.length === 0)
    return <NoRingScreen title={title} sky="day" />;

  return (
    <ListScreen
      isRoot
      title={title}
      sky="day"
      headerAction={<RingStatusPill />}
      hero={<StepsDial />}
      refresh={refresh}
      items={workouts}
      getItemKey={({ id }) => id}
      renderItem={(workout) => (
        <WorkoutOverview
          workout={workout}
          onPress={() => navigation.navigate('WorkoutSummary', { workoutId: workout.id })}
        />
      )}
      onEndReached={loadNextPage}
    >
      <StepsHeadline />
      <GoalBars />
      <StartWorkoutButton />
      <RingNotices />
      {hasStorageConsent && (
        <>
          <HourlyStepsCard />
          <HistorySection />
        </>
      )}
      <SectionTitle title={t('activity.workouts.title')} />
      <QueryContent query={query}>
        {({ length }) => length === 0 && <NoWorkoutsNotice />}
      </QueryContent>
    </ListScreen>
  );
}
