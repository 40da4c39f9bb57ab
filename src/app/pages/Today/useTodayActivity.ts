/** @file Today's activity totals, stored and live, and their goals. They roll over at midnight. */

import type { UseQueryResult } from '@tanstack/react-query';

import { getTodayActivityQuery } from '../../../services/queries/todayQueries';
import { mergeActivityTotals, type TodayActivity } from '../../../services/today/todayActivity';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useLiveTotals } from '../Ring/useRing';

export function useStoredActivity(): UseQueryResult<TodayActivity> {
  return useStoreQuery(getTodayActivityQuery(useToday()));
}

/** Null until the stored totals have loaded. */
export function useTodayActivity(): TodayActivity | null {
  const today = useToday();
  const liveTotals = useLiveTotals();
  const { data: stored } = useStoredActivity();
  if (!stored) return null;
  return { goals: stored.goals, totals: mergeActivityTotals(today, [stored.totals, liveTotals]) };
}
