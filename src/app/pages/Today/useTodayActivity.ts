/** @file Today's activity totals, stored and live, and their goals. They roll over at midnight. */

import { getTodayActivityQuery } from '../../../services/queries/todayQueries';
import { mergeActivityTotals, type TodayActivity } from '../../../services/today/todayActivity';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useLiveTotals } from '../Ring/useRing';

/** Null until the stored totals have loaded. */
export function useTodayActivity(): TodayActivity | null {
  const today = useToday();
  const liveTotals = useLiveTotals();
  const { data: stored } = useStoreQuery(getTodayActivityQuery(today));
  if (!stored) return null;
  return { goals: stored.goals, totals: mergeActivityTotals(today, [stored.totals, liveTotals]) };
}
