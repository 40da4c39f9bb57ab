/** @file The current cycle, its prediction and the completed cycles. */

import type { UseQueryResult } from '@tanstack/react-query';

import { cycleEntryCollection } from '../../../data/cycle/cycleRepository';
import { loadCycleOverview, type CycleOverview } from '../../../services/cycle/cycleReader';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function useCycleOverview(pageCount = 1): UseQueryResult<CycleOverview> {
  const today = useToday();
  return useStoreQuery({
    key: ['cycleOverview', today, pageCount],
    sources: [cycleEntryCollection],
    load: ({ store }) => loadCycleOverview(store, today, pageCount),
  });
}
