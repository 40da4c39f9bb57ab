/** @file The current cycle, its prediction and the completed cycles. */

import type { UseQueryResult } from '@tanstack/react-query';

import {
  CYCLE_OVERVIEW_SOURCES,
  loadCycleOverview,
  type CycleOverview,
} from '../../../services/cycle/cycleReader';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function useCycleOverview(pageCount = 1): UseQueryResult<CycleOverview> {
  const today = useToday();
  return useStoreQuery({
    key: ['cycleOverview', today, pageCount],
    sources: CYCLE_OVERVIEW_SOURCES,
    load: ({ store }) => loadCycleOverview(store, today, pageCount),
  });
}
