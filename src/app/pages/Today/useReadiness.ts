/** @file The current recovery score and vitals. */

import type { UseQueryResult } from '@tanstack/react-query';

import { MS_PER_MINUTE } from '../../../domain/time/units';
import { getReadinessQuery } from '../../../services/queries/todayQueries';
import type { Readiness } from '../../../services/today/readiness';
import { useIntervalIndex, useTimeZone } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/** Last night expires and the date changes without a write. Every midnight is a multiple of this. */
const RELOAD_INTERVAL_MS = 15 * MS_PER_MINUTE;

export function useReadiness(): UseQueryResult<Readiness> {
  const intervalIndex = useIntervalIndex(RELOAD_INTERVAL_MS);
  const timeZone = useTimeZone();
  return useStoreQuery(getReadinessQuery(timeZone), [intervalIndex]);
}
