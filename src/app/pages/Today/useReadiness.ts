/** @file The current recovery score and vitals. */

import type { UseQueryResult } from '@tanstack/react-query';

import { getReadinessQuery } from '../../../services/queries/todayQueries';
import type { Readiness } from '../../../services/today/readiness';
import { useTimeZone } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useReloadIndex } from './useReloadIndex';

export function useReadiness(): UseQueryResult<Readiness> {
  return useStoreQuery(getReadinessQuery(useTimeZone()), [useReloadIndex()]);
}
