/** @file The current cycle, its prediction and the completed cycles. */

import type { UseQueryResult } from '@tanstack/react-query';

import { getCycleOverviewQuery } from '../../../services/cycle/cycleQueries';
import type { CycleOverview } from '../../../services/cycle/cycleReader';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function useCycleOverview(pageCount = 1): UseQueryResult<CycleOverview> {
  const today = useToday();
  return useStoreQuery(getCycleOverviewQuery(today, pageCount));
}
