/** @file The newest workouts, extended by one page at a time. */

import { useState } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Workout } from '../../../domain/workout/workout';
import { WORKOUT_PAGE_SIZE } from '../../../services/activity/activityReadings';
import { getRecentWorkoutsQuery } from '../../../services/queries/activityQueries';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function useRecentWorkouts(): {
  query: UseQueryResult<Workout[]>;
  loadNextPage: () => void;
} {
  const [limit, setLimit] = useState(WORKOUT_PAGE_SIZE);
  const query = useStoreQuery(getRecentWorkoutsQuery(limit));

  function loadNextPage(): void {
    if (query.data?.length === limit) setLimit(limit + WORKOUT_PAGE_SIZE);
  }

  return { query, loadNextPage };
}
