/** @file The Activity tab: today's totals, their history and the list of workouts. */

import type { ReactElement } from 'react';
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
import { GoalBars } from './GoalBars';
import { HistorySection } from './HistorySection';
import { HourlyStepsCard } from './HourlyStepsCard';
import { StartWorkoutButton } from './StartWorkoutButton';
import { StepsDial } from './StepsDial';
import { useRecentWorkouts } from './useRecentWorkouts';
import { WorkoutRow } from './WorkoutRow';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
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
      renderItem={(workout) => <WorkoutRow workout={workout} />}
      onEndReached={loadNextPage}
    >
      <RingNotices />
      <GoalBars />
      <StartWorkoutButton />
      {hasStorageConsent && (
        <>
          <HourlyStepsCard />
          <HistorySection />
        </>
      )}
      <SectionTitle title={t('activity.workouts.title')} />
      <QueryContent query={query}>
        {({ length }) =>
          length === 0 && (
            <Notice
              icon="stopwatch"
              title={t('activity.workouts.empty.title')}
              message={t('activity.workouts.empty.message')}
            />
          )
        }
      </QueryContent>
    </ListScreen>
  );
}
